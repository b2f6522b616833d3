import { DAY_MS, HOUR_MS } from '@seasick/core';

import { respondAfterDelay, respondWithError, respondWithSeries } from '../support/open-meteo-mock';
import { setUpServerFixture, waitUntil } from '../support/server-fixture';

const fixture = setUpServerFixture();
const respondWith500 = respondWithError(500, 'Something went wrong.');

describe('a spot costs two provider calls', () => {
  test('whatever hours are requested', async () => {
    const server = await fixture.startServer();

    await server.getForecast({ time: '2025-05-31T15:00:00Z' });
    await server.getForecast({ time: '2025-06-08T14:00:00Z' });
    await server.getOutlook();

    expect(fixture.provider.calls).toHaveLength(2);
  });

  test('for every position that rounds to it', async () => {
    const server = await fixture.startServer();

    for (const lon of [179.996, 180, -180, -179.996]) await server.getForecast({ lon });

    expect(fixture.provider.calls).toHaveLength(2);
  });

  test('when requests are simultaneous', async () => {
    fixture.provider.setBothHandlers(respondAfterDelay(200));
    const server = await fixture.startServer();

    await Promise.all(Array.from({ length: 20 }, () => server.getForecast()));

    expect(fixture.provider.calls).toHaveLength(2);
  });

  test('when the provider has no data there', async () => {
    fixture.provider.setBothHandlers(
      respondWithError(400, 'No data is available for this location'),
    );
    const server = await fixture.startServer();

    await server.getForecast();
    await server.getForecast();

    expect(fixture.provider.calls).toHaveLength(2);
  });
});

test('adjacent cells are cached separately, also across longitude 180', async () => {
  const server = await fixture.startServer();
  const positions = [-0.01, 0, 0.01].flatMap((lat) =>
    [-180, -0.01, 0, 0.01, 179.99].map((lon) => ({ lat, lon })),
  );

  for (const position of positions) await server.getForecast(position);

  expect(fixture.provider.calls).toHaveLength(2 * positions.length);
});

describe.each(['memory', 'PostgreSQL'])('a series cached in %s', (layer) => {
  let server;
  beforeEach(async () => {
    server = await fixture.startServer();
    await server.getForecast();
    if (layer === 'memory') await fixture.runQuery('DELETE FROM forecast_series');
    else server = await fixture.startServer();
  });

  test('is served for 3 hours without a provider call', async () => {
    fixture.nowMs += 3 * HOUR_MS - 1;

    const { body } = await server.getForecast();

    expect(body).toMatchObject({ waveHeightM: 1.17, fetchedAt: '2025-06-01T14:10:00Z' });
    expect(fixture.provider.calls).toHaveLength(2);
  });

  test('is refreshed after 3 hours', async () => {
    fixture.provider.handlers.marine = respondWithSeries({ values: { wave_height: 4 } });
    fixture.nowMs += 3 * HOUR_MS;

    const { body } = await server.getForecast();

    expect(body).toMatchObject({ waveHeightM: 4, fetchedAt: '2025-06-01T17:10:00Z' });
  });

  test('is served with its age for a day while the provider is down', async () => {
    fixture.provider.setBothHandlers(respondWith500);
    fixture.nowMs += DAY_MS;

    const { body } = await server.getForecast();

    expect(body).toMatchObject({
      waveHeightM: 1.14,
      fetchedAt: '2025-06-01T14:10:00Z',
      unavailable: [],
    });
  });

  test('is not served once it is over a day old', async () => {
    fixture.provider.setBothHandlers(respondWith500);
    fixture.nowMs += DAY_MS + 1;

    expect((await server.getForecast()).status).toBe(503);
  });

  test('reports the age of its older part', async () => {
    fixture.provider.handlers.marine = respondWith500;
    fixture.nowMs += 5 * HOUR_MS;

    expect((await server.getForecast()).body.fetchedAt).toBe('2025-06-01T14:10:00Z');
  });
});

describe('cleanup', () => {
  async function listStoredLatitudes() {
    const rows = await fixture.runQuery('SELECT DISTINCT lat FROM forecast_series');
    return rows.map(({ lat }) => Number(lat));
  }

  afterEach(() => jest.restoreAllMocks());

  test('deletes rows over a day old every hour', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const server = await fixture.startServer();
    const [runHourlyTask] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === HOUR_MS);
    await server.getForecast({ lat: 10 });
    fixture.nowMs += 2 * HOUR_MS;
    await server.getForecast({ lat: 20 });
    fixture.nowMs += 23 * HOUR_MS;

    runHourlyTask();
    await waitUntil(async () => (await listStoredLatitudes()).length < 2);

    expect(await listStoredLatitudes()).toEqual([20]);
  });

  test('deletes the empty rows of failed calls at start', async () => {
    fixture.provider.setBothHandlers(respondWith500);
    await (await fixture.startServer()).getForecast();

    await fixture.startServer();

    expect(await listStoredLatitudes()).toEqual([]);
  });
});
