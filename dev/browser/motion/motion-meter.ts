import type { MotionMeterDevice } from '@seasick/mobile/src/services/motion-meter';

import { SYNTHETIC_RUNS } from './synthetic-runs';
import { createReplaySensor } from './replay-sensor';

/** A desktop browser has no accelerometer or vibration motor, and its screen outlasts a run. */
export const motionMeter = {
  sensor: createReplaySensor(SYNTHETIC_RUNS.table),
  keepScreenAwake: () => () => undefined,
  vibrate: () => undefined,
} satisfies MotionMeterDevice;
