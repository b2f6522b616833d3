import { once } from 'node:events';
import { createServer } from 'node:http';

import { createForecastApi } from '../../apps/mobile/src/device/forecast-api';
import { buildForecast, buildOutlook } from '../support/outlooks';

const TIME = '2027-06-01T14:00:00.000Z';
let server;

const respondWith = (status, body) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const respondWithForecast = respondWith(200, buildForecast());
const neverRespond = () => undefined;
const stallBody = (response) =>
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"time":');

/** Starts a server that gives each request to the next handler. */
async function startApi(handlers, options = { timeoutMs: 1000, retryDelayMs: 1 }) {
  const requestUrls = [];
  server = createServer((request, response) =>
    handlers[requestUrls.push(decodeURIComponent(request.url)) - 1](response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const api = createForecastApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    fetch,
    ...options,
  });
  return { api, requestUrls };
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close();
  server.closeAllConnections();
});

test('sends coordinates rounded to 0.01°, with longitude 181 as −179', async () => {
  const { api, requestUrls } = await startApi([respondWithForecast]);
  await api.getForecast(50.76851, 181, TIME);
  expect(requestUrls).toEqual([`/api/forecast?lat=50.77&lon=-179&time=${TIME}`]);
});

test('returns an outlook', async () => {
  const outlook = buildOutlook(Date.parse(TIME));
  const { api } = await startApi([respondWith(200, outlook)]);
  expect(await api.getOutlook(50, -1)).toEqual(outlook);
});

describe.each([
  ['429', respondWith(429, {})],
  ['500', respondWith(500, {})],
  ['501', respondWith(501, {})],
  ['a timeout', neverRespond],
  ['a stalled body', stallBody],
])('after %s', (_, fail) => {
  test('the retry reaches the server', async () => {
    const { api, requestUrls } = await startApi([fail, respondWithForecast]);
    expect(await api.getForecast(50, -1, TIME)).toEqual(buildForecast());
    expect(requestUrls).toHaveLength(2);
  });

  test('a second failure is final', async () => {
    const { api, requestUrls } = await startApi([fail, fail, respondWithForecast]);
    await expect(api.getForecast(50, -1, TIME)).rejects.toMatchObject({ failure: 'unavailable' });
    expect(requestUrls).toHaveLength(2);
  });
});

test('the retry waits 2 s by default', async () => {
  const { api } = await startApi([respondWith(503, {}), respondWithForecast], {});
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await api.getForecast(50, -1, TIME);
  expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 2000);
});

test.each([
  [
    'a time out of range',
    respondWith(400, { code: 'time_out_of_range', message: '' }),
    'outOfRange',
  ],
  ['any other 400', respondWith(400, { code: 'invalid_request', message: '' }), 'unavailable'],
  [
    'a Wi-Fi sign-in page',
    (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Marina</h1>'),
    'unavailable',
  ],
  ['a height that is text', respondWith(200, buildForecast({ waveHeightM: '1' })), 'unavailable'],
  ['a dropped connection', (response) => response.destroy(), 'offline'],
])('%s fails without a retry', async (_, handler, failure) => {
  const { api, requestUrls } = await startApi([handler]);
  await expect(api.getForecast(50, -1, TIME)).rejects.toMatchObject({ failure });
  expect(requestUrls).toHaveLength(1);
});
