import { calculateAnalysis } from '@/helpers/analyses/analysis';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import type { AnalysisValues } from '@/helpers/analyses/methodDescription';

import type { ServiceContext } from '../ServiceContext';

export interface AnalysisSaveRequest {
  analysisId: string;
  patientId: string;
  type: AnalysisType;
  values: AnalysisValues;
}

/** Calculates with the current method version. An existing `analysisId` keeps its `createdAt`. */
export async function saveAnalysis(
  { repository }: ServiceContext,
  { analysisId, patientId, type, values }: AnalysisSaveRequest,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const createdAt = (await repository.getAnalysis(analysisId))?.createdAt ?? updatedAt;
  const record = {
    ...calculateAnalysis(type, values),
    id: analysisId,
    patientId,
    createdAt,
    updatedAt,
  };
  await repository.saveRecords({ analyses: [record] });
}
