import { createFileName } from '@seasick/core/export';
import fc from 'fast-check';

const LOCAL_NOON_MS = new Date(2027, 6, 1, 12).getTime();

test.each([
  ['Paros/Naxos: day 2', 'Paros-Naxos-day-2'],
  ['Πάρος – Νάξος', 'Πάρος-Νάξος'],
  ['رِحلة البحر', 'رِحلة-البحر'],
  ['Ærø 100% #1 [A?]', 'Ærø-100-1-A'],
  ['../.hidden\\name', 'hidden-name'],
  ['⛵️ !', 'logbook'],
])('names the trip "%s" %s', (title, expectedStem) => {
  expect(createFileName(title, LOCAL_NOON_MS, 'xlsx')).toBe(`${expectedStem}_2027-07-01.xlsx`);
});

test('any title gives a name with no reserved character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (title) => {
      expect(createFileName(title, LOCAL_NOON_MS, 'xlsx')).not.toMatch(
        /^[.-]|[\\/:*?"<>|%#\s\p{C}]/u,
      );
    }),
  );
});

test.each(['海', '𠮷'])('60 × %s fits the 255 bytes of a file name', (letter) => {
  const name = createFileName(letter.repeat(60), LOCAL_NOON_MS, 'xlsx');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
