import {
  LOCATION_TIMEOUT_MS,
  type LocationFailure,
  type LocationSource,
} from '@seasick/mobile/src/services/location';

function getFailure(error: GeolocationPositionError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.TIMEOUT ? 'timeout' : 'unavailable';
}

/** expo-location's web build accepts a cached fix of any age, so this calls the browser directly. */
export const locationSource: LocationSource = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ ok: true, position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve({ ok: false, failure: getFailure(error) }),
        { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};
