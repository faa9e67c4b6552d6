import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSettings } from '@/providers/SettingsProvider';
import { type LockState, createAppLockStore } from '@/stores/appLockStore';

/** Connects the lock to the app's state. `isInForeground` is false in the app switcher. */
export function useAppLock(): LockState & { isInForeground: boolean } {
  const { isAppLockEnabled } = useSettings().settings;
  const [store] = useState(() => createAppLockStore(isAppLockEnabled));
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      store.getState().handleAppStateChange(status, isAppLockEnabled);
      setIsInForeground(status === 'active');
    });
    return () => subscription.remove();
  }, [store, isAppLockEnabled]);

  return { ...useStore(store), isInForeground };
}
