import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from '../browser/actions';

/** Presses a button that opens the share sheet, which in the browser is a download. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
