import { readFile } from 'node:fs/promises';

import { read, utils } from 'xlsx';

import {
  calculateComfort,
  fillFields,
  getButton,
  getScore,
  getText,
  pressButton,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';
import { getEntryRows, saveEntry } from './logbook-actions';
import { showPlace, waitForLand } from './map-actions';
import { measureMotion } from './measure-actions';

test('every feature but the forecast works offline', async ({ page, context }) => {
  await page.clock.install();
  await page.goto('/');
  await getButton(page, 'Calculate').waitFor();
  // A phone has the bundled map from its installation. The browser must download it first.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await test.step('manual prediction', async () => {
    await calculateComfort(page, { 'Wave height': '1', 'Wave period': '8' });
    await expect(getScore(page)).toHaveText('8.1');
  });

  await test.step('measuring', async () => {
    await selectTab(page, 'Measure');
    await measureMotion(page, 'table', 'Fine');
    await pressButton(page, 'Save measurement');
    await expect(getText(page, 'Measurement saved')).toBeVisible();
  });

  await test.step('an entry with a position from the map', async () => {
    await selectTab(page, 'Logbook');
    await pressButton(page, 'New trip');
    await fillFields(page, { 'Trip name': 'Tonga to Fiji' });
    await pressButton(page, 'Create');
    await pressButton(page, 'Add entry');
    await pressButton(page, 'Pick on map');
    await waitForLand(page);
    await showPlace(page, 'Suva');
    await pressButton(page, 'Pin at centre');
    await saveEntry(page);
    await expect(getEntryRows(page)).toContainText('Suva, Fiji');
  });

  await test.step('editing the entry', async () => {
    await getEntryRows(page).click();
    await fillFields(page, { Notes: 'Cleared in' });
    await saveEntry(page);
    await expect(getEntryRows(page)).toContainText('Cleared in');
  });

  await test.step('export', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Export XLSX'),
    ]);
    const workbook = read(await readFile(await download.path()));
    expect(utils.sheet_to_json(workbook.Sheets.Logbook)).toMatchObject([
      { Place: 'Suva', Notes: 'Cleared in' },
    ]);
  });

  await test.step('the guide', async () => {
    await selectTab(page, 'Guide');
    await pressButton(page, /^Children and pregnancy/);
    await expect(page.getByRole('tabpanel')).toContainText('Never give a child an adult dose');
  });

  await test.step('changing the language', async () => {
    await selectTab(page, 'Settings');
    await pressButton(page, /^Language/);
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
  });
});
