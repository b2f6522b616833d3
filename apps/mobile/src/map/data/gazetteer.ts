import type { Position } from '@seasick/core';
import {
  COORDINATE_SCALE,
  getLatitudeBand,
  PLACE_KINDS,
  type PlaceKind,
  toSearchKey,
  unprojectPoint,
} from '@seasick/core/geo';

import type { MapDatabase } from '../../services/map-database';
import type { Bounds } from './ring';

export interface GazetteerPlace extends Position {
  id: number;
  name: string;
  kind: PlaceKind;
  country: string | null;
  region: string | null;
  /** The first tile level that shows the label; null if none has room for it. */
  labelLevel: number | null;
}

const MAX_SEARCH_RESULTS = 20;
const MAX_SEARCH_KEY_LENGTH = 200;

const SELECT_PLACES_SQL = `
  SELECT rank AS id, name, kind, country, label_level AS labelLevel,
    lat / ${COORDINATE_SCALE}.0 AS lat, lon / ${COORDINATE_SCALE}.0 AS lon,
    (SELECT regions.name FROM regions WHERE regions.id = region_id) AS region`;

// A search key has no LIKE wildcards: toSearchKey keeps only letters, digits and spaces.
const SEARCH_SQL = `${SELECT_PLACES_SQL}
  FROM (SELECT *, '|' || coalesce(search_keys, name) || '|' AS keys FROM places)
  WHERE keys LIKE $anyNamePrefix OR keys LIKE $wordPrefix
  ORDER BY keys LIKE $wholeName DESC, keys LIKE $mainNamePrefix DESC, rank
  LIMIT ${MAX_SEARCH_RESULTS}`;

// $east exceeds 180° when the bounds cross that longitude.
const PLACES_IN_BOUNDS_SQL = `${SELECT_PLACES_SQL} FROM places
  WHERE band BETWEEN $southBand AND $northBand
    AND (places.lon BETWEEN $west AND $east OR places.lon <= $east - ${360 * COORDINATE_SCALE})
    AND places.lat BETWEEN $south AND $north`;

function getBoundsParameters({ min, max }: Bounds): Record<string, number> {
  const { lat: north, lon: west } = unprojectPoint(min);
  const { lat: south } = unprojectPoint(max);
  return {
    $southBand: getLatitudeBand(south),
    $northBand: getLatitudeBand(north),
    $south: south * COORDINATE_SCALE,
    $north: north * COORDINATE_SCALE,
    $west: west * COORDINATE_SCALE,
    $east: (west + (max.x - min.x) * 360) * COORDINATE_SCALE,
  };
}

/** Matches the start of any word in a name or alias. A qualifier after a comma is ignored. */
export async function searchPlaces(database: MapDatabase, text: string): Promise<GazetteerPlace[]> {
  const key = toSearchKey(text.replace(/,.*/, ''));
  if (key === '' || key.length > MAX_SEARCH_KEY_LENGTH) return [];
  return database.getAllAsync<GazetteerPlace>(SEARCH_SQL, {
    $wholeName: `%|${key}|%`,
    $mainNamePrefix: `|${key}%`,
    $anyNamePrefix: `%|${key}%`,
    $wordPrefix: `% ${key}%`,
  });
}

/** `bounds` is in world coordinates. */
export function findLabeledPlaces(
  database: MapDatabase,
  bounds: Bounds,
  labelLevel: number,
): Promise<GazetteerPlace[]> {
  return database.getAllAsync(`${PLACES_IN_BOUNDS_SQL} AND label_level <= $labelLevel`, {
    ...getBoundsParameters(bounds),
    $labelLevel: labelLevel,
  });
}

/** `bounds` is in world coordinates. */
export function findTowns(database: MapDatabase, bounds: Bounds): Promise<GazetteerPlace[]> {
  return database.getAllAsync(
    `${PLACES_IN_BOUNDS_SQL} AND kind IN (${PLACE_KINDS.town}, ${PLACE_KINDS.capital})`,
    getBoundsParameters(bounds),
  );
}
