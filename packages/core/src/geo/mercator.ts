import { clamp, toDegrees, toRadians } from '../numbers';
import { type Position, wrapLongitude } from '../position';

export interface Point {
  x: number;
  y: number;
}

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE_DEG = 85.051128;

/** Web Mercator world coordinates: (0, 0) is the north-west corner and (1, 1) the south-east. */
export function projectPosition({ lat, lon }: Position): Point {
  const latRad = toRadians(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

/** The inverse of `projectPosition`. `x` may lie in any copy of the world. */
export function unprojectPoint({ x, y }: Point): Position {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: toDegrees(latRad), lon: wrapLongitude((x - 0.5) * 360) };
}
