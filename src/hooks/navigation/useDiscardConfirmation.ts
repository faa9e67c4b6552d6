import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

/** Returns a function that asks whether to discard a changed form. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useLocalizer();
  const { requestConfirmation } = useDialogs();
  return () =>
    requestConfirmation({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    });
}
