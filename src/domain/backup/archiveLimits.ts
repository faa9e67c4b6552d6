import { ArchiveError } from './archiveError';

/** Export and restore apply the same limits, so that every exported archive can be restored. */
export const ARCHIVE_LIMITS = {
  storedSizeBytes: 32_000_000_000,
  /** Exceeds `storedSizeBytes` by more than the largest manifest and zip headers. */
  zipSizeBytes: 32_100_000_000,
  manifestSizeBytes: 16_000_000,
  entryCount: 60_000,
};

export function assertArchiveLimit(name: keyof typeof ARCHIVE_LIMITS, value: number): void {
  if (value > ARCHIVE_LIMITS[name]) {
    throw new ArchiveError('too_large', `Archive ${name} ${value} exceeds ${ARCHIVE_LIMITS[name]}`);
  }
}
