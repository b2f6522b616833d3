import { estimateSickPercent, estimateSickShare } from '@seasick/core';

const createExposure = (sickeningRmsMs2, startH, endH) => ({ sickeningRmsMs2, startH, endH });

test('0.5 m/s² for an hour is a dose of 30, which is 10%', () => {
  expect(estimateSickPercent([createExposure(0.5, 0, 1)])).toBeCloseTo(10);
});

test('doses add in squares', () => {
  expect(estimateSickPercent([createExposure(0.3, 0, 1), createExposure(0.4, 1, 2)])).toBeCloseTo(
    10,
  );
});

test('the percentage stops at 70', () => {
  expect(estimateSickPercent([createExposure(3, 0, 4)])).toBe(70);
});

test('a long trip is judged by its worst 6 hours', () => {
  const exposures = [
    createExposure(0.1, 0, 10),
    createExposure(0.5, 10, 14),
    createExposure(0.2, 14, 30),
  ];
  // √((0.25 × 4 + 0.04 × 2) × 3600) / 3
  expect(estimateSickPercent(exposures)).toBeCloseTo(20.78);
});

test('a long stay separates the two halves of a return trip', () => {
  expect(estimateSickPercent([createExposure(0.5, 0, 1), createExposure(0.5, 13, 14)])).toBeCloseTo(
    10,
  );
});

test.each([
  [0.049, { kind: 'rare' }],
  [0.5, { kind: 'oneIn', groupSize: 10 }],
  [2.5, { kind: 'oneIn', groupSize: 2 }],
  [2.51, { kind: 'most' }],
])('%d m/s² for an hour reads as %j', (sickeningRmsMs2, expected) => {
  expect(estimateSickShare([createExposure(sickeningRmsMs2, 0, 1)])).toEqual(expected);
});
