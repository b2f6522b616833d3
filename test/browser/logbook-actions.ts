import type { Page } from '@playwright/test';
import type { LogEntry } from '@seasick/core/logbook';

import { buildTrip } from '../support/logbook-records';
import { restoreBackup } from '../support/restore-backup';
import { fillFields, getField, getText, pressButton, selectTab } from './actions';

export const COWES_TEXT = '50 46.5 N 1 18 W';
export const COWES_GPS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 50.775, longitude: -1.3 },
};

export function getEntryRows(page: Page) {
  return page.getByTestId('entry-row').filter({ visible: true });
}

export function getFetchedTag(page: Page, label: string) {
  return page
    .getByRole('group')
    .filter({ has: getField(page, label) })
    .getByText('fetched', { exact: true });
}

/** Starts the app, and ends on the new trip's page. */
export async function createTrip(page: Page, name = 'Solent weekend') {
  await page.goto('/logbook');
  await pressButton(page, 'New trip');
  await fillFields(page, { 'Trip name': name });
  await pressButton(page, 'Create');
  await getText(page, 'No entries yet').waitFor();
}

export async function openNewEntry(page: Page) {
  await createTrip(page);
  await pressButton(page, 'Add entry');
}

export async function saveEntry(page: Page) {
  await pressButton(page, 'Save');
  await getText(page, 'Entry saved').waitFor();
}

/** Starts the app, restores `buildTrip()` with these entries, and opens it. */
export async function openSeededTrip(page: Page, logEntries: LogEntry[]) {
  await page.goto('/');
  await restoreBackup(page, { trips: [buildTrip()], logEntries });
  await selectTab(page, 'Logbook');
  await pressButton(page, /^Solent weekend/);
}
