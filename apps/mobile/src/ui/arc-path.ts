import { toRadians } from '@seasick/core';
import { arc } from 'd3-shape';

/** The SVG path of a ring segment around the origin. Angles run clockwise from the top. */
export function createArcPath(
  radii: { innerRadius: number; outerRadius: number },
  startDeg: number,
  endDeg: number,
): string {
  return arc()({ ...radii, startAngle: toRadians(startDeg), endAngle: toRadians(endDeg) }) ?? '';
}
