import { roundPosition } from '@seasick/core';
import {
  apiErrorSchema,
  forecastSchema,
  outlookSchema,
  TIME_OUT_OF_RANGE,
} from '@seasick/core/api';
import { createFetch } from 'ofetch';
import type { ZodType } from 'zod';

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

  return {
    async getForecast(lat, lon, time) {
      const query = { ...roundPosition({ lat, lon }), time };
      return parseResponse(await requestWithRetry('/api/forecast', query), forecastSchema);
    },
    async getOutlook(lat, lon) {
      const query = roundPosition({ lat, lon });
      return parseResponse(await requestWithRetry('/api/outlook', query), outlookSchema);
    },
  };
}

/** Any body that is not ours, such as a Wi-Fi sign-in page, counts as unavailable. */
function parseResponse<Data>({ status, body }: ApiResponse, schema: ZodType<Data>): Data {
  const result = schema.safeParse(body);
  if (status === 200 && result.success) return result.data;
  const isOutOfRange = apiErrorSchema.safeParse(body).data?.code === TIME_OUT_OF_RANGE;
  throw new ForecastError(isOutOfRange ? 'outOfRange' : 'unavailable');
}
