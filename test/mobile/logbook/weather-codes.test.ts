import { searchWeatherCodes } from '../../../apps/mobile/src/features/logbook/entry/search-weather-codes';
import { weatherCodes as labels } from '../../../apps/mobile/src/i18n/catalogs/en.json';

const searchCodes = (query) => searchWeatherCodes(query, (code) => labels[code]);

test('a blank search lists 100 codes with distinct labels', () => {
  expect(new Set(searchCodes('').map((code) => labels[code])).size).toBe(100);
});

test('common codes come first', () => {
  expect(searchCodes('rain').slice(0, 3)).toEqual([61, 63, 65]);
});

test.each([
  ['45', [45]],
  ['05', [5]],
  ['٤٥', [45]],
  ['100', []],
  [' FOG freezing ', [48, 49]],
])('a search for "%s" finds %j', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});
