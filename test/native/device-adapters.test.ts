import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../apps/mobile/src/device/database';
import { createForecastApi } from '../../apps/mobile/src/device/forecast-api';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database does not reuse the native connection of an earlier activity', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('seasickness.db', { useNewConnection: true });
});

test('a forecast is retried when its timeout truncates the body without an error', async () => {
  const fetch = jest.fn(async (_url, { signal }) => ({
    status: 200,
    headers: new Headers({ 'content-type': 'application/json' }),
    body: {},
    text: () => new Promise((resolve) => signal.addEventListener('abort', () => resolve('{"hou'))),
  }));
  const api = createForecastApi({
    baseUrl: 'https://forecast.invalid',
    fetch,
    timeoutMs: 10,
    retryDelayMs: 0,
  });
  await expect(api.getOutlook(50, -1)).rejects.toMatchObject({ failure: 'unavailable' });
  expect(fetch).toHaveBeenCalledTimes(2);
});
