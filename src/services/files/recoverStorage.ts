import type { ImportErrorCode } from '@/domain/media/importErrorCode';
import { getMediaDirectory, MEDIA_ROOT_DIRECTORY } from '@/domain/media/mediaFile';

import { cancelImports } from './activeImports';
import { deleteUnreferencedPaths } from './deleteUnreferencedPaths';
import { STAGING_ROOT_DIRECTORY } from './staging';
import type { ServiceContext } from '../ServiceContext';

/** Bounds how long one query keeps the screens' queries waiting. */
const FILE_IDS_PER_QUERY = 500;

let recovery: Promise<unknown> = Promise.resolve();

async function failInterruptedImports({ repository }: ServiceContext): Promise<void> {
  const error: ImportErrorCode = 'interrupted';
  const mediaFiles = await repository.listAllMediaFiles('importing');
  // Imports outlive the React tree when Android recreates the activity in the same process.
  // The imports of one selection share importedAt, including those that start after this list.
  await cancelImports((record) =>
    mediaFiles.some(({ importedAt }) => importedAt === record.importedAt),
  );
  // An import that was saving its result could not be cancelled.
  const interruptedIds = await repository.excludeReadyFileIds(mediaFiles.map(({ id }) => id));
  await repository.saveRecords({
    mediaFiles: mediaFiles
      .filter(({ id }) => interruptedIds.includes(id))
      .map((mediaFile) => ({ ...mediaFile, status: 'failed', error })),
  });
}

async function deleteOrphanDirectories({ repository, fileStore }: ServiceContext): Promise<void> {
  const fileIds = await fileStore.listDirectory(MEDIA_ROOT_DIRECTORY);
  for (let offset = 0; offset < fileIds.length; offset += FILE_IDS_PER_QUERY) {
    const batch = fileIds.slice(offset, offset + FILE_IDS_PER_QUERY);
    const orphanIds = await repository.excludeReadyFileIds(batch);
    await deleteUnreferencedPaths(fileStore, orphanIds.map(getMediaDirectory));
  }
}

/**
 * Removes what a previous run left unfinished, while the screens are already in use. It never
 * rejects: a failed step loses no data and runs again at the next launch.
 */
export function recoverStorage(context: ServiceContext): Promise<void> {
  recovery = recovery.then(async () => {
    await Promise.allSettled([failInterruptedImports(context), context.fileStore.clearCache()]);
    await Promise.allSettled([
      deleteOrphanDirectories(context),
      context.fileStore.deletePath(STAGING_ROOT_DIRECTORY),
    ]);
  });
  return waitForStorageRecovery();
}

/** Work that creates files awaits this first, because recovery would delete them as orphans. */
export async function waitForStorageRecovery(): Promise<void> {
  await recovery;
}
