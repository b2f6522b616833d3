import { GRAVITY_MS2 } from '../comfort/waves';
import { getSicknessWeight } from '../seasickness/weighting';
import type { Measurement, SeaState } from './measurement';
import {
  getAxisMeanG,
  getMagnitudeG,
  getSampledDurationS,
  type MotionSample,
  SAMPLE_RATE_HZ,
} from './samples';
import { computeSpectrum, getSum, resampleSignal } from './spectrum';

export type MotionSummary = Pick<
  Measurement,
  'rmsAccelMs2' | 'peakG' | 'seaState' | 'sampleRateHz' | 'sickeningRmsMs2' | 'isMostlyVibration'
>;

/** Faster motion comes from the engine or from slamming. */
const MAX_WAVE_FREQUENCY_HZ = 2;

/** Each band includes its lower bound, except that a storm starts above 1.5 m/s². */
export function getSeaState(rmsAccelMs2: number): SeaState {
  if (rmsAccelMs2 < 0.1) return 'calm';
  if (rmsAccelMs2 < 0.3) return 'slight';
  if (rmsAccelMs2 < 0.6) return 'moderate';
  if (rmsAccelMs2 < 1) return 'rough';
  return rmsAccelMs2 <= 1.5 ? 'very_rough' : 'storm';
}

/** `samples` are in time order, at any rate and with either axis sign. */
export function summarizeMotion(samples: MotionSample[]): MotionSummary {
  const durationS = getSampledDurationS(samples);
  if (durationS <= 0) throw new RangeError(`samples must span over 0 s, but span ${durationS} s`);

  // RMS and peak use the raw samples, because interpolation would smooth them.
  const meanZ = getAxisMeanG(samples, 'z');
  const deviationsG = samples.map(({ z }) => Math.abs(z - meanZ));
  const varianceG2 = getSum(deviationsG.map((deviationG) => deviationG ** 2)) / samples.length;
  const rmsAccelMs2 = Math.sqrt(varianceG2) * GRAVITY_MS2;
  const seaState = getSeaState(rmsAccelMs2);

  return {
    rmsAccelMs2,
    peakG: deviationsG.reduce((peakG, deviationG) => Math.max(peakG, deviationG)),
    seaState,
    sampleRateHz: Math.min(SAMPLE_RATE_HZ, Math.round((samples.length - 1) / durationS)),
    sickeningRmsMs2: computeSickeningRmsMs2(samples),
    // A calm run holds little but sensor noise, which also lies above the wave frequencies.
    isMostlyVibration: seaState !== 'calm' && computeWaveVarianceG2(samples) < varianceG2 / 2,
  };
}

/** The Wf-weighted RMS of the vector's magnitude, which heel and roll do not change. */
function computeSickeningRmsMs2(samples: MotionSample[]): number {
  const spectrum = computeSpectrum(resampleSignal(samples, getMagnitudeG), {
    maxFrequencyHz: MAX_WAVE_FREQUENCY_HZ,
    taperFraction: 0.25,
  });
  const weightedVariances = spectrum.map(
    ({ frequencyHz, variance }) => variance * getSicknessWeight(frequencyHz) ** 2,
  );
  return Math.sqrt(getSum(weightedVariances)) * GRAVITY_MS2;
}

/** Not tapered, so that it is comparable with the total variance when a wave falls at either end. */
function computeWaveVarianceG2(samples: MotionSample[]): number {
  const spectrum = computeSpectrum(
    resampleSignal(samples, ({ z }) => z),
    { maxFrequencyHz: MAX_WAVE_FREQUENCY_HZ, taperFraction: 0 },
  );
  return getSum(spectrum.map(({ variance }) => variance));
}
