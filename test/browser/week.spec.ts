import { buildWeather } from '../support/outlooks';
import { getButton, getField, getScore, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import { getBestWindow, pickSpot, recordRequests, restartOffline } from './planning-actions';

// 2 m all week, but for a lull on Saturday morning and a calmer one on Sunday night. Times are UTC.
function getWeather(_, timeMs) {
  const time = new Date(timeMs).toISOString().slice(5, 13);
  if (time >= '06-12T09' && time <= '06-12T11') return buildWeather({ waveHeightM: 1 });
  if (time >= '06-13T23' && time <= '06-14T01') return buildWeather({ waveHeightM: 0.2 });
  return buildWeather({ waveHeightM: 2, windSpeedMs: time.startsWith('06-15T1') ? 19 : 5 });
}

test.use({ startTime: '2027-06-10T13:20:00Z', provider: { getWeather } });

let outlookRequests;

test.beforeEach(async ({ page }) => {
  outlookRequests = recordRequests(page, '/api/outlook');
  await page.goto('/');
  await pickSpot(page, '50.7685, -1.2975');
  await pressButton(page, /^Next 7 days/);
  await getBestWindow(page).waitFor();
});

test('two taps lead from a picked spot to the Result of its best window', async ({ page }) => {
  await expect(getBestWindow(page)).toContainText('Sat 10:00–12:00');
  await getBestWindow(page).click();
  await expect(getScore(page)).toHaveText('8.1');
});

test('the week takes one request', () => {
  expect(outlookRequests).toEqual([{ lat: '50.77', lon: '-1.3' }]);
});

test('allowing night finds the calmer window after dark', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Allow night hours' }).click();
  await expect(getBestWindow(page)).toContainText('Mon 00:00–02:00');
});

test('a trip that outlasts the lull is judged by its worst hour', async ({ page }) => {
  await pressButton(page, 'Increase: Trip length');
  await expect(getBestWindow(page)).toContainText('6.3');
});

test('an hour has the same score in the week and on Result', async ({ page }) => {
  await pressButton(page, /^Fri,? 11 Jun/);
  await pressButton(page, 'Fri 15:00. Comfort 6.3 out of 10');
  await expect(getScore(page)).toHaveText('6.3');
});

test('Adjust brings the chosen hour to Predict', async ({ page }) => {
  await getBestWindow(page).click();
  await pressButton(page, 'Adjust');
  await expect(getField(page, 'Wave height')).toHaveValue('1');
  await expect(getText(page, /^Sat,? 12 Jun, 10:00 UTC\+1$/)).toBeVisible();
});

test('a day with a gale names it', async ({ page }) => {
  await expect(getButton(page, /^Tue,? 15 Jun.*Gale$/)).toBeVisible();
});

async function openSavedWeek(page, time) {
  await page.clock.setSystemTime(time);
  await restartOffline(page);
  await pressButton(page, 'Saved forecasts');
  await pressButton(page, /Cowes/);
}

test('offline after a restart, the same week opens with its age and without past hours', async ({
  page,
}) => {
  await openSavedWeek(page, '2027-06-11T09:30:00Z');
  await expect(getText(page, 'This is the forecast saved 20 hours ago.')).toBeVisible();
  await expect(getBestWindow(page)).toContainText('Sat 10:00–12:00');
  await pressButton(page, /^Fri,? 11 Jun/);
  await expect(getButton(page, /^Fri \d\d:00\./).first()).toContainText('10:00');
});

test('a saved week that has passed shows no hours', async ({ page }) => {
  await openSavedWeek(page, '2027-06-20T09:00:00Z');
  await expect(getText(page, 'This forecast has run out')).toBeVisible();
  await expect(page.getByTestId('comfort-bars')).toHaveCount(0);
});
