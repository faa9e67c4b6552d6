import { getDiscardConfirmation } from '@/components/ui/getDiscardConfirmation';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

/** Returns a function that asks whether to discard a changed form. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const localizer = useLocalizer();
  const { requestConfirmation } = useDialogs();
  return () => requestConfirmation(getDiscardConfirmation(localizer));
}
