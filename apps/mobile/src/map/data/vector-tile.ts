import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { TILE_LAYER_NAME } from '@seasick/core/geo';
import { PbfReader } from 'pbf';

import type { MapDatabase } from '../../services/map-database';

/** The features of a tile in stored order; none if the tile is not stored. */
export async function readTileFeatures(
  database: MapDatabase,
  table: 'land_tiles' | 'country_tiles',
  tileId: number,
): Promise<VectorTileFeature[]> {
  const [row] = await database.getAllAsync<{ data: Uint8Array }>(
    `SELECT data FROM ${table} WHERE id = ?`,
    [tileId],
  );
  const layer = row && new VectorTile(new PbfReader(row.data)).layers[TILE_LAYER_NAME];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}
