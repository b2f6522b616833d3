import path from 'node:path';

import { startForecastServer } from '../support/forecast-server';
import { startPostgresProxy } from '../support/postgres-proxy';
import { createApiClient, setUpServerFixture } from '../support/server-fixture';
import { spawnServer } from '../support/server-process';

const DEV_ENTRY = path.join(__dirname, '../../dev/server/main.ts');
const fixture = setUpServerFixture();

async function startDevServer(databaseUrl = fixture.database.url) {
  const server = spawnServer({ DATABASE_URL: databaseUrl }, DEV_ENTRY);
  fixture.addCleanup(() => server.stop());
  const url = await server.waitForUrl();
  return { url, ...server, ...createApiClient(url) };
}

test('credits its weather as sample data', async () => {
  const server = await startDevServer();

  const { body } = await server.getForecast();

  expect(body.credit).toEqual({ name: expect.stringMatching(/sample data/i), url: null });
});

test('without PostgreSQL, says how to set its address and still answers', async () => {
  const proxy = await startPostgresProxy(fixture.database.url);
  fixture.addCleanup(() => proxy.close());
  proxy.setMode('refuse');

  const server = await startDevServer(proxy.url);

  expect((await server.getForecast()).status).toBe(200);
  expect(server.getOutput().match(/.*PostgreSQL.*/g)).toEqual([
    expect.stringContaining('DATABASE_URL='),
  ]);
});

test.each(['429', 'timeout'])('the provider fault %s can be set on demand', async (fault) => {
  const server = await startDevServer();

  await fetch(`${server.url}/dev/fault/${fault}`, { method: 'POST' });

  expect((await server.getForecast()).status).toBe(503);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://localhost.example', null],
])('the origin %s gets Access-Control-Allow-Origin: %s', async (origin, expectedHeader) => {
  const server = await startForecastServer();
  fixture.addCleanup(() => server.close());

  const { headers } = await createApiClient(server.url).getForecast({}, { Origin: origin });

  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});
