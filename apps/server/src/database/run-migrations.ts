import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { createConnectionConfig } from './connection-config';

/** Arbitrary, but the same on every replica. */
const MIGRATION_LOCK_ID = 26_310_001;
const MIGRATION_TIMEOUT_MS = 30_000;

/** Drizzle's migrator takes no lock, so an advisory lock serialises replicas that start together. */
export async function runMigrations(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new Client(createConnectionConfig(databaseUrl, MIGRATION_TIMEOUT_MS));
  // A lost connection also rejects the pending query. Without a listener it would end the process.
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Disconnecting releases the lock.
    await client.end();
  }
}
