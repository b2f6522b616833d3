import { act, fireEvent, screen } from '@testing-library/react-native';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

/** What this platform reports, in g, for a phone that lies still with its screen up. */
export const SCREEN_UP_Z = Platform.OS === 'ios' ? -1 : 1;

/** Presses Start, then delivers `durationS` of samples at 50 Hz. By default the phone is at rest. */
export function recordMotion(durationS, getZ = (_timeS) => SCREEN_UP_Z) {
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  const [listener] = Accelerometer.addListener.mock.lastCall;
  act(() => {
    for (let index = 0; index <= durationS * 50; index++)
      listener({ timestamp: 5000 + index / 50, x: 0, y: 0, z: getZ(index / 50) });
  });
}
