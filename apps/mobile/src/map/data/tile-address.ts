import type { Point, TileAddress } from '@seasick/core/geo';

import type { Bounds } from './ring';

export function getTileAt({ x, y }: Point, level: number): TileAddress {
  return { level, column: Math.floor(x * 2 ** level), row: Math.floor(y * 2 ** level) };
}

export function getAncestor(
  { level, column, row }: TileAddress,
  ancestorLevel: number,
): TileAddress {
  return getTileAt({ x: column / 2 ** level, y: row / 2 ** level }, ancestorLevel);
}

/** In world coordinates, extended on each side by `margin` tile widths. */
export function getTileBounds({ level, column, row }: TileAddress, margin: number): Bounds {
  const tileCount = 2 ** level;
  return {
    min: { x: (column - margin) / tileCount, y: (row - margin) / tileCount },
    max: { x: (column + 1 + margin) / tileCount, y: (row + 1 + margin) / tileCount },
  };
}
