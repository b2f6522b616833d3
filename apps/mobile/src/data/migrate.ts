import { sql } from 'drizzle-orm';

import { createDatabase, type Database } from './database';
import bundledMigrations from './migrations/bundle.json';
import type { SqlConnection } from './sql-connection';

/** The statements of each migration, oldest first. `user_version` counts those applied. */
type Migrations = string[][];

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version', []);
  return Number(row?.[0]);
}

export async function initializeDatabase(
  connection: SqlConnection,
  migrations: Migrations = bundledMigrations,
): Promise<Database> {
  const database = createDatabase(connection);
  await applyMigrations(database, migrations, await readSchemaVersion(connection));
  // SQLite enforces foreign keys only on connections that ask for it.
  await database.run(sql`PRAGMA foreign_keys = ON`);
  return database;
}

/** All pending migrations run in one transaction: a failure leaves the schema and data as they were. */
async function applyMigrations(
  database: Database,
  migrations: Migrations,
  appliedCount: number,
): Promise<void> {
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new NewerSchemaError(
      `user_version is ${appliedCount}; this build supports ${migrations.length}`,
    );
  }

  // drizzle-kit alters a table by copying and dropping it, and DROP TABLE would cascade to child
  // rows. The pragma has no effect inside a transaction, so it is set before the batch.
  await database.run(sql`PRAGMA foreign_keys = OFF`);
  await database.batch([
    database.run(sql.raw(`PRAGMA user_version = ${migrations.length}`)),
    ...migrations
      .slice(appliedCount)
      .flat()
      .map((statement) => database.run(sql.raw(statement))),
  ]);
}
