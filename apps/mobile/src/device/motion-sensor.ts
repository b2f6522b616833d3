import { invertAxes, SAMPLE_RATE_HZ } from '@seasick/core';
import { Accelerometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { MotionSensor } from '../services/motion-meter';

// On Android the interval is a throttle that drops events, so 20 ms would give under 50 Hz.
// Android 12 and later also need HIGH_SAMPLING_RATE_SENSORS in app.config.ts to exceed 5 Hz.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 10 : 1000 / SAMPLE_RATE_HZ;

export const motionSensor: MotionSensor = {
  watchAvailability(listener) {
    // The accelerometer's permission always reads as granted, so there is nothing to request.
    const reportAvailability = (): void => {
      Accelerometer.isAvailableAsync().then(listener, () => listener(false));
    };
    reportAvailability();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reportAvailability();
    });
    return () => subscription.remove();
  },

  watchSamples(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ timestamp, x, y, z }) => {
      const sample = { timeS: timestamp, x, y, z };
      listener(Platform.OS === 'ios' ? invertAxes(sample) : sample);
    });
    return () => subscription.remove();
  },
};
