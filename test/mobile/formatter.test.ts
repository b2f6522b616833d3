import { createFormatter } from '../../apps/mobile/src/i18n/formatter';
import { getDirection, resolveLanguage, resolveLocale } from '../../apps/mobile/src/i18n/languages';
import { loadTranslator } from '../support/translator';

function buildFormatter(
  language,
  { units = 'metric', languageTags = [], uses24HourClock = true } = {},
) {
  return createFormatter({
    t: loadTranslator(language).t,
    locale: resolveLocale(language, languageTags),
    direction: getDirection(language),
    preferences: { units, windUnit: 'kn' },
    uses24HourClock,
  });
}

test.each([
  [['ja-JP'], 'en'],
  [['ja-JP', 'de-AT'], 'de'],
  [['no-NO'], 'nb'],
  [['nn-NO'], 'nb'],
  [['nb-NO'], 'nb'],
  [['pt-BR'], 'pt'],
])('the system language for %j is %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

test('0.4 m shows as 1.3 ft', () => {
  expect(buildFormatter('en', { units: 'imperial' }).formatQuantity('length', 0.4)).toBe(
    '1.3\u00a0ft',
  );
});

test('6.2 m/s shows as 12 kn, force 4', () => {
  expect(buildFormatter('en').formatWind(6.2)).toBe('12\u00a0kn, force 4');
});

test.each([
  ['en', '8.0'],
  ['de', '8,0'],
  ['el', '8,0'],
  ['ar', '8.0'],
])('a score of 8 in %s is %s', (language, expected) => {
  expect(buildFormatter(language).formatScore(8)).toBe(expected);
});

test('a value that rounds to zero has no minus sign', () => {
  expect(buildFormatter('en').formatQuantity('temperature', -0.04)).toBe('0\u00a0°C');
});

test.each([
  [0, 'N'],
  [250, 'WSW'],
  [359, 'N'],
])('%d° is %s', (directionDeg, expected) => {
  expect(buildFormatter('en').formatCompassPoint(directionDeg)).toBe(expected);
});

test('in Arabic a number and its unit are isolated left to right', () => {
  expect(buildFormatter('ar').formatQuantity('temperature', -1.5)).toBe('\u2066-1.5\u00a0°C\u2069');
});

test('in Arabic a position is isolated, latitude first', () => {
  expect(buildFormatter('ar').formatPosition({ lat: 25.25, lon: -55.5 })).toMatch(
    /^\u206625°15.0′N\s055°30.0′W\u2069$/,
  );
});

test('a time shows at the given offset, across midnight', () => {
  expect(
    buildFormatter('en').formatZonedTime(Date.parse('2027-07-01T11:30Z'), 'dateTime', 780),
  ).toBe('2 Jul 2027, 00:30 UTC+13');
});

test('a time follows the 12-hour clock of the device', () => {
  const formatter = buildFormatter('en', { languageTags: ['en-US'], uses24HourClock: false });
  expect(formatter.formatTime(Date.parse('2027-07-01T15:00Z'), 'time', 0)).toMatch(/^3:00\sPM$/);
});

test.each([
  [1, '1 hour'],
  [1.999, '2 hours'],
  [0.5, '30 min'],
  [10.1, '10 h 6 min'],
])('%d hours shows as %s', (durationH, expected) => {
  expect(buildFormatter('en').formatDuration(durationH)).toBe(expected);
});

test('a 12-hour range cannot wrap before its last AM', () => {
  const formatter = buildFormatter('en', { languageTags: ['en-US'], uses24HourClock: false });
  const [startMs, endMs] = [9, 11].map((hour) => new Date(2027, 0, 10, hour).getTime());
  expect(formatter.formatTimeRange(startMs, endMs)).toMatch(/–11:00[\u00a0\u202f]AM$/);
});

test('a range ends at the same minute as its duration', () => {
  const formatter = buildFormatter('en');
  const startMs = new Date(2027, 0, 10, 13).getTime();
  const durationH = 3.065;
  expect(formatter.formatDuration(durationH)).toBe('3 h 4 min');
  expect(formatter.formatTimeRange(startMs, startMs + durationH * 3_600_000)).toMatch(/–16:04$/);
});

test("Arabic times have Western digits on an engine that drops the locale's numbering system", () => {
  const { formatTime } = createFormatter({
    t: loadTranslator('ar').t,
    locale: 'ar-EG',
    direction: 'rtl',
    preferences: { units: 'metric', windUnit: 'kn' },
    uses24HourClock: true,
  });
  expect(formatTime(Date.parse('2027-07-01T14:05Z'), 'time', 0)).toBe('14:05');
});
