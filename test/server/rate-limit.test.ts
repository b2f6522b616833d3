import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();

/** Sends one request for each X-Forwarded-For value, to a server that allows one a minute. */
async function getStatuses(forwardedForValues, settings = {}) {
  const server = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1', ...settings });
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push((await server.getForecast({}, { 'X-Forwarded-For': value })).status);
  }
  return statuses;
}

test('a client over its limit gets a 429 with Retry-After, on either route', async () => {
  const server = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.getForecast();

  const response = await server.getOutlook();

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(Number(response.headers.get('Retry-After'))).toBeLessThanOrEqual(60);
});

test('/health is not limited', async () => {
  const server = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.getPath('/health');

  expect((await server.getPath('/health')).status).toBe(200);
});

test('clients behind a proxy on a private address have a limit each', async () => {
  expect(await getStatuses(['203.0.113.1', '203.0.113.2', '203.0.113.1'])).toEqual([200, 200, 429]);
});

test('a client is identified through a chain of private proxies', async () => {
  expect(await getStatuses(['203.0.113.1, 10.0.0.1', '203.0.113.1, 10.0.0.2'])).toEqual([200, 429]);
});

test('an address that the client put before its own is ignored', async () => {
  expect(await getStatuses(['192.0.2.1, 203.0.113.1', '192.0.2.2, 203.0.113.1'])).toEqual([
    200, 429,
  ]);
});

test('the addresses of one IPv6 /64 share a limit', async () => {
  expect(await getStatuses(['2001:db8::1', '2001:db8::2', '2001:db8:1::1'])).toEqual([
    200, 429, 200,
  ]);
});

test.each(['none', '198.51.100.0/24'])(
  'with TRUSTED_PROXIES=%s, the header of any other peer is ignored',
  async (value) => {
    const statuses = await getStatuses(['203.0.113.1', '203.0.113.2'], { TRUSTED_PROXIES: value });

    expect(statuses).toEqual([200, 429]);
  },
);
