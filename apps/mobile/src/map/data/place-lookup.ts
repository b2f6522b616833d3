import { type Place, type Position, toRadians, wrapLongitude } from '@seasick/core';
import {
  COORDINATE_SCALE,
  COUNTRY_LEVEL,
  getLatitudeBand,
  getTileId,
  PLACE_KINDS,
  projectPosition,
} from '@seasick/core/geo';

import type { MapDatabase, OpenMapDatabase } from '../../services/map-database';
import { containsPoint } from './ring';
import { readTileFeatures } from './vector-tile';

export interface PlaceLookup {
  lookup: (lat: number, lon: number) => Promise<Place>;
}

/** 20 nautical miles, in degrees of latitude. */
const SEARCH_RADIUS_DEG = 20 / 60;

// Distances are equirectangular, which is accurate enough within the radius. The cross join makes
// one range scan on each side of longitude 180.
const NEAREST_TOWN_SQL = `
  SELECT name AS placeName, country,
    (lat - $lat) * (lat - $lat) +
      (lon - center_lon) * (lon - center_lon) * $cosLat * $cosLat AS squared_distance
  FROM (SELECT $lon AS center_lon UNION ALL SELECT $otherLon) CROSS JOIN places
  WHERE band IN ($southBand, $northBand)
    AND lon BETWEEN center_lon - $radius / $cosLat AND center_lon + $radius / $cosLat
    AND squared_distance <= $radius * $radius
    AND kind IN (${PLACE_KINDS.town}, ${PLACE_KINDS.capital})
    AND ($country IS NULL OR country = $country)
  ORDER BY squared_distance LIMIT 1`;

/** The country whose land or territorial waters hold `position`. */
async function findCountry(database: MapDatabase, position: Position): Promise<string | null> {
  const { x, y } = projectPosition(position);
  const tileX = x * 2 ** COUNTRY_LEVEL;
  const tileY = y * 2 ** COUNTRY_LEVEL;
  const address = { level: COUNTRY_LEVEL, column: Math.floor(tileX), row: Math.floor(tileY) };
  const territories = await readTileFeatures(database, 'country_tiles', getTileId(address));
  // Territories are stored smallest first, so Åland wins over Finland.
  const match = territories.find((territory) =>
    containsPoint(territory.loadGeometry(), {
      x: (tileX % 1) * territory.extent,
      y: (tileY % 1) * territory.extent,
    }),
  );
  return match ? String(match.properties.country) : null;
}

/** With a null `country`, towns of any country match. */
async function findNearestTown(
  database: MapDatabase,
  { lat, lon }: Position,
  country: string | null,
): Promise<Place | undefined> {
  const lonAcrossAntimeridian = lon < 0 ? lon + 360 : lon - 360;
  const [town] = await database.getAllAsync<Place>(NEAREST_TOWN_SQL, {
    $lat: lat * COORDINATE_SCALE,
    $lon: lon * COORDINATE_SCALE,
    $otherLon: lonAcrossAntimeridian * COORDINATE_SCALE,
    $cosLat: Math.cos(toRadians(lat)),
    $radius: SEARCH_RADIUS_DEG * COORDINATE_SCALE,
    $southBand: getLatitudeBand(lat - SEARCH_RADIUS_DEG),
    $northBand: getLatitudeBand(lat + SEARCH_RADIUS_DEG),
    $country: country,
  });
  return town;
}

export function createPlaceLookup(openMapDatabase: OpenMapDatabase): PlaceLookup {
  return {
    async lookup(lat, lon) {
      const database = await openMapDatabase();
      const position = { lat, lon: wrapLongitude(lon) };
      const country = await findCountry(database, position);
      const town = await findNearestTown(database, position, country);
      return { placeName: town?.placeName ?? null, country: town?.country ?? country };
    },
  };
}
