import type { Position } from '@seasick/core';
import { type Point, projectPosition } from '@seasick/core/geo';

import { getBounds } from '../data/ring';
import { type Camera, constrainCamera, getWorldSizePt, type Size, unwrapX } from './camera';

/** Shows a harbor with its approaches. */
export const HARBOR_ZOOM = 10;
/** The share of the viewport that fitted positions span; the rest is for markers and controls. */
const FIT_FRACTION = 0.6;

/** Projects each position to the world copy nearest its predecessor, so no leg circles the globe. */
export function projectTrack(positions: Position[]): Point[] {
  const points: Point[] = [];
  for (const { x, y } of positions.map(projectPosition)) {
    points.push({ x: unwrapX(x, points.at(-1)?.x ?? x), y });
  }
  return points;
}

/** `positions` must not be empty. */
export function fitCamera(positions: Position[], size: Size): Camera {
  const { min, max } = getBounds(projectTrack(positions));
  const worldSizePt =
    FIT_FRACTION * Math.min(size.width / (max.x - min.x), size.height / (max.y - min.y));
  const zoom = Math.min(Math.log2(worldSizePt / getWorldSizePt(0)), HARBOR_ZOOM);
  return constrainCamera({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2, zoom }, size);
}
