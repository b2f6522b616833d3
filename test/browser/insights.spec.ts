import { restoreBackup } from '../support/restore-backup';
import { COMPLETE_USER_DATA } from '../support/user-data';
import {
  calculateComfort,
  getButton,
  getScore,
  getText,
  pressButton,
  selectOption,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

// The reference values for this are a score of 5.2 and a sickening RMS of 0.471 m/s².
const HEAD_SEA = { 'Wave height': '1.2', 'Wave period': '7', Speed: '6' };

test.beforeEach(({ page }) => page.goto('/'));

test('the share who would be sick grows with the trip', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  await expect(
    getText(page, /^About 1 in [78] would be sick after 2 hours of this$/),
  ).toBeVisible();
  await pressButton(page, 'Increase: Trip length');
  await expect(getText(page, 'About 1 in 6 would be sick after 3 hours of this')).toBeVisible();
});

test('likely seasickness links to Prevent', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  await pressButton(page, 'How to prevent it');
  await expect(page.getByRole('tab', { name: 'Prevent', selected: true })).toBeVisible();
});

test('a low score with few sick is explained', async ({ page }) => {
  await selectOption(page, 'Motorboat');
  await calculateComfort(page, {
    'Wave height': '0.3',
    'Wave period': '3',
    'Boat length': '7',
    Speed: '20',
  });
  await expect(getText(page, /short chop is jarring rather than sickening/)).toBeVisible();
});

test('advice opens the Result that it promised', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  await pressButton(page, /^Slow to 3\skn for 6.2 Comfort 6.2 out of 10: Pleasant ride/);
  await expect(getScore(page)).toHaveText('6.2');
});

test('the way back has its own score', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  await expect(getButton(page, /^The way back/)).toContainText('8.5');
});

test('dragging the dial to the south scores following seas', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  const dial = page.getByRole('img', { name: /^Comfort on every heading/ });
  await dial.hover({ position: { x: 230, y: 142 } });
  const { x, y, width, height } = await dial.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 60, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByTestId('dial-heading')).toHaveText('180° S');
  await pressButton(page, 'Use this heading');
  await expect(getScore(page)).toHaveText('8.5');
});

test('the dial turns by button', async ({ page }) => {
  await calculateComfort(page, HEAD_SEA);
  await pressButton(page, 'Turn to port');
  await expect(page.getByTestId('dial-heading')).toHaveText('355° N');
});

test('the dial marks both beams in a steep sea', async ({ page }) => {
  await calculateComfort(page, { 'Wave height': '2', 'Wave period': '6', Speed: '5' });
  await expect(page.getByTestId('dial-hazard')).toHaveCount(2);
});

test('Result recalls how the user felt in similar motion', async ({ page }) => {
  const measurements = ['uneasy', 'uneasy', 'fine', 'uneasy'].map((feeling, index) => ({
    ...COMPLETE_USER_DATA.measurements[0],
    id: String(index),
    sickeningRmsMs2: 0.5,
    feeling,
  }));
  await restoreBackup(page, { measurements });
  await selectTab(page, 'Predict');
  await calculateComfort(page, HEAD_SEA);
  await expect(getText(page, 'At motion like this you felt uneasy 3 times out of 4')).toBeVisible();
});
