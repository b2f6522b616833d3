import { getTripStatistics, isDaylight, listCredits, listReadings } from '@seasick/core/logbook';

import { buildLogEntry } from '../../support/logbook-records';
import { OPEN_METEO_ORIGIN } from '../../support/user-data';

test('entries on both sides of longitude 180 are 4.26 km apart', () => {
  const entries = [179.98, -179.98].map((lon) => buildLogEntry({ lat: -16.8, lon }));
  expect(getTripStatistics(entries).distanceM / 1000).toBeCloseTo(4.26, 2);
});

test('forecast entries do not count in the statistics', () => {
  const entries = [
    buildLogEntry({ waveHeightM: 0 }),
    buildLogEntry({ isForecast: true, lat: 49, waveHeightM: 4, windSpeedMs: 20 }),
  ];
  expect(getTripStatistics(entries)).toEqual({
    distanceM: null,
    maxWaveHeightM: 0,
    maxWindSpeedMs: null,
  });
});

test('a plot keeps a zero and skips a blank', () => {
  const entries = [0, null, 5].map((windSpeedMs) => buildLogEntry({ windSpeedMs }));
  expect(listReadings(entries, 'windSpeedMs').map(({ value }) => value)).toEqual([0, 5]);
});

test.each([
  [['windSpeedMs'], [OPEN_METEO_ORIGIN.credit]],
  [[], []],
])('two entries with fetchedFields %j credit %j', (fetchedFields, expected) => {
  const entry = buildLogEntry({ fetchedFields, fetchOrigin: OPEN_METEO_ORIGIN });
  expect(listCredits([entry, entry])).toEqual(expected);
});

test.each([
  [{ lat: 50.8, lon: -1.3 }, true],
  [{ lat: -16.8, lon: 179.98 }, false],
])('at 12:00 UTC, daylight at %j is %s', (position, expected) => {
  expect(isDaylight(position, Date.parse('2027-07-01T12:00Z'))).toBe(expected);
});
