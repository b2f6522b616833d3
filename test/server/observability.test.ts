import { buildBody, respondWithError } from '../support/open-meteo-mock';
import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();

const SETTINGS = { OPEN_METEO_API_KEY: 'secret-test-key' };
const HEADERS = { 'X-Forwarded-For': '203.0.113.77' };
const QUERY = 'lat=50.79&lon=-1.37&time=2025-06-01T14:00:00Z';
const PRIVATE_DATA = /50\.79|-1\.37|203\.0\.113|secret-test-key/;

async function expectNoPrivateData(server) {
  expect(JSON.stringify(server.logLines)).not.toMatch(PRIVATE_DATA);
  expect(await server.metricsRegistry.metrics()).not.toMatch(PRIVATE_DATA);
}

const findLoggedError = (server) => server.logLines.find((line) => line.err)?.err;

describe('logs and metrics hold no coordinates, client address or key', () => {
  test.each([
    `/api/forecast?${QUERY}`,
    `/api/outlook?${QUERY}`,
    '/api/forecast?lat=50.79&lon=-1.37',
    `/api/50.79/-1.37?${QUERY}`,
    `/api/%zz?${QUERY}`,
  ])('after GET %s', async (path) => {
    const server = await fixture.startServer({ ...SETTINGS, RATE_LIMIT_PER_MINUTE: '1' });

    await server.getPath(path, HEADERS);
    await server.getPath(path, HEADERS);

    await expectNoPrivateData(server);
  });

  test.each([
    ['request_rejected', respondWithError(400, 'Latitude must be in range. Given: 50.79')],
    ['key_rejected', respondWithError(400, 'The supplied API key is invalid: secret-test-key')],
    ['invalid_response', (call, response) => response.end(buildBody(call).replace(':', ':x'))],
    ['network_error', (_call, response) => response.destroy()],
  ])('after the provider error %s', async (code, handler) => {
    fixture.provider.setBothHandlers(handler);
    const server = await fixture.startServer(SETTINGS);

    await server.getForecast({}, HEADERS);

    expect(findLoggedError(server)).toMatchObject({ type: 'ProviderError', message: code });
    await expectNoPrivateData(server);
  });

  test('after a failed query, whose error quotes its parameters and the row', async () => {
    const server = await fixture.startServer(SETTINGS);
    await fixture.runQuery('ALTER TABLE forecast_series ADD CHECK (lat < 0)');

    await server.getForecast({}, HEADERS);

    const checkViolationCode = '23514';
    expect(findLoggedError(server).cause.message).toBe(checkViolationCode);
    await expectNoPrivateData(server);
  });

  test('after an unexpected error', async () => {
    const getNowMs = jest.fn(() => fixture.nowMs);
    const server = await fixture.startServer(SETTINGS, { getNowMs });
    getNowMs.mockImplementation(() => {
      throw new RangeError(`No forecast\n    at ${QUERY}`);
    });

    const response = await server.getForecast({}, HEADERS);

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(findLoggedError(server).stack).toContain('forecast-routes.ts');
    await expectNoPrivateData(server);
  });
});

test.each([
  'http_request_duration_seconds_count{route="/api/forecast",status_code="200"} 2',
  'forecast_provider_calls_total{part="atmosphere",outcome="ok"} 1',
  'forecast_provider_calls_total{part="marine",outcome="key_rejected"} 2',
  'forecast_refresh_failures_total{code="key_rejected",served="none"} 2',
  'forecast_memory_cache_misses_total 3',
  'forecast_database_up 1',
])('two forecasts with a failing marine call give %s', async (expectedLine) => {
  fixture.provider.handlers.marine = respondWithError(403, 'Your API key is over quota.');
  const server = await fixture.startServer();

  await server.getForecast();
  await server.getForecast();

  expect((await server.metricsRegistry.metrics()).split('\n')).toContain(expectedLine);
});
