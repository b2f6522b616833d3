import { parseDecimal } from '@seasick/core';
import fc from 'fast-check';

test.each([
  ['1.9', 1.9],
  ['1,9', 1.9],
  ['١٫٩', 1.9],
  ['۱۲', 12],
  [' 1.9\u00a0', 1.9],
  ['\u200f−3\u200e', -3],
  ['-0', 0],
  ['.5', 0.5],
  ['2,', 2],
  ['045', 45],
  ['1,013', 1.013],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-', '1.2.3', '1,2.3', '1e1', 'abc', '0x10', 'Infinity', '1 000', '2m'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test('returns null or a finite number for any text', () => {
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0189.,-−+e ٠٩٫') }),
  );
  fc.assert(
    fc.property(arbitraryText, (text) => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
