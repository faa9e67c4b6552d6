import { MEDIA_ROOT_DIRECTORY } from '@/domain/media/mediaFile';

import type { ServiceContext } from '../ServiceContext';

/** Deletes the records first, so that an interruption leaves no record without its files. */
export async function deleteRecordsAndFiles({
  repository,
  fileStore,
}: ServiceContext): Promise<void> {
  await repository.deleteAllRecords();
  await fileStore.deletePath(MEDIA_ROOT_DIRECTORY);
  await fileStore.clearCache();
}
