import {
  boatMotion,
  createPrediction,
  DEFAULT_BOAT,
  getVerdict,
  getWaveSector,
  predictComfort,
  wrapDegrees,
} from '@seasick/core';
import fc from 'fast-check';

import { arbitraryBoat, arbitrarySea } from '../../support/sea-arbitraries';

test('the score stays within 0–10', () => {
  fc.assert(
    fc.property(arbitrarySea, arbitraryBoat, (sea, boat) => {
      const { score } = predictComfort(sea, boat);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(10);
    }),
  );
});

test('the score never rises with height', () => {
  fc.assert(
    fc.property(
      arbitrarySea,
      arbitraryBoat,
      fc.integer({ min: 1, max: 300 }),
      (sea, boat, addedCm) => {
        const higherSea = { ...sea, waveHeightM: sea.waveHeightM + addedCm / 100 };
        expect(predictComfort(higherSea, boat).score).toBeLessThanOrEqual(
          predictComfort(sea, boat).score,
        );
      },
    ),
  );
});

test('comfort is the same to port and to starboard', () => {
  fc.assert(
    fc.property(arbitrarySea, arbitraryBoat, (sea, boat) => {
      const mirroredBoat = {
        ...boat,
        headingDeg: wrapDegrees(2 * sea.waveFromDeg - boat.headingDeg),
      };
      expect(predictComfort(sea, mirroredBoat)).toEqual(predictComfort(sea, boat));
    }),
  );
});

test('boat motion is finite for every valid input', () => {
  fc.assert(
    fc.property(arbitrarySea, arbitraryBoat, (sea, boat) => {
      expect(Object.values(boatMotion(sea, boat)).every(Number.isFinite)).toBe(true);
    }),
  );
});

test.each([0, 8])('a height of 0 with a period of %d s scores 10', (wavePeriodS) => {
  expect(predictComfort({ waveHeightM: 0, wavePeriodS, waveFromDeg: 0 }, DEFAULT_BOAT).score).toBe(
    10,
  );
});

test('the verdict comes from the rounded score', () => {
  // 10 − 6 × 0.3362 = 7.98
  expect(
    predictComfort({ waveHeightM: 1.09, wavePeriodS: 8, waveFromDeg: 0 }, DEFAULT_BOAT),
  ).toMatchObject({ score: 8, verdict: 'v1' });
});

test('each verdict band includes its lower bound', () => {
  expect([8, 7.9, 6, 5.9, 4, 3.9, 2, 1.9, 0].map(getVerdict).join(' ')).toBe(
    'v1 v2 v2 v3 v3 v4 v4 v5 v5',
  );
});

test.each([
  [0, 0, 'ahead'],
  [350, 10, 'ahead'],
  [0, 45, 'portBow'],
  [90, 0, 'starboardBeam'],
  [270, 0, 'portBeam'],
  [20, 245, 'starboardQuarter'],
  [180, 0, 'astern'],
])('waves from %d° on heading %d° are %s', (waveFromDeg, headingDeg, expectedSector) => {
  expect(getWaveSector(waveFromDeg, headingDeg)).toBe(expectedSector);
});

test.each([
  ['manual', []],
  ['mixed', ['waveFromDeg']],
  ['fetched', ['waveHeightM', 'wavePeriodS', 'waveFromDeg']],
])('the source is %s when the fetched fields are %j', (expectedSource, fetchedFields) => {
  const input = {
    waveHeightM: 1,
    wavePeriodS: 8,
    waveFromDeg: 0,
    boat: DEFAULT_BOAT,
    fetchedFields,
  };
  expect(createPrediction(input, 'id', 0).source).toBe(expectedSource);
});
