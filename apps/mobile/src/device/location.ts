import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import {
  LOCATION_TIMEOUT_MS,
  type LocationResult,
  type LocationSource,
} from '../services/location';

/** expo-location has no timeout option, and a request without a view of the sky can hang. */
function waitForFix(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ ok: false, failure: 'timeout' }), LOCATION_TIMEOUT_MS);
    getCurrentPositionAsync({
      // The default accuracy may use only Wi-Fi and cell towers, which are absent at sea.
      accuracy: Accuracy.High,
      // Android's dialog asks for network location, and declining it would fail a GPS-only request.
      mayShowUserSettingsDialog: false,
    })
      .then(({ coords }) =>
        resolve({ ok: true, position: { lat: coords.latitude, lon: coords.longitude } }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationSource: LocationSource = {
  async getCurrentPosition() {
    try {
      // Checked first, because iOS reports the permission as denied while location is switched off.
      if (!(await hasServicesEnabledAsync())) return { ok: false, failure: 'disabled' };
      const { granted, ios, android } = await requestForegroundPermissionsAsync();
      if (!granted) return { ok: false, failure: 'denied' };
      // Without precise location, the system moves each fix by a kilometre or more.
      if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
        return { ok: false, failure: 'approximate' };
      }
      return await waitForFix();
    } catch {
      return { ok: false, failure: 'unavailable' };
    }
  },
  openSettings: () => void Linking.openSettings(),
};
