import { writeFileSync } from 'node:fs';

import { buildCountryTiles, readTerritories } from './countries';
import { writeCountryNames } from './country-names';
import { buildDatabase } from './database';
import { buildLandTiles, readLand } from './land';
import { selectPlaces } from './places';
import { readWaters } from './waters';

const APP_DIRECTORY = new URL('../../../apps/mobile/', import.meta.url);

const land = readLand();
const territories = readTerritories();
const landTiles = buildLandTiles(land);
const countryTiles = buildCountryTiles(territories);
const places = [...readWaters(), ...selectPlaces(land)];

const database = await buildDatabase({ landTiles, countryTiles, places });
writeFileSync(new URL('assets/map.db', APP_DIRECTORY), database);

const countries = new Set([
  ...territories.map(({ properties }) => properties.country),
  ...places.flatMap(({ country }) => country ?? []),
]);
writeCountryNames(countries, new URL('src/i18n/catalogs/', APP_DIRECTORY));

console.table({
  landTiles: landTiles.length,
  countryTiles: countryTiles.length,
  places: places.length,
  countries: countries.size,
  bytes: database.length,
});
