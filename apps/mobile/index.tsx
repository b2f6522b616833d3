import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { openDatabase } from './src/device/database';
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

const forecastApi = createForecastApi({ baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '', fetch });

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
  createId: randomUUID,
  reportError: console.error,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} onReady={SplashScreen.hide} />);
