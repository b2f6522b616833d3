import type { Page } from '@playwright/test';

import { pressButton } from './actions';

/** Settling and recording, with a second to spare. */
const FULL_RUN_MS = 33_000;

export function toggleDevControl(page: Page) {
  return page
    .getByRole('complementary', { name: 'Dev control' })
    .getByRole('button')
    .first()
    .click();
}

export async function selectSimulation(
  page: Page,
  label: 'Simulated sensor' | 'Simulated forecast',
  option: string,
) {
  await toggleDevControl(page);
  await page.getByLabel(label).selectOption({ label: option });
  await toggleDevControl(page);
}

/** Plays a whole run on the Measure tab. Call `page.clock.install()` before opening the app. */
export async function playRun(page: Page) {
  await pressButton(page, 'Start');
  await page.clock.fastForward(FULL_RUN_MS);
}

export async function measureMotion(page: Page, runName: string, feeling: string) {
  await selectSimulation(page, 'Simulated sensor', `Made-up run: ${runName}`);
  await playRun(page);
  await pressButton(page, feeling);
}
