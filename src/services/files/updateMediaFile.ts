import type { MediaFile } from '@/domain/media/mediaFile';

import type { ServiceContext } from '../ServiceContext';

export type MediaFileChanges = Partial<Pick<MediaFile, 'displayName' | 'details'>>;

export async function updateMediaFile(
  { repository }: ServiceContext,
  fileId: string,
  changes: MediaFileChanges,
): Promise<void> {
  const mediaFile = await repository.getMediaFile(fileId);
  if (!mediaFile) throw new Error(`No media file with fileId ${fileId}`);
  const updatedAt = new Date().toISOString();
  await repository.saveRecords({ mediaFiles: [{ ...mediaFile, ...changes, updatedAt }] });
}
