import { type Point, projectPosition } from '@seasick/core/geo';

import { TOUCH_SIZE } from '../../ui/theme';
import { type Camera, getScreenOffset, getWorldSizePt, unwrapX } from '../camera/camera';
import { listWorldCopies, type TileRange } from '../camera/tile-range';
import type { MapMarker } from '../overlays';

export interface PlacedMarker extends Point {
  marker: MapMarker;
}

/** Only one dot is drawn in each cell of this size, which bounds the view count of a long track. */
const DOT_CELL_SIZE_PT = 16;

/** The markers to draw in `range`, in drawing order: selected ones last. */
export function placeMarkers(markers: MapMarker[], range: TileRange): PlacedMarker[] {
  const cellCount = getWorldSizePt(range.level) / DOT_CELL_SIZE_PT;
  const dotsByCell = new Map<string, PlacedMarker>();
  const badges: PlacedMarker[] = [];
  const selected: PlacedMarker[] = [];
  for (const marker of markers) {
    for (const { x, y } of listWorldCopies(marker.position, range)) {
      const placed = { marker, x, y };
      if (marker.isSelected) selected.push(placed);
      else if (marker.label !== undefined) badges.push(placed);
      else dotsByCell.set(`${Math.floor(x * cellCount)}/${Math.floor(y * cellCount)}`, placed);
    }
  }
  return [...dotsByCell.values(), ...badges, ...selected];
}

/** The nearest pressable marker whose touch target holds `tapOffset`. */
export function findTappedMarker(
  markers: MapMarker[],
  camera: Camera,
  tapOffset: Point,
): MapMarker | undefined {
  function getTapDistancePt({ position }: MapMarker): number {
    const { x, y } = projectPosition(position);
    const offset = getScreenOffset(camera, { x: unwrapX(x, camera.x), y });
    return Math.hypot(offset.x - tapOffset.x, offset.y - tapOffset.y);
  }
  return markers
    .filter((marker) => marker.onPress && getTapDistancePt(marker) <= TOUCH_SIZE.min / 2)
    .sort((a, b) => getTapDistancePt(a) - getTapDistancePt(b))[0];
}
