import type { MotionMeterDevice } from '@seasick/mobile/src/services/motion-meter';

import { MADE_UP_RUNS } from './made-up-runs';
import { createReplaySensor } from './replay-sensor';

/** A desktop browser has no accelerometer or vibration motor, and its screen outlasts a run. */
export const motionMeter = {
  sensor: createReplaySensor(MADE_UP_RUNS.table),
  keepScreenAwake: () => () => undefined,
  vibrate: () => undefined,
} satisfies MotionMeterDevice;
