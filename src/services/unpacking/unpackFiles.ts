import { assertArchiveDepth } from '@/domain/dicom/studyLimits';
import { CLASSIFICATION_SIZE_BYTES, classifyFile } from '@/domain/media/classifyFile';
import type { ReportProgress } from '@/domain/task/progress';
import { ZipError } from '@/domain/zip/zipError';

import type { ImportStaging, StagedFile } from './ImportStaging';
import { unzipArchive } from './unzipArchive';
import { withFileReader } from '../storage/fileAccess';
import { mapWithProgress } from '../task/mapWithProgress';

/** Classifies the copy at `path`, and adds it to the totals of `staging`. */
export function registerFile(
  staging: ImportStaging,
  { name, path }: Pick<StagedFile, 'name' | 'path'>,
): Promise<StagedFile> {
  return withFileReader(staging.fileStore, path, async (reader) => {
    const file = { name, path, sizeBytes: reader.sizeBytes };
    staging.addEntries(1);
    staging.addUnpackedBytes(file.sizeBytes);
    const firstBytes = await reader.readBytes(0, CLASSIFICATION_SIZE_BYTES);
    return { ...file, type: classifyFile(file, firstBytes) };
  });
}

/** A zip that cannot be read stays in the list, so that the files beside it are still imported. */
async function expandArchive(
  staging: ImportStaging,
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
    return [{ ...archive, errorCode: error.code }];
  }
}

function isReadableZip({ type, errorCode }: StagedFile): boolean {
  return type === 'zip' && !errorCode;
}

/** Replaces each zip in `files` with its entries, and deletes it. */
export async function unpackFiles(
  staging: ImportStaging,
  files: StagedFile[],
  reportProgress: ReportProgress,
  archiveDepth = 1,
): Promise<StagedFile[]> {
  const archives = files.filter(isReadableZip);
  if (archives.length === 0) return files;
  assertArchiveDepth(archiveDepth);

  const entries = await mapWithProgress(
    archives,
    reportProgress,
    (archive, reportArchiveProgress) => expandArchive(staging, archive, reportArchiveProgress),
  );
  const nestedFiles = await unpackFiles(staging, entries.flat(), reportProgress, archiveDepth + 1);
  return files.filter((file) => !isReadableZip(file)).concat(nestedFiles);
}
