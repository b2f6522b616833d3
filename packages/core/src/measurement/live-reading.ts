import { roundTo } from '../numbers';
import { getMagnitudeG, getRecentSamples, getSampledDurationS, type MotionSample } from './samples';
import { getMeanTilt, type Tilt } from './tilt';

export type MeterZone = 'green' | 'amber' | 'red';

/** The deviation from 1 g at which each zone begins. */
export const METER_ZONE_MIN_G: Record<MeterZone, number> = { green: 0, amber: 0.05, red: 0.15 };

export const LIVE_READING_INTERVAL_S = 0.25;
const LEVEL_WINDOW_S = 1;

export interface LiveReading {
  elapsedS: number;
  /** The magnitude furthest from 1 g in the last interval, so that a short jolt still shows. */
  magnitudeG: number;
  tilt: Tilt;
}

export function getDeviationG(magnitudeG: number): number {
  // Rounded because 1.15 − 1 is below 0.15 in floating point.
  return roundTo(Math.abs(magnitudeG - 1), 9);
}

export function getMeterZone(magnitudeG: number): MeterZone {
  const deviationG = getDeviationG(magnitudeG);
  if (deviationG < METER_ZONE_MIN_G.amber) return 'green';
  return deviationG < METER_ZONE_MIN_G.red ? 'amber' : 'red';
}

export function getLiveReading(samples: MotionSample[]): LiveReading {
  const levelSamples = getRecentSamples(samples, LEVEL_WINDOW_S);
  const magnitudesG = getRecentSamples(levelSamples, LIVE_READING_INTERVAL_S).map(getMagnitudeG);
  const minG = Math.min(...magnitudesG);
  const maxG = Math.max(...magnitudesG);
  return {
    elapsedS: getSampledDurationS(samples),
    magnitudeG: getDeviationG(minG) > getDeviationG(maxG) ? minG : maxG,
    tilt: getMeanTilt(levelSamples),
  };
}
