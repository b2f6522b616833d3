import { buildForecast, buildWeather, NO_WAVES } from '../support/outlooks';
import {
  fillFields,
  getButton,
  getField,
  getScore,
  getText,
  pressButton,
  selectOption,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';
import { pickSpot, recordRequests } from './planning-actions';

const OPEN_SEA = '50.5, -1.5';
const GALE_AND_THUNDER = '56, -1';
const INLAND = '52, -1';

// On the open sea the height gives the day of the month: 1.0 m on the 10th.
function getWeather({ lat }, timeMs) {
  if (lat === 52) return buildWeather(NO_WAVES);
  if (lat === 56)
    return buildWeather({
      waveHeightM: 0.4,
      wavePeriodS: 3,
      windSpeedMs: 19,
      windGustMs: 26,
      wmoCode: 95,
    });
  return buildWeather({ waveHeightM: new Date(timeMs).getUTCDate() / 10 });
}

async function tapMap(page) {
  await pressButton(page, 'Pick on map');
  await page.getByTestId('basemap').locator('path').first().waitFor({ state: 'attached' });
  await page.getByTestId('map').click({ position: { x: 120, y: 260 } });
}

test.use({ startTime: '2027-06-10T13:20:00Z', provider: { getWeather } });
test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 5: offline, a tap shows the banner, empties the waves and still calculates', async ({
  page,
  context,
}) => {
  await page.waitForLoadState('networkidle');
  await fillFields(page, { 'Wave height': '3' });
  await context.setOffline(true);
  await tapMap(page);
  await expect(getText(page, 'Live data unavailable – enter values manually')).toBeVisible();
  for (const label of ['Wave height', 'Wave period', 'Wave direction'])
    await expect(getField(page, label)).toHaveValue('');
  await fillFields(page, { 'Wave height': '1', 'Wave period': '8', 'Wave direction': '0' });
  await pressButton(page, 'Calculate');
  await expect(getScore(page)).toHaveText('8.1');
});

test('acceptance 6: on the map, +1 day twice and then Now each refetch', async ({ page }) => {
  await pickSpot(page, OPEN_SEA);
  await pressButton(page, 'Pick on map');
  const requests = recordRequests(page, '/api/forecast');
  await pressButton(page, '+1 day');
  await pressButton(page, '+1 day');
  await expect(getText(page, /^Sat,? 12 Jun, 14:00 UTC\+1$/)).toBeVisible();
  await expect(getText(page, 'Waves 1.2 m every 8 s, from N')).toBeVisible();
  await pressButton(page, 'Now');
  await expect(getText(page, /^Thu,? 10 Jun, 14:00 UTC\+1$/)).toBeVisible();
  await expect(getText(page, 'Waves 1 m every 8 s, from N')).toBeVisible();
  expect(requests.map(({ time }) => time.slice(0, 13))).toEqual([
    '2027-06-11T13',
    '2027-06-12T13',
    '2027-06-10T13',
  ]);
});

test('a tap returns to Predict with the waves fetched and credited', async ({ page }) => {
  await tapMap(page);
  await expect(getField(page, 'Wave height')).toHaveValue('1');
  await expect(getText(page, 'fetched')).toHaveCount(3);
  await expect(getText(page, /^Weather data by Sample data/)).toBeVisible();
});

test('a spot near a town is named', async ({ page }) => {
  await pickSpot(page, '36.899, 27.29');
  await expect(getText(page, 'Kos, Greece')).toBeVisible();
});

test('editing a fetched field removes its mark', async ({ page }) => {
  await pickSpot(page, OPEN_SEA);
  await fillFields(page, { 'Wave period': '9' });
  await expect(getText(page, 'fetched')).toHaveCount(2);
});

test('a shift past the horizon says so and keeps the time', async ({ page }) => {
  await pickSpot(page, OPEN_SEA);
  await pressButton(page, '−1 day');
  await expect(getField(page, 'Wave height')).toHaveValue('0.9');
  await pressButton(page, '−1 h');
  await expect(getText(page, 'No forecast for this time')).toBeVisible();
  await expect(getText(page, /^Wed,? 9 Jun, 14:00 UTC\+1$/)).toBeVisible();
});

test('a spot on land says that it has no wave data', async ({ page }) => {
  await pickSpot(page, INLAND);
  await expect(getText(page, 'No wave data here')).toBeVisible();
  await expect(getButton(page, 'Calculate')).toBeDisabled();
});

test('a 429 is retried once and then reported', async ({ page }) => {
  await pickSpot(page, OPEN_SEA);
  await page.route('**/api/forecast*', (route) => route.fulfill({ status: 429 }));
  const requests = recordRequests(page, '/api/forecast');
  await pressButton(page, '+1 h');
  await expect(getText(page, 'Live data unavailable')).toBeVisible();
  expect(requests).toHaveLength(2);
});

test('offline, the saved forecast is offered with its age and never filled in silently', async ({
  page,
  context,
}) => {
  await pickSpot(page, OPEN_SEA);
  await getButton(page, 'Saved forecasts').waitFor();
  await context.setOffline(true);
  await page.clock.setSystemTime('2027-06-10T16:30:00Z');
  await pressButton(page, '+1 day');
  await expect(getText(page, 'Offline – try again later')).toBeVisible();
  await expect(getField(page, 'Wave height')).toHaveValue('');
  await pressButton(page, 'Use the forecast saved 3 hours ago');
  await expect(getField(page, 'Wave height')).toHaveValue('1.1');
});

test('a distant wave cell is reported with its distance and direction', async ({ page }) => {
  await page.route('**/api/forecast*', (route) =>
    route.fulfill({ json: buildForecast({ waveCell: { lat: 50.4, lon: -1.5 } }) }),
  );
  await pickSpot(page, OPEN_SEA);
  await expect(getText(page, 'The waves are for open water 6 NM S of the pin.')).toBeVisible();
});

test('fetched wind and weather show on Result and raise warnings', async ({ page }) => {
  await pickSpot(page, GALE_AND_THUNDER);
  await pressButton(page, 'Calculate');
  await expect(page.getByRole('alert')).toContainText(['Gale', 'Thunderstorms']);
  await expect(getText(page, '37 kn, force 8')).toBeVisible();
  await expect(getText(page, '51 kn, force 10')).toBeVisible();
});

test('a fetched 0.4 m shows as 1.3 ft and is scored as 0.4 m', async ({ page }) => {
  await selectTab(page, 'Settings');
  await selectOption(page, 'Imperial');
  await selectTab(page, 'Predict');
  await pickSpot(page, GALE_AND_THUNDER);
  await expect(getField(page, 'Wave height')).toHaveValue('1.3');
  await pressButton(page, 'Calculate');
  // 1.3 ft would give 0.84 m/s².
  await expect(getText(page, '0.85 m/s²')).toBeVisible();
});

test.describe('on the eve of a clock change', () => {
  test.use({ startTime: '2027-10-30T07:05:00Z' });

  test('+1 day keeps the clock time, 25 hours on', async ({ page }) => {
    await pickSpot(page, OPEN_SEA);
    const requests = recordRequests(page, '/api/forecast');
    await pressButton(page, '+1 day');
    await expect(getText(page, /^Sun,? 31 Oct, 08:00 UTC$/)).toBeVisible();
    await expect.poll(() => requests).toMatchObject([{ time: '2027-10-31T08:00:00.000Z' }]);
  });
});
