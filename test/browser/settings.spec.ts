import { getButton, getField, getText, pressButton, selectOption, selectTab } from './actions';
import { expect, test } from './fixtures';

const DARK_BACKGROUND = 'rgb(6, 19, 30)';

test('acceptance 11: Arabic, imperial and dark apply at once', async ({ page }) => {
  await page.goto('/settings');
  await selectOption(page, 'Imperial');
  await selectOption(page, 'Dark');
  await pressButton(page, /^Language/);
  await selectOption(page, 'العربية');
  const tabs = page.getByRole('tab');
  await expect(tabs.first()).toHaveText(/^\p{Script=Arabic}/u);
  await tabs.first().click();

  expect((await tabs.first().boundingBox()).x).toBeGreaterThan((await tabs.last().boundingBox()).x);
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  await expect(page.getByRole('group').first().getByText('ft', { exact: true })).toBeVisible();
});

test('settings are kept across a restart', async ({ page }) => {
  await page.goto('/settings');
  for (const option of ['Imperial', 'mph', 'Dark']) await selectOption(page, option);
  // Reads share the queue of writes, so the settings are stored once the logbook has loaded.
  await selectTab(page, 'Logbook');
  await getText(page, 'No trips yet').waitFor();
  await page.goto('/settings');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Imperial', 'mph', 'Dark']);
});

test.describe('on an American phone in dark mode', () => {
  test.use({ locale: 'en-US', colorScheme: 'dark' });

  test('the first values are feet and the dark theme', async ({ page }) => {
    await page.goto('/');
    await expect(getField(page, 'Boat length')).toHaveValue('39.4');
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  });
});

test('a second browser tab explains itself, and opens once the first has closed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await getButton(page, 'Calculate').waitFor();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getText(secondPage, /already open in another tab/)).toBeVisible();
  // As long as it takes to read the message. Background work must not start SQLite meanwhile.
  await secondPage.waitForTimeout(1500);
  await page.close();
  await pressButton(secondPage, 'Try again');
  await expect(getButton(secondPage, 'Calculate')).toBeVisible();
});
