import type { ImportErrorCode } from '@/domain/media/importErrorCode';
import { getMediaDirectory, MEDIA_ROOT_DIRECTORY } from '@/domain/media/mediaFile';

import { cancelAllImports } from './activeImports';
import { deleteUnreferencedPaths } from './deleteUnreferencedPaths';
import { STAGING_ROOT_DIRECTORY } from './staging';
import type { ServiceContext } from '../ServiceContext';

async function failInterruptedImports({ repository }: ServiceContext): Promise<void> {
  const error: ImportErrorCode = 'interrupted';
  const mediaFiles = await repository.listAllMediaFiles('importing');
  // Imports outlive the React tree when Android recreates the activity in the same process.
  await cancelAllImports();
  await repository.saveRecords({
    mediaFiles: mediaFiles.map((mediaFile) => ({ ...mediaFile, status: 'failed', error })),
  });
}

async function deleteOrphanDirectories({ repository, fileStore }: ServiceContext): Promise<void> {
  const readyPaths = new Set(await repository.listReadyMediaPaths());
  const paths = (await fileStore.listDirectory(MEDIA_ROOT_DIRECTORY)).map(getMediaDirectory);
  const orphanPaths = paths.filter((path) => !readyPaths.has(path));
  await deleteUnreferencedPaths(fileStore, orphanPaths);
}

/**
 * Removes what a previous run left unfinished. It never rejects: a failed step loses no data and
 * runs again at the next launch.
 */
export async function recoverStorage(context: ServiceContext): Promise<void> {
  await Promise.allSettled([failInterruptedImports(context)]);
  await Promise.allSettled([
    deleteOrphanDirectories(context),
    context.fileStore.deletePath(STAGING_ROOT_DIRECTORY),
    context.fileStore.clearCache(),
  ]);
}
