import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { BUILD_DIRECTORY } from '../../dev/scripts/expo-cli';
import { startForecastServer } from '../support/forecast-server';
import { startWebServer } from '../support/web-server';

export { expect };

/** Each test gets a fresh install, and its own forecast server on PostgreSQL once it fetches. */
export const test = base.extend({
  /** The ISO time at which the browser's and the server's clocks start. */
  startTime: [undefined, { option: true }],
  /** `{ getWeather(position, timeMs) }` replaces the provider's sample weather. */
  provider: [{}, { option: true }],

  async baseURL({ startTime, provider }, provide) {
    let forecastServer;
    const getNowMs = startTime && (() => Date.parse(startTime));
    const webServer = await startWebServer(path.join(BUILD_DIRECTORY, 'web'), async () => {
      forecastServer ??= startForecastServer({ ...provider, getNowMs });
      return (await forecastServer).url;
    });
    await provide(webServer.url);
    webServer.close();
    await (await forecastServer)?.close();
  },

  async page({ page, startTime }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    if (startTime) await page.clock.setSystemTime(startTime);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
