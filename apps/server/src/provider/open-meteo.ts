import type { Series, SeriesKey } from '../forecast/series';
import { ENDPOINTS, type Origins } from './open-meteo-endpoints';
import { parseSeries } from './open-meteo-response';
import { ProviderError, type WeatherProvider } from './provider';

const NO_DATA_REASON = /no data is available for this location/i;
const INVALID_KEY_REASON = /api key/i;
const EMPTY_SERIES: Series = { startMs: 0, columns: {}, waveCell: null };
/** For "Too many concurrent requests", a 429 that has no Retry-After header. */
const DEFAULT_RETRY_AFTER_MS = 1_000;

export interface OpenMeteoOptions {
  origins: Origins;
  apiKey?: string;
}

export function createOpenMeteoProvider({ origins, apiKey }: OpenMeteoOptions): WeatherProvider {
  return {
    credit: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
    async fetchSeries(key, signal) {
      const response = await fetch(buildUrl(origins, key), {
        headers: apiKey ? { 'X-Api-Key': apiKey } : {},
        // A redirect would forward the key to another host.
        redirect: 'manual',
        signal,
      });
      const body = await response.text();
      if (response.ok) return parseSeries(body, ENDPOINTS[key.part].variables);
      if (response.status === 400 && NO_DATA_REASON.test(body)) return EMPTY_SERIES;
      throw createResponseError(response, body);
    },
  };
}

function buildUrl(origins: Origins, { part, position }: SeriesKey): URL {
  const { path, parameters, variables } = ENDPOINTS[part];
  const url = new URL(path, origins[part]);
  url.search = new URLSearchParams({
    latitude: String(position.lat),
    longitude: String(position.lon),
    hourly: variables.map(({ name }) => name).join(','),
    ...parameters,
  }).toString();
  return url;
}

function createResponseError({ status, headers }: Response, body: string): ProviderError {
  const retryAfterMs = parseRetryAfterMs(headers.get('Retry-After') ?? '');
  if (status === 429) {
    return new ProviderError('rate_limited', {
      retryAfterMs: retryAfterMs ?? DEFAULT_RETRY_AFTER_MS,
    });
  }
  if (status >= 500) return new ProviderError('server_error', { retryAfterMs });
  // An invalid key is a 400, a missing one a 401, and an exhausted quota a 403.
  const isKeyRejected = status === 401 || status === 403 || INVALID_KEY_REASON.test(body);
  return new ProviderError(isKeyRejected ? 'key_rejected' : 'request_rejected', { retryAfterMs });
}

/** The header holds either seconds or an HTTP date (RFC 9110, section 10.2.3). */
function parseRetryAfterMs(header: string): number | undefined {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}
