import { LANGUAGES } from '@seasick/core';
import { parsePosition } from '@seasick/core/geo';

import { readCatalogFile } from '../../../apps/mobile/locales.config';
import { searchPlaces } from '../../../apps/mobile/src/map/data/gazetteer';
import { openMapDatabase } from '../../support/map-database';

const TOLERANCE_DEG = 0.2;

test.each(LANGUAGES)('%s finds its example place at its example position', async (language) => {
  const { placeholder } = readCatalogFile(language).map.search;
  const [placeName] = placeholder.match(/\p{Letter}+/u);
  const { position } = parsePosition(placeholder.match(/\d.*[EW]/)[0]);
  const [place] = await searchPlaces(await openMapDatabase(), placeName);
  expect(Math.abs(place.lat - position.lat)).toBeLessThan(TOLERANCE_DEG);
  expect(Math.abs(place.lon - position.lon)).toBeLessThan(TOLERANCE_DEG);
});
