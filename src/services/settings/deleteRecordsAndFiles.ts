import { MEDIA_ROOT_DIRECTORY } from '@/domain/media/mediaFile';

import { cancelAllImports } from '../files/activeImports';
import { STAGING_ROOT_DIRECTORY } from '../files/staging';
import type { ServiceContext } from '../ServiceContext';

/** Deletes the records first, so that an interruption leaves no record without its files. */
export async function deleteRecordsAndFiles({
  repository,
  fileStore,
}: ServiceContext): Promise<void> {
  await cancelAllImports();
  await repository.deleteAllRecords();
  await fileStore.deletePath(MEDIA_ROOT_DIRECTORY);
  await fileStore.deletePath(STAGING_ROOT_DIRECTORY);
  await fileStore.clearCache();
}
