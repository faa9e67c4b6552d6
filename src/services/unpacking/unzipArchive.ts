import { isDamageError } from '@/domain/dicom/studyError';
import { assertDirectoryDepth, MAX_STUDY_ENTRY_COUNT } from '@/domain/dicom/studyLimits';
import type { ByteSource } from '@/domain/media/byteSource';
import {
  CLASSIFICATION_SIZE_BYTES,
  classifyFile,
  type FileType,
  isMacOsMetadata,
} from '@/domain/media/classifyFile';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import { extractZipEntry, readZipEntryPrefix } from '@/domain/zip/extractZipEntry';
import { listZipEntries } from '@/domain/zip/listZipEntries';
import type { ZipEntry } from '@/domain/zip/zipEntry';

import type { StagedFile, ImportStaging } from './ImportStaging';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileWriter } from '../storage/fileAccess';
import { mapWithProgress } from '../task/mapWithProgress';

/** Entries of other types, such as a viewer program, are classified but not written. */
const EXTRACTED_TYPES: FileType[] = ['dicom', 'stl', 'zip'];

async function unzipEntry(
  staging: ImportStaging,
  archive: ByteSource,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<StagedFile> {
  const name = entry.name.slice(entry.name.lastIndexOf('/') + 1);
  const file = { name, path: staging.createPath(), sizeBytes: entry.sizeBytes };
  // Only the name classifies an entry whose first bytes are damaged.
  let type = classifyFile(file, new Uint8Array(0));
  try {
    type = classifyFile(file, await readZipEntryPrefix(archive, entry, CLASSIFICATION_SIZE_BYTES));
    if (EXTRACTED_TYPES.includes(type)) {
      let writtenSizeBytes = 0;
      await withFileWriter(staging.fileStore, file.path, (writer) =>
        extractZipEntry(archive, entry, async (bytes) => {
          await writer.writeBytes(bytes);
          writtenSizeBytes += bytes.length;
          await reportProgress(writtenSizeBytes / (entry.sizeBytes || 1));
        }),
      );
    }
    return { ...file, type };
  } catch (error) {
    if (!isDamageError(error)) throw error;
    return { ...file, type, errorCode: type === 'stl' ? 'damaged_archive' : 'damaged_images' };
  }
}

/** Checks the limits and the free space against the declared sizes, then unpacks the entries. */
export async function unzipArchive(
  staging: ImportStaging,
  archive: ByteSource,
  reportProgress: ReportProgress,
): Promise<StagedFile[]> {
  const allEntries = await listZipEntries(
    archive,
    MAX_STUDY_ENTRY_COUNT,
    scaleProgress(reportProgress, 0, 0),
  );
  const entries = allEntries.filter(({ name }) => !isMacOsMetadata(name));
  for (const { name } of entries) assertDirectoryDepth(name.split('/').length - 1);
  const sizeBytes = sumSizeBytes(entries);
  // The entries replace the archive in the totals.
  staging.addEntries(entries.length - 1);
  staging.addUnpackedBytes(sizeBytes - archive.sizeBytes);
  await assertFreeSpace(staging.fileStore, sizeBytes);

  return mapWithProgress(entries, reportProgress, (entry, reportEntryProgress) =>
    unzipEntry(staging, archive, entry, reportEntryProgress),
  );
}
