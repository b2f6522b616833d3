import { getBeaufortForce, getDisplayUnit, UNIT_SYSTEMS, WIND_UNITS } from '@seasick/core';
import fc from 'fast-check';

test.each([
  ['length', 'kn', 0.9144, 3],
  ['temperature', 'kn', -40, -40],
  ['temperature', 'kn', 100, 212],
  ['windSpeed', 'kn', 10, 19.4384],
  ['windSpeed', 'kmh', 10, 36],
  ['windSpeed', 'mph', 10, 22.3694],
  ['distance', 'kn', 1852, 1],
])('imperial %s with wind in %s shows %d as %d', (quantity, windUnit, storedValue, expected) => {
  expect(
    getDisplayUnit(quantity, { units: 'imperial', windUnit }).fromStored(storedValue),
  ).toBeCloseTo(expected, 4);
});

test('every conversion round-trips', () => {
  const arbitraryUnit = fc
    .tuple(
      fc.constantFrom('length', 'temperature', 'windSpeed', 'distance'),
      fc.constantFrom(...UNIT_SYSTEMS),
      fc.constantFrom(...WIND_UNITS),
    )
    .map(([quantity, units, windUnit]) => getDisplayUnit(quantity, { units, windUnit }));
  fc.assert(
    fc.property(arbitraryUnit, fc.double({ min: -100, max: 1100, noNaN: true }), (unit, value) => {
      expect(unit.toStored(unit.fromStored(value))).toBeCloseTo(value, 9);
    }),
  );
});

test.each([
  [0, 0],
  [1, 1],
  [6.2, 4],
  [12, 6],
  [19, 8],
  [40, 12],
])('%d m/s is Beaufort force %d', (windSpeedMs, expectedForce) => {
  expect(getBeaufortForce(windSpeedMs)).toBe(expectedForce);
});
