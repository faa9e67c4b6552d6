import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { totalMemory } from 'expo-device';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME, openSqliteRepository } from '@/database/openSqliteRepository';
import type { AppDependencies } from '@/interfaces/AppDependencies';

/** The dependencies that both entry points use unchanged. */
export const EXPO_DEPENDENCIES = {
  openRepository: async () => openSqliteRepository(await openDatabaseAsync(DATABASE_FILE_NAME)),
  settingsStorage: AsyncStorage,
  createId: randomUUID,
  getDeviceLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  totalMemoryBytes: totalMemory,
} satisfies Partial<AppDependencies>;
