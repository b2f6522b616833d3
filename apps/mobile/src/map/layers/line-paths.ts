import {
  getDistanceM,
  interpolatePosition,
  type Point,
  TILE_BUFFER_PT,
  TILE_SIZE_PT,
  type TileAddress,
} from '@seasick/core/geo';

import { projectTrack } from '../camera/fit-camera';
import { listIntegers } from '../camera/tile-range';
import { PATH_UNITS_PER_PT } from '../data/land-tiles';
import { type Bounds, getBounds } from '../data/ring';
import { getTileBounds } from '../data/tile-address';
import type { MapLine } from '../overlays';

/** A straight part of a line, in world coordinates. */
export interface Segment {
  from: Point;
  to: Point;
  bounds: Bounds;
  color: MapLine['color'];
}

/** Over this distance a great circle is close enough to a straight line on the map. */
const MAX_SEGMENT_LENGTH_M = 50_000;

export function splitLine({ from, to, color }: MapLine): Segment[] {
  const segmentCount = Math.max(Math.ceil(getDistanceM(from, to) / MAX_SEGMENT_LENGTH_M), 1);
  const points = projectTrack(
    listIntegers(0, segmentCount).map((index) =>
      interpolatePosition(from, to, index / segmentCount),
    ),
  );
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    return end ? { from: start, to: end, bounds: getBounds([start, end]), color } : [];
  });
}

/** SVG path data, by color, for the segments that touch a tile. */
export function getLinePaths(
  segments: Segment[],
  { level, column, row }: TileAddress,
): Map<MapLine['color'], string> {
  const tileCount = 2 ** level;
  const { min, max } = getTileBounds({ level, column, row }, TILE_BUFFER_PT / TILE_SIZE_PT);
  const formatPoint = ({ x, y }: Point, worldIndex: number): string =>
    [(x + worldIndex) * tileCount - column, y * tileCount - row]
      .map((fraction) => Math.round(fraction * TILE_SIZE_PT * PATH_UNITS_PER_PT))
      .join(' ');

  const paths = new Map<MapLine['color'], string>();
  const pathEnds = new Map<MapLine['color'], string>();
  for (const { from, to, bounds, color } of segments) {
    if (bounds.max.y < min.y || bounds.min.y > max.y) continue;
    for (const worldIndex of listIntegers(min.x - bounds.max.x, max.x - bounds.min.x)) {
      const start = formatPoint(from, worldIndex);
      const end = formatPoint(to, worldIndex);
      // A move restarts the dash pattern, which would make a run of short segments look solid.
      const move = pathEnds.get(color) === start ? '' : `M${start}`;
      paths.set(color, `${paths.get(color) ?? ''}${move}L${end}`);
      pathEnds.set(color, end);
    }
  }
  return paths;
}
