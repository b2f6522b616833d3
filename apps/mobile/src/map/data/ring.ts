import type { Point } from '@seasick/core/geo';

/** A polygon's outline. The last point connects to the first. */
export type Ring = Point[];

export interface Bounds {
  min: Point;
  max: Point;
}

export function getBounds(points: Point[]): Bounds {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return { min, max };
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return a.min.x <= b.max.x && b.min.x <= a.max.x && a.min.y <= b.max.y && b.min.y <= a.max.y;
}

/** Where the line through `from` and `to` has the coordinate `value` on `axis`. */
function getCrossing(from: Point, to: Point, axis: keyof Point, value: number): Point {
  const fraction = (value - from[axis]) / (to[axis] - from[axis]);
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function forEachEdge(ring: Ring, visitEdge: (from: Point, to: Point) => void): void {
  let from = ring.at(-1);
  if (!from) return;
  for (const to of ring) {
    visitEdge(from, to);
    from = to;
  }
}

/** Even-odd ray casting, so a point in a hole is outside. */
export function containsPoint(rings: Ring[], { x, y }: Point): boolean {
  let crossingCount = 0;
  for (const ring of rings) {
    forEachEdge(ring, (from, to) => {
      const spansRay = Math.min(from.y, to.y) <= y && y < Math.max(from.y, to.y);
      if (spansRay && getCrossing(from, to, 'y', y).x > x) crossingCount++;
    });
  }
  return crossingCount % 2 === 1;
}

/** Keeps the part above `limit` on `axis` if `side` is 1, and the part below if it is −1. */
function clipToHalfPlane(ring: Ring, axis: keyof Point, limit: number, side: 1 | -1): Ring {
  const clipped: Ring = [];
  forEachEdge(ring, (from, to) => {
    const isFromInside = (from[axis] - limit) * side >= 0;
    const isToInside = (to[axis] - limit) * side >= 0;
    if (isFromInside !== isToInside) clipped.push(getCrossing(from, to, axis, limit));
    if (isToInside) clipped.push(to);
  });
  return clipped;
}

/** Sutherland–Hodgman clipping. */
export function clipRing(ring: Ring, { min, max }: Bounds): Ring {
  const column = clipToHalfPlane(clipToHalfPlane(ring, 'x', min.x, 1), 'x', max.x, -1);
  return clipToHalfPlane(clipToHalfPlane(column, 'y', min.y, 1), 'y', max.y, -1);
}
