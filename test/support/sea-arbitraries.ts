import { BOAT_TYPES } from '@seasick/core';
import fc from 'fast-check';

const arbitraryDirection = fc.integer({ min: 0, max: 359 });
const createTenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

/** Any sea that the Predict form accepts, with ordinary heights the most frequent. */
export const arbitrarySea = fc.record({
  waveHeightM: fc.oneof(createTenths(0, 3), createTenths(0, 15)),
  wavePeriodS: createTenths(2, 25),
  waveFromDeg: arbitraryDirection,
});

export const arbitraryBoat = fc.record({
  type: fc.constantFrom(...BOAT_TYPES),
  lengthM: createTenths(4, 40),
  speedKn: fc.oneof(createTenths(0, 10), createTenths(0, 40)),
  headingDeg: arbitraryDirection,
});
