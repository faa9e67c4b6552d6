import { MediaError } from '../media/MediaError';
import { ZIP_ERROR_CODES } from '../zip/zipError';

export const STUDY_ERROR_CODES = [
  ...ZIP_ERROR_CODES,
  'no_images',
  'damaged_images',
  'unsupported_compression',
  'unsupported_pixel_format',
  'unsupported_volume_format',
  'study_too_large',
  'directory_too_deep',
  'archive_too_deep',
  'frame_too_large',
] as const;

export type StudyErrorCode = (typeof STUDY_ERROR_CODES)[number];

export class StudyError extends MediaError<StudyErrorCode> {}

/** Returns whether `error` means corrupt bytes, which affect only the file or frame that has them. */
export function isDamageError(error: unknown): boolean {
  return error instanceof MediaError && ['damaged_images', 'damaged_archive'].includes(error.code);
}
