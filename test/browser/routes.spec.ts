import { restoreBackup } from '../support/restore-backup';
import { getButton, getText, pressButton } from './actions';
import { buildSampleData, START_TIME } from './every-screen/sample-data';
import { expect, test } from './fixtures';

/** Each URL with a text that shows only once its screen has its data. */
const TAB_ROUTES = [
  ['/', 'Calculate'],
  ['/measure', 'History'],
  ['/logbook', 'Cowes to Cherbourg'],
  ['/guide', 'Why it happens'],
  ['/settings', 'Wind unit'],
];
const STACK_ROUTES = [
  ['/map', 'Pin at centre'],
  ['/model', 'How this is calculated'],
  ['/result?id=ordinary', 'Save to logbook'],
  ['/week?lat=50.64&lon=-1.62', 'Hour by hour'],
  ['/saved-forecasts', /^50°38.4′N/],
  ['/passages', 'Channel crossing'],
  ['/passage?id=passage-1', 'Every departure'],
  ['/departure?id=passage-1&time=2027-07-02T06:00:00.000Z', 'Arrival'],
  // This departure is already under way.
  ['/departure?id=passage-1&time=2027-07-01T04:00:00.000Z', 'Arrival'],
  ['/passage-route?id=passage-1', /Tap a pin to move or remove it/],
  ['/logbook/trip-1', 'Highest waves'],
  ['/entry?entryId=entry-3', 'Fetch weather'],
  ['/entry?tripId=trip-1', 'Fetch weather'],
  ['/add-to-trip?predictionId=ordinary', 'Cowes to Cherbourg'],
  ['/settings/language', 'Nederlands'],
  ['/settings/about', 'About'],
];

test.use({ startTime: START_TIME });

test('every route loads from its URL alone, and Back leads to the tabs', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await restoreBackup(page, buildSampleData('en'));
  for (const [url, text] of TAB_ROUTES) {
    await page.goto(url);
    await expect(getText(page, text), url).toBeVisible();
  }
  for (const [url, text] of STACK_ROUTES) {
    await page.goto(url);
    await expect(getText(page, text), url).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, 'Back'), url).toBeHidden();
    await expect(page.getByRole('tab', { selected: true }), url).toBeVisible();
  }
});

for (const [linkKind, urls] of Object.entries({
  'to a deleted record': [
    '/result?id=deleted',
    '/passage?id=deleted',
    '/departure?id=deleted',
    '/passage-route?id=deleted',
  ],
  'with a repeated parameter': [
    '/result?id=a&id=b',
    '/entry?newTripName=a&newTripName=b&predictionId=a&predictionId=b',
  ],
})) {
  test(`a link ${linkKind} explains that nothing is there`, async ({ page }) => {
    for (const url of urls) {
      await page.goto(url);
      await expect(getText(page, 'Nothing here'), url).toBeVisible();
    }
  });
}
