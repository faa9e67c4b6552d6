import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/database/SqlConnection';

interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do so, which resets its pragmas. */
  exportBytes(): Uint8Array;
}

/** Runs the production SQL on SQLite in memory, optionally starting from `databaseBytes`. */
export async function createSqlJsConnection(databaseBytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database(databaseBytes));
}

export function wrapSqlJsDatabase(database: initSqlJs.Database): SqlJsConnection {
  return {
    async execAsync(source) {
      database.exec(source);
    },
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync<Row>(source: string, parameters: initSqlJs.BindParams) {
      const statement = database.prepare(source, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
    exportBytes: () => database.export(),
  };
}
