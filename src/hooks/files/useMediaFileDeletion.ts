import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { MediaFile } from '@/domain/media/mediaFile';
import { formatDeletionMessage } from '@/helpers/files/mediaFileText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { deleteMediaFile } from '@/services/files/deleteMediaFile';

/** Deletes a file. It asks first only about a ready one: a running or failed import has no data. */
export function useMediaFileDeletion(): UseMutationResult<void, Error, MediaFile> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useServiceContext();
  const { requestConfirmation, showToast, showErrorToast } = useDialogs();

  async function confirmAndDelete({ id, displayName }: MediaFile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('files:delete.title', { name: displayName }),
      message: formatDeletionMessage(localizer, await context.repository.listMeasurements(id)),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMediaFile(context, id);
    showToast(t('files:delete.done'));
  }

  return useMutation({
    mutationFn: (mediaFile) =>
      mediaFile.status === 'ready'
        ? confirmAndDelete(mediaFile)
        : deleteMediaFile(context, mediaFile.id),
    onError: () => showErrorToast(t('common:deleteError')),
  });
}
