import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { totalMemory } from 'expo-device';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME, openSqliteRepository } from '@/database/openSqliteRepository';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { Repository } from '@/interfaces/Repository';

let repository: Promise<Repository> | null = null;

/**
 * Opens the database once per process, although a recreated Android activity mounts the app again.
 * There two handles share one connection, which closes when either is garbage-collected.
 */
function openRepository(): Promise<Repository> {
  repository ??= openDatabaseAsync(DATABASE_FILE_NAME)
    .then(openSqliteRepository)
    .catch((error) => {
      repository = null;
      throw error;
    });
  return repository;
}

/** The dependencies that both entry points use unchanged. */
export const EXPO_DEPENDENCIES = {
  openRepository,
  settingsStorage: AsyncStorage,
  createId: randomUUID,
  getDeviceLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  totalMemoryBytes: totalMemory,
} satisfies Partial<AppDependencies>;
