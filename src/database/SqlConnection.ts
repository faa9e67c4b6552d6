export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The subset of expo-sqlite's SQLiteDatabase that the Repository uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Returns the single value of a query that yields one row with one numeric column. */
export async function selectNumber(connection: SqlConnection, source: string): Promise<number> {
  const [row] = await connection.getAllAsync<Record<string, number>>(source, []);
  return Object.values(row)[0];
}
