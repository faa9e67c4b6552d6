import { migrateDatabase, MIGRATIONS } from '@/database/migrateDatabase';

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
    throw new Error('database or disk is full');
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

async function expectMigrationToResume(databaseBytes) {
  const connection = await createSqlJsConnection(databaseBytes);
  await migrateDatabase(connection, TEST_MIGRATIONS);

  expect(await connection.getAllAsync('SELECT * FROM patients', [])).toEqual([]);
  expect(await connection.getAllAsync('SELECT * FROM counters', [])).toEqual([{ value: 2 }]);
}

describe.each(WRITE_INDICES)('a fault at migration write %d', (faultIndex) => {
  it('resumes after a database error or a full disk', async () => {
    const connection = await createSqlJsConnection();
    await migrateWithFault(connection, faultIndex);

    await expectMigrationToResume(connection.exportBytes());
  });

  it('resumes after a kill, which leaves the transaction open', async () => {
    const connection = await createSqlJsConnection();
    let databaseBytes;
    await migrateWithFault(
      connection,
      faultIndex,
      () => (databaseBytes = connection.exportBytes()),
    );

    await expectMigrationToResume(databaseBytes);
  });
});
