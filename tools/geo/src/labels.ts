import RBush, { type BBox } from 'rbush';

import {
  LABEL_FONT_SIZE_PT,
  LABEL_ZOOM_LEAD,
  MAX_ZOOM,
  PLACE_KINDS,
  projectPosition,
  TILE_SIZE_PT,
} from '../../../packages/core/src/geo';
import type { Place } from './places';

/** Upper estimates of the mean character width. Water names are letter-spaced. */
const CHARACTER_WIDTH_PT = 0.58 * LABEL_FONT_SIZE_PT;
const WATER_CHARACTER_WIDTH_PT = 0.64 * LABEL_FONT_SIZE_PT;
const PADDING_PT = 4;

/** The box of a label centered above its dot, in a world that is `worldSizePt` wide. */
function getLabelBox(place: Place, worldSizePt: number): BBox {
  const { x, y } = projectPosition(place);
  const characterWidthPt =
    place.kind === PLACE_KINDS.water ? WATER_CHARACTER_WIDTH_PT : CHARACTER_WIDTH_PT;
  const halfWidthPt = (place.name.length * characterWidthPt) / 2 + PADDING_PT;
  return {
    minX: x * worldSizePt - halfWidthPt,
    maxX: x * worldSizePt + halfWidthPt,
    minY: y * worldSizePt - 1.5 * LABEL_FONT_SIZE_PT - PADDING_PT,
    maxY: y * worldSizePt + PADDING_PT,
  };
}

/**
 * Finds the first level at which each label overlaps no label placed before it, so that the app
 * needs no collision detection and labels stay stable while panning. `places` is in rank order.
 */
export function assignLabelLevels(places: Place[]): Map<Place, number> {
  const labelLevels = new Map<Place, number>();
  for (let level = 0; level <= MAX_ZOOM; level++) {
    // Labels are closest at the zoom where they first appear.
    const worldSizePt = TILE_SIZE_PT * 2 ** (level - LABEL_ZOOM_LEAD);
    const occupied = new RBush<BBox>();
    occupied.load([...labelLevels.keys()].map((place) => getLabelBox(place, worldSizePt)));

    for (const place of places) {
      if (labelLevels.has(place) || level < place.minLabelLevel) continue;
      const box = getLabelBox(place, worldSizePt);
      const hasCollision = [0, -worldSizePt, worldSizePt].some((offset) =>
        occupied.collides({ ...box, minX: box.minX + offset, maxX: box.maxX + offset }),
      );
      if (hasCollision) {
        // Reserving its dot stops a lesser neighbor from taking its space at every deeper level.
        occupied.insert(getLabelBox({ ...place, name: '' }, worldSizePt));
      } else {
        occupied.insert(box);
        labelLevels.set(place, level);
      }
    }
  }
  return labelLevels;
}
