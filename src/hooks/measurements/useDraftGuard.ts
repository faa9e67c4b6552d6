import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

/** Calls `onDiscard`, at once if no measurement is unsaved, or else when the user confirms. */
export type RequestDiscard = (onDiscard: () => void) => void;

/** While `unsavedDistanceMm` is not null, leaving the screen asks first. */
export function useDraftGuard(unsavedDistanceMm: number | null): RequestDiscard {
  const { t, formatMm } = useLocalizer();
  const { requestConfirmation } = useDialogs();
  const navigation = useNavigation();

  async function requestDiscard(onDiscard: () => void): Promise<void> {
    if (unsavedDistanceMm === null) return onDiscard();
    const isConfirmed = await requestConfirmation({
      title: t('viewer:unsaved.title'),
      message: t('viewer:unsaved.message', { distance: formatMm(unsavedDistanceMm) }),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('viewer:unsaved.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  usePreventRemove(unsavedDistanceMm !== null, ({ data }) =>
    requestDiscard(() => navigation.dispatch(data.action)),
  );
  return requestDiscard;
}
