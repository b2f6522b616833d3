import type { Page } from '@playwright/test';

import { fillFields, getButton, getField, pressButton } from './actions';

export async function pickPosition(page: Page, position: string) {
  await getField(page, 'Search for a place or position').fill(position);
  await page.keyboard.press('Enter');
}

/** From Predict, through the map and back. */
export async function pickSpot(page: Page, position: string) {
  await pressButton(page, 'Pick on map');
  await pickPosition(page, position);
  await getButton(page, 'Calculate').waitFor();
}

/** From Predict to the new passage's screen. */
export async function createPassage(page: Page, name: string, positions: string[]) {
  await pressButton(page, 'Passages');
  await pressButton(page, 'New passage');
  for (const [index, position] of positions.entries()) {
    await pickPosition(page, position);
    await getButton(page, `Pin ${index + 1}`).waitFor();
  }
  await pressButton(page, 'Done');
  await fillFields(page, { 'Passage name': name });
  await pressButton(page, 'Save');
}

export function getBestWindow(page: Page) {
  return page.getByTestId('best-window').getByRole('button').first();
}

/** The query parameters of each request to `pathname`, as they are made. */
export function recordRequests(page: Page, pathname: string) {
  const queries: Record<string, string>[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === pathname) queries.push(Object.fromEntries(url.searchParams));
  });
  return queries;
}

/** A phone still has the app when it has no signal, so only the API is cut off. */
export async function restartOffline(page: Page) {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/');
}
