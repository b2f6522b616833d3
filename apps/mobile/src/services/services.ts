import type { Language, Settings } from '@seasick/core';
import { type ComponentType, createContext } from 'react';

import type { SqlConnection } from '../data/sql-connection';
import type { Catalog, TranslatedLanguage } from '../i18n/catalog';
import type { DateTimeInputProps } from './date-time-input';
import type { FileService } from './files';
import type { OutlookSource, WeatherSource } from './forecasts';
import type { LocationSource } from './location';
import type { OpenMapDatabase } from './map-database';
import type { MotionMeterDevice } from './motion-meter';
import { useRequiredContext } from './use-required-context';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}

/** What the platform needs for the parts that it draws itself, such as pickers and the window. */
export interface SystemAppearance {
  theme: Settings['theme'];
  backgroundColor: string;
  language: Language;
}

/** Everything outside the app's own code. An entry point builds it and hands it to `<App>`. */
export interface Services {
  openDatabase: () => Promise<SqlConnection>;
  openMapDatabase: OpenMapDatabase;
  readCatalog: (language: TranslatedLanguage) => Promise<Catalog>;
  fileService: FileService;
  weatherSource: WeatherSource;
  outlookSource: OutlookSource;
  locationSource: LocationSource;
  motionMeter: MotionMeterDevice;
  getDeviceLocale: () => DeviceLocale;
  setSystemAppearance: (appearance: SystemAppearance) => void;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  getNowMs: () => number;
  createId: () => string;
  reportError: (error: unknown) => void;
  appVersion: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
