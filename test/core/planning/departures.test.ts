import { DEFAULT_BOAT, estimateSickPercent, getPositionKey, HOUR_MS } from '@seasick/core';
import {
  createPassageItinerary,
  listExposures,
  rateDepartures,
  rateSegment,
  sampleRoute,
  splitByHour,
} from '@seasick/core/planning';

import { buildOutlook, NO_WAVES } from '../../support/outlooks';

const START_MS = Date.parse('2027-06-21T00:00Z');
const YACHT = { ...DEFAULT_BOAT, speedKn: 6 };
// 36 NM due north: four segments of 9 NM, six hours in all.
const SEGMENTS = sampleRoute([
  { lat: 50, lon: -2 },
  { lat: 50.6, lon: -2 },
]);
// At 6 kn this scores 5.2 head on and 8.5 from astern.
const NORTHERLY_SEA = { waveHeightM: 1.2, wavePeriodS: 7, waveFromDeg: 0 };

function rateDeparture(getOverrides, { departureH = 0, stayH = null } = {}) {
  const outlooks = Object.fromEntries(
    SEGMENTS.map(({ position }, segmentIndex) => [
      getPositionKey(position),
      buildOutlook(START_MS, (hour) => ({ ...NORTHERLY_SEA, ...getOverrides(segmentIndex, hour) })),
    ]),
  );
  const stages = createPassageItinerary(SEGMENTS, YACHT.speedKn, stayH);
  return rateDepartures(stages, outlooks, YACHT, [START_MS + departureH * HOUR_MS])[0];
}

const getScore = (rating) => rating.worst?.comfort.score ?? null;

test('each point is scored for the hour when the boat is there', () => {
  const departure = rateDeparture((segmentIndex, hour) =>
    segmentIndex === 3 && hour < 4 ? { waveHeightM: 5 } : {},
  );
  expect(getScore(departure)).toBe(5.2);
  expect(departure.hazards).toEqual([]);
});

test('the worst stretch has its position and time', () => {
  const departure = rateDeparture((segmentIndex, hour) =>
    segmentIndex === 2 && hour === 4 ? { waveHeightM: 2 } : {},
  );
  expect(departure.worst).toMatchObject({
    timeMs: START_MS + 4 * HOUR_MS,
    stage: { position: SEGMENTS[2].position },
  });
});

test('a return trip is scored on each heading, and not during the stay', () => {
  const hours = splitByHour(
    rateDeparture((_, hour) => (hour === 8 ? { waveHeightM: 5 } : {}), { stayH: 4 }),
  );
  expect(hours.map(getScore)).toEqual([...Array(7).fill(5.2), ...Array(7).fill(8.5)]);
});

describe('with a harbor that never has wave data', () => {
  const departure = rateDeparture((segmentIndex) =>
    segmentIndex === 0 ? { ...NO_WAVES, wmoCode: 45 } : {},
  );

  test('that segment is unknown', () => {
    expect(SEGMENTS.map((segment) => getScore(rateSegment(departure, segment)))).toEqual([
      null,
      5.2,
      5.2,
      5.2,
    ]);
  });

  test('the departure is rated on the other segments', () => {
    expect(getScore(departure)).toBe(5.2);
  });

  test('the weather there still warns', () => {
    expect(departure.hazards).toEqual([{ kind: 'fog', level: 'caution' }]);
  });
});

test('a departure is unknown when most points have no wave data', () => {
  expect(rateDeparture((segmentIndex) => (segmentIndex > 0 ? NO_WAVES : {})).worst).toBeNull();
});

test('a departure that runs past the forecast is unknown', () => {
  expect(rateDeparture(() => ({}), { departureH: 165 }).worst).toBeNull();
});

test('six hours at the reference 0.471 m/s² make about 23% sick', () => {
  const percent = estimateSickPercent(
    listExposures(
      rateDeparture(() => ({})),
      YACHT,
    ),
  );
  expect(Math.abs(percent / 23.07 - 1)).toBeLessThan(0.05);
});

test('points without wave data do not count as calm in the share who would be sick', () => {
  const fullyKnown = rateDeparture(() => ({}));
  const halfKnown = rateDeparture((segmentIndex) => (segmentIndex < 2 ? NO_WAVES : {}));
  expect(estimateSickPercent(listExposures(halfKnown, YACHT))).toBeCloseTo(
    estimateSickPercent(listExposures(fullyKnown, YACHT)),
  );
});
