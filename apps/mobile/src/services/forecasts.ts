import type { Forecast, Outlook } from '@seasick/core/api';

/** Rejects with a `ForecastError`. */
export interface WeatherSource {
  getForecast: (lat: number, lon: number, time: string) => Promise<Forecast>;
}

/** Rejects with a `ForecastError`. */
export interface OutlookSource {
  getOutlook: (lat: number, lon: number) => Promise<Outlook>;
}

/** Each has a message under `forecast.failures`. */
export type ForecastFailure = 'offline' | 'unavailable' | 'outOfRange';

/** It has no `cause`: the HTTP client's errors hold the URL, and so the coordinates. */
export class ForecastError extends Error {
  override name = 'ForecastError';

  constructor(readonly failure: ForecastFailure) {
    super(`Forecast request failed: ${failure}`);
  }
}

export function getForecastFailure(error: unknown): ForecastFailure {
  return error instanceof ForecastError ? error.failure : 'unavailable';
}
