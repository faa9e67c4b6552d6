import { migrateDatabase, MIGRATIONS } from '@/database/migrateDatabase';

import { sqliteDisk } from './sqliteDisk';
import { createSqlJsConnection } from '../fakes/createSqlJsConnection';

/** The added migrations are not idempotent, so applying one twice or in part changes the result. */
const TEST_MIGRATIONS = [
  ...MIGRATIONS,
  'CREATE TABLE counters (value INTEGER); INSERT INTO counters VALUES (1)',
  'UPDATE counters SET value = value + 1',
];

/** Each migration writes its statements, its version number and the commit. */
const WRITE_INDICES = [...Array(TEST_MIGRATIONS.length * 3).keys()];

/** Migrates `connection`, and calls `onFault` and throws at the write at `faultIndex`. */
async function migrateWithFault(connection, faultIndex, onFault = () => {}) {
  let writeCount = 0;
  function countWrite() {
    if (writeCount++ !== faultIndex) return;
    onFault();
    throw new Error('disk I/O error');
  }
  const faultyConnection = {
    ...connection,
    async execAsync(source) {
      countWrite();
      await connection.execAsync(source);
    },
    withTransactionAsync: (task) => connection.withTransactionAsync(() => task().then(countWrite)),
  };
  await expect(migrateDatabase(faultyConnection, TEST_MIGRATIONS)).rejects.toThrow();
}

async function expectMigrationToResume(connection) {
  await migrateDatabase(connection, TEST_MIGRATIONS);

  expect(await connection.getAllAsync('SELECT * FROM patients', [])).toEqual([]);
  expect(await connection.getAllAsync('SELECT * FROM counters', [])).toEqual([{ value: 2 }]);
}

describe.each(WRITE_INDICES)('a fault at migration write %d', (faultIndex) => {
  it('resumes after a database error', async () => {
    const connection = await createSqlJsConnection();
    await migrateWithFault(connection, faultIndex);

    await expectMigrationToResume(connection);
  });

  it('resumes after a kill, which leaves the transaction open', async () => {
    const connection = await createSqlJsConnection();
    let databaseBytes;
    await migrateWithFault(
      connection,
      faultIndex,
      () => (databaseBytes = connection.exportBytes()),
    );

    await expectMigrationToResume(await createSqlJsConnection(databaseBytes));
  });
});

describe('a full disk', () => {
  afterEach(sqliteDisk.freeSpace);

  it('makes SQLite report SQLITE_FULL', async () => {
    const connection = await sqliteDisk.createConnection();
    sqliteDisk.fillAfterWrites(0);

    await expect(connection.execAsync(MIGRATIONS[0])).rejects.toThrow('database or disk is full');
  });

  it('lets the migration resume after each write that it can refuse', async () => {
    for (let writeCount = 0, isFaultReached = true; isFaultReached; writeCount++) {
      const connection = await sqliteDisk.createConnection();
      sqliteDisk.fillAfterWrites(writeCount);
      const [{ status }] = await Promise.allSettled([migrateDatabase(connection, TEST_MIGRATIONS)]);
      isFaultReached = sqliteDisk.hasRefusedWrite();
      sqliteDisk.freeSpace();

      expect(status).toBe(isFaultReached ? 'rejected' : 'fulfilled');
      await expectMigrationToResume(connection);
      await connection.closeAsync();
    }
  });
});
