import { readdirSync } from 'node:fs';

import { getCompressedBody } from '../support/compressed-body';
import { setUpServerFixture } from '../support/server-fixture';
import { readRecording, resolveRecording } from './recordings';

jest.setTimeout(60_000);

const fixture = setUpServerFixture();

const WAVES = {
  waveHeightM: 'wave_height',
  wavePeriodS: 'wave_period',
  waveFromDeg: 'wave_direction',
};
const MARINE_VARIABLES = { ...WAVES, seaTempC: 'sea_surface_temperature' };

const SEA_RECORDINGS = [
  'marine-lake-erie-waves-no-sst.json',
  'marine-mediterranean-porquerolles-1d.json',
  'marine-new-york-bight-2d-all-variables.json',
  'marine-solent-8d-unixtime.json',
];
const LAND_RECORDINGS = ['marine-land-amsterdam-null.json', 'marine-land-kansas-all-null.json'];
const NON_SI_RECORDINGS = [
  'forecast-marseille-wind-1d.json',
  'forecast-solent-8d-unixtime-knots.json',
  'forecast-toronto-8d-past-day-imperial.json',
  'marine-pacific-monterey-1d-feet-local-time.json',
];
const ERROR_RECORDING = 'error-400-invalid-variable.json';

/** Rewrites only what our query would change: Unix times, and no model suffix on the keys. */
function loadRecording(fileName) {
  const recording = JSON.parse(
    readRecording(`open-meteo/${fileName}`).replaceAll('_ecmwf_ifs', ''),
  );
  if (recording.hourly_units.time === 'iso8601') {
    recording.hourly_units.time = 'unixtime';
    recording.hourly.time = recording.hourly.time.map(
      (time) => Date.parse(`${time}Z`) / 1000 - recording.utc_offset_seconds,
    );
  }
  return recording;
}

function convertKnots(recording) {
  for (const [name, unit] of Object.entries(recording.hourly_units)) {
    if (unit !== 'kn') continue;
    recording.hourly_units[name] = 'm/s';
    recording.hourly[name] = recording.hourly[name].map((knots) => Math.round(knots * 51.44) / 100);
  }
  return recording;
}

/** Also sets the clock, so that the outlook starts at the recording's first hour. */
function replayRecording(endpoint, recording) {
  fixture.provider.handlers[endpoint] = (_call, response) =>
    response.end(JSON.stringify(recording));
  fixture.nowMs = (recording.hourly.time[0] + 24 * 3600) * 1000;
}

async function getOutlook() {
  const server = await fixture.startServer();
  return (await server.getOutlook()).body;
}

test('every recording has a test', () => {
  expect(readdirSync(resolveRecording('open-meteo')).sort()).toEqual(
    [...SEA_RECORDINGS, ...LAND_RECORDINGS, ...NON_SI_RECORDINGS, ERROR_RECORDING].sort(),
  );
});

describe.each(SEA_RECORDINGS)('%s', (fileName) => {
  test('every value is served at its recorded hour', async () => {
    const recording = loadRecording(fileName);
    replayRecording('marine', recording);

    const hours = (await getOutlook()).hours.slice(0, recording.hourly.time.length);

    expect(hours.map(({ time }) => Date.parse(time) / 1000)).toEqual(recording.hourly.time);
    for (const [key, name] of Object.entries(MARINE_VARIABLES)) {
      expect(hours.map((hour) => hour[key])).toEqual(
        recording.hourly[name] ?? hours.map(() => null),
      );
    }
  });

  test('the wave cell is the recorded position', async () => {
    const recording = loadRecording(fileName);
    replayRecording('marine', recording);

    expect((await getOutlook()).waveCell).toEqual({
      lat: expect.closeTo(recording.latitude, 3),
      lon: expect.closeTo(recording.longitude, 3),
    });
  });
});

test.each(LAND_RECORDINGS)('%s has no waves, and is not a failure', async (fileName) => {
  replayRecording('marine', loadRecording(fileName));

  const outlook = await getOutlook();

  expect(outlook).toMatchObject({ waveCell: null, unavailable: [] });
  expect(outlook.hours[0].waveHeightM).toBeNull();
});

test.each(NON_SI_RECORDINGS)('%s is refused for its units', async (fileName) => {
  const [endpoint] = fileName.split('-');
  replayRecording(endpoint, loadRecording(fileName));
  const server = await fixture.startServer();

  const { body } = await server.getOutlook();

  expect(body.unavailable).toEqual([endpoint === 'marine' ? 'marine' : 'atmosphere']);
  expect(server.logLines.find((line) => line.err).err.message).toBe('unexpected_unit');
});

test.each(['forecast-marseille-wind-1d.json', 'forecast-solent-8d-unixtime-knots.json'])(
  '%s gives its wind once it is in m/s, with 360° as 0°',
  async (fileName) => {
    const { hourly, ...metadata } = convertKnots(loadRecording(fileName));
    replayRecording('forecast', { hourly, ...metadata });

    const hours = (await getOutlook()).hours.slice(0, hourly.time.length);

    expect(hours.map(({ windSpeedMs }) => windSpeedMs)).toEqual(hourly.wind_speed_10m);
    expect(hours.map(({ windFromDeg }) => windFromDeg)).toEqual(
      hourly.wind_direction_10m.map((degrees) => (degrees === 360 ? 0 : degrees)),
    );
  },
);

test('times without a UTC offset are refused', async () => {
  const body = readRecording('open-meteo/marine-mediterranean-porquerolles-1d.json');
  fixture.provider.handlers.marine = (_call, response) => response.end(body);

  expect((await getOutlook()).unavailable).toEqual(['marine']);
});

test(`${ERROR_RECORDING} is a 503, not a 400`, async () => {
  const body = readRecording(`open-meteo/${ERROR_RECORDING}`);
  fixture.provider.setBothHandlers((_call, response) => response.writeHead(400).end(body));
  const server = await fixture.startServer();

  expect((await server.getForecast()).status).toBe(503);
});

test('the recorded week in the Solent is under 8 kB compressed', async () => {
  replayRecording('marine', loadRecording('marine-solent-8d-unixtime.json'));
  replayRecording(
    'forecast',
    convertKnots(loadRecording('forecast-solent-8d-unixtime-knots.json')),
  );
  const { url } = await fixture.startServer();

  const body = await getCompressedBody(`${url}/api/outlook?lat=50.79&lon=-1.37`, 'gzip');

  expect(body.length).toBeLessThan(8000);
});
