export const FORECAST_MODES = ['normal', 'offline', '429', 'timeout'] as const;
export type ForecastMode = (typeof FORECAST_MODES)[number];

export interface ForecastSwitch {
  fetch: typeof fetch;
  getMode: () => ForecastMode;
  setMode: (mode: ForecastMode) => void;
}

/** Wraps `realFetch` so that the app's own HTTP code meets each kind of failure. */
export function createForecastSwitch(realFetch: typeof fetch): ForecastSwitch {
  let mode: ForecastMode = 'normal';
  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    async fetch(input, init) {
      switch (mode) {
        case 'normal':
          return realFetch(input, init);
        case 'offline':
          throw new TypeError('Failed to fetch');
        case '429':
          return Response.json(
            { code: 'rate_limited', message: 'Simulated rate limit.' },
            { status: 429 },
          );
        case 'timeout':
          return new Promise((_, reject) => {
            init?.signal?.addEventListener('abort', () => reject(init.signal?.reason));
          });
      }
    },
  };
}
