import { METERS_PER_NAUTICAL_MILE } from '@seasick/core';

import { type Camera, getWorldSizePt } from '../camera/camera';

const EQUATOR_LENGTH_NM = 40_075_017 / METERS_PER_NAUTICAL_MILE;

/** The longest distance of the 1, 2, 5 series that fits in `maxWidthPt` at the map's center. */
export function getScale(
  camera: Camera,
  maxWidthPt: number,
): { distanceNm: number; widthPt: number } {
  'worklet';
  const cosLatitude = 1 / Math.cosh((0.5 - camera.y) * 2 * Math.PI);
  const nmPerPt = (EQUATOR_LENGTH_NM * cosLatitude) / getWorldSizePt(camera.zoom);
  const maxDistanceNm = nmPerPt * maxWidthPt;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceNm));
  const multiple = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceNm) ?? 1;
  const distanceNm = multiple * magnitude;
  return { distanceNm, widthPt: distanceNm / nmPerPt };
}
