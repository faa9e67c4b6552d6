import type { ImportErrorCode } from '@/domain/media/importErrorCode';
import { MediaError } from '@/domain/media/MediaError';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { PickedFile } from '@/interfaces/FilePicker';
import { DiskFullError, type FileStore } from '@/interfaces/FileStore';

import { classifyFile, type FileClass } from './classifyFile';
import type { ImportTask } from './importTask';
import { getStagingDirectory } from './staging';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileReader } from '../storage/fileAccess';

export interface StagedFile {
  name: string;
  path: string;
  sizeBytes: number;
  fileClass: FileClass;
}

async function stageFile(
  fileStore: FileStore,
  file: PickedFile,
  path: string,
): Promise<StagedFile> {
  try {
    await fileStore.copyPickedFile(file, path);
  } catch (error) {
    if (error instanceof DiskFullError) throw error;
    throw new MediaError<ImportErrorCode>('source_unavailable', `Copy to path ${path} failed`);
  }
  return withFileReader(fileStore, path, async (reader) => ({
    name: file.name,
    path,
    sizeBytes: reader.sizeBytes,
    fileClass: await classifyFile(reader),
  }));
}

/** Copies `files` into the task's staging directory, and classifies each by its content. */
export async function stageFiles(task: ImportTask, files: PickedFile[]): Promise<StagedFile[]> {
  const { fileStore } = task.context;
  const stagingDirectory = getStagingDirectory(task.record.id);
  await assertFreeSpace(fileStore, sumSizeBytes(files));
  const stagedFiles: StagedFile[] = [];
  for (const [index, file] of files.entries()) {
    await task.reportStage('copying', index / files.length);
    stagedFiles.push(await stageFile(fileStore, file, `${stagingDirectory}/picked${index}`));
  }
  return stagedFiles;
}
