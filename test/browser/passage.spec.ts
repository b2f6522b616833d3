import { HOUR_MS } from '@seasick/core';

import { buildWeather } from '../support/outlooks';
import { fillFields, getButton, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import {
  createPassage,
  getBestWindow,
  pickPosition,
  pickSpot,
  recordRequests,
  restartOffline,
} from './planning-actions';

const MONDAY = '2027-06-07T06:10:00Z';
const NEEDLES = '50.6, -1.6';
const CHERBOURG = '49.7, -1.6';

/**
 * The sea eases by 1 cm an hour until a front brings a gale. The front moves north: it reaches
 * Cherbourg on Wednesday at 15:10 UTC and the Needles at 19:40 UTC.
 */
function getWeather({ lat }, timeMs) {
  const frontMs = Date.parse('2027-06-09T15:10Z') + (lat - 49.7) * 5 * HOUR_MS;
  if (timeMs > frontMs)
    return buildWeather({ waveHeightM: 3.5, windSpeedMs: 19, waveFromDeg: 200 });
  return buildWeather({
    waveHeightM: 1.2 - (0.01 * (timeMs - Date.parse(MONDAY))) / HOUR_MS,
    waveFromDeg: 200,
  });
}

const createCrossing = (page) => createPassage(page, 'Channel', [NEEDLES, CHERBOURG]);

test.use({ startTime: MONDAY, timezoneId: 'UTC', provider: { getWeather } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await fillFields(page, { Speed: '6', Heading: '180' });
});

test('the best crossing arrives just ahead of the front, long before the best hour at the first pin', async ({
  page,
}) => {
  await pickSpot(page, NEEDLES);
  await pressButton(page, /^Next 7 days/);
  await expect(getBestWindow(page)).toContainText('Wed 17:00–19:00');
  await pressButton(page, 'Back');
  // 54 NM take 9 hours.
  await createCrossing(page);
  await expect(getBestWindow(page)).toContainText('Wed 06:00–15:00');
});

test('a later departure shows the gale, its worst stretch, the arrival and who would be sick', async ({
  page,
}) => {
  await createCrossing(page);
  await pressButton(page, /^Wed,? 9 Jun/);
  await pressButton(page, /^Wed 07:00\./);
  await expect(page.getByRole('alert')).toContainText(['Gale', 'Heavy seas']);
  await expect(getText(page, /worst stretch, near .+, around Wed 16:00/)).toBeVisible();
  await expect(getText(page, 'Wed 16:00 UTC')).toBeVisible();
  await expect(getText(page, /^About 1 in \d+ would be sick on this passage$/)).toBeVisible();
});

test('a return trip doubles the distance and adds the stay', async ({ page }) => {
  await createCrossing(page);
  await page.getByRole('checkbox', { name: 'Return trip' }).click();
  await expect(getText(page, '108.1 NM')).toBeVisible();
  await expect(getText(page, '20 h 1 min')).toBeVisible();
});

for (const [speed, message] of [
  ['0', 'At 0 knots the boat never arrives.'],
  ['0.2', 'This passage is too long for the forecast'],
]) {
  test(`at ${speed} kn the passage explains why it has no departures`, async ({ page }) => {
    await createCrossing(page);
    await getBestWindow(page).waitFor();
    await fillFields(page, { Speed: speed });
    await expect(getText(page, message)).toBeVisible();
    await expect(getBestWindow(page)).toBeHidden();
  });
}

test('one failed request keeps the others, and only it is fetched again', async ({ page }) => {
  await page.route('**/api/outlook*', (route) => route.abort(), { times: 1 });
  await createCrossing(page);
  await expect(getText(page, 'Points without wave data: 1 of 6')).toBeVisible();
  await expect(getBestWindow(page)).toBeVisible();
  const requests = recordRequests(page, '/api/outlook');
  await pressButton(page, 'Fetch the rest');
  await expect(getText(page, /^Points without/)).toHaveCount(0);
  expect(requests).toHaveLength(1);
});

test('outlooks are fetched three at a time, and Cancel stops the rest', async ({ page }) => {
  const pendingRoutes = [];
  await page.route('**/api/outlook*', (route) => pendingRoutes.push(route));
  await createCrossing(page);
  await expect(page.getByRole('progressbar', { name: 'Fetching forecasts: 0 of 6' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Cancel');
  await Promise.all(pendingRoutes.map((route) => route.continue()));
  await expect(getText(page, 'Points without a forecast: 3 of 6')).toBeVisible();
  expect(pendingRoutes).toHaveLength(3);
});

test('a kept passage opens offline with the age of its forecast', async ({ page }) => {
  await createCrossing(page);
  await getBestWindow(page).waitFor();
  await page.clock.setSystemTime('2027-06-07T11:30:00Z');
  await restartOffline(page);
  await pressButton(page, 'Passages');
  await pressButton(page, /^Channel/);
  await expect(getText(page, 'Updated 5 hours ago')).toBeVisible();
  await expect(getBestWindow(page)).toContainText('Wed 06:00–15:00');
});

test('one tap refreshes every point', async ({ page }) => {
  await createCrossing(page);
  await getBestWindow(page).waitFor();
  const requests = recordRequests(page, '/api/outlook');
  await pressButton(page, 'Refresh');
  await expect.poll(() => requests.length).toBe(6);
});

test('moving a pin of a kept passage changes its distance', async ({ page }) => {
  await createCrossing(page);
  await pressButton(page, 'Edit route and name');
  await pressButton(page, 'Pin 2');
  await getText(page, 'Tap the map to move pin 2 there.').waitFor();
  await pickPosition(page, '50.1, -1.6');
  await expect(getText(page, /^30\sNM\. Tap a pin/)).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getText(page, '180° S · 30 NM')).toBeVisible();
});

test('leaving the route editor with pins asks first', async ({ page }) => {
  await pressButton(page, 'Passages');
  await pressButton(page, 'New passage');
  await pressButton(page, 'Pin at centre');
  await getButton(page, 'Pin 1').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getText(page, 'No passages yet')).toBeVisible();
});

test('deleting a new passage returns to the empty list', async ({ page }) => {
  await createCrossing(page);
  await getBestWindow(page).waitFor();
  await pressButton(page, 'Delete passage');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No passages yet')).toBeVisible();
});

test('a link to a departure beyond the forecast explains that nothing is there', async ({
  page,
}) => {
  await createCrossing(page);
  await getBestWindow(page).waitFor();
  const passageId = new URL(page.url()).searchParams.get('id');
  await page.goto(`/departure?id=${passageId}&time=2099-01-01T00:00:00.000Z`);
  await expect(getText(page, 'Nothing here')).toBeVisible();
});
