import { toFieldLengths } from '@/domain/analysis/analysisField';
import { calculateAnalysis, readAnalysis } from '@/helpers/analyses/analysis';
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

/** A different length for each space of each method. */
export const SPACES_MM = {
  'moyersSpace.ur': 23.4,
  'moyersSpace.ul': 22.6,
  'moyersSpace.lr': 21.5,
  'moyersSpace.ll': 20.8,
  'archSpace.ur.posterior': 22.1,
  'archSpace.ur.anterior': 15.2,
  'archSpace.ul.anterior': 14.9,
  'archSpace.ul.posterior': 22.3,
  'archSpace.lr.posterior': 23.1,
  'archSpace.lr.anterior': 11.4,
  'archSpace.ll.anterior': 11.7,
  'archSpace.ll.posterior': 22.9,
};

/** Credits one of the analysis's lengths to each of the scans in `displayNames`. */
export function addScanSources(record, displayNames: string[]) {
  const lengthEntries = Object.entries(readAnalysis(record).values.lengthsMm);
  const scanSources = displayNames.map((displayName, index) => ({
    displayName,
    importedAt: record.createdAt,
    lengthsMm: Object.fromEntries([lengthEntries[index]]),
  }));
  return { ...record, inputs: { ...record.inputs, scanSources } };
}
