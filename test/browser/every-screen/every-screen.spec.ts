import AxeBuilder from '@axe-core/playwright';
import { LANGUAGES } from '@seasick/core';

import { expect, test } from '../fixtures';
import { START_TIME } from './sample-data';
import { visitEveryScreen } from './screen-tour';
import { listTextFaults } from './text-faults';

test.use({ startTime: START_TIME, viewport: { width: 320, height: 640 } });
test.describe.configure({ timeout: 300_000 });

/** Contrast cannot be judged during a fade. Spinners never finish, and are left out. */
function waitForFades(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState === 'finished' || effect.getTiming().iterations === Infinity,
      ),
  );
}

for (const language of LANGUAGES) {
  test(`${language}: no text is clipped or overflows on any screen at 320 pt`, async ({ page }) => {
    for await (const screenName of visitEveryScreen(page, language)) {
      await page.evaluate(() => document.fonts.ready);
      expect.soft(await page.evaluate(listTextFaults), screenName).toEqual([]);
    }
  });
}

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['en', 'dark'],
  ['ar', 'light'],
]) {
  test(`axe finds no violation on any screen in ${language}, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    for await (const screenName of visitEveryScreen(page, language)) {
      await waitForFades(page);
      // react-native-web sets a modal's role in a render that follows the end of its fade.
      await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
      // Legacy mode runs in the page itself, which is much faster and enough without iframes.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
    }
  });
}
