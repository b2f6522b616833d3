import {
  floorToHour,
  HORIZON_FUTURE_MS,
  HORIZON_PAST_MS,
  HOUR_MS,
  roundPosition,
  WEATHER_KEYS,
  type Position,
  type WeatherKey,
} from '@seasick/core';
import type { Credit, Forecast, ForecastHour, Outlook } from '@seasick/core/api';

import { FORECAST_PARTS, type CachedSeries, type ForecastPart } from './series';
import type { SeriesLoader } from './series-loader';

const OUTLOOK_HOUR_COUNT = (HORIZON_PAST_MS + HORIZON_FUTURE_MS) / HOUR_MS + 1;

/** Null for a part that is unavailable. At least one part is present. */
type SpotSeries = Record<ForecastPart, CachedSeries | null>;

/** Both methods reject with a `ProviderError` when neither part is available. */
export interface ForecastService {
  getForecast(position: Position, timeMs: number): Promise<Forecast>;
  getOutlook(position: Position, nowMs: number): Promise<Outlook>;
}

export function createForecastService(loadSeries: SeriesLoader, credit: Credit): ForecastService {
  async function loadSpot(exactPosition: Position): Promise<SpotSeries> {
    const position = roundPosition(exactPosition);
    const [marine, atmosphere] = await Promise.all([
      loadSeries({ part: 'marine', position }),
      loadSeries({ part: 'atmosphere', position }),
    ]);
    if (!marine.cached && !atmosphere.cached) throw marine.error;
    return { marine: marine.cached, atmosphere: atmosphere.cached };
  }

  return {
    async getForecast(position, timeMs) {
      const spot = await loadSpot(position);
      const nearestHourMs = floorToHour(timeMs + HOUR_MS / 2);
      return Object.assign(readHour(spot, nearestHourMs), getProvenance(spot, credit));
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
  const hour = { time: formatTime(hourMs) } as ForecastHour;
  for (const key of WEATHER_KEYS) {
    hour[key] = readValue(marine, key, hourMs) ?? readValue(atmosphere, key, hourMs);
  }
  return hour;
}

function readValue(cached: CachedSeries | null, key: WeatherKey, hourMs: number): number | null {
  if (!cached) return null;
  const { columns, startMs } = cached.series;
  return columns[key]?.[(hourMs - startMs) / HOUR_MS] ?? null;
}

function getProvenance(spot: SpotSeries, credit: Credit): Omit<Outlook, 'hours'> {
  const oldestFetchMs = Math.min(
    spot.marine?.fetchedAtMs ?? Infinity,
    spot.atmosphere?.fetchedAtMs ?? Infinity,
  );
  return {
    credit,
    fetchedAt: formatTime(oldestFetchMs),
    waveCell: spot.marine?.series.waveCell ?? null,
    unavailable: FORECAST_PARTS.filter((part) => !spot[part]),
  };
}

/** ISO 8601 in UTC, to the second: 2025-06-01T14:00:00Z. */
function formatTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}
