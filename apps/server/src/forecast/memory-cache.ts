import { LRUCache } from 'lru-cache';

import type { Metrics } from '../metrics';
import { isFresh, isServable } from './cache-policy';
import { FORECAST_PARTS, type CachedSeries, type SeriesKey } from './series';
import type { SeriesLoader, SeriesResult } from './series-loader';

const MAX_SPOT_COUNT = 1_500;

interface MemoryCacheOptions {
  now: () => number;
  metrics: Metrics;
}

/**
 * Puts a bounded cache in front of `loadSeries`. Concurrent requests for a key share one load. When
 * a refresh fails, the result holds the newest series that is not too old to serve.
 */
export function addMemoryCache(
  loadSeries: SeriesLoader,
  { now, metrics }: MemoryCacheOptions,
): SeriesLoader {
  const cache = new LRUCache<string, CachedSeries>({ max: MAX_SPOT_COUNT * FORECAST_PARTS.length });
  const pendingLoads = new Map<string, Promise<SeriesResult>>();

  async function loadIntoCache(cacheKey: string, key: SeriesKey): Promise<SeriesResult> {
    metrics.memoryCacheMisses.inc();
    const { cached: loaded, error } = await loadSeries(key);
    // Memory is ahead of PostgreSQL for a series that was fetched during a database outage.
    const [newest = null] = [loaded, cache.get(cacheKey)]
      .filter((cached) => cached !== null && cached !== undefined)
      .filter((cached) => isServable(cached, now()))
      .sort((a, b) => b.fetchedAtMs - a.fetchedAtMs);
    if (newest) cache.set(cacheKey, newest);
    if (error) metrics.refreshFailures.inc({ code: error.code, served: newest ? 'stale' : 'none' });
    return { cached: newest, error };
  }

  return async (key) => {
    const cacheKey = `${key.part} ${key.position.lat} ${key.position.lon}`;
    const cached = cache.get(cacheKey);
    if (cached && isFresh(cached, now())) return { cached };

    let pendingLoad = pendingLoads.get(cacheKey);
    if (!pendingLoad) {
      pendingLoad = loadIntoCache(cacheKey, key).finally(() => pendingLoads.delete(cacheKey));
      pendingLoads.set(cacheKey, pendingLoad);
    }
    return pendingLoad;
  };
}
