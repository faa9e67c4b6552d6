import { useMutation } from '@tanstack/react-query';

import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';

/** Returns a function that asks for confirmation, and then deletes `record`. */
export function useAnalysisDeletion(
  record: AnalysisRecord,
  onDeleted?: () => void,
): () => Promise<void> {
  const { t, formatDate } = useLocalizer();
  const { repository } = useServiceContext();
  const { requestConfirmation, showToast, showErrorToast } = useDialogs();
  const { mutate: deleteAnalysis } = useMutation({
    mutationFn: (analysisId: string) => repository.deleteAnalysis(analysisId),
    onSuccess() {
      onDeleted?.();
      showToast(t('analyses:delete.done'));
    },
    onError: () => showErrorToast(t('common:deleteError')),
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('analyses:delete.title'),
      message: t('analyses:delete.message', { date: formatDate(record.createdAt) }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAnalysis(record.id);
  };
}
