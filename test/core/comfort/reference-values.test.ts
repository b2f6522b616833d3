import { boatMotion, findHazards, predictComfort } from '@seasick/core';

// Computed from the equations in docs/model.md by a separate implementation.
// H, T, kn, μ, length, type, encounter period, aw, score, RMS, sickening RMS, hazards
// prettier-ignore
const REFERENCE_ROWS = [
  [1, 8, 0, 0, 12, 'monohull', 8, 0.3084, 8.1, 0.22, 0.196, ''],
  [1, 8, 0, 0, 12, 'motorboat', 8, 0.3701, 7.8, 0.264, 0.235, ''],
  [1, 8, 0, 0, 12, 'catamaran', 8, 0.2622, 8.4, 0.187, 0.167, ''],
  [1.09, 8, 0, 0, 12, 'monohull', 8, 0.3362, 8, 0.24, 0.214, ''],
  [1.2, 7, 6, 0, 12, 'monohull', 5.46, 0.795, 5.2, 0.726, 0.471, ''],
  [1.2, 7, 6, 180, 12, 'monohull', 9.76, 0.2489, 8.5, 0.138, 0.117, ''],
  [2, 8, 7, 180, 12, 'monohull', 11.24, 0.2573, 8.5, 0.182, 0.139, ''],
  [0.5, 4, 6, 45, 12, 'monohull', 2.96, 1.0819, 3.5, 0.576, 0.281, ''],
  [0.3, 3, 20, 0, 7, 'motorboat', 0.94, 1.6136, 0.3, 1.239, 0.154, ''],
  [0.3, 3, 20, 180, 7, 'motorboat', 2.51, 0.9742, 4.2, 0.348, 0.107, ''],
  [0.3, 3, 10, 0, 40, 'motorboat', 1.43, 0.8863, 4.7, 0.026, 0.018, ''],
  [1.5, 5, 15, 180, 7, 'motorboat', 125.66, 0.0005, 10, 0.23, 0.129, 'broaching caution'],
  [2, 6, 5, 90, 8, 'monohull', 6, 1.0966, 3.4, 1.094, 0.676, 'beamSea caution, heavySea caution'],
  [6, 10, 8, 180, 10, 'monohull', 13.58, 0.3714, 7.8, 0.403, 0.26, 'broaching caution, heavySea danger, knockdown danger'],
  [8, 12, 8, 180, 12, 'monohull', 15.38, 0.2941, 8.2, 0.436, 0.253, 'broaching caution, heavySea danger, knockdown danger'],
  [15, 20, 0, 0, 4, 'monohull', 20, 0.148, 9.1, 0.899, 0.629, 'heavySea danger'],
];

describe.each(REFERENCE_ROWS)('%d m, %d s, %d kn, μ %d°, %d m %s', (...row) => {
  const [waveHeightM, wavePeriodS, speedKn, headingDeg, lengthM, type, ...expected] = row;
  const [encounterPeriodS, weightedAccel, score, rmsAccelMs2, sickeningRmsMs2, hazards] = expected;
  const sea = { waveHeightM, wavePeriodS, waveFromDeg: 0 };
  const boat = { type, lengthM, speedKn, headingDeg };

  test('has the reference score', () => {
    expect(predictComfort(sea, boat)).toMatchObject({
      encounterPeriodS: expect.closeTo(encounterPeriodS, 2),
      weightedAccel: expect.closeTo(weightedAccel, 4),
      score,
    });
  });

  test('has the reference hazards', () => {
    const names = findHazards(sea, boat).map(({ kind, level }) => `${kind} ${level}`);
    expect(names.sort().join(', ')).toBe(hazards);
  });

  test.each(Object.entries({ rmsAccelMs2, sickeningRmsMs2 }))(
    'has %s within 5%% or 0.005 m/s²',
    (key, value) => {
      expect(Math.abs(boatMotion(sea, boat)[key] - value)).toBeLessThanOrEqual(
        Math.max(0.05 * value, 0.005),
      );
    },
  );
});
