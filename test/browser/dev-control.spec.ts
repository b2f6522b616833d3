import AxeBuilder from '@axe-core/playwright';

import { createSamples, createSine } from '../support/motion';
import { getButton, pressButton } from './actions';
import { expect, test } from './fixtures';
import { playRun, toggleDevControl } from './measure-actions';

async function uploadCsv(page, lines) {
  await toggleDevControl(page);
  await page.getByLabel('Replay a CSV file').setInputFiles({
    name: 'run.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/measure');
});

test('labels a made-up run while it plays', async ({ page }) => {
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Made-up run: table')).toBeVisible();
});

test('stays above the title on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, 'Start');
  const tabBox = await getButton(page, 'Made-up run: table').boundingBox();
  const titleBox = await page.getByRole('heading', { name: 'Measure' }).boundingBox();
  expect(tabBox.y + tabBox.height).toBeLessThanOrEqual(titleBox.y);
});

test('has no accessibility violations when open', async ({ page }) => {
  await toggleDevControl(page);
  const { violations } = await new AxeBuilder({ page }).include('aside').analyze();
  expect(violations).toEqual([]);
});

test('replays a CSV file in the iPhone’s axis sign', async ({ page }) => {
  const samples = createSamples({ durationS: 40, getHeaveMs2: createSine(1, 0.2) });
  await uploadCsv(page, [
    't_s,x_g,y_g,z_g',
    ...samples.map(({ timeS, z }) => `${timeS},0,0,${-z}`),
  ]);
  await expect(page.getByLabel('Simulated sensor')).toContainText('File: run.csv');
  await toggleDevControl(page);
  await playRun(page);
  await pressButton(page, 'Fine');
  await expect(page.getByText('0.71 m/s²').first()).toBeVisible();
});

test('names the row and column of a bad CSV value', async ({ page }) => {
  await uploadCsv(page, ['t_s,x_g,y_g,z_g', '0,0,0,1', '0.02,0,,1']);
  await expect(page.getByRole('alert')).toContainText('Data row 2 has no number in column y_g.');
});
