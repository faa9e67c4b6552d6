import { ArchiveError, type ArchiveErrorCode } from '@/domain/backup/archiveError';
import { TaskCancelledError } from '@/domain/task/progress';
import { ZipError, type ZipErrorCode } from '@/domain/zip/zipError';
import { DiskFullError } from '@/interfaces/FileStore';

type FailureOutcome = ArchiveErrorCode | 'disk_full' | 'cancelled' | 'unexpected';

export type ArchiveOutcome =
  | 'saved'
  | 'saved_during_import'
  | 'saved_with_missing_files'
  | 'restored'
  | 'restored_without_files'
  | 'unchanged'
  | 'skipped'
  | FailureOutcome;

export interface ArchiveResult {
  /** The patient's name, or the file's name when the archive could not be restored. */
  name: string;
  outcome: ArchiveOutcome;
}

export function isArchiveSaved({ outcome }: ArchiveResult): boolean {
  return outcome.startsWith('saved');
}

const ZIP_ERROR_OUTCOMES: Record<ZipErrorCode, FailureOutcome> = {
  damaged_archive: 'damaged',
  encrypted_archive: 'not_archive',
  unsupported_archive: 'not_archive',
  too_many_entries: 'too_large',
};

export function getFailureOutcome(error: unknown): FailureOutcome {
  if (error instanceof ArchiveError) return error.code;
  if (error instanceof ZipError) return ZIP_ERROR_OUTCOMES[error.code];
  if (error instanceof DiskFullError) return 'disk_full';
  return error instanceof TaskCancelledError ? 'cancelled' : 'unexpected';
}
