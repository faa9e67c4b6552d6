import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings/settings';
import { createSerialQueue } from '@/domain/task/createSerialQueue';
import type { SettingsStorage } from '@/interfaces/SettingsStorage';

export const SETTINGS_STORAGE_KEY = 'arcada.settings';

/** Each action writes to storage first, and rejects without changing `settings` if that fails. */
export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  resetSettings(): Promise<void>;
}

function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    // Malformed settings must not block access to the records.
    return DEFAULT_SETTINGS;
  }
}

export async function loadSettingsStore(
  storage: SettingsStorage,
): Promise<StoreApi<SettingsState>> {
  const storedSettings = parseSettings(await storage.getItem(SETTINGS_STORAGE_KEY));
  const enqueue = createSerialQueue();
  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = { ...get().settings, ...changes };
        await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
        set({ settings });
      }),
    resetSettings: () =>
      enqueue(async () => {
        await storage.removeItem(SETTINGS_STORAGE_KEY);
        set({ settings: DEFAULT_SETTINGS });
      }),
  }));
}
