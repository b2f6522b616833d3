import { type Place, type Position, toRadians, wrapLongitude } from '@seasick/core';
import {
  COUNTRY_LEVEL,
  getTileId,
  type Point,
  projectPosition,
  type TileAddress,
  unprojectPoint,
} from '@seasick/core/geo';
import { LRUCache } from 'lru-cache';

import type { MapDatabase, OpenMapDatabase } from '../../services/map-database';
import { findTowns, type GazetteerPlace } from './gazetteer';
import { clipRing, containsPoint, type Ring } from './ring';
import { getAncestor, getTileAt, getTileBounds } from './tile-address';
import { readTileFeatures } from './vector-tile';

export interface PlaceLookup {
  lookup: (lat: number, lon: number) => Promise<Place>;
}

interface Territory {
  country: string;
  /** Land and territorial waters, in world coordinates. */
  rings: Ring[];
}

/** All that is needed to answer any lookup within one tile of `CELL_LEVEL`. */
interface Cell {
  territories: Territory[];
  towns: GazetteerPlace[];
}

/** 20 nautical miles, in degrees of latitude. */
const SEARCH_RADIUS_DEG = 20 / 60;
/** A cell is about 25 km wide at 50°N. */
const CELL_LEVEL = 10;
/** In cell widths. It keeps a position on the edge of a cell inside the clipped territory. */
const CLIP_MARGIN = 0.01;
const CACHED_CELL_COUNT = 200;

async function readTerritories(database: MapDatabase, cell: TileAddress): Promise<Territory[]> {
  const tile = getAncestor(cell, COUNTRY_LEVEL);
  const features = await readTileFeatures(database, 'country_tiles', getTileId(tile));
  return features.map((feature) => {
    const toWorldPoint = ({ x, y }: Point): Point => ({
      x: (tile.column + x / feature.extent) / 2 ** tile.level,
      y: (tile.row + y / feature.extent) / 2 ** tile.level,
    });
    return {
      country: String(feature.properties.country),
      rings: feature
        .loadGeometry()
        .map((ring) => clipRing(ring.map(toWorldPoint), getTileBounds(cell, CLIP_MARGIN))),
    };
  });
}

async function readCell(database: MapDatabase, cell: TileAddress): Promise<Cell> {
  const { lat } = unprojectPoint(getTileBounds(cell, 0).min);
  const cellSizeDeg = (360 / 2 ** CELL_LEVEL) * Math.cos(toRadians(lat));
  // The extra 10% covers the change of Mercator's scale across the radius.
  const margin = (1.1 * SEARCH_RADIUS_DEG) / cellSizeDeg;
  return {
    territories: await readTerritories(database, cell),
    towns: await findTowns(database, getTileBounds(cell, margin)),
  };
}

/** Distances are equirectangular, which is accurate enough within the search radius. */
function findNearestTown(towns: GazetteerPlace[], { lat, lon }: Position): GazetteerPlace | null {
  const cosLat = Math.cos(toRadians(lat));
  let nearestTown: GazetteerPlace | null = null;
  let minSquaredDistance = SEARCH_RADIUS_DEG ** 2;
  for (const town of towns) {
    const squaredDistance = (town.lat - lat) ** 2 + (wrapLongitude(town.lon - lon) * cosLat) ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearestTown = town;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearestTown;
}

export function createPlaceLookup(openMapDatabase: OpenMapDatabase): PlaceLookup {
  const cells = new LRUCache<number, Cell>({ max: CACHED_CELL_COUNT });
  return {
    async lookup(lat, lon) {
      const point = projectPosition({ lat, lon: wrapLongitude(lon) });
      const address = getTileAt(point, CELL_LEVEL);
      const cellId = getTileId(address);
      const cell = cells.get(cellId) ?? (await readCell(await openMapDatabase(), address));
      cells.set(cellId, cell);

      // Territories are stored smallest first, so Åland is found before Finland.
      const country = cell.territories.find(({ rings }) => containsPoint(rings, point))?.country;
      const towns = country ? cell.towns.filter((town) => town.country === country) : cell.towns;
      const town = findNearestTown(towns, { lat, lon });
      return { placeName: town?.name ?? null, country: country ?? town?.country ?? null };
    },
  };
}
