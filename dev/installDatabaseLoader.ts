import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '@/database/openSqliteRepository';

async function loadDatabase(bytes: Uint8Array): Promise<void> {
  await backupDatabaseAsync({
    sourceDatabase: await deserializeDatabaseAsync(bytes),
    destDatabase: await openDatabaseAsync(DATABASE_FILE_NAME),
  });
}

/** Defines the global loadDatabase, with which benchmarks and scenes replace the database file. */
export function installDatabaseLoader(): void {
  Object.assign(globalThis, { loadDatabase });
}
