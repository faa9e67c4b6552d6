import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { loadSettingsStore, type SettingsState } from '@/stores/settingsStore';

import { createRequiredContext } from './createRequiredContext';
import { useDependencies } from './dependenciesContext';

const [SettingsContext, useSettingsStore] =
  createRequiredContext<StoreApi<SettingsState>>('Settings');

/** Renders nothing until the stored settings are read, so the splash screen stays visible. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { settingsStorage } = useDependencies();
  const { data: store } = useQuery({
    queryKey: ['settingsStore'],
    queryFn: () => loadSettingsStore(settingsStorage),
    throwOnError: true,
  });
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useStore(useSettingsStore());
}
