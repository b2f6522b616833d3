import { getLiveReading, getMeanTilt, getMeterZone } from '@seasick/core';

import { createSamples } from '../../support/motion';

test.each([
  [1, 'green'],
  [1.0499, 'green'],
  [0.9501, 'green'],
  [1.05, 'amber'],
  [0.95, 'amber'],
  [1.1499, 'amber'],
  [0.8501, 'amber'],
  [1.15, 'red'],
  [0.85, 'red'],
])('%f g is %s', (magnitudeG, expectedZone) => {
  expect(getMeterZone(magnitudeG)).toBe(expectedZone);
});

test('a heeled phone at rest reads 1 g', () => {
  expect(getLiveReading(createSamples({ getTiltDeg: () => 19 })).magnitudeG).toBeCloseTo(1, 6);
});

test('a jolt between two readings shows in the next one', () => {
  const samples = createSamples({
    durationS: 1,
    getHeaveMs2: (timeS) => (timeS === 0.9 ? -0.3 * 9.81 : 0),
  });
  expect(getLiveReading(samples).magnitudeG).toBeCloseTo(0.7, 6);
});

test.each([
  ['top', { x: 0, y: 0.5 }, 0],
  ['right', { x: 0.5, y: 0 }, 90],
  ['left', { x: -0.5, y: 0 }, 270],
])('finds a %s edge that is raised by 30°', (_, axes, expectedSideDeg) => {
  expect(getMeanTilt([{ timeS: 0, ...axes, z: Math.sqrt(0.75) }])).toEqual({
    angleDeg: expect.closeTo(30),
    raisedSideDeg: expect.closeTo(expectedSideDeg),
  });
});
