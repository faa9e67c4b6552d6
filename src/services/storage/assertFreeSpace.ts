import { MEDIA_ROOT_DIRECTORY } from '@/domain/media/mediaFile';
import { DiskFullError, type FileStore } from '@/interfaces/FileStore';

/** Left free so that the database can still be written. */
export const RESERVED_SPACE_BYTES = 20_000_000;

/** Rejects with DiskFullError unless `sizeBytes` more can be written. */
export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  if (sizeBytes + RESERVED_SPACE_BYTES > (await fileStore.getFreeBytes())) {
    throw new DiskFullError(MEDIA_ROOT_DIRECTORY);
  }
}
