import { readFileSync } from 'node:fs';

import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { COORDINATE_SCALE, getLatitudeBand, toSearchKey } from '../../../packages/core/src/geo';
import { assignLabelLevels } from './labels';
import type { Place } from './places';
import type { TileRow } from './tiles';

interface MapContent {
  landTiles: TileRow[];
  countryTiles: TileRow[];
  /** In rank order. */
  places: Place[];
}

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  for (const row of rows) {
    database.run(`INSERT INTO ${table} VALUES (${row.map(() => '?').join()})`, row);
  }
}

function getSearchKeys({ name, aliases }: Place): string | null {
  const searchKeys = [...new Set([name, ...aliases].map(toSearchKey))].join('|');
  // SQLite's lower() maps only ASCII letters.
  const lowerName = name.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  return searchKeys === lowerName ? null : searchKeys;
}

function insertPlaces(database: Database, places: Place[]): void {
  const regions = [...new Set(places.flatMap(({ region }) => region ?? []))];
  const regionIds = new Map<string | null, number>(regions.map((name, id) => [name, id]));
  const labelLevels = assignLabelLevels(places);
  const rows = places.map((place, rank) => [
    getLatitudeBand(place.lat),
    Math.round(place.lon * COORDINATE_SCALE),
    rank,
    Math.round(place.lat * COORDINATE_SCALE),
    place.kind,
    labelLevels.get(place) ?? null,
    place.name,
    place.country,
    regionIds.get(place.region) ?? null,
    getSearchKeys(place),
  ]);
  insertRows(database, 'regions', [...regions.entries()]);
  insertRows(database, 'places', rows);
}

export async function buildDatabase(content: MapContent): Promise<Uint8Array> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database();
  database.run('BEGIN');
  database.run(readFileSync(new URL('schema.sql', import.meta.url), 'utf8'));
  insertRows(database, 'land_tiles', content.landTiles);
  insertRows(database, 'country_tiles', content.countryTiles);
  insertPlaces(database, content.places);
  database.run('COMMIT; VACUUM');
  return database.export();
}
