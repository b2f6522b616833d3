import { buildLogEntry } from '../support/logbook-records';
import { buildVoyageEntries } from '../support/user-data';
import { fillFields, getButton, getText, pressButton, selectTab } from './actions';
import { expect, test } from './fixtures';
import { createTrip, getEntryRows, openSeededTrip, saveEntry } from './logbook-actions';

async function swipeRow(page, row, distancePx) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 1: a fresh install has no trips', async ({ page }) => {
  await page.goto('/');
  await selectTab(page, 'Logbook');
  await expect(getText(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, 'New trip')).toBeVisible();
});

test('acceptance 12: a deleted trip and its entries are gone after a restart', async ({ page }) => {
  await openSeededTrip(page, [buildLogEntry()]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete trip: Solent weekend');
  await pressButton(page, 'Delete');
  await getText(page, 'No trips yet').waitFor();
  await page.reload();
  await expect(getText(page, 'No trips yet')).toBeVisible();
  await page.goto('/entry?entryId=entry-1');
  await expect(getText(page, 'Nothing here')).toBeVisible();
});

test('a swipe asks before deleting, and Cancel keeps the trip', async ({ page }) => {
  await createTrip(page);
  await pressButton(page, 'Back');
  await swipeRow(page, getButton(page, /^Solent weekend/), -130);
  await expect(getText(page, 'Delete “Solent weekend”?')).toBeVisible();
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Solent weekend/);
  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('a new name shows in the list', async ({ page }) => {
  await createTrip(page);
  await pressButton(page, 'Rename trip');
  await fillFields(page, { 'Trip name': ' Paros/Naxos: day 2 ' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Paros/Naxos: day 2 0 entries')).toBeVisible();
});

test('a blank name is refused', async ({ page }) => {
  await page.goto('/logbook');
  await pressButton(page, 'New trip');
  await fillFields(page, { 'Trip name': '  ' });
  await pressButton(page, 'Create');
  await expect(getText(page, 'Give the trip a name')).toBeVisible();
});

test('a row gives the time, place, weather, wind and waves', async ({ page }) => {
  await openSeededTrip(page, [
    buildLogEntry({
      wmoCode: 2,
      windSpeedMs: 6.2,
      windFromDeg: 245,
      waveHeightM: 1.2,
      wavePeriodS: 7,
    }),
  ]);
  await expect(getEntryRows(page)).toHaveAccessibleName(
    '06:00 UTC+1 Cowes, United Kingdom Partly cloudy Wind WSW 12 kn, force 4 Waves 1.2 m, 7 s',
  );
});

test('a plot has a text form', async ({ page }) => {
  await openSeededTrip(
    page,
    [1010, 1014, 998, 1002].map((pressureHpa, index) =>
      buildLogEntry({ id: `entry-${index}`, pressureHpa }),
    ),
  );
  await expect(page.getByRole('img', { name: 'Pressure over time' })).toHaveAccessibleName(
    'Pressure over time. First 1010 hPa, last 1002 hPa, lowest 998 hPa, highest 1014 hPa.',
  );
});

test('a trip with fetched values credits the provider', async ({ page }) => {
  await openSeededTrip(page, buildVoyageEntries(2));
  await expect(page.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
});

test('the track takes the short way across longitude 180', async ({ page }) => {
  await openSeededTrip(
    page,
    [179.98, -179.98].map((lon, index) => buildLogEntry({ id: `entry-${index}`, lat: -16.8, lon })),
  );
  await expect(getText(page, '2.3 NM')).toBeVisible();
  const westMarker = await page.getByRole('img', { name: /179°58.8′E/ }).boundingBox();
  const eastMarker = await page.getByRole('img', { name: /179°58.8′W/ }).boundingBox();
  expect(eastMarker.x).toBeGreaterThan(westMarker.x);
});

test('scrolling loads every page of a long trip', async ({ page }) => {
  await openSeededTrip(page, buildVoyageEntries(70));
  await getEntryRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, 'Watch change 24, all well')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('the order can be reversed, and stays so after an entry is saved', async ({ page }) => {
  await openSeededTrip(page, buildVoyageEntries(70));
  await pressButton(page, 'Oldest first');
  await getText(page, 'Watch change 24, all well').click();
  await fillFields(page, { Notes: 'Landfall' });
  await saveEntry(page);
  await expect(getEntryRows(page).first()).toContainText('Landfall');
});

for (const path of [
  '/logbook/deleted',
  '/entry',
  '/entry?tripId=deleted',
  '/entry?newTripName=Cruise&predictionId=deleted',
  '/add-to-trip?measurementId=deleted',
]) {
  test(`${path} explains that the record is gone`, async ({ page }) => {
    await page.goto(path);
    await expect(getText(page, 'Nothing here')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getText(page, 'Nothing here')).toBeHidden();
  });
}
