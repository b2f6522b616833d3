import { fillFields, getButton, getText, pressButton, selectTab } from './actions';
import { expect, test } from './fixtures';
import { COWES_TEXT, getEntryRows, saveEntry } from './logbook-actions';
import { measureMotion, selectSimulation } from './measure-actions';

const EMPTY_HISTORY = 'Measurements that you save appear here.';

async function startRecording(page) {
  await pressButton(page, 'Start');
  await page.clock.fastForward(2500);
  await expect(page.getByRole('timer')).toBeVisible();
}

async function saveMeasurement(page, runName, feeling) {
  await measureMotion(page, runName, feeling);
  await pressButton(page, 'Save measurement');
  await expect(getText(page, 'Measurement saved')).toBeVisible();
}

/** Collects the test id of every zone that the live meter shows from now on. */
function observeMeterZones(page) {
  return page.evaluateHandle(() => {
    const zones = new Set();
    new MutationObserver(() => {
      const meter = document.querySelector('[data-testid^="g-meter-"]');
      if (meter) zones.add(meter.getAttribute('data-testid'));
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return zones;
  });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/measure');
});

test('acceptance 7: a phone on a table stays green, asks for the feeling and reads calm', async ({
  page,
}) => {
  const meterZones = await observeMeterZones(page);
  await expect(getText(page, 'Lay phone flat, screen up')).toBeVisible();
  await pressButton(page, 'Start');
  await page.clock.runFor(32_500);
  await expect(getText(page, 'How do you feel?')).toBeVisible();
  expect(await meterZones.evaluate((zones) => [...zones])).toEqual(['g-meter-green']);
  await pressButton(page, 'Fine');
  await expect(page.getByTestId('sea-state')).toHaveText('Calm');
});

test('acceptance 8: Cancel adds nothing to the history', async ({ page }) => {
  await startRecording(page);
  await pressButton(page, 'Cancel');
  await page.clock.fastForward(40_000);
  await expect(getButton(page, 'Start')).toBeEnabled();
  await page.reload();
  await expect(getText(page, EMPTY_HISTORY)).toBeVisible();
});

test('leaving the tab discards the run and says so', async ({ page }) => {
  await startRecording(page);
  await selectTab(page, 'Predict');
  await selectTab(page, 'Measure');
  await expect(getText(page, 'Measurement discarded')).toBeVisible();
});

test('a tilted phone gets the warning and a live level', async ({ page }) => {
  await selectSimulation(page, 'Simulated sensor', 'Made-up run: tilted phone');
  await pressButton(page, 'Start');
  await expect(getText(page, 'Lay phone flat')).toBeVisible();
  await expect(getText(page, 'Tilt 32°')).toBeVisible();
});

test('a missing sensor disables Start', async ({ page }) => {
  await selectSimulation(page, 'Simulated sensor', 'No sensor');
  await expect(getText(page, 'Motion sensor not available')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test('feeling fine in a storm urges prevention', async ({ page }) => {
  await measureMotion(page, 'storm', 'Fine');
  await expect(getText(page, 'Conditions are severe – prevent now')).toBeVisible();
  await expect(getText(page, /^Wear a lifejacket, clip on/)).toBeVisible();
});

test('feeling sick in a calm adds the carbon monoxide warning', async ({ page }) => {
  await measureMotion(page, 'table', 'Sick');
  await expect(
    getText(page, 'Motion is mild – rest, fresh air, horizon, see Relief'),
  ).toBeVisible();
  await expect(getText(page, 'Could it be carbon monoxide?')).toBeVisible();
});

test('the result has a plot and the share who would be sick', async ({ page }) => {
  await measureMotion(page, 'chop', 'Uneasy');
  await expect(page.getByRole('img', { name: /^Plot of up-and-down/ })).toBeVisible();
  await expect(getText(page, /^About 1 in \d+ would be sick after 2 hours of this$/)).toBeVisible();
});

test('engine vibration is named as such', async ({ page }) => {
  await measureMotion(page, 'engine vibration', 'Fine');
  await expect(getText(page, 'Mostly vibration or slamming')).toBeVisible();
});

test('an unsaved result survives a visit to Relief', async ({ page }) => {
  await measureMotion(page, 'chop', 'Nauseous');
  await pressButton(page, 'Open Relief guide');
  await expect(page.getByRole('tab', { name: 'Relief', selected: true })).toBeVisible();
  await selectTab(page, 'Measure');
  await expect(getButton(page, 'Save measurement')).toBeVisible();
});

test('saved measurements are listed newest first after a restart', async ({ page }) => {
  await saveMeasurement(page, 'table', 'Fine');
  await page.reload();
  await saveMeasurement(page, 'chop', 'Uneasy');
  await page.reload();
  await expect(page.getByTestId('history-row')).toHaveText([/^Moderate/, /^Calm/]);
});

test('deleting the measurement on screen removes its row and its card', async ({ page }) => {
  await saveMeasurement(page, 'table', 'Fine');
  await page.getByTestId('history-row').click();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getText(page, EMPTY_HISTORY)).toBeVisible();
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a saved measurement can be added to a trip', async ({ page }) => {
  await saveMeasurement(page, 'table', 'Fine');
  await pressButton(page, 'Add to a trip');
  await pressButton(page, 'New trip');
  await fillFields(page, { 'Trip name': 'Solent weekend' });
  await pressButton(page, 'Continue');
  await fillFields(page, { Position: COWES_TEXT });
  await saveEntry(page);
  await expect(getEntryRows(page)).toContainText('Measured: Calm');
});
