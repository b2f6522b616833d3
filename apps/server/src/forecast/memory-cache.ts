import { LRUCache } from 'lru-cache';

import type { Metrics } from '../metrics';
import type { ProviderError } from '../provider/provider';
import { isFresh, isServable } from './cache-policy';
import { packSeries, type PackedSeries } from './packed-series';
import { FORECAST_PARTS, type SeriesKey } from './series';
import type { SeriesLoader } from './series-loader';

/** A spot takes 25 kB. */
const MAX_SPOT_COUNT = 1_500;
/** The grid of `roundPosition`. */
const CELLS_PER_DEGREE = 100;

interface CacheResult {
  /** Fresh unless `error` is set. Null when no series is recent enough to serve. */
  series: PackedSeries | null;
  error?: ProviderError;
}

export interface MemoryCache {
  getSeries(key: SeriesKey): Promise<CacheResult>;
}

interface MemoryCacheOptions {
  loadSeries: SeriesLoader;
  getNowMs: () => number;
  metrics: Metrics;
}

/** One integer for each part of each cell. A string key takes several times as long to look up. */
function getCacheKey({ part, position }: SeriesKey): number {
  const rowIndex = Math.round(position.lat * CELLS_PER_DEGREE);
  const columnIndex = Math.round(position.lon * CELLS_PER_DEGREE);
  const cellIndex = rowIndex * 360 * CELLS_PER_DEGREE + columnIndex;
  return cellIndex * FORECAST_PARTS.length + FORECAST_PARTS.indexOf(part);
}

/** A bounded cache in front of `loadSeries`. Concurrent requests for a key share one load. */
export function createMemoryCache({
  loadSeries,
  getNowMs,
  metrics,
}: MemoryCacheOptions): MemoryCache {
  const cache = new LRUCache<number, PackedSeries>({ max: MAX_SPOT_COUNT * FORECAST_PARTS.length });
  const pendingLoads = new Map<number, Promise<CacheResult>>();

  async function loadIntoCache(cacheKey: number, key: SeriesKey): Promise<CacheResult> {
    metrics.memoryCacheMisses.inc();
    const { cached: loaded, error } = await loadSeries(key);
    let newest = cache.get(cacheKey);
    // Memory is ahead of PostgreSQL for a series that was fetched during a database outage.
    if (loaded && (!newest || loaded.fetchedAtMs > newest.fetchedAtMs)) {
      newest = packSeries(loaded);
      cache.set(cacheKey, newest);
    }
    const series = newest && isServable(newest.fetchedAtMs, getNowMs()) ? newest : null;
    if (error) metrics.refreshFailures.inc({ code: error.code, served: series ? 'stale' : 'none' });
    return { series, error };
  }

  return {
    async getSeries(key) {
      const cacheKey = getCacheKey(key);
      const series = cache.get(cacheKey);
      if (series && isFresh(series.fetchedAtMs, getNowMs())) return { series };

      let pendingLoad = pendingLoads.get(cacheKey);
      if (!pendingLoad) {
        pendingLoad = loadIntoCache(cacheKey, key).finally(() => pendingLoads.delete(cacheKey));
        pendingLoads.set(cacheKey, pendingLoad);
      }
      return pendingLoad;
    },
  };
}
