import fc from 'fast-check';

import { createPlaceLookup } from '../../../apps/mobile/src/map/data/place-lookup';
import { openMapDatabase } from '../../support/map-database';
import knownPlaces from './known-places.json';

const { lookup } = createPlaceLookup(openMapDatabase);
const collator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

test.each(knownPlaces)('$name is in $country', async ({ lat, lon, country }) => {
  expect((await lookup(lat, lon)).country).toBe(country);
});

test('at least 90% of the known harbors get an expected name', async () => {
  const harbors = knownPlaces.filter(({ places }) => places !== null);
  const misses = [];
  for (const { name, lat, lon, places } of harbors) {
    const { placeName } = await lookup(lat, lon);
    if (!places.some((place) => collator.compare(place, placeName) === 0)) misses.push(name);
  }
  expect(misses.length / harbors.length).toBeLessThanOrEqual(0.1);
});

test.each(knownPlaces.filter(({ places }) => places === null))(
  '$name has no place name',
  async ({ lat, lon }) => {
    expect((await lookup(lat, lon)).placeName).toBeNull();
  },
);

test.each([
  ['Yalta', 44.49, 34.17, 'UA'],
  ['Dakhla', 23.68, -15.92, 'EH'],
  ['Agadir', 30.42, -9.62, 'MA'],
])('%s follows ISO 3166', async (placeName, lat, lon, country) => {
  expect(await lookup(lat, lon)).toEqual({ placeName, country });
});

describe('due north of Jamestown, St Helena (15.92°S)', () => {
  test('18 miles out, beyond territorial waters, the town gives the country', async () => {
    expect(await lookup(-15.92 + 18 / 60, -5.72)).toEqual({
      placeName: 'Jamestown',
      country: 'SH',
    });
  });

  test('22 miles out there is no place', async () => {
    expect(await lookup(-15.92 + 22 / 60, -5.72)).toEqual({ placeName: null, country: null });
  });
});

test('a town is found across longitude 180', async () => {
  // The bundled data has no town that close to it, so add one at 30°S 179.9°E to this in-memory copy.
  const database = await openMapDatabase();
  await database.getAllAsync(
    `INSERT INTO places (band, lat, lon, rank, kind, name, country)
     VALUES (-30, -300000, 1799000, -1, 0, 'Dateline', 'NZ')`,
    [],
  );
  expect(await lookup(-30, -179.9)).toEqual({ placeName: 'Dateline', country: 'NZ' });
});

test('any position resolves to a two-letter country or none', async () => {
  const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
  const longitudes = fc.double({ min: -180, max: 180, noNaN: true });
  await fc.assert(
    fc.asyncProperty(latitudes, longitudes, async (lat, lon) => {
      const { country } = await lookup(lat, lon);
      return country === null || /^[A-Z]{2}$/.test(country);
    }),
  );
});
