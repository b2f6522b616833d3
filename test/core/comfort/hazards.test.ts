import {
  DEFAULT_BOAT,
  findHazards,
  findWeatherHazards,
  getDisplayedVerdict,
  isImpossibleSea,
  mergeHazards,
  MS_PER_KNOT,
} from '@seasick/core';

const STRONG_WIND = { kind: 'wind', level: 'caution' };
const GALE = { kind: 'wind', level: 'danger' };
const FOG = { kind: 'fog', level: 'caution' };

function listCodes(kind) {
  return [...Array(100).keys()].filter(
    (wmoCode) => findWeatherHazards({ wmoCode })[0]?.kind === kind,
  );
}

test.each([
  [21.9, []],
  [22, [STRONG_WIND]],
  [33.9, [STRONG_WIND]],
  [34, [GALE]],
])('a wind of %d kn gives %j', (windSpeedKn, expected) => {
  expect(findWeatherHazards({ windSpeedMs: windSpeedKn * MS_PER_KNOT })).toEqual(expected);
});

test('thunder is WMO code 17 or 95–99', () => {
  expect(listCodes('thunder')).toEqual([17, 95, 96, 97, 98, 99]);
});

test('fog is WMO code 42–49', () => {
  expect(listCodes('fog')).toEqual([42, 43, 44, 45, 46, 47, 48, 49]);
});

test('a height exactly on a threshold meets it, although 0.1 × 12 is not 1.2 in floating point', () => {
  expect(findHazards({ waveHeightM: 1.2, wavePeriodS: 3.5, waveFromDeg: 0 }, DEFAULT_BOAT)).toEqual(
    [{ kind: 'steepSea', level: 'caution' }],
  );
});

test('merging keeps each kind once, at its highest level, with dangers first', () => {
  expect(mergeHazards([FOG, STRONG_WIND, GALE, FOG])).toEqual([GALE, FOG]);
});

test.each([
  ['v1', GALE, 'dangerous'],
  ['v2', GALE, 'dangerous'],
  ['v3', GALE, 'v3'],
  ['v1', FOG, 'v1'],
])('verdict %s with %j shows as %s', (verdict, hazard, expected) => {
  expect(getDisplayedVerdict(verdict, [hazard])).toBe(expected);
});

// A 3 s wave is 14.05 m long.
test.each([
  [2, false],
  [2.1, true],
])('%d m at 3 s is impossible: %s', (waveHeightM, expected) => {
  expect(isImpossibleSea({ waveHeightM, wavePeriodS: 3 })).toBe(expected);
});
