import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { omitFirstPoints } from '@/domain/measurement/firstPoint';
import type { MediaFile } from '@/domain/media/mediaFile';
import { formatDeletionMessage } from '@/helpers/files/mediaFileText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { deleteMediaFile } from '@/services/files/deleteMediaFile';

/** Deletes a file. It asks first unless the row holds neither content nor measurements. */
export function useMediaFileDeletion(): UseMutationResult<void, Error, MediaFile> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useServiceContext();
  const { requestConfirmation, showToast, showErrorToast } = useDialogs();

  async function confirmAndDelete({ id, displayName, status }: MediaFile): Promise<void> {
    const measurements = omitFirstPoints(await context.repository.listMeasurements(id));
    if (status !== 'ready' && measurements.length === 0) return deleteMediaFile(context, id);

    const isConfirmed = await requestConfirmation({
      title: t('files:delete.title', { name: displayName }),
      message: formatDeletionMessage(localizer, measurements),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMediaFile(context, id);
    showToast(t('files:delete.done'));
  }

  return useMutation({
    mutationFn: confirmAndDelete,
    onError: () => showErrorToast(t('common:deleteError')),
  });
}
