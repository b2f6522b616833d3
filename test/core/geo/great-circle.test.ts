import { getBearingDeg, getDistanceM, interpolatePosition } from '@seasick/core/geo';

// The worked example of Ed Williams's Aviation Formulary.
const LAX = { lat: 33 + 57 / 60, lon: -(118 + 24 / 60) };
const JFK = { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) };
const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lon: 179.98 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lon: -179.98 };

test('LAX to JFK is 0.623585 radians', () => {
  expect(getDistanceM(LAX, JFK) / 6_371_000).toBeCloseTo(0.623585, 5);
});

test('the initial course from LAX to JFK is 066°', () => {
  expect(getBearingDeg(LAX, JFK)).toBeCloseTo(66, 0);
});

test('40% of the way from LAX to JFK is 38°40.167′N 101°37.570′W', () => {
  expect(interpolatePosition(LAX, JFK, 0.4)).toEqual({
    lat: expect.closeTo(38 + 40.167 / 60, 3),
    lon: expect.closeTo(-(101 + 37.57 / 60), 3),
  });
});

test('the distance across longitude 180 is the short one', () => {
  expect(getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN) / 1000).toBeCloseTo(4.26, 2);
});

test('interpolation crosses longitude 180', () => {
  const { lon } = interpolatePosition(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75);
  expect(lon).toBeCloseTo(-179.99, 5);
});

describe.each([
  [LAX, LAX],
  [
    { lat: 10, lon: 180 },
    { lat: 10, lon: -180 },
  ],
])('coincident positions %j and %j', (from, to) => {
  test('have a bearing of 0', () => expect(getBearingDeg(from, to)).toBe(0));
  test('interpolate to the first', () => expect(interpolatePosition(from, to, 0.5)).toEqual(from));
});
