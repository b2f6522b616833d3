import type { Credit } from '@seasick/core/api';

import type { Series, SeriesKey } from '../forecast/series';

export interface WeatherProvider {
  credit: Credit;
  /**
   * Makes one call, for every hour from 2 days ago to 9 days ahead, so that a day-old series still
   * covers the API's horizon. Rejects when `signal` aborts.
   */
  fetchSeries(key: SeriesKey, signal: AbortSignal): Promise<Series>;
}

export type ProviderErrorCode =
  | 'circuit_open'
  | 'failed_on_other_replica'
  | 'invalid_response'
  | 'key_rejected'
  | 'network_error'
  | 'queue_timeout'
  | 'rate_limited'
  | 'request_rejected'
  | 'server_error'
  | 'timeout'
  | 'unexpected_unit';

/** Holds no text from the provider, whose messages can repeat the request's coordinates. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly code: ProviderErrorCode;
  /** The delay before the next call is allowed, when it is known. */
  readonly retryAfterMs: number | undefined;

  constructor(code: ProviderErrorCode, options: ErrorOptions & { retryAfterMs?: number } = {}) {
    super(`Provider call failed: ${code}`, options);
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
  }
}
