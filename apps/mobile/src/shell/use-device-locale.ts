import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceLocale } from '../services/services';

/** Read again on return from the background, where the user may have changed the system settings. */
export function useDeviceLocale(getDeviceLocale: () => DeviceLocale): DeviceLocale {
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDeviceLocale(getDeviceLocale()),
    );
    return () => subscription.remove();
  }, [getDeviceLocale]);

  return deviceLocale;
}
