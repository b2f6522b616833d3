import type { MotionSample } from '@seasick/core';

type Signal = (timeS: number) => number;

export function createSine(amplitude: number, frequencyHz: number): Signal {
  return (timeS) => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeS);
}

/** A phone that heaves and tilts about its long axis. By default it is flat and at rest. */
export function createSamples({
  durationS = 30,
  rateHz = 50,
  getHeaveMs2 = (() => 0) as Signal,
  getTiltDeg = (() => 0) as Signal,
} = {}): MotionSample[] {
  return Array.from({ length: Math.round(durationS * rateHz) + 1 }, (_, index) => {
    const timeS = index / rateHz;
    const magnitudeG = 1 + getHeaveMs2(timeS) / 9.81;
    const tiltRad = (getTiltDeg(timeS) * Math.PI) / 180;
    return { timeS, x: magnitudeG * Math.sin(tiltRad), y: 0, z: magnitudeG * Math.cos(tiltRad) };
  });
}

/** A `MotionMeterDevice` that the test feeds with `emitSamples`. */
export function createFakeMotionMeter({ isAvailable = true } = {}) {
  const listeners = new Set<(sample: MotionSample) => void>();
  let wakeLockCount = 0;
  return {
    sensor: {
      watchAvailability(listener) {
        listener(isAvailable);
        return () => undefined;
      },
      watchSamples(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => (wakeLockCount -= 1);
    },
    vibrate: jest.fn(),
    emitSamples(samples: MotionSample[]) {
      for (const sample of samples) listeners.forEach((listener) => listener(sample));
    },
    getHeldResources: () => ({ listenerCount: listeners.size, wakeLockCount }),
  };
}
