import initSqlJs from 'sql.js';

import { initializeDatabase } from '../../apps/mobile/src/data/migrate';
import type { SqlValue } from '../../apps/mobile/src/data/sql-connection';

/** Real SQLite in memory, behind the app's `SqlConnection`. `exportFile` also resets its pragmas. */
export async function openSqlite(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  return {
    execute: async (sql: string, params: SqlValue[] = []) =>
      sqlite.exec(sql, params)[0]?.values ?? [],
    exportFile: () => sqlite.export(),
  };
}

/** The app's database with its migrations applied. */
export async function openTestDatabase() {
  return initializeDatabase(await openSqlite());
}
