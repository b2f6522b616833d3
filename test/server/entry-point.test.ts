import { once } from 'node:events';
import { Agent, get } from 'node:http';

import { respondAfterDelay } from '../support/open-meteo-mock';
import { createApiClient, setUpServerFixture, waitUntil } from '../support/server-fixture';

const fixture = setUpServerFixture();

test('stops with a message when it has neither a key nor provider addresses', async () => {
  const server = fixture.spawnServer({ OPEN_METEO_MARINE_URL: '', OPEN_METEO_FORECAST_URL: '' });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/OPEN_METEO_API_KEY.*non-commercial/);
});

test('serves metrics on their own port only', async () => {
  const server = fixture.spawnServer({ METRICS_PORT: '0' });

  const privateResponse = await fetch(`${await server.waitForMetricsUrl()}/metrics`);
  const publicResponse = await createApiClient(await server.waitForUrl()).getPath('/metrics');

  expect(await privateResponse.text()).toContain('forecast_database_up 1');
  expect(publicResponse.status).toBe(404);
});

test('on SIGTERM, completes a pending keep-alive request and exits with 0', async () => {
  fixture.provider.setBothHandlers(respondAfterDelay(1000));
  const server = fixture.spawnServer();
  const url = `${await server.waitForUrl()}/api/outlook?lat=50&lon=0`;
  const request = get(url, { agent: new Agent({ keepAlive: true }) });
  await waitUntil(() => fixture.provider.calls.length === 2);

  server.stop('SIGTERM');
  const [response] = await once(request, 'response');
  response.resume();

  expect(response.statusCode).toBe(200);
  expect(await server.exitCode).toBe(0);
});

test('a repeated SIGTERM does not interrupt the shutdown', async () => {
  fixture.provider.setBothHandlers(respondAfterDelay(1000));
  const server = fixture.spawnServer();
  const pendingResponse = createApiClient(await server.waitForUrl()).getForecast();
  await waitUntil(() => fixture.provider.calls.length === 2);

  server.stop('SIGTERM');
  await waitUntil(() => server.getOutput().includes('Shutting down'));
  server.stop('SIGTERM');

  expect((await pendingResponse).status).toBe(200);
});
