import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Empties every table, caches included, in one transaction, and overwrites the rows with zeros. */
export async function deleteAllData(database: Database): Promise<void> {
  const tableRows = await database.values<[name: string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  await database.batch([
    database.run(sql`PRAGMA secure_delete = ON`),
    ...tableRows.map(([name]) => database.run(sql`DELETE FROM ${sql.identifier(name)}`)),
  ]);
}

/** Rebuilds the file without its free pages, which can still hold rows from earlier deletions. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.run(sql`VACUUM`);
}
