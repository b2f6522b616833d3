import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';

import { readCatalogFile } from '../../apps/mobile/locales.config';
import { ForecastError } from '../../apps/mobile/src/services/forecasts';
import { App } from '../../apps/mobile/src/shell/app';
import { motionMeter } from '../../dev/browser/motion/motion-meter';
import { openSqlite } from '../support/sqlite';

const rejectAsOffline = () => Promise.reject(new ForecastError('offline'));

/** Renders the whole app on a fresh SQLite database, offline, and waits for its first screen. */
export async function renderApp(serviceOverrides = {}, onReady = jest.fn()) {
  const services = {
    openDatabase: () => openSqlite(),
    readCatalog: async (language) => readCatalogFile(language),
    weatherSource: { getForecast: rejectAsOffline },
    outlookSource: { getOutlook: rejectAsOffline },
    motionMeter,
    getDeviceLocale: () => ({
      languageTags: ['en-GB'],
      usesMetricSystem: true,
      uses24HourClock: true,
    }),
    setSystemAppearance: jest.fn(),
    getNowMs: () => Date.now(),
    createId: randomUUID,
    reportError: jest.fn(),
    ...serviceOverrides,
  };
  render(<App services={services} onReady={onReady} />);
  await screen.findAllByRole('heading');
  return services;
}
