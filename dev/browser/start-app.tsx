import { version } from '@seasick/mobile/package.json';
import { createForecastApi } from '@seasick/mobile/src/device/forecast-api';
import { getDeviceLocale } from '@seasick/mobile/src/device/locale';
import type { Services } from '@seasick/mobile/src/services/services';
import { App } from '@seasick/mobile/src/shell/app';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { readCatalog } from './catalogs';
import { openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import { fileService } from './files';
import { DevControl } from './dev-control/dev-control';
import { createForecastSwitch } from './forecast-switch';
import { locationSource } from './location';
import { openMapDatabase } from './map-database';
import { motionMeter } from './motion/motion-meter';
import { preloadAssets } from './preload-assets';
import { ignoreStrayClicks } from './stray-clicks';
import { setSystemAppearance } from './system-appearance';

const forecastSwitch = createForecastSwitch(fetch);
const forecastApi = createForecastApi({
  baseUrl: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
  fetch: forecastSwitch.fetch,
});

const services: Services = {
  openDatabase,
  openMapDatabase,
  readCatalog,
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
ignoreStrayClicks();
registerRootComponent(() => (
  <>
    <App services={services} onReady={preloadAssets} />
    <DevControl sensor={motionMeter.sensor} forecastSwitch={forecastSwitch} />
  </>
));
