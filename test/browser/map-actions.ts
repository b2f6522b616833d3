import type { Page } from '@playwright/test';
import type { Point } from '@seasick/core/geo';

import { getField, pressButton } from './actions';

const DRAG_STEP_COUNT = 20;

/** Opens the app and follows "Pick on map". */
export async function openMap(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Pick on map');
  await waitForLand(page);
}

export function getMap(page: Page) {
  return page.getByTestId('map').filter({ visible: true }).last();
}

export function waitForLand(page: Page) {
  return getMap(page).getByTestId('basemap').locator('path').first().waitFor({ state: 'attached' });
}

export function getMapLabel(page: Page, name: string) {
  return getMap(page).getByText(name, { exact: true });
}

export function getSearchField(page: Page) {
  return getField(page, 'Search for a place or position');
}

/** A position is picked at once; a place name moves the map. */
export async function submitSearch(page: Page, text: string) {
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
}

export async function showPlace(page: Page, name: string) {
  await submitSearch(page, name);
  await getMapLabel(page, name).waitFor();
}

/** In page coordinates. */
export async function getMapCenter(page: Page): Promise<Point> {
  const box = await getMap(page).boundingBox();
  if (!box) throw new Error('The map has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags through the center and releases while moving, so the map continues by inertia. */
export async function dragMap(page: Page, translation: Point) {
  const { x, y } = await getMapCenter(page);
  await page.mouse.move(x - translation.x / 2, y - translation.y / 2);
  await page.mouse.down();
  await page.mouse.move(x + translation.x / 2, y + translation.y / 2, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
