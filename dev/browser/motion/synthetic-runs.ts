import { type MotionSample, SAMPLE_RATE_HZ, toRadians } from '@seasick/core';

import type { ReplayRun } from './replay-sensor';

interface Oscillation {
  amplitude: number;
  periodS: number;
}

interface Motion {
  heaveG?: Oscillation[];
  rollDeg?: Oscillation[];
  heelDeg?: number;
}

const DURATION_S = 120;
const SENSOR_NOISE_G: Oscillation[] = [
  { amplitude: 0.002, periodS: 0.137 },
  { amplitude: 0.001, periodS: 0.059 },
];

function sumOscillations(oscillations: Oscillation[], timeS: number): number {
  return oscillations.reduce(
    (sum, { amplitude, periodS }) => sum + amplitude * Math.sin((2 * Math.PI * timeS) / periodS),
    0,
  );
}

function createSamples({ heaveG = [], rollDeg = [], heelDeg = 0 }: Motion): MotionSample[] {
  return Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const magnitudeG = 1 + sumOscillations([...heaveG, ...SENSOR_NOISE_G], timeS);
    const tiltRad = toRadians(heelDeg + sumOscillations(rollDeg, timeS));
    return { timeS, x: magnitudeG * Math.sin(tiltRad), y: 0, z: magnitudeG * Math.cos(tiltRad) };
  });
}

function defineRun(name: string, motion: Motion): ReplayRun {
  return { label: `Made-up run: ${name}`, getSamples: () => createSamples(motion) };
}

export const SYNTHETIC_RUNS = {
  table: defineRun('table', {}),
  chop: defineRun('chop', {
    heaveG: [
      { amplitude: 0.055, periodS: 2.9 },
      { amplitude: 0.03, periodS: 4.3 },
      { amplitude: 0.02, periodS: 1.3 },
    ],
    rollDeg: [{ amplitude: 5, periodS: 3.7 }],
  }),
  storm: defineRun('storm', {
    heaveG: [
      { amplitude: 0.24, periodS: 6.1 },
      { amplitude: 0.12, periodS: 3.8 },
      { amplitude: 0.05, periodS: 1.7 },
    ],
    rollDeg: [{ amplitude: 16, periodS: 5.3 }],
  }),
  engine: defineRun('engine vibration', { heaveG: [{ amplitude: 0.1, periodS: 0.071 }] }),
  tilted: defineRun('tilted phone', { heelDeg: 32 }),
};
