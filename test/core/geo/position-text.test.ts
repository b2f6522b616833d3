import { formatPosition, parsePosition } from '@seasick/core/geo';
import fc from 'fast-check';

const positions = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

function expectPosition(text, lat, lon, decimals = 6) {
  expect(parsePosition(text)).toEqual({
    ok: true,
    position: { lat: expect.closeTo(lat, decimals), lon: expect.closeTo(lon, decimals) },
  });
}

describe('formatPosition', () => {
  test.each([
    [50.7685, -1.2983, '50°46.1′N 001°17.9′W'],
    [49.99999, 179.99999, '50°00.0′N 180°00.0′E'],
    [-5.09, -0.5, '05°05.4′S 000°30.0′W'],
    [-0.00001, -0.00001, '00°00.0′N 000°00.0′E'],
  ])('%d, %d is %s', (lat, lon, expected) => {
    expect(formatPosition({ lat, lon })).toBe(expected);
  });
});

describe('parsePosition', () => {
  test.each([
    '50.5, -0.5',
    '50.5,-0.5',
    '50.5 -0.5',
    ' (50.5, −0.5) ',
    '50.5\t–0.5\n',
    '+50.5/-0.5',
    '50,5 -0,5',
    '50,5; -0,5',
    '50,5, -0,5',
    '٥٠٫٥، -٠٫٥',
    '50.5° N, 0.5° W',
    '50.5n 0.5w',
    '0.5W 50.5N',
    '50 30.0 N 000 30.0 W',
    '50 30 -0 30',
    'N50 30.0 W000 30.0',
    "N 50°30,0' W 0°30,0'",
    '50º30’N 0º30’W',
    '50-30.0N 000-30.0W',
    '50-30-00N 000-30-00W',
    '50:30:00N 0:30:00W',
    `50°30'00.0"N 0°30'00.0"W`,
    `50°30'00''N 0°30'00''W`,
    '50°30′00″N 0°30′00″W',
    '\u206650°30.0′N 000°30.0′W\u2069',
  ])('reads %j as 50.5, −0.5', (text) => expectPosition(text, 50.5, -0.5));

  test.each([
    ['50, -1', 50, -1],
    ['50.0 46.1', 50, 46.1],
    ['-33 151.2', -33, 151.2],
    ['50 N 46.1 E', 50, 46.1],
    ['50,1.25', 50, 1.25],
    ['50.5,1', 50.5, 1],
    ['50,5,1,25', 50.5, 1.25],
    ['50 30 1 15', 50.5, 1.25],
    ["50°30' 1°15'", 50.5, 1.25],
    ['-33 51 36 151 12 36', -33.86, 151.21],
    ['90 S 180 W', -90, -180],
  ])('reads %j as %d, %d', (text, lat, lon) => expectPosition(text, lat, lon));

  test.each([
    ['', 'invalidFormat'],
    ['50,5', 'invalidFormat'],
    ['50 30.0 N', 'invalidFormat'],
    ['50 30.0 W', 'invalidFormat'],
    ["50° 30.5'", 'invalidFormat'],
    ['50 30 1', 'invalidFormat'],
    ['50N 1S', 'invalidFormat'],
    ['50.5 30 N 1 W', 'invalidFormat'],
    ['50.30.5N 1.18.2W', 'invalidFormat'],
    ['50 46.1', 'ambiguousPair'],
    ['-33 51,6', 'ambiguousPair'],
    ['50:05', 'ambiguousPair'],
    ['54 20 N 10 10 O', 'unknownLetter'],
    ['37 05 \u039d 25 10 E', 'unknownLetter'],
    ['-33.9 S 151.2 E', 'signAndLetter'],
    ['37 65.0 N 25 10 E', 'minutesOutOfRange'],
    ['37 05 60 N 25 10 00 E', 'minutesOutOfRange'],
    ['90 00.1 N 0 0 E', 'latitudeOutOfRange'],
    ['0, 181', 'longitudeOutOfRange'],
  ])('rejects %j with %s', (text, error) => {
    expect(parsePosition(text)).toEqual({ ok: false, error });
  });

  test('rejects a megabyte of digits', () => {
    expect(parsePosition('1'.repeat(1e6))).toEqual({ ok: false, error: 'invalidFormat' });
  });

  test('round-trips formatPosition', () => {
    fc.assert(
      fc.property(positions, (position) => {
        const text = formatPosition(position);
        expectPosition(text, position.lat, position.lon, 2);
        expect(formatPosition(parsePosition(text).position)).toBe(text);
      }),
    );
  });

  test('round-trips decimal degrees', () => {
    fc.assert(
      fc.property(positions, ({ lat, lon }) =>
        expectPosition(`${lat.toFixed(6)}, ${lon.toFixed(6)}`, lat, lon),
      ),
    );
  });

  test('returns an error or a position in range for any text', () => {
    const notation = fc.string({ unit: fc.constantFrom(...`0159  .,-°'"NESW`) });
    fc.assert(
      fc.property(fc.oneof(notation, fc.string({ unit: 'binary' })), (text) => {
        const { ok, position } = parsePosition(text);
        return !ok || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
      }),
      { numRuns: 5000 },
    );
  });
});
