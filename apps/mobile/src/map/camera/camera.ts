import { MAX_ZOOM, type Point, TILE_SIZE_PT } from '@seasick/core/geo';

// These functions run on the UI thread, where only other worklets can be called. A worklet is not
// hoisted, so each is declared before its callers.

/** The world point at the center of the viewport. `x` is not wrapped, so panning has no seam. */
export type Camera = { x: number; y: number; zoom: number };

export interface Size {
  width: number;
  height: number;
}

export function getWorldSizePt(zoom: number): number {
  'worklet';
  return TILE_SIZE_PT * 2 ** zoom;
}

/** The copy of the world coordinate `x` that is nearest to `referenceX`. */
export function unwrapX(x: number, referenceX: number): number {
  'worklet';
  return x + Math.round(referenceX - x);
}

/** At the lowest zoom, one copy of the world covers the viewport. */
function constrainZoom(zoom: number, { width, height }: Size): number {
  'worklet';
  const minZoom = Math.log2(Math.max(width, height, TILE_SIZE_PT) / TILE_SIZE_PT);
  return Math.min(Math.max(zoom, minZoom), MAX_ZOOM);
}

export function constrainCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const zoom = constrainZoom(camera.zoom, size);
  const halfHeight = size.height / 2 / getWorldSizePt(zoom);
  return { x: camera.x, y: Math.min(Math.max(camera.y, halfHeight), 1 - halfHeight), zoom };
}

/** `offset` is in points from the center of the viewport. */
export function getWorldPoint(camera: Camera, offset: Point): Point {
  'worklet';
  const worldSizePt = getWorldSizePt(camera.zoom);
  return { x: camera.x + offset.x / worldSizePt, y: camera.y + offset.y / worldSizePt };
}

/** The inverse of `getWorldPoint`. */
export function getScreenOffset(camera: Camera, point: Point): Point {
  'worklet';
  const worldSizePt = getWorldSizePt(camera.zoom);
  return { x: (point.x - camera.x) * worldSizePt, y: (point.y - camera.y) * worldSizePt };
}

/** Moves the map with a finger that has moved by `translation` points. */
export function panCamera(camera: Camera, translation: Point, size: Size): Camera {
  'worklet';
  const { x, y } = getWorldPoint(camera, { x: -translation.x, y: -translation.y });
  return constrainCamera({ x, y, zoom: camera.zoom }, size);
}

/** Keeps the world point at `focusOffset` fixed on the screen. */
export function zoomCamera(
  camera: Camera,
  requestedZoom: number,
  focusOffset: Point,
  size: Size,
): Camera {
  'worklet';
  const { x, y } = getWorldPoint(camera, focusOffset);
  return panCamera({ x, y, zoom: constrainZoom(requestedZoom, size) }, focusOffset, size);
}
