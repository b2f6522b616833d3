import { roundPosition } from '@seasick/core';
import { createFetch } from 'ofetch';

import { ForecastError, type OutlookSource, type WeatherSource } from '../services/forecasts';

interface ForecastApiOptions {
  baseUrl: string;
  fetch: typeof globalThis.fetch;
  /** For each attempt, including the time to read the body. */
  timeoutMs?: number;
  retryDelayMs?: number;
}

interface ApiResponse {
  status: number;
  body: unknown;
}

const TIMEOUT_RESPONSE: ApiResponse = { status: 504, body: null };

export function createForecastApi({
  baseUrl,
  fetch,
  timeoutMs = 10_000,
  retryDelayMs = 2000,
}: ForecastApiOptions): WeatherSource & OutlookSource {
  // ofetch's own retry reuses the aborted signal, and its timeout does not cover the body.
  const client = createFetch({
    fetch,
    defaults: { baseURL: baseUrl, retry: false, ignoreResponseError: true },
  });

  async function requestOnce(path: string, query: object): Promise<ApiResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await client.raw<unknown>(path, { query, signal: controller.signal });
      // On Android, Expo's fetch resolves with the partial body after an abort.
      if (controller.signal.aborted) return TIMEOUT_RESPONSE;
      return { status: response.status, body: response._data };
    } catch {
      if (controller.signal.aborted) return TIMEOUT_RESPONSE;
      throw new ForecastError('offline');
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestWithRetry(path: string, query: object): Promise<ApiResponse> {
    const response = await requestOnce(path, query);
    if (response.status !== 429 && response.status < 500) return response;
    await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
    return requestOnce(path, query);
  }

  // The parsers are imported on demand to keep zod out of start-up.
  return {
    async getForecast(lat, lon, time) {
      const response = await requestWithRetry('/api/forecast', {
        ...roundPosition({ lat, lon }),
        time,
      });
      const { parseForecast } = await import('./forecast-responses');
      return parseForecast(response.status, response.body);
    },
    async getOutlook(lat, lon) {
      const response = await requestWithRetry('/api/outlook', roundPosition({ lat, lon }));
      const { parseOutlook } = await import('./forecast-responses');
      return parseOutlook(response.status, response.body);
    },
  };
}
