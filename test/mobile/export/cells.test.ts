import fc from 'fast-check';

import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import { createLogEntryArbitrary } from '../../support/logbook-records';
import { openSqlite } from '../../support/sqlite';
import { COMPLETE_USER_DATA } from '../../support/user-data';
import { openDatabaseWith } from '../backup/database-setup';
import { exportDatabase, exportEntries, openTripDatabase } from './export-setup';

async function exportEntry(overrides, options) {
  return (await exportEntries([overrides], options)).records[0];
}

test('writes lengths and temperatures in imperial units', async () => {
  const record = await exportEntry(
    { waveHeightM: 0.9144, airTempC: (78.4 - 32) / 1.8 },
    { units: 'imperial' },
  );
  expect(record).toMatchObject({ 'Wave height (ft)': 3, 'Air temperature (°F)': 78.4 });
});

test.each([
  ['kn', 'Wind speed (kn)', 12.052],
  ['ms', 'Wind speed (m/s)', 6.2],
  ['kmh', 'Wind speed (km/h)', 22.32],
  ['mph', 'Wind speed (mph)', 13.869],
])('writes 6.2 m/s in %s, with force 4', async (windUnit, header, expectedSpeed) => {
  expect(await exportEntry({ windSpeedMs: 6.2 }, { windUnit })).toMatchObject({
    [header]: expectedSpeed,
    'Wind force (Beaufort)': 4,
  });
});

test.each([
  ['midnight in Athens', '2027-06-30T21:00:00.000Z', 3, '2027-07-01T00:00:00Z'],
  ['the next day in Tonga', '2027-07-01T11:30:00.000Z', 13, '2027-07-02T00:30:00Z'],
  ['a half-hour zone', '2027-07-01T01:07:13.000Z', -2.5, '2027-06-30T22:37:13Z'],
])('writes %s as exact date cells', async (_, time, utcOffsetH, expectedClockTime) => {
  expect(await exportEntry({ time, utcOffsetMin: utcOffsetH * 60 })).toMatchObject({
    'Local time': new Date(expectedClockTime),
    'UTC offset (h)': utcOffsetH,
    'Time (UTC)': new Date(time),
  });
});

test('does not round the last second of a day into the next day', async () => {
  const record = await exportEntry({ time: '2027-07-01T23:59:59.900Z' });
  expect(record['Time (UTC)']).toEqual(new Date('2027-07-01T23:59:59Z'));
});

test('keeps the sign of longitudes on both sides of 180', async () => {
  const { records } = await exportEntries([{ lon: 179.98 }, { lon: -179.98 }]);
  expect(records.map((record) => record['Longitude (°)'])).toEqual([179.98, -179.98]);
});

test('leaves an unknown wind blank, so that 10, blank and 20 kn average 15', async () => {
  const { records } = await exportEntries(
    [18_520 / 3600, null, 37_040 / 3600].map((windSpeedMs) => ({ windSpeedMs })),
  );
  expect(records.map((record) => record['Wind speed (kn)'])).toEqual([10, undefined, 20]);
});

test('keeps every zero through a restart and an export', async () => {
  const { connection } = await openTripDatabase([
    { cloudCoverPct: 0, windFromDeg: 0, wmoCode: 0, airTempC: 0, score: 0 },
  ]);
  const { records } = await exportDatabase(
    await initializeDatabase(await openSqlite(connection.exportFile())),
  );
  expect(records).toMatchObject([
    {
      'Cloud cover (%)': 0,
      'Wind direction (°)': 0,
      'WMO code': 0,
      Weather: expect.stringMatching(/^Clear/),
      'Air temperature (°C)': 0,
      'Comfort score': 0,
    },
  ]);
});

test.each([
  '=1+1\nReefed ⛵🤢 البحر هائج',
  '+44 1983',
  '@SUM(A1)',
  '007',
  '<b>"Tom & Jo"</b>',
  ' padded\t',
  'part_x0041_',
  'a\u0007b',
  'a\\"b',
  '</sheetData> A1:B2',
])('writes the notes %j as the same text', async (notes) => {
  expect((await exportEntry({ notes })).Notes).toBe(notes);
});

test('writes pasted Windows line breaks as line breaks', async () => {
  expect((await exportEntry({ notes: 'one\r\ntwo' })).Notes).toBe('one\ntwo');
});

test('replaces a character that XML cannot hold', async () => {
  expect((await exportEntry({ notes: 'a\uFFFFb' })).Notes).toBe('a\uFFFDb');
});

test('texts that are equal once escaped do not shift the texts after them', async () => {
  const notes = ['one\r\ntwo', 'one\ntwo', 'Notes', 'last'];
  const { records } = await exportEntries(notes.map((text) => ({ notes: text })));
  expect(records.map((record) => record.Notes)).toEqual(['one\ntwo', 'one\ntwo', 'Notes', 'last']);
});

test('any entries keep their values in their own rows', async () => {
  const entriesArbitrary = fc.uniqueArray(createLogEntryArbitrary('trip-1'), {
    comparator: (first, second) => first.id === second.id || first.time === second.time,
  });
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      const expectedRecords = entries
        .toSorted((first, second) => Date.parse(first.time) - Date.parse(second.time))
        .map((entry) => ({
          'Latitude (°)': entry.lat,
          Place: entry.placeName ?? undefined,
          'Heading (°)': entry.headingDeg ?? undefined,
          'Comfort score': entry.score ?? undefined,
          Notes: entry.notes || undefined,
        }));
      expect((await exportEntries(entries)).records).toMatchObject(expectedRecords);
    }),
    { numRuns: 25 },
  );
});

test('marks forecasts and fetched values', async () => {
  const { records } = await exportEntries([
    {},
    { isForecast: true, fetchedFields: ['waveHeightM', 'windSpeedMs'] },
  ]);
  expect(records).toMatchObject([
    { 'Entry type': 'Observation', 'Fetched values': undefined },
    { 'Entry type': 'Forecast', 'Fetched values': 'Wave height, Wind speed' },
  ]);
});

test("includes an entry's measurement", async () => {
  const { database } = await openDatabaseWith(COMPLETE_USER_DATA);
  expect((await exportDatabase(database)).records).toMatchObject([
    { 'Measured sea state': 'Rough', 'RMS acceleration (m/s²)': 0.71, Feeling: 'Uneasy' },
  ]);
});
