import path from 'node:path';

import { createConnectionConfig } from '@seasick/server/src/database/connection-config';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../apps/server/migrations');

export const POSTGRES_HELP =
  'PostgreSQL cannot be reached: start it, or set DATABASE_URL=postgresql://user:password@localhost:5432/database';

const QUERY_TIMEOUT_MS = 60_000;

// Sockets come first: Debian asks for a password over TCP, but not over its socket. Homebrew and
// Postgres.app put theirs in /tmp. pg adds PGPORT, PGUSER and PGPASSWORD by itself.
const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];

/** Runs one statement on a connection of its own. */
export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client(createConnectionConfig(databaseUrl, QUERY_TIMEOUT_MS));
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function listCandidateUrls(): string[] {
  const { DATABASE_URL, PGHOST } = process.env;
  if (DATABASE_URL) return [DATABASE_URL];
  return (PGHOST ? [PGHOST] : LOCAL_HOSTS).map((host) => `postgresql:///postgres?host=${host}`);
}

/** Returns DATABASE_URL, or else the local server's address. Null if it accepts no connection. */
export async function findPostgresUrl(): Promise<string | null> {
  for (const url of listCandidateUrls()) {
    const result = await runQuery(url, 'SELECT 1').catch(() => null);
    if (result) return url;
  }
  return null;
}

/** Creates the database `name` on the server at `serverUrl` unless it exists, and returns its URL. */
export async function ensureDatabase(serverUrl: string, name: string): Promise<string> {
  const existing = await runQuery(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.rowCount === 0)
    await runQuery(serverUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}
