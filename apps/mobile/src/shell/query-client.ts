import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ForecastError } from '../services/forecasts';

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  // A failed forecast is normal at sea, and has its own message on screen.
  const onError = (error: Error): void => {
    if (!(error instanceof ForecastError)) reportError(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // The default network mode would pause SQLite reads and writes while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
