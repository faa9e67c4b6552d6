import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import type { Patient } from '@/domain/patient/patient';
import { type Analysis, readAnalysesOfType, readAnalysis } from '@/helpers/analyses/analysis';
import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { type AnalysisSaveRequest, saveAnalysis } from '@/services/analyses/saveAnalysis';

export interface PatientAnalysis {
  analysis: Analysis;
  patient: Patient;
}

export function useAnalysisListQuery(patientId: string): UseQueryResult<AnalysisRecord[]> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'analysisList', patientId],
    queryFn: () => repository.listAnalyses(patientId),
  });
}

export function useLatestBoltonAnalysis(patientId: string): Analysis | undefined {
  const { data: records = [] } = useAnalysisListQuery(patientId);
  return readAnalysesOfType(records, 'bolton')[0];
}

export function useAnalysisQuery(analysisId: string): UseQueryResult<PatientAnalysis | null> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'analysis', analysisId],
    async queryFn() {
      const record = await repository.getAnalysis(analysisId);
      if (!record) return null;
      const analysis = readAnalysis(record);
      if (!analysis) throw new Error(`The record with analysisId ${analysisId} is not readable`);
      const patient = await repository.getPatient(record.patientId);
      return patient && { analysis, patient };
    },
  });
}

export function useSaveAnalysisMutation(): UseMutationResult<void, Error, AnalysisSaveRequest> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (request) => saveAnalysis(context, request) });
}
