import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { CachedSeries, SeriesKey } from '../forecast/series';
import type { Database } from './database';
import { forecastSeries as table } from './schema';

type LeaseStatus = 'released' | 'held' | 'expired';

export interface SeriesRow {
  cached: CachedSeries | null;
  leaseStatus: LeaseStatus;
}

/** The cache that replicas share. No method rejects: while PostgreSQL is down it acts as empty. */
export interface SeriesStore {
  readRow(key: SeriesKey): Promise<SeriesRow | null>;
  /** Returns false if another replica holds the lease, or saved the series after `staleAtMs`. */
  acquireLease(
    key: SeriesKey,
    options: { staleAtMs: number; durationMs: number },
  ): Promise<boolean>;
  releaseLease(key: SeriesKey): Promise<void>;
  /** Also releases the lease. */
  saveSeries(key: SeriesKey, cached: CachedSeries): Promise<void>;
  deleteRowsFetchedBefore(cutoffMs: number): Promise<void>;
}

const PRIMARY_KEY = [table.provider, table.lat, table.lon, table.part];

// Leases use PostgreSQL's clock, the only one that all replicas share.
const LEASE_STATUS = sql<LeaseStatus>`CASE
  WHEN ${table.leaseExpiresAt} IS NULL THEN 'released'
  WHEN ${table.leaseExpiresAt} > now() THEN 'held'
  ELSE 'expired' END`;

function matchUnleasedRowsFetchedBefore(cutoffMs: number): SQL | undefined {
  return and(
    sql`${LEASE_STATUS} <> 'held'`,
    or(isNull(table.fetchedAt), lte(table.fetchedAt, new Date(cutoffMs))),
  );
}

export function createSeriesStore(database: Database, provider: string): SeriesStore {
  function matchKey({ part, position }: SeriesKey): SQL | undefined {
    return and(
      eq(table.provider, provider),
      eq(table.lat, position.lat),
      eq(table.lon, position.lon),
      eq(table.part, part),
    );
  }

  return {
    async readRow(key) {
      const rows = await database.tryQuery((db) =>
        db
          .select({ series: table.series, fetchedAt: table.fetchedAt, leaseStatus: LEASE_STATUS })
          .from(table)
          .where(matchKey(key)),
      );
      if (!rows?.[0]) return null;
      const { series, fetchedAt, leaseStatus } = rows[0];
      const cached = series && fetchedAt ? { series, fetchedAtMs: fetchedAt.getTime() } : null;
      return { cached, leaseStatus };
    },

    async acquireLease({ part, position }, { staleAtMs, durationMs }) {
      const leaseExpiresAt = sql`now() + ${durationMs} * interval '1 millisecond'`;
      const result = await database.tryQuery((db) =>
        db
          .insert(table)
          .values({ provider, ...position, part, leaseExpiresAt })
          .onConflictDoUpdate({
            target: PRIMARY_KEY,
            set: { leaseExpiresAt },
            setWhere: matchUnleasedRowsFetchedBefore(staleAtMs),
          }),
      );
      return result === null || result.rowCount === 1;
    },

    async releaseLease(key) {
      await database.tryQuery((db) =>
        db.update(table).set({ leaseExpiresAt: null }).where(matchKey(key)),
      );
    },

    async saveSeries({ part, position }, { series, fetchedAtMs }) {
      const values = { series, fetchedAt: new Date(fetchedAtMs), leaseExpiresAt: null };
      await database.tryQuery((db) =>
        db
          .insert(table)
          .values({ provider, ...position, part, ...values })
          .onConflictDoUpdate({ target: PRIMARY_KEY, set: values }),
      );
    },

    async deleteRowsFetchedBefore(cutoffMs) {
      await database.tryQuery((db) =>
        db.delete(table).where(matchUnleasedRowsFetchedBefore(cutoffMs)),
      );
    },
  };
}
