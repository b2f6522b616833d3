import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { BUILD_INFO } from './src/device/build-info';
import { readCatalog } from './src/device/catalogs';
import { openDatabase } from './src/device/database';
import { startErrorReporting } from './src/device/error-reporting';
import { DateTimeInput } from './src/device/date-time-input';
import { fileService } from './src/device/files';
import { createForecastApi } from './src/device/forecast-api';
import { getDeviceLocale } from './src/device/locale';
import { locationSource } from './src/device/location';
import { openMapDatabase } from './src/device/map-database';
import { motionMeter } from './src/device/motion-meter';
import { setSystemAppearance } from './src/device/system-appearance';
import type { Services } from './src/services/services';
import { App } from './src/shell/app';

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const forecastApi = createForecastApi({ baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '', fetch });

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
  createId: randomUUID,
  reportError: sentryDsn ? startErrorReporting(sentryDsn, BUILD_INFO) : console.error,
  appVersion: `${BUILD_INFO.version} (${BUILD_INFO.buildNumber})`,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} onReady={SplashScreen.hide} />);
