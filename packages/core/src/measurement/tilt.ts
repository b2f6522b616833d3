import { toDegrees, wrapDegrees } from '../numbers';
import { getAxisMeanG, getRecentSamples, getSampledDurationS, type MotionSample } from './samples';

export interface Tilt {
  /** 0 is flat with the screen up, and 180 is face down. */
  angleDeg: number;
  /** Where the raised side is, clockwise from the phone's top edge. */
  raisedSideDeg: number;
}

export const MAX_TILT_DEG = 20;

const RECORDING_TILT_LIMITS = [
  // Longer than a boat's roll period, so that rolling averages out and heel remains.
  { windowS: 10, maxAngleDeg: MAX_TILT_DEG },
  // A phone picked up in the last seconds would pass the first limit and read as a storm.
  { windowS: 1, maxAngleDeg: 45 },
];

/** The tilt of the mean acceleration vector, which is the direction of gravity. */
export function getMeanTilt(samples: MotionSample[]): Tilt {
  const x = getAxisMeanG(samples, 'x');
  const y = getAxisMeanG(samples, 'y');
  const z = getAxisMeanG(samples, 'z');
  return {
    angleDeg: toDegrees(Math.atan2(Math.hypot(x, y), z)),
    raisedSideDeg: wrapDegrees(toDegrees(Math.atan2(x, y))),
  };
}

export function isFlat({ angleDeg }: Tilt): boolean {
  return angleDeg <= MAX_TILT_DEG;
}

/** Whether the end of a recording is tilted enough to restart it. */
export function exceedsTiltLimit(samples: MotionSample[]): boolean {
  return RECORDING_TILT_LIMITS.some(
    ({ windowS, maxAngleDeg }) =>
      getSampledDurationS(samples) >= windowS &&
      getMeanTilt(getRecentSamples(samples, windowS)).angleDeg > maxAngleDeg,
  );
}
