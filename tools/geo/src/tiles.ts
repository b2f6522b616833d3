import type GeoJSONVT from 'geojson-vt';
import type { LegacyFeature } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import { getTileId, TILE_LAYER_NAME, type TileAddress } from '../../../packages/core/src/geo';

export interface Tile {
  address: TileAddress;
  features: LegacyFeature[];
}

export type TileRow = [id: number, data: Uint8Array];

/** Yields the tile at `address` and all its descendants that hold geometry, depth first. */
export function* walkTiles(
  index: GeoJSONVT,
  maxLevel: number,
  address: TileAddress = { level: 0, column: 0, row: 0 },
): Generator<Tile> {
  const { level, column, row } = address;
  const tile = index.getTile(level, column, row);
  if (!tile) return;
  yield { address, features: tile.features };
  if (level === maxLevel) return;
  for (const childRow of [2 * row, 2 * row + 1]) {
    for (const childColumn of [2 * column, 2 * column + 1]) {
      yield* walkTiles(index, maxLevel, { level: level + 1, column: childColumn, row: childRow });
    }
  }
}

export function encodeTile({ address, features }: Tile, extent: number): TileRow {
  const data = fromGeojsonVt({ [TILE_LAYER_NAME]: { features } }, { version: 2, extent });
  return [getTileId(address), data];
}
