import { assertStudySize } from '@/domain/dicom/studyLimits';
import type { ImportErrorCode } from '@/domain/media/importErrorCode';
import { MediaError } from '@/domain/media/MediaError';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { ReportProgress } from '@/domain/task/progress';
import type { PickedFile } from '@/interfaces/FilePicker';
import { DiskFullError } from '@/interfaces/FileStore';

import { assertFreeSpace } from '../storage/assertFreeSpace';
import type { ImportStaging, StagedFile } from '../unpacking/ImportStaging';
import { registerFile } from '../unpacking/unpackFiles';

async function copyPickedFile(staging: ImportStaging, file: PickedFile): Promise<StagedFile> {
  const path = staging.createPath();
  try {
    await staging.fileStore.copyPickedFile(file, path);
  } catch (error) {
    if (error instanceof DiskFullError) throw error;
    throw new MediaError<ImportErrorCode>('source_unavailable', `Copy to path ${path} failed`);
  }
  return registerFile(staging, { name: file.name, path });
}

/** Checks the size limit and the free space, then copies `files` into `staging`. */
export async function copyPickedFiles(
  staging: ImportStaging,
  files: PickedFile[],
  reportProgress: ReportProgress,
): Promise<StagedFile[]> {
  const sizeBytes = sumSizeBytes(files);
  assertStudySize(sizeBytes);
  await assertFreeSpace(staging.fileStore, sizeBytes);
  const stagedFiles: StagedFile[] = [];
  for (const file of files) {
    await reportProgress(stagedFiles.length / files.length);
    stagedFiles.push(await copyPickedFile(staging, file));
  }
  return stagedFiles;
}
