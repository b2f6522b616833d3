import { getButton, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import {
  dragMap,
  getMap,
  getMapCenter,
  getMapLabel,
  getSearchField,
  openMap,
  showPlace,
  submitSearch,
  waitForLand,
} from './map-actions';

async function expectPickedSpot(page, text) {
  await expect(getButton(page, 'Calculate')).toBeVisible();
  await expect(getText(page, text).first()).toBeVisible();
}

test('a place result shows its country, and a tap nearby picks it', async ({ page }) => {
  await openMap(page);
  await getSearchField(page).fill('st helier');
  await pressButton(page, /^Saint Helier.*Jersey$/);
  await expect(getMapLabel(page, 'Saint Helier')).toBeVisible();
  const { x, y } = await getMapCenter(page);
  await page.mouse.click(x - 10, y + 10);
  await expectPickedSpot(page, /Saint Helier, Jersey/);
});

test('"Pin at centre" picks without a tap on the map', async ({ page }) => {
  await openMap(page);
  await showPlace(page, 'Cowes');
  await pressButton(page, 'Pin at centre');
  await expectPickedSpot(page, /Cowes, United Kingdom/);
});

test('a pasted offshore position is shown as coordinates', async ({ page }) => {
  await openMap(page);
  await submitSearch(page, '25.25, -55.5');
  await expectPickedSpot(page, '25°15.0′N 055°30.0′W');
});

test('a mistyped position names its error', async ({ page }) => {
  await openMap(page);
  await getSearchField(page).fill('37 65.0 N 25 10 E');
  await expect(getText(page, 'Minutes and seconds must be below 60.')).toBeVisible();
});

test('a recent spot can be picked again', async ({ page }) => {
  await openMap(page);
  for (const position of ['50.7685, -1.2975', '30, -40']) {
    await submitSearch(page, position);
    await pressButton(page, 'Pick on map');
  }
  await pressButton(page, 'Recent spots');
  await pressButton(page, /^Cowes, United Kingdom/);
  await expectPickedSpot(page, /Cowes, United Kingdom/);
});

test('after panning east past longitude 180, the request has a western longitude', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openMap(page);
  await showPlace(page, 'Savusavu');
  // From 179.3°E, at 728 points to the degree.
  for (let drag = 0; drag < 4; drag++) await dragMap(page, { x: -320, y: 0 });
  const request = page.waitForRequest(/api\/forecast/);
  await pressButton(page, 'Pin at centre');
  expect(Number(new URL((await request).url()).searchParams.get('lon'))).toBeCloseTo(-179, 0);
});

test('"My position" picks the GPS fix', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 60.098, longitude: 19.922 });
  await openMap(page);
  await pressButton(page, 'My position');
  await expectPickedSpot(page, /Mariehamn, Åland Islands/);
});

test('with location denied, it explains how to enable it and the map still picks', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openMap(page);
  await showPlace(page, 'Cowes');
  await pressButton(page, 'My position');
  await expect(getText(page, /open your phone’s settings/)).toBeVisible();
  await pressButton(page, 'Dismiss');
  await getMap(page).click();
  await expectPickedSpot(page, /Cowes, United Kingdom/);
});

test('the map opens for the first time while offline', async ({ page, context }) => {
  const download = page.waitForResponse(/\.db$/);
  await page.goto('/');
  await (await download).finished();
  await context.setOffline(true);
  await pressButton(page, 'Pick on map');
  await submitSearch(page, 'tromso');
  await expect(getMapLabel(page, 'Tromsø')).toBeVisible();
});

test('a map that failed to load can be retried', async ({ page }) => {
  await page.route(/\.db$/, (route) => route.abort());
  await page.goto('/map');
  await expect(getText(page, 'The map could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await waitForLand(page);
  await expect(getMapLabel(page, 'North Atlantic')).toBeVisible();
});
