import * as Location from 'expo-location';

import { locationSource } from '../../apps/mobile/src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50.5, longitude: -1 } });
});

test('returns the fix', async () => {
  expect(await locationSource.getCurrentPosition()).toEqual({
    ok: true,
    position: { lat: 50.5, lon: -1 },
  });
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await locationSource.getCurrentPosition()).toEqual({ ok: false, failure: 'denied' });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'refuses an approximate position under the permission %j',
  async (details) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await locationSource.getCurrentPosition()).toEqual({
      ok: false,
      failure: 'approximate',
    });
  },
);

test('reports that location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locationSource.getCurrentPosition()).toEqual({ ok: false, failure: 'disabled' });
});

test('reports a native error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await locationSource.getCurrentPosition()).toEqual({ ok: false, failure: 'unavailable' });
});

test('times out when the GPS never answers', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
  const result = locationSource.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await result).toEqual({ ok: false, failure: 'timeout' });
});
