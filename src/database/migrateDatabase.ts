import { NewerDatabaseError } from '@/interfaces/Repository';

import { CREATE_TABLES } from './migrations/001CreateTables';
import { selectNumber, type SqlConnection } from './SqlConnection';

/** The migration at index N takes schema version N to N + 1. Never edit a released migration. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];

/** Applies each pending migration and its version number in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await selectNumber(connection, 'PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(schemaVersion, migrations.length);
  }
  for (let index = schemaVersion; index < migrations.length; index++) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
