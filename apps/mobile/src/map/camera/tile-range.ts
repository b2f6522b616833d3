import type { Position } from '@seasick/core';
import { LABEL_ZOOM_LEAD, type Point, projectPosition, type TileAddress } from '@seasick/core/geo';

import type { Bounds } from '../data/ring';
import { type Camera, getWorldPoint, type Size } from './camera';

/** Inclusive. Columns are not wrapped: they continue into neighboring copies of the world. */
export interface TileRange {
  level: number;
  labelLevel: number;
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

/** Tiles and labels this close to the viewport are loaded before they scroll into view. */
const PREFETCH_MARGIN_PT = 64;

export function getTileRange(camera: Camera, { width, height }: Size): TileRange {
  'worklet';
  const level = Math.round(camera.zoom);
  const tileCount = 2 ** level;
  const corner = { x: width / 2 + PREFETCH_MARGIN_PT, y: height / 2 + PREFETCH_MARGIN_PT };
  const min = getWorldPoint(camera, { x: -corner.x, y: -corner.y });
  const max = getWorldPoint(camera, corner);
  return {
    level,
    labelLevel: Math.floor(camera.zoom + LABEL_ZOOM_LEAD),
    minColumn: Math.floor(min.x * tileCount),
    maxColumn: Math.floor(max.x * tileCount),
    minRow: Math.max(Math.floor(min.y * tileCount), 0),
    maxRow: Math.min(Math.floor(max.y * tileCount), tileCount - 1),
  };
}

/** In world coordinates. */
export function getRangeBounds(range: TileRange): Bounds {
  const tileCount = 2 ** range.level;
  return {
    min: { x: range.minColumn / tileCount, y: range.minRow / tileCount },
    max: { x: (range.maxColumn + 1) / tileCount, y: (range.maxRow + 1) / tileCount },
  };
}

/** The integers from `min` to `max` inclusive; the limits need not be integers. */
export function listIntegers(min: number, max: number): number[] {
  const first = Math.ceil(min);
  return Array.from({ length: Math.floor(max) - first + 1 }, (_, index) => first + index);
}

/** Nearest to the center first. */
export function listTiles({
  level,
  minColumn,
  maxColumn,
  minRow,
  maxRow,
}: TileRange): TileAddress[] {
  const getCenterDistance = ({ column, row }: TileAddress): number =>
    Math.hypot(column - (minColumn + maxColumn) / 2, row - (minRow + maxRow) / 2);
  return listIntegers(minRow, maxRow)
    .flatMap((row) => listIntegers(minColumn, maxColumn).map((column) => ({ level, column, row })))
    .sort((a, b) => getCenterDistance(a) - getCenterDistance(b));
}

export function getTileKey({ level, column, row }: TileAddress): string {
  return `${level}/${column}/${row}`;
}

/** Where `position` appears in `range`: nowhere, once, or twice when the range spans the world. */
export function listWorldCopies(position: Position, range: TileRange): Point[] {
  const { x, y } = projectPosition(position);
  const { min, max } = getRangeBounds(range);
  if (y < min.y || y > max.y) return [];
  return listIntegers(min.x - x, max.x - x).map((worldIndex) => ({ x: x + worldIndex, y }));
}
