import { getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';

import type { DeviceLocale } from '../services/services';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}
