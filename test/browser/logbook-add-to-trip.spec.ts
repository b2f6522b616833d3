import { buildTrip } from '../support/logbook-records';
import { restoreBackup } from '../support/restore-backup';
import { COMPLETE_USER_DATA } from '../support/user-data';
import {
  fillFields,
  getButton,
  getField,
  getScore,
  getText,
  pressButton,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';
import { COWES_TEXT, createTrip, getEntryRows, saveEntry } from './logbook-actions';

const TRIP_NAME = 'Paros/Naxos: 50%25 & more?';

async function openEditorFromResult(page) {
  await selectTab(page, 'Predict');
  await fillFields(page, { 'Wave height': '1', 'Wave period': '8' });
  await pressButton(page, 'Calculate');
  await pressButton(page, 'Save to logbook');
  await pressButton(page, 'New trip');
  await fillFields(page, { 'Trip name': TRIP_NAME });
  await pressButton(page, 'Continue');
  await page.waitForURL(/newTripName/);
}

async function saveWithPosition(page) {
  await fillFields(page, { Position: COWES_TEXT });
  await saveEntry(page);
}

test.describe('Save to logbook, with a new trip', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await openEditorFromResult(page);
  });

  test('asks for the position', async ({ page }) => {
    await pressButton(page, 'Save');
    await expect(getText(page, /^A position is needed/)).toBeVisible();
  });

  test('shows the entry in its trip, marked as a forecast', async ({ page }) => {
    await saveWithPosition(page);
    await expect(page.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
    await expect(getEntryRows(page)).toHaveAccessibleName(/Waves 1\sm, 8\ss Forecast Comfort 8.1$/);
  });

  test('leaves no trip behind when canceled', async ({ page }) => {
    await pressButton(page, 'Back');
    await selectTab(page, 'Logbook');
    await expect(getText(page, 'No trips yet')).toBeVisible();
  });

  test('survives a reload', async ({ page }) => {
    await page.reload();
    await expect(getField(page, 'Wave period')).toHaveValue('8');
    await saveWithPosition(page);
    await expect(page.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
  });

  test('leaves each tab on its own screen', async ({ page }) => {
    await saveWithPosition(page);
    await pressButton(page, 'Back');
    await selectTab(page, 'Predict');
    await expect(getScore(page)).toHaveText('8.1');
    await selectTab(page, 'Logbook');
    await expect(getButton(page, /^Paros.*1 entry$/)).toBeVisible();
  });
});

test('Save to logbook opens the chosen trip while another is open', async ({ page }) => {
  await createTrip(page);
  await openEditorFromResult(page);
  await saveWithPosition(page);
  await expect(page.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
});

test('a saved measurement can be added to a trip', async ({ page }) => {
  await page.goto('/');
  await restoreBackup(page, {
    trips: [buildTrip()],
    measurements: COMPLETE_USER_DATA.measurements,
  });
  await page.goto('/add-to-trip?measurementId=measurement-1');
  await pressButton(page, /^Solent weekend/);
  await saveWithPosition(page);
  await expect(getEntryRows(page)).toHaveAccessibleName(
    '06:00 UTC+1 Cowes, United Kingdom Measured: Rough',
  );
});
