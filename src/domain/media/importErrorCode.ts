import { STUDY_ERROR_CODES } from '../dicom/studyError';
import { MODEL_ERROR_CODES } from '../mesh/modelError';

/** The values of `MediaFile.error`. */
const IMPORT_ERROR_CODES = [
  ...MODEL_ERROR_CODES,
  ...STUDY_ERROR_CODES,
  'disk_full',
  'source_unavailable',
  'interrupted',
  'not_in_archive',
  'unexpected',
] as const;

export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export function parseImportErrorCode(value: string | null): ImportErrorCode {
  return IMPORT_ERROR_CODES.find((code) => code === value) ?? 'unexpected';
}
