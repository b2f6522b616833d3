import { projectPosition } from '@seasick/core/geo';

import { findLabeledPlaces, searchPlaces } from '../../../apps/mobile/src/map/data/gazetteer';
import { openMapDatabase } from '../../support/map-database';

async function searchText(text) {
  return searchPlaces(await openMapDatabase(), text);
}

describe('searchPlaces', () => {
  test.each([
    ['Cowes', 'Cowes', 'GB'],
    ['  COWES ', 'Cowes', 'GB'],
    ['Cowes, Isle of Wight', 'Cowes', 'GB'],
    ['lyming', 'Lymington', 'GB'],
    ['St Helier', 'Saint Helier', 'JE'],
    ['st. malo', 'Saint-Malo', 'FR'],
    ['Saint Peter Port', 'Saint Peter Port', 'GG'],
    ['St Johns', 'Saint John’s', 'AG'],
    ['Marseilles', 'Marseille', 'FR'],
    ['Gothenburg', 'Göteborg', 'SE'],
    ['goteborg', 'Göteborg', 'SE'],
    ['Go\u0308teborg', 'Göteborg', 'SE'],
    ['København', 'Copenhagen', 'DK'],
    ['tromso', 'Tromsø', 'NO'],
    ['aeroskobing', 'Ærøskøbing', 'DK'],
    ['kolobrzeg', 'Kołobrzeg', 'PL'],
    ['Saßnitz', 'Sassnitz', 'DE'],
    ['kusadasi', 'Kuşadası', 'TR'],
    ['isafjordur', 'Ísafjörður', 'IS'],
    ['ΠΕΙΡΑΙΑΣ', 'Piraeus', 'GR'],
    ['الاسكندرية', 'Alexandria', 'EG'],
    ['gran canaria', 'Las Palmas de Gran Canaria', 'ES'],
    ['Scheveningen', 'Scheveningen', 'NL'],
    ['solent', 'The Solent', null],
    ['Ostsee', 'Baltic Sea', null],
  ])('%j finds %s first', async (text, name, country) => {
    expect((await searchText(text))[0]).toMatchObject({ name, country });
  });

  test('a result has its position in degrees', async () => {
    expect((await searchText('Cowes'))[0]).toMatchObject({
      lat: expect.closeTo(50.76, 1),
      lon: expect.closeTo(-1.3, 1),
    });
  });

  test('namesakes in one country have different regions', async () => {
    const regions = (await searchText('Portland')).map(({ region }) => region);
    expect(regions).toEqual(expect.arrayContaining(['Maine', 'Oregon']));
  });

  test.each(['', ' ', '%', '_', '|', "'", '⛵', 'xqzzy'])('%j finds nothing', async (text) => {
    expect(await searchText(text)).toEqual([]);
  });

  test('a pasted page of text finds nothing', async () => {
    expect(await searchText('harbor '.repeat(10_000))).toEqual([]);
  });
});

test('labels are found on both sides of longitude 180', async () => {
  const bounds = {
    min: projectPosition({ lat: -10, lon: 175 }),
    max: projectPosition({ lat: -25, lon: 190 }),
  };
  const places = await findLabeledPlaces(await openMapDatabase(), bounds, 5);
  expect(places.map(({ name }) => name)).toEqual(expect.arrayContaining(['Suva', 'Apia']));
});
