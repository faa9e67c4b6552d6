import type { SqlConnection, SqlRow, SqlValue } from './SqlConnection';
import type { Table } from './tables';

/** Malformed JSON reads as null, so that one damaged row does not fail a whole list. */
function parseJsonColumn(value: SqlValue): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return null;
  }
}

/** `clauses` is constant SQL that follows FROM; all values go through `parameters`. */
export async function selectRecords<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  clauses: string,
  parameters: SqlValue[],
): Promise<Entity[]> {
  const columns = [...table.scalarColumns, ...table.jsonColumns].join(', ');
  const rows = await connection.getAllAsync<SqlRow>(
    `SELECT ${columns} FROM ${table.name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => {
    const jsonEntries = table.jsonColumns.map((column) => [column, parseJsonColumn(row[column])]);
    return { ...row, ...Object.fromEntries(jsonEntries) };
  });
}

export async function selectRecordById<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const [record] = await selectRecords(connection, table, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Uses ON CONFLICT because INSERT OR REPLACE would cascade a delete to the record's children. */
export async function upsertRecord<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  record: Entity,
): Promise<void> {
  const columns = [...table.scalarColumns, ...table.jsonColumns];
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [
      ...table.scalarColumns.map((column) => record[column] as SqlValue),
      ...table.jsonColumns.map((column) => JSON.stringify(record[column])),
    ],
  );
}

export async function deleteRecordById<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  id: string,
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
