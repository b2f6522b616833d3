import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqlConnection, SqlValue } from './sql-connection';

/**
 * Use `batch` for atomic work. `transaction` is omitted because, on a single connection, its
 * rollback would also undo unrelated statements that ran in the meantime.
 */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

/** The primary key in tables that hold one row. */
export const SINGLETON_ID = 'default';

interface Statement {
  sql: string;
  params: SqlValue[];
  method: 'run' | 'all' | 'values' | 'get';
}

interface StatementResult {
  rows: unknown[];
}

/** Statements and batches share one queue, so nothing runs inside another caller's transaction. */
export function createDatabase(
  connection: SqlConnection,
  pendingMigration?: Promise<unknown>,
): Database {
  const enqueue = pLimit(1);
  void enqueue(() => Promise.allSettled([pendingMigration]));
  return drizzle(
    (sql, params, method) => enqueue(() => runStatement(connection, { sql, params, method })),
    (statements) => enqueue(() => runTransaction(connection, statements)),
    { casing: 'snake_case' },
  );
}

async function runStatement(
  connection: SqlConnection,
  { sql, params, method }: Statement,
): Promise<StatementResult> {
  const rows = await connection.execute(sql, params);
  // For `get`, Drizzle expects the row itself or undefined, although its type omits undefined.
  return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
}

async function runTransaction(
  connection: SqlConnection,
  statements: Statement[],
): Promise<StatementResult[]> {
  try {
    await connection.execute('BEGIN IMMEDIATE', []);
    const results: StatementResult[] = [];
    for (const statement of statements) results.push(await runStatement(connection, statement));
    await connection.execute('COMMIT', []);
    return results;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execute('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
