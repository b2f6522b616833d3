import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';

import type { ForecastPart, Series, SeriesKey } from '../forecast/series';
import type { Metrics } from '../metrics';
import { createCircuitBreaker } from './circuit-breaker';
import { ProviderError, type WeatherProvider } from './provider';

/** Four calls in all. Open-Meteo's strictest plan answers 429 above five. */
const CONCURRENCY_PER_PART = 2;
const QUEUE_TIMEOUT_MS = 8_000;
const CALL_TIMEOUT_MS = 4_000;

/** The longest that `ProviderClient.fetchSeries` takes. */
export const MAX_FETCH_DURATION_MS = QUEUE_TIMEOUT_MS + CALL_TIMEOUT_MS;

export interface ProviderClient {
  /** Rejects only with a `ProviderError`. */
  fetchSeries(key: SeriesKey): Promise<Series>;
}

interface ProviderClientOptions {
  provider: WeatherProvider;
  getNowMs: () => number;
  log: FastifyBaseLogger;
  metrics: Metrics;
}

/** Gives each part its own queue and circuit breaker, so a failing one cannot stall the other. */
export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  const clientsByPart = {
    marine: createPartClient('marine', options),
    atmosphere: createPartClient('atmosphere', options),
  };
  return { fetchSeries: (key) => clientsByPart[key.part].fetchSeries(key) };
}

function createPartClient(
  part: ForecastPart,
  { provider, getNowMs, log, metrics }: ProviderClientOptions,
): ProviderClient {
  const enqueueCall = pLimit(CONCURRENCY_PER_PART);
  const breaker = createCircuitBreaker(getNowMs);
  let lastTimeoutAtMs = -Infinity;

  async function callProvider(key: SeriesKey): Promise<Series> {
    const signal = AbortSignal.timeout(CALL_TIMEOUT_MS);
    try {
      const series = await provider.fetchSeries(key, signal);
      breaker.recordSuccess();
      metrics.providerCalls.inc({ part, outcome: 'ok' });
      return series;
    } catch (cause) {
      const error = toProviderError(cause, signal);
      if (error.code === 'timeout') lastTimeoutAtMs = performance.now();
      breaker.recordFailure(error.retryAfterMs);
      metrics.providerCalls.inc({ part, outcome: error.code });
      log.error({ err: error, part }, 'Provider call failed');
      throw error;
    }
  }

  return {
    fetchSeries(key) {
      const queuedAtMs = performance.now();
      return enqueueCall(() => {
        const retryAfterMs = breaker.getRemainingOpenMs();
        if (retryAfterMs > 0) throw new ProviderError('circuit_open', { retryAfterMs });
        // A call that queued behind a timeout fails with it, so that timeouts do not add up.
        if (queuedAtMs < lastTimeoutAtMs || performance.now() - queuedAtMs > QUEUE_TIMEOUT_MS) {
          throw new ProviderError('queue_timeout');
        }
        return callProvider(key);
      });
    },
  };
}

function toProviderError(cause: unknown, signal: AbortSignal): ProviderError {
  if (cause instanceof ProviderError) return cause;
  return new ProviderError(signal.aborted ? 'timeout' : 'network_error', { cause });
}
