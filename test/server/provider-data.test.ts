import { buildBody, respondWithError, respondWithSeries } from '../support/open-meteo-mock';
import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();
const NO_WAVES = { waveHeightM: null, wavePeriodS: null, waveFromDeg: null, waveCell: null };

async function getForecastBody(handlers) {
  Object.assign(fixture.provider.handlers, handlers);
  const server = await fixture.startServer();
  return (await server.getForecast()).body;
}

test('both calls ask for a sea cell', async () => {
  await getForecastBody({});

  expect(fixture.provider.calls.map(({ query }) => query.get('cell_selection'))).toEqual([
    'sea',
    'sea',
  ]);
});

test('the key is sent in a header, never in the URL', async () => {
  const server = await fixture.startServer({ OPEN_METEO_API_KEY: 'test-key' });

  await server.getForecast();

  const { calls } = fixture.provider;
  expect(calls.map(({ headers }) => headers['x-api-key'])).toEqual(['test-key', 'test-key']);
  expect(calls.map(({ query }) => query).join()).not.toContain('test-key');
});

test('a redirect is not followed', async () => {
  await getForecastBody({ marine: respondWithError(302, '', { Location: '/moved' }) });

  expect(fixture.provider.calls.map(({ path }) => path).sort()).toEqual([
    '/v1/forecast',
    '/v1/marine',
  ]);
});

test.each([
  [360, 0],
  [359.6, 0],
  [-10, 350],
])('direction %d becomes %d', async (degrees, expectedDeg) => {
  const handler = respondWithSeries({
    values: { wave_direction: degrees, wind_direction_10m: degrees },
  });

  const body = await getForecastBody({ marine: handler, forecast: handler });

  expect(body).toMatchObject({ waveFromDeg: expectedDeg, windFromDeg: expectedDeg });
});

test('real zeros are kept', async () => {
  const handler = respondWithSeries({
    values: { wave_height: 0, temperature_2m: 0, cloud_cover: 0, weather_code: 0 },
  });

  const body = await getForecastBody({ marine: handler, forecast: handler });

  expect(body).toMatchObject({ waveHeightM: 0, airTempC: 0, cloudCoverPct: 0, wmoCode: 0 });
});

test('a wave height above the range of the Predict form is not clamped', async () => {
  const body = await getForecastBody({
    marine: respondWithSeries({ values: { wave_height: 17.5 } }),
  });

  expect(body.waveHeightM).toBe(17.5);
});

test('impossible values become null', async () => {
  const forecast = respondWithSeries({ values: { wind_speed_10m: -999, weather_code: 100 } });

  expect(await getForecastBody({ forecast })).toMatchObject({
    windSpeedMs: null,
    wmoCode: null,
    airTempC: 17.2,
  });
});

test.each([
  [
    'land',
    respondWithSeries({ values: { wave_height: null, wave_period: null, wave_direction: null } }),
  ],
  [
    'period 0',
    respondWithSeries({ values: { wave_height: 0, wave_period: 0, wave_direction: 0 } }),
  ],
  ['"no data"', respondWithError(400, 'No data is available for this location')],
])('%s gives null waves that are not marked unavailable', async (_name, marine) => {
  expect(await getForecastBody({ marine })).toMatchObject({
    ...NO_WAVES,
    windSpeedMs: 6.2,
    unavailable: [],
  });
});

test('a variable that the model lacks is null on its own', async () => {
  const marine = respondWithSeries({
    values: { sea_surface_temperature: null },
    units: { sea_surface_temperature: 'undefined' },
  });

  expect(await getForecastBody({ marine })).toMatchObject({ seaTempC: null, waveHeightM: 1.14 });
});

test('a height in feet makes the waves unavailable', async () => {
  const marine = respondWithSeries({ units: { wave_height: 'ft' } });

  expect(await getForecastBody({ marine })).toMatchObject({ ...NO_WAVES, unavailable: ['marine'] });
});

test.each(['nan', '-nan'])('a latitude of %s loses only the wave cell', async (token) => {
  const marine = (call, response) =>
    response.end(buildBody(call).replace(/"latitude":[^,]+/, `"latitude":${token}`));

  expect(await getForecastBody({ marine })).toMatchObject({ waveHeightM: 1.14, waveCell: null });
});
