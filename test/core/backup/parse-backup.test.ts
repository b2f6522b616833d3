import { readFileSync } from 'node:fs';

import { LOG_FIELDS } from '@seasick/core';
import { parseBackup } from '@seasick/core/backup';
import fc from 'fast-check';

import { buildLogEntry } from '../../support/logbook-records';
import { buildBackupFile, COMPLETE_USER_DATA } from '../../support/user-data';

const BACKUP_TEXT = Buffer.from(buildBackupFile(COMPLETE_USER_DATA)).toString();

const parseText = (text) => parseBackup(Buffer.from(text));

function parseEditedBackup(editFile) {
  const file = JSON.parse(BACKUP_TEXT);
  editFile(file);
  return parseText(JSON.stringify(file));
}

// Users keep their backups for years, so this fixture must never be regenerated.
test('reads a file written in format version 1', () => {
  const { backup } = parseBackup(readFileSync(require.resolve('./version-1.json')));
  expect(backup.data.logEntries).toMatchObject([
    { placeName: 'Cowes', notes: 'Reefed off Egypt Point' },
  ]);
});

test('reads a backup that an editor saved with a BOM, indentation and CRLF', () => {
  const text = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n');
  expect(parseText(`\uFEFF${text}\r\n`).backup.data).toEqual(COMPLETE_USER_DATA);
});

test.each([
  ['an empty file', ''],
  ['a zip file', [0x50, 0x4b, 3, 4, 0xff, 0xfe]],
  ['CSV', 'time,lat,lon\n'],
  ['JSON null', 'null'],
  ["another app's backup", '{"format":"other","version":1}'],
])('rejects %s as foreign', (_, content) => {
  expect(parseText(content)).toEqual({ error: { kind: 'foreign' } });
});

test('recognizes a newer format whatever its data looks like', () => {
  const result = parseEditedBackup((file) => Object.assign(file, { version: 2, data: 'changed' }));
  expect(result).toEqual({ error: { kind: 'newerFormat' } });
});

test('rejects a backup truncated anywhere after its header as damaged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 50, max: BACKUP_TEXT.length - 1 }), (length) => {
      expect(parseText(BACKUP_TEXT.slice(0, length))).toEqual({
        error: { kind: 'damaged', path: null },
      });
    }),
  );
});

test('rejects text that is not UTF-8 in place of altering it', () => {
  const bytes = Buffer.from(BACKUP_TEXT.replace('Solent', 'Ærø'), 'latin1');
  expect(parseBackup(bytes).error.kind).toBe('damaged');
});

test.each([
  ...Object.entries(LOG_FIELDS).flatMap(([key, { min, max }]) => [
    [key, min - 1],
    [key, max + 1],
  ]),
  ['lat', 91],
  ['lon', '-1.3'],
  ['cloudCoverPct', 12.5],
  ['waveHeightM', undefined],
  ['time', '2027-02-30T05:00:00.000Z'],
  ['time', '2027-07-01T06:00:00+01:00'],
  ['fetchedFields', '[]'],
  ['tripId', 'unknown'],
  ['measurementId', 'unknown'],
])('locates an entry whose %s is %p', (key, value) => {
  const result = parseEditedBackup(({ data }) => (data.logEntries[0][key] = value));
  expect(result).toEqual({ error: { kind: 'damaged', path: `data.logEntries.0.${key}` } });
});

test.each(['2027-07-01T05:00Z', '2027-02-30T05:00:00Z', '2027-07-01T06:00:00+01:00'])(
  'rejects the target time %s',
  (time) => {
    const result = parseEditedBackup(({ data }) => (data.predictions[0].targetTime = time));
    expect(result).toEqual({ error: { kind: 'damaged', path: 'data.predictions.0.targetTime' } });
  },
);

// JSON.parse reads 1e999 as Infinity.
test.each(['tripDurationH', 'peakG', 'weightedAccel'])('rejects an infinite %s', (key) => {
  const text = BACKUP_TEXT.replace(new RegExp(`"${key}":[\\d.]+`), `"${key}":1e999`);
  expect(parseText(text).error).toEqual({ kind: 'damaged', path: expect.stringContaining(key) });
});

test.each(['tel:112', 'https://a.example/\uFFFF'])('rejects the credit link %j', (url) => {
  const text = BACKUP_TEXT.replace(/"url":"[^"]+"/, `"url":"${url}"`);
  expect(parseText(text).error).toEqual({ kind: 'damaged', path: expect.stringMatching(/\.url$/) });
});

test('rejects two records with one id', () => {
  const result = parseEditedBackup(({ data }) =>
    data.trips.push({ ...data.trips[0], name: 'Other' }),
  );
  expect(result).toEqual({ error: { kind: 'damaged', path: 'data.trips' } });
});

test('refuses to write a backup that it would not read', () => {
  expect(() => buildBackupFile({ logEntries: [buildLogEntry()] })).toThrow(/tripId/);
});
