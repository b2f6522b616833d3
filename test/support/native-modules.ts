// Stand-ins for the native modules that the phone's entry point needs and jest-expo lacks.
import { NativeModules } from 'react-native';

import { nativeSqlite } from './native-sqlite';

export const nativeSplashScreen = {
  preventAutoHideAsync: jest.fn(),
  internalMaybeHideAsync: jest.fn(),
  hide: jest.fn(),
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true })),
};

Object.assign(globalThis.expo.modules, {
  ExpoSQLite: nativeSqlite,
  ExpoSplashScreen: nativeSplashScreen,
});

Object.assign(NativeModules, {
  RNShare: nativeShare,
  RNLocalize: {
    getLocales: () => [{ languageTag: 'en-GB' }],
    usesMetricSystem: () => true,
    uses24HourClock: () => true,
  },
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
