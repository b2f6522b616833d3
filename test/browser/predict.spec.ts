import {
  calculateComfort,
  fillFields,
  getButton,
  getField,
  getScore,
  getText,
  pressButton,
  selectOption,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

const GENTLE_SWELL = { 'Wave height': '1', 'Wave period': '8' };

async function selectUnits(page, units) {
  await selectTab(page, 'Settings');
  await selectOption(page, units);
  await selectTab(page, 'Predict');
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 2: 1 m at 8 s on a stopped 12 m monohull scores 8.1', async ({ page }) => {
  await calculateComfort(page, GENTLE_SWELL);
  await expect(getScore(page)).toHaveText('8.1');
  await expect(getText(page, 'Silk-smooth luxury')).toBeVisible();
  await expect(getText(page, '0.31 m/s²')).toBeVisible();
});

test('acceptance 3: a motorboat scores lower in the same sea', async ({ page }) => {
  await calculateComfort(page, GENTLE_SWELL);
  await pressButton(page, 'Adjust');
  await selectOption(page, 'Motorboat');
  await pressButton(page, 'Calculate');
  await expect(getScore(page)).toHaveText('7.8');
});

test('acceptance 4: a period of 30 s shows an inline error and disables Calculate', async ({
  page,
}) => {
  await fillFields(page, { 'Wave height': '1', 'Wave period': '30' });
  await expect(page.getByRole('alert')).toHaveText('Must be between 2 s and 25 s');
  await expect(getButton(page, 'Calculate')).toBeDisabled();
});

test('a fresh form says what is missing and disables Calculate', async ({ page }) => {
  await expect(getText(page, 'Still needed: Wave height, Wave period')).toBeVisible();
  await expect(getButton(page, 'Calculate')).toBeDisabled();
});

test('a height of 0 needs no period and scores 10', async ({ page }) => {
  await calculateComfort(page, { 'Wave height': '0' });
  await expect(getScore(page)).toHaveText('10.0');
});

for (const height of ['1,9', '١٫٩']) {
  test(`a height typed as ${height} scores 6.5`, async ({ page }) => {
    await calculateComfort(page, { 'Wave height': height, 'Wave period': '8' });
    await expect(getScore(page)).toHaveText('6.5');
  });
}

test('a height that is not a plain number shows an inline error', async ({ page }) => {
  await fillFields(page, { 'Wave height': '1e1' });
  await expect(page.getByRole('alert')).toContainText('Enter a plain number');
});

test('a heading of 360 suggests 0', async ({ page }) => {
  await fillFields(page, { Heading: '360' });
  await expect(page.getByRole('alert')).toContainText('For north, enter 0');
});

test('an impossibly steep sea is questioned without blocking', async ({ page }) => {
  await fillFields(page, { 'Wave height': '5', 'Wave period': '3' });
  await expect(getText(page, 'Check the height and period')).toBeVisible();
  await expect(getButton(page, 'Calculate')).toBeEnabled();
});

test('a sea-state preset fills height and period', async ({ page }) => {
  await selectOption(page, 'Moderate');
  await expect(getField(page, 'Wave height')).toHaveValue('1.9');
  await expect(getField(page, 'Wave period')).toHaveValue('7');
});

test('the compass names the angle as the heading is stepped', async ({ page }) => {
  await getButton(page, 'Increase: Heading').click({ clickCount: 3, delay: 50 });
  await expect(getField(page, 'Heading')).toHaveValue('45');
  await expect(getText(page, 'Waves on the port bow')).toBeVisible();
});

test('the arrow for waves from 000° points down the screen', async ({ page }) => {
  const crests = await page.getByTestId('wave-crests').boundingBox();
  const arrowhead = await page.getByTestId('wave-arrowhead').boundingBox();
  expect(arrowhead.y).toBeGreaterThan(crests.y);
  expect(arrowhead.x + arrowhead.width / 2).toBeCloseTo(crests.x + crests.width / 2, 0);
});

test('8 m following seas keep their score but lose the cheerful verdict and the joke', async ({
  page,
}) => {
  await calculateComfort(page, {
    'Wave height': '8',
    'Wave period': '12',
    Speed: '8',
    Heading: '180',
  });
  await expect(getScore(page)).toHaveText('8.2');
  await expect(page.getByRole('alert')).toContainText([
    'Very heavy seas',
    'Risk of capsize',
    'Risk of broaching',
  ]);
  await expect(getText(page, 'Dangerous seas for this boat')).toBeVisible();
  await expect(page.getByText('Silk-smooth luxury')).toHaveCount(0);
  await expect(page.getByTestId('verdict-remark')).toContainText('The warnings come first');
});

test('the boat and the result survive a restart', async ({ page }) => {
  await selectOption(page, 'Catamaran');
  await calculateComfort(page, { ...GENTLE_SWELL, 'Boat length': '11.5' });
  await expect(getScore(page)).toHaveText('8.4');
  await page.reload();
  await expect(getScore(page)).toHaveText('8.4');
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Catamaran' })).toBeChecked();
  await expect(getField(page, 'Boat length')).toHaveValue('11.5');
});

test('a typed value stays exact through a unit switch', async ({ page }) => {
  await fillFields(page, { 'Wave height': '0.5', 'Wave period': '4', Speed: '6', Heading: '45' });
  await selectUnits(page, 'Imperial');
  await expect(getField(page, 'Wave height')).toHaveValue('1.6');
  await pressButton(page, 'Calculate');
  // 1.6 ft would score 3.7.
  await expect(getScore(page)).toHaveText('3.5');
});

test('Result links to the explanation of the model', async ({ page }) => {
  await calculateComfort(page, GENTLE_SWELL);
  await pressButton(page, 'How this is calculated');
  await expect(page.getByRole('heading', { name: 'What the score misses' })).toBeVisible();
});

test('a double click on Calculate does not press Save to logbook', async ({ page }) => {
  await calculateComfort(page, GENTLE_SWELL);
  await getButton(page, 'Save to logbook').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Calculate')).toBeVisible();
});
