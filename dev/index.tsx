// The browser's entry point: the same app, with the browser's adapters and the stand-ins.
import '@expo/metro-runtime';

import { version } from '@seasick/mobile/package.json';
import { createForecastApi } from '@seasick/mobile/src/device/forecast-api';
import { getDeviceLocale } from '@seasick/mobile/src/device/locale';
import type { Services } from '@seasick/mobile/src/services/services';
import { App } from '@seasick/mobile/src/shell/app';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { openDatabase } from './browser/database';
import { DateTimeInput } from './browser/date-time-input';
import { fileService } from './browser/files';
import { DevControl } from './browser/dev-control/dev-control';
import { registerFonts } from './browser/fonts';
import { createForecastSwitch } from './browser/forecast-switch';
import { locationSource } from './browser/location';
import { openMapDatabase } from './browser/map-database';
import { motionMeter } from './browser/motion/motion-meter';
import { preloadForOfflineUse } from './browser/preload';
import { setSystemAppearance } from './browser/system-appearance';

const forecastSwitch = createForecastSwitch(fetch);
const forecastApi = createForecastApi({
  baseUrl: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
  fetch: forecastSwitch.fetch,
});

const services: Services = {
  openDatabase,
  openMapDatabase,
  fileService,
  weatherSource: forecastApi,
  outlookSource: forecastApi,
  locationSource,
  motionMeter,
  getDeviceLocale,
  setSystemAppearance,
  DateTimeInput,
  getNowMs: () => Date.now(),
  createId: () => crypto.randomUUID(),
  reportError: console.error,
  appVersion: version,
};

// Hides inactive tabs, as phones do by default.
enableScreens();
registerFonts();
registerRootComponent(() => (
  <>
    <App services={services} onReady={preloadForOfflineUse} />
    <DevControl sensor={motionMeter.sensor} forecastSwitch={forecastSwitch} />
  </>
));
