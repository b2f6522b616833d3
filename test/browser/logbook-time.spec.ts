import { buildLogEntry } from '../support/logbook-records';
import { fillFields, getField, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import {
  COWES_GPS,
  COWES_TEXT,
  getEntryRows,
  openNewEntry,
  openSeededTrip,
  saveEntry,
} from './logbook-actions';

test.describe('an entry written in London, on a phone in Paris', () => {
  test.use({ timezoneId: 'Europe/Paris' });
  test.beforeEach(async ({ page }) => {
    await openSeededTrip(page, [
      buildLogEntry({ time: '2027-07-01T05:00:00.000Z', utcOffsetMin: 60 }),
    ]);
    await getEntryRows(page).click();
  });

  test('keeps its clock time when saved again', async ({ page }) => {
    await expect(getField(page, 'Time')).toHaveValue('06:00');
    await saveEntry(page);
    await expect(getEntryRows(page)).toContainText('06:00 UTC+1');
  });

  test('is edited at its own offset', async ({ page }) => {
    await fillFields(page, { Time: '07:30' });
    await saveEntry(page);
    await expect(getEntryRows(page)).toContainText('07:30 UTC+1');
  });
});

test('entries keep their order on the night that the clocks go back', async ({ page }) => {
  await openSeededTrip(page, [
    buildLogEntry({ id: 'a', time: '2027-10-31T01:15:00.000Z', utcOffsetMin: 0 }),
    buildLogEntry({ id: 'b', time: '2027-10-31T00:30:00.000Z', utcOffsetMin: 60 }),
  ]);
  await expect(getEntryRows(page)).toContainText(['01:30 UTC+1', '01:15 UTC']);
});

test.describe('in Tonga', () => {
  test.use({ timezoneId: 'Pacific/Tongatapu', startTime: '2027-07-01T11:30:00Z' });

  test('a new entry takes the local day and time', async ({ page }) => {
    await openNewEntry(page);
    await fillFields(page, { Position: '21 08 S 175 12 W' });
    await saveEntry(page);
    await expect(page.getByRole('heading', { name: '2 July 2027' })).toBeVisible();
    await expect(getEntryRows(page)).toContainText('00:30 UTC+13');
  });
});

test.describe('at 09:00 in London in July', () => {
  test.use({ ...COWES_GPS, startTime: '2027-07-01T08:00:00Z' });
  test.beforeEach(({ page }) => openNewEntry(page));

  test('an entry for 03:00 does not take the present fix by itself', async ({ page }) => {
    await fillFields(page, { Time: '03:00' });
    await pressButton(page, 'Fetch weather');
    await expect(getText(page, /^A position is needed/)).toBeVisible();
    await expect(getField(page, 'Position')).toBeEmpty();
  });

  test('an entry for 03:00 fetches the weather of 03:00', async ({ page }) => {
    await fillFields(page, { Time: '03:00', Position: COWES_TEXT });
    const [request] = await Promise.all([
      page.waitForRequest(/api\/forecast/),
      pressButton(page, 'Fetch weather'),
    ]);
    expect(new URL(request.url()).searchParams.get('time')).toBe('2027-07-01T02:00:00.000Z');
  });

  test('an entry moved to January takes the winter offset', async ({ page }) => {
    await fillFields(page, { Date: '2027-01-15', Position: COWES_TEXT });
    await saveEntry(page);
    await expect(getText(page, '09:00 UTC')).toBeVisible();
  });
});
