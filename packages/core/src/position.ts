import { roundTo } from './numbers';

/** WGS 84 decimal degrees; north and east are positive. */
export interface Position {
  lat: number;
  lon: number;
}

export interface Place {
  placeName: string | null;
  /** ISO 3166-1 alpha-2. */
  country: string | null;
}

export type Spot = Position & Place;

/** Wraps into [−180, 180). A longitude already in that range is returned bit for bit. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Rounds to 0.01° (about 1 km): all that leaves the phone, and the key of every forecast cache. */
export function roundPosition({ lat, lon }: Position): Position {
  const roundedLon = roundTo(wrapLongitude(lon), 2);
  return { lat: roundTo(lat, 2), lon: roundedLon === 180 ? -180 : roundedLon };
}

/** Positions with the same key share one forecast. */
export function getPositionKey(position: Position): string {
  const { lat, lon } = roundPosition(position);
  return `${lat},${lon}`;
}
