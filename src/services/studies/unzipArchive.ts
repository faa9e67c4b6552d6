import { identifyContent } from '@/domain/dicom/identifyContent';
import { isDamageError } from '@/domain/dicom/studyError';
import { assertDirectoryDepth, MAX_STUDY_ENTRY_COUNT } from '@/domain/dicom/studyLimits';
import type { ByteSource } from '@/domain/media/byteSource';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import { extractZipEntry, readZipEntryPrefix } from '@/domain/zip/extractZipEntry';
import { listZipEntries } from '@/domain/zip/listZipEntries';
import type { ZipEntry } from '@/domain/zip/zipEntry';

import { mapWithProgress } from './mapWithProgress';
import type { StagedFile, StudyStaging } from './StudyStaging';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileWriter } from '../storage/fileAccess';

const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

/** Only DICOM files and zips are written. Other entries, such as a viewer program, are identified. */
async function unzipEntry(
  staging: StudyStaging,
  archive: ByteSource,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<StagedFile> {
  const file = { path: staging.createPath(), sizeBytes: entry.sizeBytes };
  try {
    const content = identifyContent(await readZipEntryPrefix(archive, entry));
    if (content === 'dicom' || content === 'zip') {
      let writtenSizeBytes = 0;
      await withFileWriter(staging.fileStore, file.path, (writer) =>
        extractZipEntry(archive, entry, async (bytes) => {
          await writer.writeBytes(bytes);
          writtenSizeBytes += bytes.length;
          await reportProgress(writtenSizeBytes / entry.sizeBytes);
        }),
      );
    }
    return { ...file, content };
  } catch (error) {
    if (!isDamageError(error)) throw error;
    return { ...file, content: 'damaged_images' };
  }
}

/** Checks the limits and the free space against the declared sizes, then unpacks the entries. */
export async function unzipArchive(
  staging: StudyStaging,
  archive: ByteSource,
  reportProgress: ReportProgress,
): Promise<StagedFile[]> {
  const allEntries = await listZipEntries(
    archive,
    MAX_STUDY_ENTRY_COUNT,
    scaleProgress(reportProgress, 0, 0),
  );
  const entries = allEntries.filter(({ name }) => !MACOS_METADATA_PATTERN.test(name));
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
