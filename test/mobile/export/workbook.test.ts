import { LANGUAGES } from '@seasick/core';

import { createDatabase } from '../../../apps/mobile/src/data/database';
import { saveLogEntry } from '../../../apps/mobile/src/data/log-entry-repository';
import { buildLogEntry, buildTrip } from '../../support/logbook-records';
import { buildVoyageEntries, OPEN_METEO_ORIGIN } from '../../support/user-data';
import { exportDatabase, exportEntries, openTripDatabase } from './export-setup';

const getSheetText = (sheet) => JSON.stringify(sheet.getSheetValues());

test('a trip named "Paros/Naxos: day 2" gives a valid file name and workbook', async () => {
  const trip = buildTrip({ name: 'Paros/Naxos: day 2' });
  const { file, creditSheet } = await exportEntries([{}], { trip });
  expect(file.name).toBe('Paros-Naxos-day-2_2027-07-04.xlsx');
  expect(creditSheet.getCell('A1').value).toBe('Paros/Naxos: day 2');
});

test('orders rows by instant on the night that the clocks go back', async () => {
  const { records } = await exportEntries([
    { time: '2027-10-31T01:15:00.000Z', utcOffsetMin: 0 },
    { time: '2027-10-31T00:30:00.000Z', utcOffsetMin: 60 },
  ]);
  expect(records.map((record) => record['Local time'])).toEqual([
    new Date('2027-10-31T01:30Z'),
    new Date('2027-10-31T01:15Z'),
  ]);
});

test("omits another trip's entries", async () => {
  const { database } = await openTripDatabase([{ notes: 'First trip' }]);
  await saveLogEntry(database, buildLogEntry({ tripId: 'trip-2' }), buildTrip({ id: 'trip-2' }));
  expect((await exportDatabase(database)).records).toMatchObject([{ Notes: 'First trip' }]);
});

test('exports all four entries when one has damaged fetchedFields', async () => {
  const { connection, database } = await openTripDatabase([
    { notes: 'a' },
    { notes: 'b' },
    { notes: 'c' },
  ]);
  await connection.execute(`UPDATE log_entries SET fetched_fields = '["wave' WHERE notes = 'b'`);
  await saveLogEntry(database, buildLogEntry({ id: 'entry-3', notes: 'd' }));
  const { records } = await exportDatabase(database);
  expect(records.map((record) => record.Notes)).toEqual(['a', 'b', 'c', 'd']);
});

test.each(['{"credit":', '{"credit":7}', '[]'])(
  'exports an entry whose fetchOrigin is %s, without a credit',
  async (json) => {
    const { connection, database } = await openTripDatabase([{ notes: 'a' }]);
    await connection.execute('UPDATE log_entries SET fetch_origin = ?', [json]);
    const { records, creditSheet } = await exportDatabase(database);
    expect(records).toMatchObject([{ Notes: 'a' }]);
    expect(getSheetText(creditSheet)).not.toContain('Weather data by');
  },
);

test.each([
  `id = cast(x'ff' AS text)`,
  `fetched_fields = x'ff00ff'`,
  `time = 'damaged'`,
  'wave_height_m = 1e999',
])('exports an entry with %s once, with no invalid number', async (assignment) => {
  const { connection, database } = await openTripDatabase([{ notes: 'a' }]);
  await connection.execute(`UPDATE log_entries SET ${assignment}`);
  const { records, file } = await exportDatabase(database);
  expect(records).toMatchObject([{ Notes: 'a' }]);
  // The archive is not compressed.
  expect(Buffer.from(file.bytes).toString()).not.toMatch(/<v>(NaN|Infinity)/);
});

test('a read that fails on the second page fails the export', async () => {
  const { connection } = await openTripDatabase(buildVoyageEntries(1001));
  const execute = (sql, params) =>
    params.includes('entry-999')
      ? Promise.reject(new Error('disk I/O error'))
      : connection.execute(sql, params);
  await expect(exportDatabase(createDatabase({ execute }))).rejects.toMatchObject({
    cause: { message: 'disk I/O error' },
  });
});

test('the filter covers every row and column', async () => {
  const { logSheet } = await exportEntries([{}, {}, {}]);
  expect(logSheet.autoFilter).toBe(`A1:${logSheet.lastColumn.letter}4`);
});

test('each number has the format of its column', async () => {
  const { logSheet, headers } = await exportEntries(buildVoyageEntries(1));
  const formats = headers.map((header, index) => [header, logSheet.getCell(2, index + 1).numFmt]);
  expect(Object.fromEntries(formats)).toMatchObject({
    'Local time': 'yyyy-mm-dd hh:mm:ss',
    'UTC offset (h)': undefined,
    'Time (UTC)': 'yyyy-mm-dd hh:mm:ss',
    'Longitude (°)': '0.00000',
    'Wave period (s)': '0.0',
  });
});

describe('a trip of several pages', () => {
  const entries = buildVoyageEntries(2000);
  const onProgress = jest.fn();
  let records;

  beforeAll(async () => {
    ({ records } = await exportEntries(entries, { onProgress }));
  }, 60_000);

  test('has each entry once', () => {
    expect(records.map((record) => record['Time (UTC)'].toISOString())).toEqual(
      entries.map(({ time }) => time),
    );
  });

  test('has each note beside its entry', () => {
    expect(records.map((record) => record.Notes ?? '')).toEqual(entries.map(({ notes }) => notes));
  });

  test('reports its progress', () => {
    expect(onProgress).toHaveBeenNthCalledWith(1, 0.4);
    expect(onProgress).toHaveBeenLastCalledWith(0.8);
  });
});

test('sizes columns to their contents, up to a limit', async () => {
  const placeName = 'Saint-Vaast-la-Hougue';
  const { logSheet, headers } = await exportEntries([{ placeName, notes: 'x'.repeat(10_000) }]);
  const getWidth = (header) => logSheet.getColumn(headers.indexOf(header) + 1).width;
  expect(getWidth('Local time')).toBeGreaterThan('2027-07-01 06:00:00'.length);
  expect(getWidth('Place')).toBeGreaterThan(placeName.length);
  expect(getWidth('Sea temperature (°C)')).toBeGreaterThan('Sea temperature (°C)'.length);
  expect(getWidth('Notes')).toBeLessThan(60);
});

test('makes a row tall enough for its lines of notes', async () => {
  const { logSheet } = await exportEntries([{ notes: 'one' }, { notes: 'one\ntwo\nthree' }]);
  expect([logSheet.getRow(2).height, logSheet.getRow(3).height]).toEqual([undefined, 48]);
});

test.each([
  'Weather data by Open-Meteo.com',
  '"hyperlink":"https://open-meteo.com/"',
  '"hyperlink":"https://creativecommons.org/licenses/by/4.0/"',
  'DWD',
  'converted',
])('the credits for Open-Meteo data contain %s', async (expectedText) => {
  const { creditSheet } = await exportEntries([{ fetchOrigin: OPEN_METEO_ORIGIN }]);
  expect(getSheetText(creditSheet)).toContain(expectedText);
});

test("does not claim Open-Meteo's license for another provider", async () => {
  const fetchOrigin = { ...OPEN_METEO_ORIGIN, credit: { name: 'Other', url: null } };
  const { creditSheet } = await exportEntries([{ fetchOrigin }]);
  expect(getSheetText(creditSheet)).toContain('Weather data by Other');
  expect(getSheetText(creditSheet)).not.toContain('CC BY');
});

test.each(LANGUAGES)('the %s export has distinct headers', async (language) => {
  const { headers } = await exportEntries([{}], { language });
  expect([...new Set(headers)]).toEqual(headers);
});

describe('an export in Arabic', () => {
  const exportInArabic = () => exportEntries(buildVoyageEntries(3), { language: 'ar' });

  test('reads from right to left', async () => {
    expect((await exportInArabic()).logSheet.views).toMatchObject([{ rightToLeft: true }]);
  });

  test('has number cells whose format asks for Western digits', async () => {
    const latitudeCell = (await exportInArabic()).logSheet.getCell('D2');
    expect([latitudeCell.value, latitudeCell.numFmt]).toEqual([50, '[$-1010409]0.00000']);
  });

  test('has no Arabic-Indic digit in its text or file name', async () => {
    const { file, logSheet, creditSheet } = await exportInArabic();
    expect(file.name + getSheetText(logSheet) + getSheetText(creditSheet)).not.toMatch(/[٠-٩۰-۹]/);
  });
});
