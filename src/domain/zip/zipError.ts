import { MediaError } from '../media/MediaError';

export const ZIP_ERROR_CODES = [
  'damaged_archive',
  'encrypted_archive',
  'unsupported_archive',
  'too_many_entries',
] as const;

export type ZipErrorCode = (typeof ZIP_ERROR_CODES)[number];

export class ZipError extends MediaError<ZipErrorCode> {}
