import { CONTENT_PREFIX_SIZE_BYTES, identifyContent } from '@/domain/dicom/identifyContent';
import { assertArchiveDepth } from '@/domain/dicom/studyLimits';
import type { ReportProgress } from '@/domain/task/progress';
import { ZipError } from '@/domain/zip/zipError';

import { mapWithProgress } from './mapWithProgress';
import type { StagedFile, StudyStaging } from './StudyStaging';
import { unzipArchive } from './unzipArchive';
import { withFileReader } from '../storage/fileAccess';

export async function identifyFiles(
  staging: StudyStaging,
  paths: readonly string[],
  reportProgress: ReportProgress,
): Promise<StagedFile[]> {
  staging.addEntries(paths.length);
  const files: StagedFile[] = [];
  for (const path of paths) {
    await withFileReader(staging.fileStore, path, async (reader) => {
      const content = identifyContent(await reader.readBytes(0, CONTENT_PREFIX_SIZE_BYTES));
      staging.addUnpackedBytes(reader.sizeBytes);
      files.push({ path, sizeBytes: reader.sizeBytes, content });
    });
    await reportProgress(files.length / paths.length);
  }
  return files;
}

/** A zip that cannot be read stays in the list, so that the images beside it are still imported. */
async function expandArchive(
  staging: StudyStaging,
  archive: StagedFile,
  reportProgress: ReportProgress,
): Promise<StagedFile[]> {
  const { fileStore } = staging;
  try {
    const entries = await withFileReader(fileStore, archive.path, (reader) =>
      unzipArchive(staging, reader, reportProgress),
    );
    await fileStore.deletePath(archive.path);
    return entries;
  } catch (error) {
    if (!(error instanceof ZipError) || error.code === 'too_many_entries') throw error;
    return [{ ...archive, content: error.code }];
  }
}

/** Replaces each zip in `files` with its entries, and deletes it. */
export async function expandArchives(
  staging: StudyStaging,
  files: StagedFile[],
  reportProgress: ReportProgress,
  archiveDepth = 1,
): Promise<StagedFile[]> {
  const archives = files.filter(({ content }) => content === 'zip');
  if (archives.length === 0) return files;
  assertArchiveDepth(archiveDepth);

  const entries = await mapWithProgress(
    archives,
    reportProgress,
    (archive, reportArchiveProgress) => expandArchive(staging, archive, reportArchiveProgress),
  );
  const nestedFiles = await expandArchives(
    staging,
    entries.flat(),
    reportProgress,
    archiveDepth + 1,
  );
  return files.filter(({ content }) => content !== 'zip').concat(nestedFiles);
}
