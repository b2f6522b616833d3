import { buildLogEntry } from '../support/logbook-records';
import { buildVoyageEntries } from '../support/user-data';
import { fillFields, getButton, getField, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import {
  COWES_GPS,
  COWES_TEXT,
  getEntryRows,
  getFetchedTag,
  openNewEntry,
  openSeededTrip,
  saveEntry,
} from './logbook-actions';

test.use(COWES_GPS);

test('acceptance 9: an edited wind speed is saved and no longer tagged as fetched', async ({
  page,
}) => {
  await openNewEntry(page);
  await pressButton(page, 'Use GPS');
  await pressButton(page, 'Fetch weather');
  await expect(getFetchedTag(page, 'Wind speed')).toBeVisible();
  await fillFields(page, { 'Wind speed': '47' });
  await saveEntry(page);

  await page.reload();
  await getEntryRows(page).click();
  await expect(getField(page, 'Wind speed')).toHaveValue('47');
  await expect(getFetchedTag(page, 'Wind speed')).toBeHidden();
  await expect(getFetchedTag(page, 'Wave height')).toBeVisible();
});

test('one tap takes the GPS position with its place and country', async ({ page }) => {
  await openNewEntry(page);
  await pressButton(page, 'Use GPS');
  await expect(getField(page, 'Position')).toHaveValue('50°46.5′N 001°18.0′W');
  await expect(getText(page, 'Cowes, United Kingdom')).toBeVisible();
});

test('a position can be picked on the map', async ({ page }) => {
  await openNewEntry(page);
  await pressButton(page, 'Pick on map');
  await pressButton(page, 'Pin at centre');
  await expect(getField(page, 'Position')).toHaveValue(/N 015°00.0′W/);
});

test('an entry far from any place shows its coordinates', async ({ page }) => {
  await openNewEntry(page);
  await fillFields(page, { Position: '25.25, -55.5' });
  await saveEntry(page);
  await expect(getEntryRows(page)).toContainText('25°15.0′N 055°30.0′W');
});

test('Save names the fields that prevent it', async ({ page }) => {
  await openNewEntry(page);
  await fillFields(page, { 'Cloud cover': '101' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Check before saving: Position, Cloud cover')).toBeInViewport();
});

test('every zero is kept through a restart', async ({ page }) => {
  const zeros = { 'Cloud cover': '0', 'Wind direction': '0', 'Air temperature': '0' };
  await openNewEntry(page);
  await fillFields(page, { Position: COWES_TEXT, ...zeros });
  await pressButton(page, 'Weather: Not recorded');
  await fillFields(page, { 'Search by name or WMO code': '0' });
  await page.getByRole('radio').click();
  await saveEntry(page);

  await getEntryRows(page).click();
  await page.waitForURL(/entryId/);
  await page.reload();
  for (const label of Object.keys(zeros)) await expect(getField(page, label)).toHaveValue('0');
  await expect(getButton(page, 'Weather: Clear')).toBeVisible();
});

test('a fetch while offline says so and keeps the fetched values', async ({ page }) => {
  await openSeededTrip(page, buildVoyageEntries(1));
  await getEntryRows(page).click();
  await page.context().setOffline(true);
  await pressButton(page, 'Fetch weather');
  await expect(getText(page, 'Offline – try again later')).toBeVisible();
  await expect(getField(page, 'Pressure')).toHaveValue('990');
});

test('a moved entry says that its values were fetched elsewhere', async ({ page }) => {
  await openNewEntry(page);
  await fillFields(page, { Position: COWES_TEXT });
  await pressButton(page, 'Fetch weather');
  await getText(page, 'Weather fetched').waitFor();
  await fillFields(page, { Position: '50.1, -1.5' });
  await expect(getText(page, 'The fetched values are for another time or place')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await openNewEntry(page);
  await fillFields(page, { Notes: 'Dolphins' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Notes')).toHaveValue('Dolphins');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getText(page, 'No entries yet')).toBeVisible();
});

test('Delete removes an edited entry after one question', async ({ page }) => {
  await openSeededTrip(page, [buildLogEntry()]);
  await getEntryRows(page).click();
  await fillFields(page, { Notes: 'Wrong trip' });
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No entries yet')).toBeVisible();
});

test('a reopened entry shows what was just saved', async ({ page }) => {
  await openSeededTrip(page, [buildLogEntry()]);
  await getEntryRows(page).click();
  await fillFields(page, { Notes: 'Dolphins' });
  await saveEntry(page);
  await getEntryRows(page).click();
  await expect(getField(page, 'Notes')).toHaveValue('Dolphins');
});

test('a reopened entry shows the decimals that were typed', async ({ page }) => {
  await openNewEntry(page);
  await fillFields(page, { Position: COWES_TEXT, 'Wind speed': '22,5', Pressure: '1013,5' });
  await saveEntry(page);
  await getEntryRows(page).click();
  await expect(getField(page, 'Wind speed')).toHaveValue('22.5');
  await expect(getField(page, 'Pressure')).toHaveValue('1013.5');
});
