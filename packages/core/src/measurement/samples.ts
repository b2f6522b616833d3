/** An accelerometer reading in g. A phone at rest with its screen up reads z = +1. */
export interface MotionSample {
  /** On the sensor's own clock, whose origin is arbitrary. */
  timeS: number;
  x: number;
  y: number;
  z: number;
}

export const RUN_DURATION_S = 30;
export const SAMPLE_RATE_HZ = 50;

export function getMagnitudeG({ x, y, z }: MotionSample): number {
  return Math.hypot(x, y, z);
}

/** Converts from iOS's convention, in which every axis has the opposite sign. */
export function invertAxes({ timeS, x, y, z }: MotionSample): MotionSample {
  return { timeS, x: -x, y: -y, z: -z };
}

export function getAxisMeanG(samples: MotionSample[], axis: 'x' | 'y' | 'z'): number {
  return samples.reduce((sum, sample) => sum + sample[axis], 0) / samples.length;
}

export function getSampledDurationS(samples: MotionSample[]): number {
  return (samples.at(-1)?.timeS ?? 0) - (samples[0]?.timeS ?? 0);
}

export function getRecentSamples(samples: MotionSample[], windowS: number): MotionSample[] {
  const startS = (samples.at(-1)?.timeS ?? 0) - windowS;
  return samples.filter(({ timeS }) => timeS >= startS);
}
