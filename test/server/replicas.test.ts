import { HOUR_MS } from '@seasick/core';

import { createSampleProvider } from '../../dev/server/sample-provider';
import { neverRespond, respondAfterDelay, respondWithSeries } from '../support/open-meteo-mock';
import { createApiClient, setUpServerFixture, waitUntil } from '../support/server-fixture';

const fixture = setUpServerFixture();

function startReplicas(count) {
  return Promise.all(Array.from({ length: count }, () => fixture.startServer()));
}

test('two processes and 200 simultaneous first requests make two provider calls', async () => {
  fixture.provider.setBothHandlers(respondAfterDelay(500));
  const urls = await Promise.all([
    fixture.spawnServer().waitForUrl(),
    fixture.spawnServer().waitForUrl(),
  ]);

  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) => createApiClient(urls[index % 2]).getForecast()),
  );

  expect(responses).toMatchObject(
    Array(200).fill({ body: { wavePeriodS: 7.05, windSpeedMs: 6.2 } }),
  );
  expect(fixture.provider.calls).toHaveLength(2);
});

test('replicas that start together apply each migration once', async () => {
  const replicas = await startReplicas(4);

  const responses = await Promise.all(replicas.map((replica) => replica.getPath('/health')));

  expect(responses.map(({ body }) => body.database)).toEqual(Array(4).fill('up'));
  expect(
    await fixture.runQuery(
      'SELECT hash FROM drizzle.__drizzle_migrations GROUP BY hash HAVING count(*) > 1',
    ),
  ).toEqual([]);
});

test('one replica refreshes a spot that is due on all of them', async () => {
  fixture.provider.setBothHandlers(respondAfterDelay(200));
  const replicas = await startReplicas(3);
  await Promise.all(replicas.map((replica) => replica.getForecast()));
  fixture.nowMs += 3 * HOUR_MS;

  const responses = await Promise.all(replicas.map((replica) => replica.getForecast()));

  expect(responses.map(({ body }) => body.fetchedAt)).toEqual(
    Array(3).fill('2025-06-01T17:10:00Z'),
  );
  expect(fixture.provider.calls).toHaveLength(4);
});

test('replicas that wait for a call share its failure', async () => {
  fixture.provider.handlers.marine = neverRespond;
  const replicas = await startReplicas(3);

  const responses = await Promise.all(replicas.map((replica) => replica.getForecast()));

  expect(responses.map(({ body }) => body.unavailable)).toEqual(Array(3).fill(['marine']));
  expect(fixture.provider.calls).toHaveLength(2);
});

test('a replica takes over when the lease of a crashed one expires', async () => {
  const server = await fixture.startServer();
  await fixture.runQuery(`
    INSERT INTO forecast_series (provider, lat, lon, part, lease_expires_at)
    VALUES ('Open-Meteo.com', 50.79, -1.37, 'marine', now() + interval '1 second')`);

  const { body } = await server.getForecast();

  expect(body).toMatchObject({ waveHeightM: 1.14, unavailable: [] });
});

test('more pending spots than pool connections do not block a spot cached in PostgreSQL', async () => {
  const [firstReplica, secondReplica] = await startReplicas(2);
  await firstReplica.getForecast();
  const pendingCalls = [];
  fixture.provider.setBothHandlers((call, response) => pendingCalls.push([call, response]));
  const pendingRequests = Array.from({ length: 12 }, (_, lat) =>
    secondReplica.getForecast({ lat }),
  );
  const countLeases = async () =>
    (await fixture.runQuery('SELECT FROM forecast_series WHERE lease_expires_at > now()')).length;
  await waitUntil(async () => (await countLeases()) === 24);

  const { body } = await secondReplica.getForecast();

  expect(body.waveHeightM).toBe(1.14);
  expect(await countLeases()).toBe(24);

  fixture.provider.setBothHandlers(respondWithSeries());
  pendingCalls.forEach(([call, response]) => respondWithSeries()(call, response));
  await Promise.all(pendingRequests);
});

test("one provider's rows are not served under another's credit", async () => {
  const sampleServer = await fixture.startServer({}, { provider: createSampleProvider() });
  await sampleServer.getForecast();

  const { body } = await (await fixture.startServer()).getForecast();

  expect(body.waveHeightM).toBe(1.14);
});
