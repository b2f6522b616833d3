import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import type { MotionMeterDevice } from '../services/motion-meter';
import { motionSensor } from './motion-sensor';

const KEEP_AWAKE_TAG = 'motion-meter';

export const motionMeter: MotionMeterDevice = {
  sensor: motionSensor,

  keepScreenAwake() {
    // Android rejects both calls when there is no activity, and then there is no screen to keep on.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    };
  },

  // A haptic tap is too faint to notice on a phone that nobody is holding.
  vibrate: () => Vibration.vibrate(),
};
