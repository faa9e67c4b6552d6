import { assertArchiveLimit } from '@/domain/backup/archiveLimits';
import {
  type ArchiveManifest,
  getEntryName,
  getStoredSizeBytes,
  listStoredFiles,
  MANIFEST_ENTRY_NAME,
} from '@/domain/backup/archiveManifest';
import { ZipWriter } from '@/domain/backup/ZipWriter';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import type { ReportProgress } from '@/domain/task/progress';
import { streamBytes } from '@/domain/zip/streamBytes';
import type { FileStore } from '@/interfaces/FileStore';

import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileReader, withFileWriter } from '../storage/fileAccess';

export async function writeArchive(
  fileStore: FileStore,
  manifest: ArchiveManifest,
  archivePath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  const storedSizeBytes = getStoredSizeBytes(manifest.mediaFiles);
  assertArchiveLimit('manifestSizeBytes', manifestBytes.length);
  await assertFreeSpace(fileStore, storedSizeBytes);

  await withFileWriter(fileStore, archivePath, async (writer) => {
    const zipWriter = new ZipWriter((bytes) => writer.writeBytes(bytes));
    await zipWriter.addEntry(MANIFEST_ENTRY_NAME, (onChunk) => onChunk(manifestBytes));
    let writtenBytes = 0;
    for (const file of listStoredFiles(manifest.mediaFiles)) {
      await withFileReader(fileStore, `${getMediaDirectory(file.fileId)}/${file.name}`, (reader) =>
        zipWriter.addEntry(getEntryName(file), (onChunk) =>
          streamBytes(reader, { offset: 0, byteLength: file.sizeBytes }, async (bytes) => {
            await onChunk(bytes);
            writtenBytes += bytes.length;
            await reportProgress(writtenBytes / storedSizeBytes);
          }),
        ),
      );
    }
    await zipWriter.close();
  });
}
