import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface MockCall {
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  timeMs: number;
}
type MockHandler = (call: MockCall, response: ServerResponse) => unknown;

interface Overrides {
  /** Constant values, by variable name. */
  values?: Record<string, number | null>;
  units?: Record<string, string>;
}

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

/** Each variable's unit, and its value at an hour of the UTC day. */
const VARIABLES: Record<string, [unit: string, getValue: (hour: number) => number]> = {
  // The height identifies the hour: 1.14 m at 14:00.
  wave_height: ['m', (hour) => (100 + hour) / 100],
  wave_period: ['s', () => 7.05],
  wave_direction: ['°', () => 250],
  sea_surface_temperature: ['°C', () => 14.1],
  temperature_2m: ['°C', () => 17.2],
  wind_speed_10m: ['m/s', () => 6.2],
  wind_direction_10m: ['°', () => 245],
  wind_gusts_10m: ['m/s', () => 9.4],
  pressure_msl: ['hPa', () => 1013.2],
  cloud_cover: ['%', () => 60],
  weather_code: ['wmo code', () => 2],
};

/** Builds a body as Open-Meteo does, with its defaults for the parameters that `query` omits. */
export function buildBody(
  { query, timeMs }: MockCall,
  { values = {}, units = {} }: Overrides = {},
) {
  const pastDayCount = Number(query.get('past_days') ?? 0);
  const dayCount = pastDayCount + Number(query.get('forecast_days') ?? 7);
  const startS = (Math.floor(timeMs / 1000 / DAY_S) - pastDayCount) * DAY_S;
  const timesS = Array.from({ length: dayCount * 24 }, (_, index) => startS + index * HOUR_S);
  const timeFormat = query.get('timeformat') ?? 'iso8601';
  const formatIsoTime = (timeS: number) => new Date(timeS * 1000).toISOString().slice(0, 16);

  const hourly: Record<string, unknown[]> = {
    time: timeFormat === 'unixtime' ? timesS : timesS.map(formatIsoTime),
  };
  const hourlyUnits: Record<string, string> = { time: timeFormat };
  for (const [name, [unit, getValue]] of Object.entries(VARIABLES)) {
    if (!query.get('hourly')?.split(',').includes(name)) continue;
    hourly[name] = timesS.map((_, index) => (name in values ? values[name] : getValue(index % 24)));
    hourlyUnits[name] = unit === 'm/s' && query.get('wind_speed_unit') !== 'ms' ? 'km/h' : unit;
  }
  const getCellCenter = (name: string) => (Math.floor(Number(query.get(name)) * 12) + 0.5) / 12;
  return JSON.stringify({
    latitude: getCellCenter('latitude'),
    longitude: getCellCenter('longitude'),
    hourly_units: { ...hourlyUnits, ...units },
    hourly,
  });
}

export function respondWithSeries(overrides?: Overrides): MockHandler {
  return (call, response) => response.end(buildBody(call, overrides));
}

export function respondAfterDelay(delayMs: number): MockHandler {
  return (call, response) => setTimeout(() => response.end(buildBody(call)), delayMs);
}

export function respondWithError(status: number, reason: string, headers = {}): MockHandler {
  return (_call, response) =>
    response.writeHead(status, headers).end(JSON.stringify({ error: true, reason }));
}

export const neverRespond: MockHandler = () => {};

/** Serves both of Open-Meteo's endpoints on an ephemeral loopback port. */
export async function startOpenMeteoMock(getNowMs = Date.now) {
  const calls: MockCall[] = [];
  const handlers = { marine: respondWithSeries(), forecast: respondWithSeries() };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const call = {
      path: pathname,
      query: searchParams,
      headers: request.headers,
      timeMs: getNowMs(),
    };
    calls.push(call);
    if (pathname === '/v1/marine') handlers.marine(call, response);
    else if (pathname === '/v1/forecast') handlers.forecast(call, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    handlers,
    setBothHandlers(handler: MockHandler) {
      Object.assign(handlers, { marine: handler, forecast: handler });
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
