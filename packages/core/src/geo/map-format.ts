// The contract between the map generator (tools/geo) and the app. Regenerate after any change.

export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

export const TILE_SIZE_PT = 256;
/** Geometry extends this far past a tile's edge, so that strokes along the cut are not visible. */
export const TILE_BUFFER_PT = 8;
export const TILE_LAYER_NAME = 'areas';
export const COUNTRY_LEVEL = 6;
export const MAX_ZOOM = 11;

/** Place coordinates are stored as integers, to about 11 m. */
export const COORDINATE_SCALE = 10_000;

/** Only capitals and towns name a position; the other kinds are for labels and search. */
export const PLACE_KINDS = { town: 0, district: 1, capital: 2, water: 3 } as const;
export type PlaceKind = (typeof PLACE_KINDS)[keyof typeof PLACE_KINDS];

export const LABEL_FONT_SIZE_PT = 13;
/** The labels of a level appear this much zoom before it. */
export const LABEL_ZOOM_LEAD = 0.15;

/** Unique across levels, and greater at each deeper level. */
export function getTileId({ level, column, row }: TileAddress): number {
  return 4 ** level + row * 2 ** level + column;
}

/** Places are clustered by (band, longitude), so a query reads only the bands it spans. */
export function getLatitudeBand(lat: number): number {
  return Math.floor(lat);
}
