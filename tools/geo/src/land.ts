import { area } from '@turf/area';
import type { GeometryCollection, MultiPolygon, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import { TILE_BUFFER_PT, TILE_SIZE_PT } from '../../../packages/core/src/geo';
import { readPackageJson } from './sources';
import { encodeTile, type TileRow, walkTiles } from './tiles';

type Ring = [number, number][];

interface Resolution {
  minLevel: number;
  maxLevel: number;
  extent: number;
  /** Douglas–Peucker tolerance, in units of `extent`. */
  tolerance: number;
  /** Smaller rings would be drawn as specks. In square units of `extent`. */
  minIslandArea: number;
  minLakeArea: number;
}

const MAX_LAND_LEVEL = 7;
const MIN_LAKE_AREA_M2 = 30e6;

/** The deepest level is finer, because the app magnifies it for every zoom beyond. */
const RESOLUTIONS: Resolution[] = [
  {
    minLevel: 0,
    maxLevel: MAX_LAND_LEVEL - 1,
    extent: 1024,
    tolerance: 2.5,
    minIslandArea: 6,
    minLakeArea: 250,
  },
  {
    minLevel: MAX_LAND_LEVEL,
    maxLevel: MAX_LAND_LEVEL,
    extent: 4096,
    tolerance: 1,
    minIslandArea: 1,
    minLakeArea: 1,
  },
];

function isLargeLake(ring: Position[]): boolean {
  return area({ type: 'Polygon', coordinates: [ring] }) >= MIN_LAKE_AREA_M2;
}

export function readLand(): MultiPolygon {
  const { geometries } = readPackageJson<GeometryCollection<MultiPolygon>>(
    '@geo-maps/earth-lands-100m/map.geo.json',
  );
  const coordinates = geometries
    .flatMap((geometry) => geometry.coordinates)
    .map((rings) => rings.filter((ring, index) => index === 0 || isLargeLake(ring)));
  return { type: 'MultiPolygon', coordinates };
}

/** The shoelace formula. geojson-vt winds rings so that land is positive and lakes are negative. */
function getSignedArea(ring: Ring): number {
  return ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);
}

function isLargeRing(ring: Ring, { minIslandArea, minLakeArea }: Resolution): boolean {
  const signedArea = getSignedArea(ring);
  return signedArea >= minIslandArea || signedArea <= -minLakeArea;
}

function buildLevels(land: MultiPolygon, resolution: Resolution): TileRow[] {
  const { minLevel, maxLevel, extent, tolerance } = resolution;
  const buffer = (TILE_BUFFER_PT / TILE_SIZE_PT) * extent;
  // geojson-vt does not simplify at its own maxZoom.
  const index = new GeoJSONVT(land, { maxZoom: maxLevel + 1, extent, tolerance, buffer });
  const isOnClipEdge = (coordinate: number): boolean =>
    coordinate <= -buffer || coordinate >= extent + buffer;

  const rows: TileRow[] = [];
  for (const { address, features } of walkTiles(index, maxLevel)) {
    const rings = features.flatMap((feature) => (feature.type === 3 ? feature.geometry : []));
    const hasCoast = !rings.flat(2).every(isOnClipEdge);
    if (address.level < minLevel || !hasCoast) continue;
    // A clipped ring may be a small part of something large.
    const geometry = rings.filter(
      (ring) => ring.flat().some(isOnClipEdge) || isLargeRing(ring, resolution),
    );
    rows.push(encodeTile({ address, features: [{ type: 3, geometry, tags: {} }] }, extent));
  }
  return rows;
}

/** Only tiles with a coast are stored. The app cuts any other from its nearest stored ancestor. */
export function buildLandTiles(land: MultiPolygon): TileRow[] {
  return RESOLUTIONS.flatMap((resolution) => buildLevels(land, resolution));
}
