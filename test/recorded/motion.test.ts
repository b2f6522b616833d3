import { getMeanTilt, summarizeMotion } from '@seasick/core';

import { convertRecordingRows } from '../../dev/browser/motion/recording-rows';
import { startRun } from '../support/motion-run';
import { readCsvRecording } from './recordings';

const readSamples = (name) => convertRecordingRows(readCsvRecording(`motion/${name}.csv`));

jest.useFakeTimers();

// The expected figures come from a separate implementation of the method.
describe.each([
  { name: 'phone_still_ios', rmsMs2: 0.024, peakG: 0.0076, tiltDeg: 1.4, sickeningMs2: 0.001 },
  {
    name: 'phone_still_android_22s',
    rmsMs2: 0.0581,
    peakG: 0.1701,
    tiltDeg: 0.8,
    sickeningMs2: 0.003,
  },
  {
    name: 'phone_rowing_boat_android',
    rmsMs2: 0.477,
    peakG: 0.1867,
    tiltDeg: 30.3,
    sickeningMs2: 0.046,
  },
  { name: 'buoy_drifter_hs1p7', rmsMs2: 1.4809, peakG: 0.4159, tiltDeg: 5.8, sickeningMs2: 0.575 },
  { name: 'buoy_flux_10hz', rmsMs2: 0.8459, peakG: 0.2298, tiltDeg: 2.5, sickeningMs2: 0.101 },
])('the first 30 s of $name', ({ name, ...expected }) => {
  const samples = readSamples(name).filter(({ timeS }) => timeS < 30);
  const summary = summarizeMotion(samples);

  test('has the RMS within 3%', () => {
    expect(Math.abs(summary.rmsAccelMs2 / expected.rmsMs2 - 1)).toBeLessThan(0.03);
  });

  test('has the peak within 3%', () => {
    expect(Math.abs(summary.peakG / expected.peakG - 1)).toBeLessThan(0.03);
  });

  test('has the sickening RMS within 5% or 0.005 m/s²', () => {
    const toleranceMs2 = Math.max(0.05 * expected.sickeningMs2, 0.005);
    expect(Math.abs(summary.sickeningRmsMs2 - expected.sickeningMs2)).toBeLessThan(toleranceMs2);
  });

  test('has the mean tilt', () => {
    expect(getMeanTilt(samples).angleDeg).toBeCloseTo(expected.tiltDeg, 0);
  });
});

describe('through the run machine', () => {
  test('an iPhone at rest is calm', () => {
    expect(startRun(readSamples('phone_still_ios')).selectFeeling('fine')).toMatchObject({
      seaState: 'calm',
      sampleRateHz: 50,
      isMostlyVibration: false,
    });
  });

  test('an Android recording that stops at 22.5 s fails', () => {
    const run = startRun(readSamples('phone_still_android_22s'));
    jest.advanceTimersByTime(4000);
    expect(run.getState()).toEqual({ stopped: 'failed' });
  });

  test('a phone tilted in a rowing boat stays in the flat check', () => {
    expect(startRun(readSamples('phone_rowing_boat_android')).getState()).toEqual({
      running: { checkingFlat: 'tilted' },
    });
  });

  test('a small buoy in 1.7 m seas is wave motion at the top of the scale', () => {
    expect(startRun(readSamples('buoy_drifter_hs1p7')).selectFeeling('fine')).toMatchObject({
      seaState: 'very_rough',
      sampleRateHz: 12,
      isMostlyVibration: false,
    });
  });

  test('a vibrating buoy is mostly vibration', () => {
    expect(startRun(readSamples('buoy_flux_10hz')).selectFeeling('fine')).toMatchObject({
      seaState: 'rough',
      sampleRateHz: 10,
      isMostlyVibration: true,
    });
  });
});
