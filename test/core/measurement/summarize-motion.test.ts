import { getSeaState, invertAxes, summarizeMotion } from '@seasick/core';

import { createSamples, createSine } from '../../support/motion';

const getSwellMs2 = createSine(1, 0.2);
const summarizeHeave = (getHeaveMs2, options = {}) =>
  summarizeMotion(createSamples({ getHeaveMs2, ...options }));

test.each([
  [0, 'calm'],
  [0.0999, 'calm'],
  [0.1, 'slight'],
  [0.2999, 'slight'],
  [0.3, 'moderate'],
  [0.5999, 'moderate'],
  [0.6, 'rough'],
  [0.9999, 'rough'],
  [1, 'very_rough'],
  [1.5, 'very_rough'],
  [1.5001, 'storm'],
])('an RMS of %f m/s² is %s', (rmsAccelMs2, expectedSeaState) => {
  expect(getSeaState(rmsAccelMs2)).toBe(expectedSeaState);
});

test('a sine has an RMS of its amplitude over √2, and a peak of its amplitude', () => {
  expect(summarizeHeave(getSwellMs2)).toMatchObject({
    rmsAccelMs2: expect.closeTo(Math.SQRT1_2, 3),
    peakG: expect.closeTo(1 / 9.81, 4),
  });
});

test.each([
  [0.1, 0.501],
  [0.2, 0.691],
  [0.5, 0.162],
  [1, 0.017],
])('a unit sine at %f Hz has a sickening RMS of %f m/s²', (frequencyHz, expectedMs2) => {
  expect(summarizeHeave(createSine(1, frequencyHz)).sickeningRmsMs2).toBeCloseTo(expectedMs2, 3);
});

test('the axis sign does not change the summary', () => {
  const samples = createSamples({ getHeaveMs2: getSwellMs2 });
  expect(summarizeMotion(samples.map(invertAxes))).toEqual(summarizeMotion(samples));
});

test('a rate that changes during the run does not change the sickening RMS', () => {
  const samples = createSamples({ getHeaveMs2: getSwellMs2 }).filter(
    ({ timeS }, index) => timeS < 10 || index % 5 === 0,
  );
  expect(summarizeMotion(samples).sickeningRmsMs2).toBeCloseTo(0.691, 2);
});

test('roll without heave is not sickening motion', () => {
  const samples = createSamples({ getTiltDeg: createSine(25, 0.1) });
  expect(summarizeMotion(samples).sickeningRmsMs2).toBeCloseTo(0, 6);
});

test('the reported sample rate is at most 50 Hz', () => {
  expect(summarizeHeave(getSwellMs2, { rateHz: 100 }).sampleRateHz).toBe(50);
});

test('rejects an empty run', () => {
  expect(() => summarizeMotion([])).toThrow(RangeError);
});

describe('isMostlyVibration', () => {
  const addVibration = (amplitudeMs2) => (timeS) =>
    getSwellMs2(timeS) + createSine(amplitudeMs2, 13)(timeS);

  test.each([
    ['just over half of the variance is above 2 Hz', addVibration(1.05), true],
    ['just under half of the variance is above 2 Hz', addVibration(0.95), false],
    ['the run is calm apart from sensor noise', createSine(0.03, 13), false],
    [
      'a single wave falls at the start',
      (timeS) => (timeS < 2 ? createSine(3, 0.5)(timeS) : 0),
      false,
    ],
  ])('when %s', (_, getHeaveMs2, expected) => {
    expect(summarizeHeave(getHeaveMs2).isMostlyVibration).toBe(expected);
  });
});
