import { getTileId, TILE_BUFFER_PT, TILE_SIZE_PT, type TileAddress } from '@seasick/core/geo';
import { LRUCache } from 'lru-cache';

import type { MapDatabase } from '../../services/map-database';
import { type Bounds, clipRing, getBounds, hasOverlap, type Ring } from './ring';
import { getAncestor } from './tile-address';
import { readTileFeatures } from './vector-tile';

/** Paths use whole quarter-points, which are faster to format and parse than decimals. */
export const PATH_UNITS_PER_PT = 4;

const CACHED_TILE_COUNT = 12;
const CACHED_PATH_CHARACTERS = 2_000_000;

interface DecodedTile {
  extent: number;
  outlines: { ring: Ring; bounds: Bounds }[];
}

// The database never changes, so all maps share these caches, which are keyed by tile id.
let storedTileIds: Set<number> | undefined;
const decodedTiles = new LRUCache<number, DecodedTile>({ max: CACHED_TILE_COUNT });
const paths = new LRUCache<number, string>({
  max: 500,
  maxSize: CACHED_PATH_CHARACTERS,
  sizeCalculation: (path) => Math.max(path.length, 1),
});

/** Open sea, solid land and the deepest levels are not stored; the root always is. */
async function findStoredAncestor(
  database: MapDatabase,
  address: TileAddress,
): Promise<TileAddress> {
  if (!storedTileIds) {
    // One JSON value crosses from SQLite much faster than thousands of rows.
    const [row] = await database.getAllAsync<{ ids: string }>(
      'SELECT json_group_array(id) AS ids FROM land_tiles',
      [],
    );
    storedTileIds = new Set<number>(row && JSON.parse(row.ids));
  }
  let ancestor = address;
  while (ancestor.level > 0 && !storedTileIds.has(getTileId(ancestor))) {
    ancestor = getAncestor(ancestor, ancestor.level - 1);
  }
  return ancestor;
}

async function decodeTile(database: MapDatabase, tileId: number): Promise<DecodedTile> {
  const cachedTile = decodedTiles.get(tileId);
  if (cachedTile) return cachedTile;

  const [land] = await readTileFeatures(database, 'land_tiles', tileId);
  if (!land) throw new Error('A stored land tile has no feature');
  const outlines = land.loadGeometry().map((ring) => ({ ring, bounds: getBounds(ring) }));
  const tile = { extent: land.extent, outlines };
  decodedTiles.set(tileId, tile);
  return tile;
}

function cutPath(source: DecodedTile, sourceLevel: number, address: TileAddress): string {
  const tilesPerSource = 2 ** (address.level - sourceLevel);
  const size = source.extent / tilesPerSource;
  const left = (address.column % tilesPerSource) * size;
  const top = (address.row % tilesPerSource) * size;
  const buffer = (size * TILE_BUFFER_PT) / TILE_SIZE_PT;
  const clipBounds = {
    min: { x: left - buffer, y: top - buffer },
    max: { x: left + size + buffer, y: top + size + buffer },
  };
  const scale = (TILE_SIZE_PT * PATH_UNITS_PER_PT) / size;
  const formatRing = (ring: Ring): string =>
    ring
      .map(({ x, y }) => `${Math.round((x - left) * scale)} ${Math.round((y - top) * scale)}`)
      .join('L');

  return source.outlines
    .filter(({ bounds }) => hasOverlap(bounds, clipBounds))
    .map(({ ring }) => (tilesPerSource === 1 ? ring : clipRing(ring, clipBounds)))
    .filter((ring) => ring.length > 2)
    .map((ring) => `M${formatRing(ring)}Z`)
    .join('');
}

/** The land in a tile as SVG path data; empty for open sea. `column` may be in any world copy. */
export async function loadLandPath(
  database: MapDatabase,
  { level, column, row }: TileAddress,
): Promise<string> {
  const columnCount = 2 ** level;
  const address = { level, row, column: column - columnCount * Math.floor(column / columnCount) };
  const cachedPath = paths.get(getTileId(address));
  if (cachedPath !== undefined) return cachedPath;

  const source = await findStoredAncestor(database, address);
  const path = cutPath(await decodeTile(database, getTileId(source)), source.level, address);
  paths.set(getTileId(address), path);
  return path;
}
