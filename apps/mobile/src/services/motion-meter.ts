import type { MotionSample } from '@seasick/core';

/** Releases whatever the call that returned it acquired. */
type Release = () => void;

export interface MotionSensor {
  /** Calls `listener` with the availability now, and again whenever it may have changed. */
  watchAvailability: (listener: (isAvailable: boolean) => void) => Release;
  /** Samples at about `SAMPLE_RATE_HZ` or faster. A sensor that the system blocks sends nothing. */
  watchSamples: (listener: (sample: MotionSample) => void) => Release;
}

export interface MotionMeterDevice {
  sensor: MotionSensor;
  keepScreenAwake: () => Release;
  vibrate: () => void;
}
