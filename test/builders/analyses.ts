import { toFieldLengths } from '@/domain/analysis/analysisField';
import { calculateAnalysis } from '@/helpers/analyses/analysis';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';

import { REAL_DENTITION } from './dentitions';
import { buildAnalysisRecord } from './records';

/** Returns a record with calculated results. `spacesMm` is keyed by field id. */
export function buildAnalysis(
  patientId: string,
  type: AnalysisType,
  { widths = REAL_DENTITION, spacesMm = {}, probability = 75, ...overrides } = {},
) {
  const values = { lengthsMm: { ...toFieldLengths(widths), ...spacesMm }, probability };
  return buildAnalysisRecord(patientId, { ...calculateAnalysis(type, values), ...overrides });
}
