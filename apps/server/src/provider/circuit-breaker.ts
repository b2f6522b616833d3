import { HOUR_MS } from '@seasick/core';

const FAILURE_THRESHOLD = 5;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** A wrong Retry-After header must not stop forecasts for days. */
const MAX_RETRY_AFTER_MS = HOUR_MS;

interface CircuitBreaker {
  /** Returns 0 when calls are allowed. */
  getRemainingOpenMs(): number;
  recordSuccess(): void;
  recordFailure(retryAfterMs?: number): void;
}

/** Opens for as long as the provider asks, and with exponential backoff on repeated failures. */
export function createCircuitBreaker(getNowMs: () => number): CircuitBreaker {
  let consecutiveFailureCount = 0;
  let openUntilMs = 0;

  function getBackoffMs(): number {
    const exponent = consecutiveFailureCount - FAILURE_THRESHOLD;
    return exponent < 0 ? 0 : Math.min(MIN_BACKOFF_MS * 2 ** exponent, MAX_BACKOFF_MS);
  }

  return {
    getRemainingOpenMs: () => Math.max(0, openUntilMs - getNowMs()),
    recordSuccess() {
      consecutiveFailureCount = 0;
    },
    recordFailure(retryAfterMs = 0) {
      consecutiveFailureCount += 1;
      const openMs = Math.max(getBackoffMs(), Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
      openUntilMs = Math.max(openUntilMs, getNowMs() + openMs);
    },
  };
}
