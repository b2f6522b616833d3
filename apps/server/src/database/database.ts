import { setTimeout as delay } from 'node:timers/promises';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

import type { Metrics } from '../metrics';
import { createConnectionConfig } from './connection-config';
import { runMigrations } from './run-migrations';

const POOL_SIZE = 5;
const QUERY_TIMEOUT_MS = 2_000;
const HEALTH_CHECK_INTERVAL_MS = 2_000;
const STARTUP_TIMEOUT_MS = 5_000;

export interface Database {
  isAvailable(): boolean;
  /** Resolves to null when `query` fails, and without running it while PostgreSQL is down. */
  tryQuery<T>(query: (db: NodePgDatabase) => Promise<T>): Promise<T | null>;
  close(): Promise<void>;
}

interface DatabaseOptions {
  databaseUrl: string;
  migrationsDirectory: string;
  log: FastifyBaseLogger;
  metrics: Metrics;
}

/**
 * Opens a connection pool that tolerates outages. After one failure, queries are skipped until a
 * background health check succeeds, so requests do not each wait for a timeout.
 */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { databaseUrl, migrationsDirectory, log, metrics } = options;
  const pool = new Pool({
    ...createConnectionConfig(databaseUrl, QUERY_TIMEOUT_MS),
    max: POOL_SIZE,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'An idle PostgreSQL connection was lost'));
  const db = drizzle(pool);
  let status: 'starting' | 'up' | 'down' | 'closed' = 'starting';
  let healthCheckTimer: NodeJS.Timeout | undefined;

  function setStatus(newStatus: 'up' | 'down', error?: unknown): void {
    if (status === newStatus || status === 'closed') return;
    status = newStatus;
    metrics.databaseUp.set(status === 'up' ? 1 : 0);
    if (status === 'up') log.info('PostgreSQL is available');
    else log.warn({ err: error }, 'PostgreSQL is unavailable; serving without the shared cache');
  }

  async function checkHealth(): Promise<void> {
    try {
      if (status === 'up') {
        await pool.query('SELECT 1');
      } else {
        // The database may have been down since the start, or have come back empty.
        await runMigrations(databaseUrl, migrationsDirectory);
        setStatus('up');
      }
    } catch (error) {
      setStatus('down', error);
    }
    if (status === 'closed') return;
    healthCheckTimer = setTimeout(() => void checkHealth(), HEALTH_CHECK_INTERVAL_MS);
  }

  await Promise.race([checkHealth(), delay(STARTUP_TIMEOUT_MS, undefined, { ref: false })]);

  return {
    isAvailable: () => status === 'up',
    async tryQuery(query) {
      if (status !== 'up') return null;
      try {
        return await query(db);
      } catch (error) {
        setStatus('down', error);
        return null;
      }
    },
    async close() {
      status = 'closed';
      clearTimeout(healthCheckTimer);
      await pool.end();
    },
  };
}
