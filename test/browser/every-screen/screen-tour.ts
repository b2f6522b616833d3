import { readCatalogFile } from '../../../apps/mobile/locales.config';
import { getDialogButton, pickBackupFile } from '../../support/restore-backup';
import { buildBackupFile } from '../../support/user-data';
import { fillFields, getButton, getField, getText, pressButton, selectTab } from '../actions';
import { selectSimulation } from '../measure-actions';
import { getBestWindow } from '../planning-actions';
import { buildSampleData } from './sample-data';

function readTranslation(language, key) {
  return key.split('.').reduce((node, name) => node[name], readCatalogFile(language));
}

function pressRow(page, title) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
}

async function* visitPredict(page, t) {
  await selectTab(page, t('common.tabs.predict'));
  await fillFields(page, { [t('fields.labels.wavePeriodS')]: '30' });
  yield 'predict-error';
  await pressButton(page, t('predict.pickOnMap'));
  await getButton(page, t('map.pinAtCenter')).waitFor();
  yield 'map';
  await getField(page, t('map.search.label')).fill('50.64, -1.62');
  await page.keyboard.press('Enter');
  await getButton(page, t('plan.saved.title')).waitFor();
  yield 'predict';
  await pressButton(page, t('plan.saved.title'));
  yield 'saved-forecasts';
  await pressButton(page, /^Totland/);
  await getBestWindow(page).waitFor();
  yield 'week';
  await page.getByTestId('comfort-bars').nth(1).click();
  yield 'week-hours';
  for (const id of ['dangerous', 'ordinary']) {
    await page.goto(`/result?id=${id}`);
    await getButton(page, t('result.adjust')).waitFor();
    yield `result-${id}`;
  }
  await pressButton(page, t('result.saveToLogbook'));
  await getButton(page, /Cowes to Cherbourg/).waitFor();
  yield 'add-to-trip';
}

async function* visitPassages(page, t) {
  await page.goto('/passages');
  await getText(page, 'Channel crossing').waitFor();
  yield 'passages';
  await pressRow(page, 'Channel crossing');
  await page.getByTestId('comfort-bars').first().waitFor();
  yield 'passage';
  await page.getByTestId('comfort-bars').nth(1).click();
  await page.getByTestId('hour').nth(6).click();
  await getButton(page, t('passage.trip.showHours')).waitFor();
  yield 'departure';
  await pressButton(page, t('common.back'));
  await pressButton(page, t('passage.edit'));
  await getButton(page, t('map.pinAtCenter')).waitFor();
  yield 'route-editor';
  await pressButton(page, t('common.done'));
  yield 'passage-name';
}

async function* visitLogbook(page, t) {
  await page.goto('/logbook');
  await getText(page, 'Cowes to Cherbourg').waitFor();
  yield 'trips';
  await getText(page, 'Cowes to Cherbourg').click();
  await getText(page, t('logbook.trip.maxWaves')).waitFor();
  yield 'trip';
  await page.goto('/entry?entryId=entry-3');
  await getButton(page, t('logbook.entry.fetchWeather')).waitFor();
  yield 'entry';
  await pressRow(page, t('weatherCodes.81'));
  yield 'weather-codes';
}

async function* visitGuide(page, t) {
  await page.goto('/guide');
  for (const tab of ['prevent', 'relief']) {
    await selectTab(page, t(`guide.tabs.${tab}`));
    yield `guide-${tab}`;
    const collapsedHeaders = page.getByRole('tabpanel').locator('[aria-expanded="false"]');
    while ((await collapsedHeaders.count()) > 0) {
      await collapsedHeaders.evaluateAll((headers) => headers.forEach((header) => header.click()));
    }
    yield `guide-${tab}-expanded`;
  }
}

async function* visitSettings(page, t) {
  await selectTab(page, t('common.tabs.settings'));
  yield 'settings';
  for (const key of ['settings.language', 'model.title', 'settings.about']) {
    await pressRow(page, t(key));
    yield key;
    await pressButton(page, t('common.back'));
  }
  await pressButton(page, t('backup.deleteAll.button'));
  yield 'delete-all';
  await pressButton(page, t('common.cancel'));
}

async function* visitMeasure(page, t) {
  await selectTab(page, t('common.tabs.measure'));
  yield 'measure';
  await selectSimulation(page, 'Simulated sensor', 'Made-up run: tilted phone');
  await pressButton(page, t('measure.start'));
  await page.clock.fastForward(5000);
  await getText(page, t('measure.flatCheck.tilted')).waitFor();
  yield 'measure-tilted';
  await pressButton(page, t('common.cancel'));
  await selectSimulation(page, 'Simulated sensor', 'Made-up run: chop');
  await pressButton(page, t('measure.start'));
  await page.clock.fastForward(8000);
  await getText(page, t('measure.recording.lookUp')).waitFor();
  yield 'measure-recording';
  await page.clock.fastForward(25_000);
  await getButton(page, t('measure.feelings.nauseous')).waitFor();
  yield 'measure-feeling';
  await pressButton(page, t('measure.feelings.nauseous'));
  yield 'measure-result';
}

/** Seeds the app in `language`, then opens each screen in turn and yields its name. */
export async function* visitEveryScreen(page, language) {
  const t = (key) => readTranslation(language, key);
  await page.goto('/settings');
  await pickBackupFile(page, buildBackupFile(buildSampleData(language)));
  await getDialogButton(page, 'Restore').click();
  await getText(page, t('backup.restore.done')).waitFor();
  for (const visitScreens of [
    visitPredict,
    visitPassages,
    visitLogbook,
    visitGuide,
    visitSettings,
    visitMeasure,
  ]) {
    yield* visitScreens(page, t);
  }
}
