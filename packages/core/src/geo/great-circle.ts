import LatLon from 'geodesy/latlon-spherical.js';

import type { Position } from '../position';

/** Below this distance two positions count as coincident: the course between them is undefined. */
const COINCIDENT_DISTANCE_M = 0.001;

function toLatLon({ lat, lon }: Position): LatLon {
  return new LatLon(lat, lon);
}

export function getDistanceM(from: Position, to: Position): number {
  return toLatLon(from).distanceTo(toLatLon(to));
}

/** Initial true course of the great circle, in [0, 360); 0 for coincident positions. */
export function getBearingDeg(from: Position, to: Position): number {
  if (getDistanceM(from, to) < COINCIDENT_DISTANCE_M) return 0;
  return toLatLon(from).initialBearingTo(toLatLon(to));
}

/** The position on the great circle at `fraction`, where 0 is `from` and 1 is `to`. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  const { lat, lon } =
    getDistanceM(from, to) < COINCIDENT_DISTANCE_M
      ? from
      : toLatLon(from).intermediatePointTo(toLatLon(to), fraction);
  return { lat, lon };
}
