import {
  type Boat,
  MAX_SCORE,
  predictComfort,
  type Sea,
  toRadians,
  type Verdict,
} from '@seasick/core';
import { type Course, HEADING_STEP_DEG, rateCourse } from '@seasick/core/planning';
import { lineRadial } from 'd3-shape';

import { groupRuns } from '../group-runs';

export const DIAL_RADII = { hub: 34, smoothest: 58, roughest: 100 };

type Band = Verdict | 'hazard';

export function rateAllHeadings(sea: Sea, boat: Boat): Course[] {
  return Array.from({ length: 360 / HEADING_STEP_DEG }, (_, index) =>
    rateCourse(sea, { ...boat, headingDeg: index * HEADING_STEP_DEG }),
  );
}

/** One shape for each run of neighbouring headings in the same band. */
export function createDialSectors(sea: Sea, courses: Course[]): { band: Band; path: string }[] {
  // Starting at a change of band keeps a sector that spans north in one piece.
  const bands = courses.map(getBand);
  const startIndex = Math.max(
    0,
    bands.findIndex((band) => band !== bands.at(-1)),
  );
  const orderedCourses = [...courses.slice(startIndex), ...courses.slice(0, startIndex)];

  return groupRuns(orderedCourses, getBand).map(({ key, first, items }) => {
    // Each heading owns half a step on either side.
    const rim = Array.from({ length: items.length + 1 }, (_, index): [number, number] => {
      const headingDeg = first.boat.headingDeg + (index - 0.5) * HEADING_STEP_DEG;
      return [
        toRadians(headingDeg),
        getRadius(predictComfort(sea, { ...first.boat, headingDeg }).score),
      ];
    });
    const isFullCircle = items.length === courses.length;
    return { band: key, path: `${lineRadial()(rim)}${isFullCircle ? '' : 'L0,0'}Z` };
  });
}

function getBand({ comfort, hazards }: Course): Band {
  return hazards.length > 0 ? 'hazard' : comfort.verdict;
}

function getRadius(score: number): number {
  return DIAL_RADII.roughest - (score / MAX_SCORE) * (DIAL_RADII.roughest - DIAL_RADII.smoothest);
}
