import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { PLACE_KINDS } from '../../../packages/core/src/geo';
import type { Place } from './places';

type WaterRecord = Record<'name' | 'lat' | 'lon' | 'level' | 'aliases', string>;

/** Seas, lakes and cruising grounds, which the GeoNames extracts do not hold. */
export function readWaters(): Place[] {
  const csv = readFileSync(new URL('../data/waters.csv', import.meta.url));
  return parse<WaterRecord>(csv, { columns: true }).map(({ name, lat, lon, level, aliases }) => ({
    name,
    aliases: aliases.split('|').filter(Boolean),
    lat: Number(lat),
    lon: Number(lon),
    kind: PLACE_KINDS.water,
    country: null,
    region: null,
    minLabelLevel: Number(level),
  }));
}
