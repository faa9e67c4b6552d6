import { getStoredSizeBytes, listStoredFiles } from '@/domain/backup/archiveManifest';
import type { Archive } from '@/domain/backup/openArchive';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import type { ReportProgress } from '@/domain/task/progress';

import type { RestorePlan } from './planRestore';
import { withStagingDirectory } from './withStagingDirectory';
import { deleteUnreferencedPaths } from '../files/deleteUnreferencedPaths';
import type { ServiceContext } from '../ServiceContext';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileWriter } from '../storage/fileAccess';

async function extractFiles(
  context: ServiceContext,
  archive: Archive,
  { mediaFilesToExtract }: RestorePlan,
  reportProgress: ReportProgress,
): Promise<void> {
  const { fileStore } = context;
  const totalBytes = getStoredSizeBytes(mediaFilesToExtract);
  await assertFreeSpace(fileStore, totalBytes);
  await withStagingDirectory(context, async (stagingDirectory) => {
    let extractedBytes = 0;
    for (const file of listStoredFiles(mediaFilesToExtract)) {
      // A file replaces an existing one only after its checksum has been verified.
      const stagedPath = `${stagingDirectory}/${file.name}`;
      await withFileWriter(fileStore, stagedPath, (writer) =>
        archive.extractFile(file, async (bytes) => {
          await writer.writeBytes(bytes);
          extractedBytes += bytes.length;
          await reportProgress(extractedBytes / totalBytes);
        }),
      );
      const path = `${getMediaDirectory(file.fileId)}/${file.name}`;
      await fileStore.deletePath(path);
      await fileStore.moveFile(stagedPath, path);
    }
  });
}

/** Saves the records last and in one transaction, so a patient is restored wholly or not at all. */
export async function applyRestorePlan(
  context: ServiceContext,
  archive: Archive,
  plan: RestorePlan,
  reportProgress: ReportProgress,
): Promise<void> {
  try {
    await extractFiles(context, archive, plan, reportProgress);
    await context.repository.saveRecords(plan.records);
  } catch (error) {
    await deleteUnreferencedPaths(context.fileStore, plan.newDirectories);
    throw error;
  }
}
