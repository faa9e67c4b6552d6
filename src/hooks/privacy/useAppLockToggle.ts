import { useMutation } from '@tanstack/react-query';

import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import { useDialogs } from '@/providers/DialogProvider';

import { useSettingsUpdate } from '../settings/useSettingsUpdate';

/** Returns a function that turns the lock off, or on once the owner has passed the prompt. */
export function useAppLockToggle(): (isEnabled: boolean) => void {
  const { t } = useLocalizer();
  const { ownerAuthenticator } = useDependencies();
  const { showErrorToast } = useDialogs();
  const updateSettings = useSettingsUpdate();
  const { mutate: enableLock } = useMutation({
    mutationFn: () => ownerAuthenticator.requestAuthentication(t('privacy:setting.prompt')),
    onSuccess: (result) => {
      if (result === 'authenticated') updateSettings({ isAppLockEnabled: true });
      if (result === 'unavailable') showErrorToast(t('privacy:setting.unavailable'));
    },
    onError: () => showErrorToast(t('privacy:lock.error')),
  });
  return (isEnabled) => (isEnabled ? enableLock() : updateSettings({ isAppLockEnabled: false }));
}
