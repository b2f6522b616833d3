import { truncate, writeFile } from 'node:fs/promises';

import { downloadSharedFile } from '../support/download';
import { getDialogButton, pickBackupFile, restoreBackup } from '../support/restore-backup';
import { buildBackupFile, COMPLETE_USER_DATA } from '../support/user-data';
import {
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

const BACKUP_TEXT = Buffer.from(buildBackupFile(COMPLETE_USER_DATA)).toString();

test.beforeEach(({ page }) => page.goto('/settings'));

async function deleteAllData(page) {
  await selectTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await getDialogButton(page, 'Delete').click();
  await expect(getText(page, 'All data deleted')).toBeVisible();
}

async function expectNoTrips(page) {
  await selectTab(page, 'Logbook');
  await expect(getText(page, 'No trips yet')).toBeVisible();
}

async function downloadBackupData(page) {
  return JSON.parse((await downloadSharedFile(page, 'Back up')).bytes).data;
}

test('restored data survives a restart and is backed up unchanged', async ({ page }) => {
  await restoreBackup(page, COMPLETE_USER_DATA);
  await page.reload();
  expect(await downloadBackupData(page)).toEqual(COMPLETE_USER_DATA);
});

test('a backup brings back what was entered before Delete all data', async ({ page }) => {
  await selectOption(page, 'Imperial');
  await selectTab(page, 'Predict');
  await fillFields(page, { 'Wave height': '0', 'Boat length': '27' });
  await pressButton(page, 'Calculate');
  await expect(getButton(page, 'Adjust')).toBeVisible();
  await selectTab(page, 'Settings');
  const { bytes } = await downloadSharedFile(page, 'Back up');
  await deleteAllData(page);

  await pickBackupFile(page, bytes);
  await getDialogButton(page, 'Restore').click();
  await selectTab(page, 'Predict');
  await expect(getField(page, 'Boat length')).toHaveValue('27');
});

test('Restore says what the backup holds, and Cancel changes nothing', async ({ page }) => {
  await pickBackupFile(page, Buffer.from(BACKUP_TEXT));
  await expect(page.getByRole('dialog')).toContainText(
    /Made on 1 Jul 2027, 06:00\s*Trips\s*1\s*Log entries\s*1\s*Measurements\s*1/,
  );
  await getDialogButton(page, 'Cancel').click();
  await expectNoTrips(page);
});

for (const [fileKind, text, expectedMessage] of [
  ['truncated', BACKUP_TEXT.slice(0, -20), 'This backup is damaged'],
  ['invalid', BACKUP_TEXT.replace('"stayH":0', '"stayH":-1'), 'data.passages.0.stayH'],
  ['foreign', '{"trips":[]}', 'This is not a backup from this app'],
  ['newer', BACKUP_TEXT.replace('"version":1', '"version":2'), 'Update the app'],
]) {
  test(`Restore explains a file that is ${fileKind}, and changes nothing`, async ({ page }) => {
    await pickBackupFile(page, Buffer.from(text));
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expectNoTrips(page);
  });
}

test('Restore refuses a file over 100 MB', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('large.json');
  await writeFile(filePath, BACKUP_TEXT);
  await truncate(filePath, 100_000_001);
  page.once('filechooser', (chooser) => chooser.setFiles(filePath));
  await pressButton(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText('A backup is at most 100 MB');
});

test('Delete all data leaves a fresh install in every tab', async ({ page }) => {
  await restoreBackup(page, COMPLETE_USER_DATA);
  await selectTab(page, 'Logbook');
  await pressButton(page, /^Solent weekend/);
  await selectTab(page, 'Predict');
  await fillFields(page, { 'Wave height': '3', 'Wave period': '8' });
  await pressButton(page, 'Calculate');
  await expect(getButton(page, 'Adjust')).toBeVisible();

  await deleteAllData(page);
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await selectTab(page, 'Predict');
  await expect(getField(page, 'Wave height')).toHaveValue('');
  await expect(getField(page, 'Boat length')).toHaveValue('12');
  await expectNoTrips(page);
  await page.reload();
  await expectNoTrips(page);
});

test('cancelling Delete all data keeps everything', async ({ page }) => {
  await restoreBackup(page, COMPLETE_USER_DATA);
  await pressButton(page, 'Delete all data');
  await getDialogButton(page, 'Cancel').click();
  expect(await downloadBackupData(page)).toEqual(COMPLETE_USER_DATA);
});
