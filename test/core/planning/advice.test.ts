import { DEFAULT_BOAT, findHazards, predictComfort } from '@seasick/core';
import {
  findDisagreement,
  findOwnRecord,
  findUsefulSlowdown,
  findUsefulTurn,
} from '@seasick/core/planning';
import fc from 'fast-check';

import { arbitraryBoat, arbitrarySea } from '../../support/sea-arbitraries';

// This scores 5.2.
const HEAD_SEA = { waveHeightM: 1.2, wavePeriodS: 7, waveFromDeg: 0 };
const YACHT = { ...DEFAULT_BOAT, speedKn: 6 };

function listAdvice(sea, boat) {
  return [findUsefulSlowdown(sea, boat), findUsefulTurn(sea, boat)].filter(Boolean);
}

test('the slowdown is the smallest that gains a point', () => {
  // By the formula, 5 kn scores 5.6, 4 kn 5.9 and 3 kn 6.2.
  expect(findUsefulSlowdown(HEAD_SEA, YACHT)).toMatchObject({
    boat: { speedKn: 3 },
    comfort: { score: 6.2 },
  });
});

// By the formula, 20° off the waves scores 5.4, 60° scores 6.2 and 65° scores 6.4.
test.each([
  [20, 45],
  [340, -45],
])('from heading %d° the smallest useful turn is %d°', (headingDeg, turnDeg) => {
  expect(findUsefulTurn(HEAD_SEA, { ...YACHT, headingDeg }).turnDeg).toBe(turnDeg);
});

test('a stopped boat gets no advice', () => {
  expect(listAdvice(HEAD_SEA, DEFAULT_BOAT)).toEqual([]);
});

test('in a strong wind, which no course avoids, there is no advice', () => {
  expect(listAdvice({ ...HEAD_SEA, windSpeedMs: 13 }, YACHT)).toEqual([]);
});

test('advice has no hazard, never raises speed and gains a point', () => {
  fc.assert(
    fc.property(arbitrarySea, arbitraryBoat, (sea, boat) => {
      const advice = listAdvice(sea, boat);
      fc.pre(advice.length > 0);
      for (const { boat: advisedBoat } of advice) {
        expect(findHazards(sea, advisedBoat)).toEqual([]);
        expect(advisedBoat.speedKn).toBeLessThanOrEqual(boat.speedKn);
        expect(
          predictComfort(sea, advisedBoat).score - predictComfort(sea, boat).score,
        ).toBeGreaterThan(0.99);
      }
    }),
  );
});

test.each([
  ['v5', 4.4, 'shortChop'],
  ['v1', 12, 'longSwell'],
  ['v1', 2, null],
  ['v3', 13, null],
  ['v5', 30, null],
])('verdict %s with %d%% sick is explained by %s', (verdict, sickPercent, expected) => {
  expect(findDisagreement(verdict, sickPercent)).toBe(expected);
});

describe('own record', () => {
  const createMeasurements = (...rows) =>
    rows.map(([sickeningRmsMs2, feeling]) => ({ sickeningRmsMs2, feeling }));

  test('counts only measurements of similar motion', () => {
    const measurements = createMeasurements(
      [0.4, 'uneasy'],
      [0.5, 'uneasy'],
      [0.6, 'uneasy'],
      [0.5, 'fine'],
      [0.1, 'fine'],
      [1, 'sick'],
    );
    expect(findOwnRecord(measurements, 0.5)).toEqual({
      feeling: 'uneasy',
      feelingCount: 3,
      measurementCount: 4,
    });
  });

  test('reports the worse feeling in a tie', () => {
    expect(findOwnRecord(createMeasurements([0.5, 'sick'], [0.5, 'fine']), 0.5).feeling).toBe(
      'sick',
    );
  });

  test('is null without similar motion', () => {
    expect(findOwnRecord(createMeasurements([0.1, 'fine']), 0.5)).toBeNull();
  });
});
