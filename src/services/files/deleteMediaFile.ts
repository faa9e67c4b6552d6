import { getMediaDirectory } from '@/domain/media/mediaFile';

import { cancelImports } from './activeImports';
import { deleteUnreferencedPaths } from './deleteUnreferencedPaths';
import type { ServiceContext } from '../ServiceContext';

/** Cancels the file's import if it is running, and deletes its record, measurements and files. */
export async function deleteMediaFile(
  { repository, fileStore }: ServiceContext,
  fileId: string,
): Promise<void> {
  await cancelImports((record) => record.id === fileId);
  await repository.deleteMediaFile(fileId);
  await deleteUnreferencedPaths(fileStore, [getMediaDirectory(fileId)]);
}
