import { once } from 'node:events';

import { ProviderError, type WeatherProvider } from '@seasick/server/src/provider/provider';
import type { FastifyInstance } from 'fastify';

const FAULTS = ['none', '429', 'timeout'] as const;

interface FaultInjector {
  provider: WeatherProvider;
  /** Adds `POST /dev/fault/<none | 429 | timeout>`, which sets the fault of later provider calls. */
  registerRoutes: (app: FastifyInstance) => void;
}

export function createFaultInjector(provider: WeatherProvider): FaultInjector {
  let activeFault: (typeof FAULTS)[number] = 'none';
  return {
    provider: {
      credit: provider.credit,
      async fetchSeries(key, signal) {
        if (activeFault === '429') throw new ProviderError('rate_limited', { retryAfterMs: 1_000 });
        if (activeFault === 'timeout') await once(signal, 'abort');
        signal.throwIfAborted();
        return provider.fetchSeries(key, signal);
      },
    },
    registerRoutes(app) {
      for (const fault of FAULTS) {
        app.post(`/dev/fault/${fault}`, () => {
          activeFault = fault;
          return { fault };
        });
      }
    },
  };
}
