import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();
let server;
beforeEach(async () => {
  server = await fixture.startServer();
});

test('returns the specified fields, with gust, pressure and provenance', async () => {
  const { body } = await server.getForecast({ time: '2025-06-01T14:00:00Z' });

  expect(body).toEqual({
    time: '2025-06-01T14:00:00Z',
    waveHeightM: 1.14,
    wavePeriodS: 7.05,
    waveFromDeg: 250,
    seaTempC: 14.1,
    airTempC: 17.2,
    windSpeedMs: 6.2,
    windFromDeg: 245,
    cloudCoverPct: 60,
    wmoCode: 2,
    windGustMs: 9.4,
    pressureHpa: 1013.2,
    credit: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
    fetchedAt: '2025-06-01T14:10:00Z',
    waveCell: { lat: 50.7917, lon: -1.375 },
    unavailable: [],
  });
});

describe('time', () => {
  test.each([
    ['2025-06-01T15:29:59.999Z', '2025-06-01T15:00:00Z', 1.15],
    ['2025-06-01T15:30:00Z', '2025-06-01T16:00:00Z', 1.16],
    ['2025-06-01T23:45:00Z', '2025-06-02T00:00:00Z', 1],
  ])('%s selects the nearest hour', async (time, expectedTime, expectedHeightM) => {
    const { body } = await server.getForecast({ time });

    expect(body).toMatchObject({ time: expectedTime, waveHeightM: expectedHeightM });
  });

  test.each([
    '2025-06-01T18:00:00%2B02:00',
    '2025-06-01T18:00:00+02:00',
    '2025-06-01T18:00:00.000000+0200',
    '2025-06-01T21:45+05:45',
    '2025-06-01T12:30:00-03:30',
    '2025-06-01T16:00Z',
  ])('%s is read as 16:00 UTC', async (time) => {
    const { body } = await server.getPath(`/api/forecast?lat=50&lon=0&time=${time}`);

    expect(body.time).toBe('2025-06-01T16:00:00Z');
  });

  test.each(['2025-05-31T12:10:00Z', '2025-06-08T16:10:00Z'])(
    '%s, 2 hours past the horizon, is served',
    async (time) => {
      const { body } = await server.getForecast({ time });

      expect(body).toMatchObject({ wavePeriodS: 7.05, windSpeedMs: 6.2 });
    },
  );

  test.each(['2025-05-31T12:09:00Z', '2025-06-08T16:11:00Z', '9999-12-31T23:59:59Z'])(
    '%s is out of range',
    async (time) => {
      const response = await server.getForecast({ time });

      expect(response).toMatchObject({ status: 400, body: { code: 'time_out_of_range' } });
      expect(fixture.provider.calls).toHaveLength(0);
    },
  );
});

describe('position', () => {
  test.each([
    [0, 0, '0', '0'],
    [50.794999, -1.365001, '50.79', '-1.37'],
    [-0.001, -0.001, '0', '0'],
    [90, 180, '90', '-180'],
    [-90, 179.996, '-90', '-180'],
  ])('%d, %d reaches the provider as %s, %s', async (lat, lon, latitude, longitude) => {
    await server.getForecast({ lat, lon });

    expect(Object.fromEntries(fixture.provider.calls[0].query)).toMatchObject({
      latitude,
      longitude,
    });
  });
});

describe('a malformed request', () => {
  test.each([
    ...['', ' ', 'abc', '0x10', 'NaN', 'Infinity', '50,51', '90.01', '-91'].map((text) => [
      'lat',
      text,
    ]),
    ...['', '180.01', '-181'].map((text) => ['lon', text]),
    ...['', 'now', '1748786400', '2025-06-01', '2025-06-01T14:00:00', '2025-06-31T14:00:00Z'].map(
      (text) => ['time', text],
    ),
    ...['+02:60', '+24:00'].map((offset) => ['time', `2025-06-01T14:00:00${offset}`]),
  ])('%s="%s" is a 400 that names the parameter', async (name, text) => {
    const { status, body } = await server.getForecast({ [name]: text });

    expect(status).toBe(400);
    expect(body).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(`^${name} must`),
    });
  });

  test('names every missing parameter', async () => {
    const { body } = await server.getPath('/api/forecast');

    expect(body.message).toBe('lat is required; lon is required; time is required');
  });

  test('names a repeated parameter', async () => {
    const { body } = await server.getPath('/api/outlook?lat=1&lat=2&lon=3');

    expect(body.message).toBe('lat must be given once');
  });

  test.each([
    ['/api/unknown', 404, 'not_found'],
    ['/api/%zz', 400, 'invalid_request'],
  ])('the path %s gets the common error body', async (path, status, code) => {
    expect(await server.getPath(path)).toMatchObject({ status, body: { code } });
  });
});

test('the OpenAPI document describes the parameters and responses', async () => {
  const { body } = await server.getPath('/openapi.json');

  const { parameters, responses } = body.paths['/api/forecast'].get;
  expect(Object.keys(body.paths)).toEqual(['/api/forecast', '/api/outlook', '/health']);
  expect(parameters).toMatchObject(
    ['lat', 'lon', 'time'].map((name) => ({ name, required: true, schema: { type: 'string' } })),
  );
  expect(responses[200].content['application/json'].schema.required).toContain('waveHeightM');
});
