import type { Page } from '@playwright/test';
import type { UserData } from '@seasick/core/backup';

import { getText, pressButton, selectTab } from '../browser/actions';
import { buildBackupFile } from './user-data';

/** Presses Restore on the Settings screen and picks a file with these bytes. */
export async function pickBackupFile(page: Page, bytes: Uint8Array) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore'),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(bytes),
  });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Starts from the Settings screen. */
export async function restoreBackupFile(page: Page, bytes: Uint8Array) {
  await pickBackupFile(page, bytes);
  await getDialogButton(page, 'Restore').click();
  await getText(page, 'Backup restored').waitFor();
}

/** Seeds an app that is open in English, through Restore. It ends on the Settings screen. */
export async function restoreBackup(page: Page, data: Partial<UserData>) {
  await selectTab(page, 'Settings');
  await restoreBackupFile(page, buildBackupFile(data));
}
