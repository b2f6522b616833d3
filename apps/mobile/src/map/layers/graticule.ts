import { wrapLongitude } from '@seasick/core';
import { formatCoordinate, type Point, projectPosition, unprojectPoint } from '@seasick/core/geo';

import { getWorldSizePt } from '../camera/camera';
import { getRangeBounds, listIntegers, type TileRange } from '../camera/tile-range';

export interface GridLine {
  /** A meridian has a fixed `x`, and a parallel a fixed `y`. */
  axis: keyof Point;
  worldCoordinate: number;
  label: string;
}

const STEPS_DEG = [1 / 12, 1 / 6, 1 / 4, 1 / 2, 1, 2, 5, 10, 15, 30];
const MAX_STEP_DEG = 60;
const MIN_SPACING_PT = 140;

/** `50°30.0′N` becomes `50°30′N`, `001°00.0′W` becomes `1°W`, and the equator `0°`. */
function shortenLabel(label: string): string {
  return label
    .replace(/^0+(?=\d)/, '')
    .replace('.0′', '′')
    .replace('00′', '')
    .replace(/^(0°|180°)[NEW]$/, '$1');
}

export function listGridLines(range: TileRange): GridLine[] {
  const { min, max } = getRangeBounds(range);
  const minStepDeg = (360 * MIN_SPACING_PT) / getWorldSizePt(range.level);
  const stepDeg = STEPS_DEG.find((step) => step >= minStepDeg) ?? MAX_STEP_DEG;
  const listSteps = (minDeg: number, maxDeg: number): number[] =>
    listIntegers(minDeg / stepDeg, maxDeg / stepDeg).map((index) => index * stepDeg);

  const meridians = listSteps(min.x * 360 - 180, max.x * 360 - 180).map((lon): GridLine => ({
    axis: 'x',
    worldCoordinate: projectPosition({ lat: 0, lon }).x,
    label: shortenLabel(formatCoordinate(wrapLongitude(lon), 'lon')),
  }));
  const parallels = listSteps(unprojectPoint(max).lat, unprojectPoint(min).lat).map(
    (lat): GridLine => ({
      axis: 'y',
      worldCoordinate: projectPosition({ lat, lon: 0 }).y,
      label: shortenLabel(formatCoordinate(lat, 'lat')),
    }),
  );
  return [...meridians, ...parallels];
}
