import {
  findHazards,
  floorToHour,
  getPositionKey,
  HOUR_MS,
  MS_PER_KNOT,
  predictComfort,
} from '@seasick/core';
import {
  createSpotItinerary,
  findBestWindows,
  findUsefulSlowdown,
  findUsefulTurn,
  rateDepartures,
} from '@seasick/core/planning';

import { readCsvRecording } from './recordings';

const STATIONS = ['42040', '44005', '44014', '46026'].map((station) =>
  readCsvRecording(`buoys/ndbc_${station}_2015.csv`).map((row) => ({
    time: new Date(floorToHour(Date.parse(row.time_utc))).toISOString(),
    waveHeightM: row.hs_m,
    wavePeriodS: row.tp_s,
    // Every heading is tried, so only the relative angle matters.
    waveFromDeg: 0,
    windSpeedMs: row.wind_ms === '' ? null : row.wind_ms,
  })),
);
const HOURS = STATIONS.flat();
const BOATS = Array.from({ length: 24 }, (_, index) => ({
  type: 'monohull',
  lengthM: 10,
  speedKn: 6,
  headingDeg: 15 * index,
}));

function getWaveWarningRate(hours) {
  const warnings = hours.flatMap((hour) =>
    BOATS.filter((boat) => findHazards({ ...hour, windSpeedMs: null }, boat).length > 0),
  );
  return warnings.length / (hours.length * BOATS.length);
}

test('all 33,714 hours score within 0–10 on every heading', () => {
  const isScoreValid = ({ score }) => score >= 0 && score <= 10;
  expect(
    HOURS.filter((hour) => BOATS.every((boat) => isScoreValid(predictComfort(hour, boat)))),
  ).toHaveLength(33_714);
});

test('wave warnings fire in at most 0.5% of ordinary hour–heading pairs', () => {
  const ordinaryHours = HOURS.filter(
    ({ windSpeedMs, waveHeightM }) =>
      windSpeedMs !== null && windSpeedMs <= 16 * MS_PER_KNOT && waveHeightM <= 1.25,
  );
  expect(getWaveWarningRate(ordinaryHours)).toBeLessThanOrEqual(0.005);
});

test('wave warnings fire in at least 95% of hour–heading pairs in a gale', () => {
  expect(
    getWaveWarningRate(HOURS.filter(({ windSpeedMs }) => windSpeedMs >= 34 * MS_PER_KNOT)),
  ).toBeGreaterThanOrEqual(0.95);
});

test('no advice carries a hazard or raises speed', () => {
  // Head, bow, beam, quarter and following seas.
  const boats = BOATS.filter(({ headingDeg }) => headingDeg <= 180 && headingDeg % 45 === 0);
  const advice = HOURS.flatMap((sea) =>
    boats
      .flatMap((boat) => [findUsefulSlowdown(sea, boat), findUsefulTurn(sea, boat)])
      .filter(Boolean)
      .map(({ boat }) => ({ sea, boat })),
  );
  expect(advice.length).toBeGreaterThan(10_000);
  expect(
    advice.filter(({ sea, boat }) => boat.speedKn > 6 || findHazards(sea, boat).length > 0),
  ).toEqual([]);
});

test('no best window of any week carries a hazard', () => {
  const position = { lat: 40, lon: -70 };
  const weeks = STATIONS.flatMap((hours) =>
    Array.from({ length: Math.ceil(hours.length / 168) }, (_, index) =>
      hours.slice(168 * index, 168 * (index + 1)),
    ),
  );

  function listWindowHazards(hours, boat) {
    const timesMs = hours.map(({ time }) => Date.parse(time));
    const departures = rateDepartures(
      createSpotItinerary(position, boat.headingDeg, 4),
      { [getPositionKey(position)]: { hours } },
      boat,
      timesMs,
    );
    return findBestWindows(departures, true).map(({ timeMs }) =>
      hours
        .filter((_, index) => timesMs[index] >= timeMs && timesMs[index] <= timeMs + 4 * HOUR_MS)
        .flatMap((sea) => findHazards(sea, boat)),
    );
  }

  const hazardsByWindow = weeks.flatMap((hours) =>
    [BOATS[0], BOATS[6], BOATS[12]].flatMap((boat) => listWindowHazards(hours, boat)),
  );
  expect(hazardsByWindow.length).toBeGreaterThan(1000);
  expect(hazardsByWindow.flat()).toEqual([]);
});
