import AxeBuilder from '@axe-core/playwright';

import { fillFields, getButton, getText, pressButton, selectTab } from './actions';
import { expect, test } from './fixtures';

const TABS = ['prevent', 'relief'];
const BODY_TEXT = 'Know the early signs.';
const SAMPLE_TEXT = 'Keep your eyes on the horizon.';

async function openExpandedTab(page, tab) {
  await page.goto(`/guide?tab=${tab}`);
  const panel = page.getByRole('tabpanel');
  const collapsedHeaders = panel.getByRole('button', { expanded: false });
  await panel.waitFor();
  while ((await collapsedHeaders.count()) > 0) await collapsedHeaders.first().click();
  return panel;
}

async function openMedicineCard(page, name) {
  await page.goto('/guide');
  await pressButton(page, /^Medication/);
  await pressButton(page, name);
}

function getSelectedGuideTab(page) {
  return page.getByRole('tablist', { name: 'Guide' }).getByRole('tab', { selected: true });
}

test.describe('tabs', () => {
  for (const [url, expectedTab] of [
    ['/guide', 'Prevent'],
    ['/guide?tab=prevent', 'Prevent'],
    ['/guide?tab=relief', 'Relief'],
    ['/guide?tab=unknown', 'Prevent'],
  ]) {
    test(`${url} selects ${expectedTab}`, async ({ page }) => {
      await page.goto(url);
      await expect(getSelectedGuideTab(page)).toHaveText(expectedTab);
    });
  }

  test('Relief opens on five visible steps, however far Prevent was scrolled', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto('/guide');
    await pressButton(page, /^Sources/);
    await selectTab(page, 'Relief');
    const steps = page.getByRole('list', { name: 'Do this now' });
    await expect(steps.getByRole('listitem')).toHaveCount(5);
    await expect(steps).toBeInViewport({ ratio: 1 });
  });

  test('a link into the mounted, scrolled guide starts at the top', async ({ page }) => {
    await page.goto('/guide?tab=relief');
    await pressButton(page, /^Sources/);
    await selectTab(page, 'Predict');
    await fillFields(page, { 'Wave height': '2', 'Wave period': '6' });
    await pressButton(page, 'Calculate');
    await pressButton(page, 'How to prevent it');
    await expect(getSelectedGuideTab(page)).toHaveText('Prevent');
    await expect(getButton(page, /^Why it happens/)).toBeInViewport({ ratio: 1 });
  });

  test('the guide opens offline', async ({ page, context }) => {
    await page.goto('/');
    await getButton(page, 'Calculate').waitFor();
    await context.setOffline(true);
    await selectTab(page, 'Guide');
    await pressButton(page, /^Why it happens/);
    await expect(getText(page, BODY_TEXT)).toBeVisible();
  });
});

test.describe('articles', () => {
  for (const tab of TABS) {
    test(`${tab} has an article on every specified topic`, async ({ page }) => {
      await page.goto(`/guide?tab=${tab}`);
      for (const title of [
        /^Why it happens/,
        /^Behaviour/,
        /^Diet/,
        /^Risk factors/,
        /^Natural remedies/,
        /tools/i,
        /^Medication/,
      ])
        await expect(getButton(page, title)).toBeVisible();
    });

    test(`${tab} fills every placeholder`, async ({ page }) => {
      await expect(await openExpandedTab(page, tab)).not.toContainText('{{');
    });
  }

  test('a medicine card gives dose, timing, limit, cautions and the pharmacist note', async ({
    page,
  }) => {
    await openMedicineCard(page, 'Cyclizine');
    for (const text of [
      '50 mg',
      'Take it 1 to 2 h before leaving, then every 8 h if needed.',
      '150 mg',
      /^Narrow-angle glaucoma/,
      /^Ask a doctor first if you have heart failure/,
      /^Ask a pharmacist/,
    ])
      await expect(getText(page, text)).toBeVisible();
  });

  test('the hyoscine dose keeps its decimal and spells out micrograms', async ({ page }) => {
    await openMedicineCard(page, 'Hyoscine hydrobromide tablets');
    await expect(getText(page, '0.3 mg (300 micrograms)')).toBeVisible();
  });

  test.describe('in German', () => {
    test.use({ locale: 'de-DE' });

    test('a dose has a decimal comma', async ({ page }) => {
      await expect(await openExpandedTab(page, 'prevent')).toContainText('0,3 mg');
    });
  });
});

for (const [locale, articleTitle] of [
  ['en-GB', /^Call for help/],
  ['de-DE', /^Hilfe rufen/],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('the English radio script is shown once', async ({ page }) => {
      await page.goto('/guide?tab=relief');
      await pressButton(page, articleTitle);
      await expect(getText(page, 'My position is (position).')).toHaveCount(1);
    });
  });
}

test.describe('font size', () => {
  test('A− stops at 16 pt', async ({ page }) => {
    await page.goto('/guide');
    await pressButton(page, /^Why it happens/);
    await pressButton(page, 'A−');
    await expect(getText(page, BODY_TEXT)).toHaveCSS('font-size', '16px');
    await expect(getButton(page, 'A−')).toBeDisabled();
  });

  test('A+ steps from 18 pt and stops at 28 pt', async ({ page }) => {
    await page.goto('/guide');
    await pressButton(page, /^Why it happens/);
    await expect(getText(page, BODY_TEXT)).toHaveCSS('font-size', '18px');
    for (const fontSize of ['21px', '24px', '28px']) {
      await pressButton(page, 'A+');
      await expect(getText(page, BODY_TEXT)).toHaveCSS('font-size', fontSize);
    }
    await expect(getButton(page, 'A+')).toBeDisabled();
  });

  test('a step chosen in the guide shows in Settings', async ({ page }) => {
    await page.goto('/guide');
    await pressButton(page, 'A+');
    await selectTab(page, 'Settings');
    await expect(getText(page, 'Size 3 of 5')).toBeVisible();
    await expect(getText(page, SAMPLE_TEXT)).toHaveCSS('font-size', '21px');
  });

  test('a step chosen in Settings applies to the guide', async ({ page }) => {
    await page.goto('/settings');
    await pressButton(page, 'A+');
    await selectTab(page, 'Guide');
    await pressButton(page, /^Why it happens/);
    await expect(getText(page, BODY_TEXT)).toHaveCSS('font-size', '21px');
  });
});

for (const [colorScheme, locale] of [
  ['light', 'en-GB'],
  ['dark', 'en-GB'],
  ['light', 'ar'],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });

    for (const tab of TABS) {
      test(`${tab} has no axe violation with every article expanded`, async ({ page }) => {
        await openExpandedTab(page, tab);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations).toEqual([]);
      });
    }
  });
}
