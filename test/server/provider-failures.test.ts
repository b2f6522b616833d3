import { setTimeout as delay } from 'node:timers/promises';

import {
  buildBody,
  neverRespond,
  respondWithError,
  respondWithSeries,
} from '../support/open-meteo-mock';
import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();
const respondWith500 = respondWithError(500, 'Something went wrong.');
const STREAMING_ERROR = 'Unexpected error while streaming data: timeout';
let server;
beforeEach(async () => {
  server = await fixture.startServer();
});

function requestSpots(spotCount) {
  return Promise.all(Array.from({ length: spotCount }, (_, lat) => server.getForecast({ lat })));
}

test.each([
  ['a rejected parameter', respondWithError(400, 'Forecast days is invalid.')],
  ['an invalid key', respondWithError(400, 'The supplied API key is invalid.')],
  ['a missing key', respondWithError(401, 'API key required.')],
  ['an exhausted quota', respondWithError(403, 'Your API key is over quota.')],
  ['a 429', respondWithError(429, 'Too many concurrent requests')],
  ['a 500', respondWith500],
  ['an error object in a 200', respondWithError(200, 'Something went wrong.')],
  ['error text in a 200', (_call, response) => response.end(STREAMING_ERROR)],
  ['error text after data', (call, response) => response.end(buildBody(call) + STREAMING_ERROR)],
  ['a missing hour', (call, response) => response.end(buildBody(call).replace('1748786400,', ''))],
  ['a closed connection', (_call, response) => response.destroy()],
  ['a stalled body', (_call, response) => response.write('{"latitude":')],
])('%s from the provider is a 503 with Retry-After', async (_name, handler) => {
  fixture.provider.setBothHandlers(handler);

  const response = await server.getForecast();

  expect(response).toMatchObject({ status: 503, body: { code: 'provider_unavailable' } });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

describe('when one of the two calls fails', () => {
  test.each([
    ['marine', { waveHeightM: null, windSpeedMs: 6.2, unavailable: ['marine'] }],
    ['forecast', { waveHeightM: 1.14, windSpeedMs: null, unavailable: ['atmosphere'] }],
  ])('a failed %s call leaves the fields of the other', async (endpoint, expectedBody) => {
    fixture.provider.handlers[endpoint] = respondWith500;

    expect(await server.getForecast()).toMatchObject({ status: 200, body: expectedBody });
  });

  test('the next request repeats only the failed call', async () => {
    fixture.provider.handlers.marine = respondWith500;
    await server.getForecast();
    fixture.provider.handlers.marine = respondWithSeries();

    const { body } = await server.getForecast();

    expect(body).toMatchObject({ waveHeightM: 1.14, unavailable: [] });
    expect(fixture.provider.calls.slice(2)).toMatchObject([{ path: '/v1/marine' }]);
  });

  test('calls queued behind a timeout fail with it, and the other endpoint is served', async () => {
    fixture.provider.handlers.marine = neverRespond;

    const responses = await requestSpots(6);

    expect(responses.map(({ body }) => body.unavailable)).toEqual(Array(6).fill(['marine']));
    expect(fixture.provider.calls.filter(({ path }) => path === '/v1/marine')).toHaveLength(2);
  });
});

describe('Retry-After from the provider', () => {
  async function receiveRetryAfter(value) {
    fixture.provider.setBothHandlers(
      respondWithError(429, 'Limit exceeded.', { 'Retry-After': value }),
    );
    await server.getForecast();
    fixture.provider.setBothHandlers(respondWithSeries());
  }

  test('stops calls for every spot, and the remaining time is passed on', async () => {
    await receiveRetryAfter('60');
    fixture.nowMs += 45_000;

    const { headers } = await server.getForecast({ lat: 10 });

    expect(headers.get('Retry-After')).toBe('15');
    expect(fixture.provider.calls).toHaveLength(2);
  });

  test('can be an HTTP date', async () => {
    await receiveRetryAfter(new Date(Date.now() + 600_000).toUTCString());
    fixture.nowMs += 500_000;

    expect((await server.getForecast()).status).toBe(503);
  });

  test.each([
    ['60', 60],
    ['999999999', 3600],
  ])('of %s lets calls resume after %d s', async (value, elapsedS) => {
    await receiveRetryAfter(value);
    fixture.nowMs += elapsedS * 1000;

    expect((await server.getForecast()).status).toBe(200);
  });
});

describe('a provider that keeps failing', () => {
  beforeEach(async () => {
    fixture.provider.setBothHandlers(respondWith500);
    for (let count = 0; count < 20; count += 1) await server.getForecast();
  });

  test('gets no more calls after five failures of each endpoint', () => {
    expect(fixture.provider.calls).toHaveLength(10);
  });

  test('is tried again at doubling intervals, up to 30 s', async () => {
    const intervalsS = [];
    for (let count = 0; count < 7; count += 1) {
      const { headers } = await server.getForecast();
      intervalsS.push(Number(headers.get('Retry-After')));
      fixture.nowMs += intervalsS.at(-1) * 1000;
      await server.getForecast();
    }

    expect(intervalsS).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test('is used again once it recovers', async () => {
    fixture.provider.setBothHandlers(respondWithSeries());
    fixture.nowMs += 1000;

    expect((await server.getForecast()).status).toBe(200);
  });
});

test("a burst of new spots stays within the provider's limit of five pending calls", async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  fixture.provider.setBothHandlers(async (call, response) => {
    pendingCount += 1;
    maxPendingCount = Math.max(maxPendingCount, pendingCount);
    await delay(20);
    pendingCount -= 1;
    response.end(buildBody(call));
  });

  const responses = await requestSpots(30);

  expect(responses.map(({ body }) => body.unavailable)).toEqual(Array(30).fill([]));
  expect(maxPendingCount).toBeLessThanOrEqual(5);
});
