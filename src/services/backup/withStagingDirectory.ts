import { deleteUnreferencedPaths } from '../files/deleteUnreferencedPaths';
import { waitForStorageRecovery } from '../files/recoverStorage';
import { getStagingDirectory } from '../files/staging';
import type { ServiceContext } from '../ServiceContext';

/** Runs `task` with a new directory, which is deleted whether or not `task` succeeds. */
export async function withStagingDirectory<Result>(
  { fileStore, createId }: ServiceContext,
  task: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  await waitForStorageRecovery();
  const stagingDirectory = getStagingDirectory(createId());
  try {
    return await task(stagingDirectory);
  } finally {
    await deleteUnreferencedPaths(fileStore, [stagingDirectory]);
  }
}
