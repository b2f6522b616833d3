import { HOUR_MS, LOG_FIELDS, PREDICT_FIELDS, WEATHER_KEYS } from '@seasick/core';
import fc from 'fast-check';

import { getSampleWeather } from '../../dev/server/sample-weather';

const positions = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
});
const times = fc.integer({ min: 450_000, max: 600_000 }).map((hour) => hour * HOUR_MS);
const weeks = fc
  .tuple(positions, times)
  .map(([position, startMs]) =>
    Array.from({ length: 168 }, (_, index) =>
      getSampleWeather(position, startMs + index * HOUR_MS),
    ),
  );

test.each([
  ['a gale (force 8)', ({ windSpeedMs, waveHeightM }) => windSpeedMs >= 17.2 && waveHeightM > 3.5],
  ['a calm', ({ windSpeedMs, waveHeightM }) => windSpeedMs < 5.5 && waveHeightM <= 0.6],
  ['fog', ({ wmoCode }) => wmoCode === 45],
  ['thunder', ({ wmoCode }) => wmoCode === 95],
])('any week at any spot has %s', (_name, isMatch) => {
  fc.assert(fc.property(weeks, (week) => week.some(isMatch)));
});

test("every value is within the range of the app's forms", () => {
  const fields = { ...LOG_FIELDS, ...PREDICT_FIELDS };
  const isInRange = (weather) =>
    WEATHER_KEYS.every((key) => weather[key] >= fields[key].min && weather[key] <= fields[key].max);

  fc.assert(fc.property(weeks, (week) => week.every(isInRange)));
});

test('waves are never steeper than 1 in 15', () => {
  const getSteepness = ({ waveHeightM, wavePeriodS }) => waveHeightM / (1.56 * wavePeriodS ** 2);

  fc.assert(fc.property(weeks, (week) => Math.max(...week.map(getSteepness)) < 1 / 15));
});

test('wave height changes by under 0.4 m over an hour and 0.1°', () => {
  fc.assert(
    fc.property(positions, times, (position, timeMs) => {
      const first = getSampleWeather(position, timeMs);
      const second = getSampleWeather({ ...position, lon: position.lon - 0.1 }, timeMs + HOUR_MS);
      return Math.abs(first.waveHeightM - second.waveHeightM) < 0.4;
    }),
  );
});

test('distant spots have different weather', () => {
  const timeMs = Date.parse('2025-06-01T14:00:00Z');

  const solent = getSampleWeather({ lat: 50.79, lon: -1.37 }, timeMs);
  const aegean = getSampleWeather({ lat: 37.1, lon: 25.3 }, timeMs);

  expect(solent.waveHeightM).not.toBe(aegean.waveHeightM);
});
