import { setTimeout as delay } from 'node:timers/promises';

import type { SeriesRow, SeriesStore } from '../database/series-store';
import { ProviderError } from '../provider/provider';
import { MAX_FETCH_DURATION_MS, type ProviderClient } from '../provider/provider-client';
import { isFresh, REFRESH_AGE_MS } from './cache-policy';
import type { CachedSeries, SeriesKey } from './series';

const LEASE_DURATION_MS = MAX_FETCH_DURATION_MS + 2_000;
const LEASE_POLL_INTERVAL_MS = 100;

interface SeriesResult {
  /** Fresh unless `error` is set. */
  cached: CachedSeries | null;
  /** Why the series could not be refreshed. */
  error?: ProviderError;
}

export type SeriesLoader = (key: SeriesKey) => Promise<SeriesResult>;

interface SeriesLoaderOptions {
  store: SeriesStore;
  providerClient: ProviderClient;
  getNowMs: () => number;
}

/**
 * Loads a series from PostgreSQL, or from the provider when it is due for refresh. Only the replica
 * that holds the row's lease calls the provider. A lease is a column value, so unlike a lock it
 * occupies no connection during the call.
 */
export function createSeriesLoader({
  store,
  providerClient,
  getNowMs,
}: SeriesLoaderOptions): SeriesLoader {
  async function refreshSeries(key: SeriesKey, row: SeriesRow | null): Promise<SeriesResult> {
    try {
      const cached = { series: await providerClient.fetchSeries(key), fetchedAtMs: getNowMs() };
      await store.saveSeries(key, cached);
      return { cached };
    } catch (error) {
      await store.releaseLease(key);
      if (!(error instanceof ProviderError)) throw error;
      return { cached: row?.cached ?? null, error };
    }
  }

  async function waitForLeaseHolder(key: SeriesKey): Promise<SeriesRow | null> {
    let row: SeriesRow | null;
    do {
      await delay(LEASE_POLL_INTERVAL_MS);
      row = await store.readRow(key);
    } while (row?.leaseStatus === 'held');
    return row;
  }

  return async function loadSeries(key): Promise<SeriesResult> {
    const row = await store.readRow(key);
    if (row?.cached && isFresh(row.cached.fetchedAtMs, getNowMs())) return { cached: row.cached };

    const leaseOptions = { staleAtMs: getNowMs() - REFRESH_AGE_MS, durationMs: LEASE_DURATION_MS };
    if (await store.acquireLease(key, leaseOptions)) return refreshSeries(key, row);

    const finalRow = await waitForLeaseHolder(key);
    // The lease holder or PostgreSQL stopped during the call, so this replica takes over.
    if (finalRow?.leaseStatus !== 'released') return loadSeries(key);

    const { cached } = finalRow;
    if (cached && isFresh(cached.fetchedAtMs, getNowMs())) return { cached };
    return { cached, error: new ProviderError('failed_on_other_replica') };
  };
}
