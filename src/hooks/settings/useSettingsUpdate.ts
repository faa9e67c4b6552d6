import type { Settings } from '@/domain/settings/settings';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useSettings } from '@/providers/SettingsProvider';

/** Returns a function that stores `changes`, and shows an error if the write fails. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { t } = useLocalizer();
  const { updateSettings } = useSettings();
  const { showErrorToast } = useDialogs();
  return (changes) => {
    updateSettings(changes).catch(() => showErrorToast(t('common:changeError')));
  };
}
