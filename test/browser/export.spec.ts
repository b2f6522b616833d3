import { downloadSharedFile } from '../support/download';
import { buildLogEntry, buildTrip } from '../support/logbook-records';
import { restoreBackup } from '../support/restore-backup';
import { buildVoyageEntries } from '../support/user-data';
import { readWorkbook } from '../support/workbook';
import { pressButton, selectOption, selectTab } from './actions';
import { expect, test } from './fixtures';

// 00:30 on 4 July in Athens, while UTC is still on 3 July.
test.use({ timezoneId: 'Europe/Athens', startTime: '2027-07-03T21:30:00Z' });

async function seedTrip(page, logEntries) {
  await page.goto('/');
  await restoreBackup(page, { trips: [buildTrip({ name: 'Paros/Naxos: day 2' })], logEntries });
}

async function openTrip(page) {
  await selectTab(page, 'Logbook');
  await pressButton(page, /^Paros/);
}

test('acceptance 10: a trip with 3 entries exports a header and 3 rows in the display units', async ({
  page,
}) => {
  await seedTrip(
    page,
    [0.3048, 0.6096, 0.9144].map((waveHeightM, index) =>
      buildLogEntry({ id: `entry-${index}`, waveHeightM, airTempC: index * 10 }),
    ),
  );
  await selectOption(page, 'Imperial');
  await openTrip(page);
  const { name, bytes } = await downloadSharedFile(page, 'Export XLSX');

  expect(name).toBe('Paros-Naxos-day-2_2027-07-04.xlsx');
  const { logSheet, records } = await readWorkbook(bytes);
  expect(logSheet.rowCount).toBe(4);
  expect(records).toMatchObject([
    { 'Wave height (ft)': 1, 'Air temperature (°F)': 32 },
    { 'Wave height (ft)': 2, 'Air temperature (°F)': 50 },
    { 'Wave height (ft)': 3, 'Air temperature (°F)': 68 },
  ]);
});

// Without Node's Buffer, as on a phone, SheetJS encodes text with its own UTF-8 routine.
test('keeps midnight in Athens, and notes in any script, while offline', async ({
  page,
  context,
}) => {
  const notes = '=1+1\nΠάρος ⛵🤢 البحر هائج'.repeat(300);
  await seedTrip(page, [
    buildLogEntry({ time: '2027-06-30T21:00:00.000Z', utcOffsetMin: 180, notes }),
  ]);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await openTrip(page);
  const { bytes } = await downloadSharedFile(page, 'Export XLSX');
  expect((await readWorkbook(bytes)).records).toMatchObject([
    { 'Local time': new Date('2027-07-01T00:00:00Z'), Notes: notes },
  ]);
});

test('a long export shows its progress until the file is ready', async ({ page }) => {
  await seedTrip(page, buildVoyageEntries(5000));
  await openTrip(page);
  // `waitForFunction` polls on every frame; a locator could poll before and after the bar.
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[role=progressbar][aria-label^=Exporting]')),
    downloadSharedFile(page, 'Export XLSX'),
  ]);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});
