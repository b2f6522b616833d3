import {
  canRateItinerary,
  createPassageItinerary,
  getDurationH,
  exceedsForecastHorizon,
  listLegs,
  sampleRoute,
  sumDistancesM,
} from '@seasick/core/planning';
import fc from 'fast-check';

const toNauticalMiles = (distanceM) => distanceM / 1852;
// One degree of latitude is 60 NM.
const DUE_SOUTH = [
  { lat: 50.6, lon: -1.6 },
  { lat: 49.6, lon: -1.6 },
];

describe('Los Angeles to New York, the worked example of Ed Williams’s Aviation Formulary', () => {
  const route = [
    { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) },
    { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) },
  ];

  test('is 2,144 NM, within the 0.1% by which earth radii differ', () => {
    expect(Math.abs(toNauticalMiles(sumDistancesM(sampleRoute(route))) / 2144 - 1)).toBeLessThan(
      0.001,
    );
  });

  test('starts on a course of 66°', () => {
    expect(sampleRoute(route)[0].headingDeg).toBe(66);
  });

  test('is sampled at 24 points', () => {
    expect(sampleRoute(route)).toHaveLength(24);
  });
});

test('a route is sampled about every 10 NM', () => {
  const route = [
    { lat: 50, lon: 0 },
    { lat: 50 + 58 / 60, lon: 0 },
  ];
  expect(sampleRoute(route).map(({ distanceM }) => Math.round(toNauticalMiles(distanceM)))).toEqual(
    [10, 10, 10, 10, 10, 10],
  );
});

test('a route across longitude 180 takes the short way', () => {
  const segments = sampleRoute([
    { lat: 0, lon: 179.8 },
    { lat: 0, lon: -179.6 },
  ]);
  expect(toNauticalMiles(sumDistancesM(segments))).toBeCloseTo(36, 1);
  expect(segments.map(({ headingDeg }) => headingDeg)).toEqual([90, 90, 90, 90]);
  expect(segments.map(({ position }) => position.lon.toFixed(3))).toEqual([
    '179.875',
    '-179.975',
    '-179.825',
    '-179.675',
  ]);
});

test('two pins on one point make no route', () => {
  expect(sampleRoute([DUE_SOUTH[0], DUE_SOUTH[0]])).toEqual([]);
});

test('a repeated pin inside a route adds no leg', () => {
  expect(listLegs([DUE_SOUTH[0], ...DUE_SOUTH])).toMatchObject([
    { waypointIndex: 1, headingDeg: 180 },
  ]);
});

test('60 NM at 6 kn takes 10 hours', () => {
  expect(getDurationH(createPassageItinerary(sampleRoute(DUE_SOUTH), 6, null))).toBeCloseTo(10, 1);
});

test('a passage at a speed of 0 cannot be rated', () => {
  expect(canRateItinerary(createPassageItinerary(sampleRoute(DUE_SOUTH), 0, null))).toBe(false);
});

test('a passage of 200 hours is too long for the forecast', () => {
  expect(exceedsForecastHorizon(createPassageItinerary(sampleRoute(DUE_SOUTH), 0.3, null))).toBe(
    true,
  );
});

test('a return trip leaves after the stay, on the reciprocal heading, through the same points', () => {
  const segments = sampleRoute(DUE_SOUTH);
  const returnStages = createPassageItinerary(segments, 6, 3).slice(segments.length);
  expect(returnStages[0]).toMatchObject({ headingDeg: 0, startH: expect.closeTo(13, 1) });
  expect(getDurationH(returnStages)).toBeCloseTo(23, 1);
  expect(returnStages.map(({ position }) => position).reverse()).toEqual(
    segments.map(({ position }) => position),
  );
});

test('any route has at most 24 samples, which add up to its legs', () => {
  const arbitraryPosition = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(arbitraryPosition, { minLength: 2, maxLength: 10 }), (waypoints) => {
      const segments = sampleRoute(waypoints);
      expect(segments.length).toBeLessThanOrEqual(24);
      expect(sumDistancesM(segments)).toBeCloseTo(sumDistancesM(listLegs(waypoints)), 0);
    }),
  );
});
