import { userInfo } from 'node:os';

import { Client, type ClientConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 2_000;

export function createConnectionConfig(databaseUrl: string, queryTimeoutMs: number): ClientConfig {
  return {
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The server-side timeout cancels a blocked statement; the client-side one covers a dead link.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
  };
}

export function isConnectionString(text: string): boolean {
  try {
    // The constructor parses the string without connecting.
    new Client(text);
    return /^postgres(ql)?:\/\//.test(text);
  } catch {
    return false;
  }
}

/** psql defaults to the operating system's user. pg reads $USER, which a service may not have. */
function addDefaultUser(databaseUrl: string): string {
  if (new Client(databaseUrl).user) return databaseUrl;
  const separator = databaseUrl.includes('?') ? '&' : '?';
  return `${databaseUrl}${separator}user=${encodeURIComponent(userInfo().username)}`;
}
