export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
}

/** Another instance of the app holds the database's exclusive lock. */
export class DatabaseInUseError extends Error {
  override name = 'DatabaseInUseError';
}
