import { createForecastApi } from '../../apps/mobile/src/device/forecast-api';
import { createForecastSwitch } from '../../dev/browser/forecast-switch';

const BASE_URL = 'http://forecast.test';

test('passes requests through by default', async () => {
  const response = new Response();
  await expect(createForecastSwitch(async () => response).fetch(BASE_URL)).resolves.toBe(response);
});

test.each([
  ['offline', 'offline'],
  ['429', 'unavailable'],
  ['timeout', 'unavailable'],
])('the %s mode reaches the app as the failure "%s"', async (mode, expectedFailure) => {
  const { fetch, setMode } = createForecastSwitch(jest.fn());
  const api = createForecastApi({ baseUrl: BASE_URL, fetch, timeoutMs: 20, retryDelayMs: 0 });
  setMode(mode);
  await expect(api.getOutlook(50, -1)).rejects.toMatchObject({ failure: expectedFailure });
});
