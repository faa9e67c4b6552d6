/**
 * An analysis as it is stored. `type`, `inputs` and `results` are not validated here, so that one
 * unreadable analysis does not affect the others.
 */
export interface AnalysisRecord {
  id: string;
  patientId: string;
  type: string;
  inputs: unknown;
  results: unknown;
  methodVersion: string;
  createdAt: string;
  updatedAt: string;
}
