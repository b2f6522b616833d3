import { Client } from 'pg';

import { createConnectionConfig } from '../../apps/server/src/database/connection-config';
import { startPostgresProxy } from '../support/postgres-proxy';
import { setUpServerFixture, waitUntil } from '../support/server-fixture';

const fixture = setUpServerFixture();
const FULL_FORECAST = { status: 200, body: { waveHeightM: 1.14, unavailable: [] } };
let proxy;
beforeEach(async () => {
  proxy = await startPostgresProxy(fixture.database.url);
  fixture.addCleanup(() => proxy.close());
});

const startServer = () => fixture.startServer({ DATABASE_URL: proxy.url });

function waitForDatabaseStatus(server, status) {
  return waitUntil(async () => (await server.getPath('/health')).body.database === status);
}

describe.each(['refuse', 'hang'])('when connections to PostgreSQL %s', (mode) => {
  test('the server starts and answers from the provider', async () => {
    proxy.setMode(mode);

    const server = await startServer();

    expect(await server.getForecast()).toMatchObject(FULL_FORECAST);
  });

  test('a running server answers from the provider', async () => {
    const server = await startServer();
    await server.getForecast({ lat: 10 });

    proxy.setMode(mode);

    expect(await server.getForecast()).toMatchObject(FULL_FORECAST);
  });

  test('/health stays 200 and reports the outage', async () => {
    const server = await startServer();

    proxy.setMode(mode);
    await waitForDatabaseStatus(server, 'down');

    expect((await server.getPath('/health')).status).toBe(200);
  });
});

test('the memory cache still saves provider calls during an outage', async () => {
  proxy.setMode('refuse');
  const server = await startServer();

  await Promise.all(Array.from({ length: 10 }, () => server.getForecast()));
  await server.getOutlook();

  expect(fixture.provider.calls).toHaveLength(2);
});

test('a server that started during an outage migrates and stores rows after it', async () => {
  proxy.setMode('refuse');
  const server = await startServer();

  proxy.setMode('forward');
  await waitForDatabaseStatus(server, 'up');
  await server.getForecast();

  expect(
    await fixture.runQuery('SELECT FROM forecast_series WHERE series IS NOT NULL'),
  ).toHaveLength(2);
});

test('a locked table does not block a forecast', async () => {
  const server = await startServer();
  const client = new Client(createConnectionConfig(fixture.database.url, 10_000));
  await client.connect();
  fixture.addCleanup(() => client.end());

  await client.query('BEGIN; LOCK TABLE forecast_series');

  expect(await server.getForecast()).toMatchObject(FULL_FORECAST);
});
