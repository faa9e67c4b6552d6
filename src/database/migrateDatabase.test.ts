import { NewerDatabaseError } from '@/interfaces/Repository';

import { migrateDatabase } from './migrateDatabase';
import { selectNumber } from './SqlConnection';
import { createSqlJsConnection } from '../../test/fakes/createSqlJsConnection';

const CREATE_TABLE = 'CREATE TABLE items (value INTEGER)';
const INSERT_ROW = 'INSERT INTO items VALUES (1)';

describe('migrateDatabase', () => {
  let connection;
  beforeEach(async () => {
    connection = await createSqlJsConnection();
  });

  const countRows = () => selectNumber(connection, 'SELECT count(*) FROM items');

  it('applies each migration once', async () => {
    await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);
    await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW, INSERT_ROW]);

    expect(await countRows()).toBe(2);
  });

  it('rolls back a migration that fails after its first statement', async () => {
    await expect(
      migrateDatabase(connection, [CREATE_TABLE, `${INSERT_ROW}; INVALID SQL`]),
    ).rejects.toThrow();

    expect(await countRows()).toBe(0);
  });

  it('rejects a schemaVersion above the migration count', async () => {
    await connection.execAsync('PRAGMA user_version = 2');

    await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
  });
});
