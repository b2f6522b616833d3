import {
  floorToHour,
  HORIZON_FUTURE_MS,
  HORIZON_PAST_MS,
  HOUR_MS,
  roundPosition,
  roundToHour,
  WEATHER_KEYS,
  type Position,
} from '@seasick/core';
import type { Credit, Forecast, ForecastHour, Outlook } from '@seasick/core/api';
import { LRUCache } from 'lru-cache';

import type { MemoryCache } from './memory-cache';
import { copyHourValues, type PackedSeries } from './packed-series';
import { FORECAST_PARTS, type ForecastPart } from './series';

const OUTLOOK_HOUR_COUNT = (HORIZON_PAST_MS + HORIZON_FUTURE_MS) / HOUR_MS + 1;

/** Null for a part that is unavailable. At least one part is present. */
type SpotSeries = Record<ForecastPart, PackedSeries | null>;

/** Both methods reject with a `ProviderError` when neither part is available. */
export interface ForecastService {
  getForecast(position: Position, timeMs: number): Promise<Forecast>;
  getOutlook(position: Position, nowMs: number): Promise<Outlook>;
}

export function createForecastService(cache: MemoryCache, credit: Credit): ForecastService {
  async function loadSpot(exactPosition: Position): Promise<SpotSeries> {
    const position = roundPosition(exactPosition);
    const [marine, atmosphere] = await Promise.all([
      cache.getSeries({ part: 'marine', position }),
      cache.getSeries({ part: 'atmosphere', position }),
    ]);
    if (!marine.series && !atmosphere.series) throw marine.error;
    return { marine: marine.series, atmosphere: atmosphere.series };
  }

  return {
    async getForecast(position, timeMs) {
      const spot = await loadSpot(position);
      return Object.assign(readHour(spot, roundToHour(timeMs)), getProvenance(spot, credit));
    },
    async getOutlook(position, nowMs) {
      const spot = await loadSpot(position);
      const firstHourMs = floorToHour(nowMs) - HORIZON_PAST_MS;
      const hours = Array.from({ length: OUTLOOK_HOUR_COUNT }, (_, index) =>
        readHour(spot, firstHourMs + index * HOUR_MS),
      );
      return { hours, ...getProvenance(spot, credit) };
    },
  };
}

function readHour({ marine, atmosphere }: SpotSeries, hourMs: number): ForecastHour {
  // Not spread from a template: V8 then creates new hidden classes whenever a key is added.
  const hour = { time: formatTime(hourMs) } as ForecastHour;
  for (const key of WEATHER_KEYS) hour[key] = null;
  if (marine) copyHourValues(marine, hourMs, hour);
  if (atmosphere) copyHourValues(atmosphere, hourMs, hour);
  return hour;
}

function getProvenance(spot: SpotSeries, credit: Credit): Omit<Outlook, 'hours'> {
  const oldestFetchMs = Math.min(
    spot.marine?.fetchedAtMs ?? Infinity,
    spot.atmosphere?.fetchedAtMs ?? Infinity,
  );
  return {
    credit,
    fetchedAt: formatTime(oldestFetchMs),
    waveCell: spot.marine?.waveCell ?? null,
    unavailable: FORECAST_PARTS.filter((part) => !spot[part]),
  };
}

// `toISOString` is the slowest step of a cached response, and the same times keep recurring.
const formattedTimes = new LRUCache<number, string>({
  max: 4_096,
  memoMethod: (timeMs) => `${new Date(timeMs).toISOString().slice(0, 19)}Z`,
});

/** ISO 8601 in UTC, to the second: 2025-06-01T14:00:00Z. */
function formatTime(timeMs: number): string {
  return formattedTimes.memo(timeMs);
}
