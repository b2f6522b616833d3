import { HOUR_MS, MAX_SCORE, type Verdict } from '@seasick/core';
import type { Rating } from '@seasick/core/planning';

import { groupRuns } from '../group-runs';

/** The drawing's own units. It is stretched to the width that it gets. */
export const BARS_SIZE = { width: 216, height: 50 };
const BAR_HEIGHTS = { smoothest: 7, roughest: 38, unknown: 24 };
/** A hazard gets at least this height, because the score can be high in a dangerous sea. */
const MIN_HAZARD_HEIGHT = 16;
/** The night shading shows above and below even the tallest bar. */
const BASELINE_Y = BARS_SIZE.height - 5;

export type BarKind = Verdict | 'hazard' | 'unknown';

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

interface BarShapes {
  nightPath: string;
  /** One path for each kind of bar. Neighbouring hours of one kind form a single stepped shape. */
  barPaths: Map<BarKind, string>;
}

export function createBarShapes(ratings: Rating[], { startMs, endMs }: TimeSpan): BarShapes {
  const getX = (timeMs: number): number =>
    (BARS_SIZE.width * (timeMs - startMs)) / (endMs - startMs);
  const hourWidth = getX(startMs + HOUR_MS);
  const barPaths = new Map<BarKind, string>();
  let nightPath = '';

  for (const block of splitAtGaps(ratings)) {
    for (const { key, first, items } of groupRuns(block, getBarKind)) {
      const steps = items
        .map((rating) => `V${BASELINE_Y - getBarHeight(rating)}h${hourWidth}`)
        .join('');
      barPaths.set(
        key,
        `${barPaths.get(key) ?? ''}M${getX(first.timeMs)} ${BASELINE_Y}${steps}V${BASELINE_Y}z`,
      );
    }
    for (const { key: isNight, first, items } of groupRuns(block, startsAtNight)) {
      if (isNight)
        nightPath += `M${getX(first.timeMs)} 0V${BARS_SIZE.height}h${items.length * hourWidth}V0z`;
    }
  }
  return { nightPath, barPaths };
}

export function startsAtNight({ hours }: Rating): boolean {
  return hours[0]?.isDaylight === false;
}

/** A stay in harbour leaves a gap between the hours under way. */
function splitAtGaps(ratings: Rating[]): Rating[][] {
  // Within consecutive hours, the time minus the index is constant.
  return groupRuns(ratings, ({ timeMs }, index) => timeMs - index * HOUR_MS).map(
    ({ items }) => items,
  );
}

function getBarKind({ worst, hazards }: Rating): BarKind {
  return hazards.length > 0 ? 'hazard' : (worst?.comfort.verdict ?? 'unknown');
}

function getBarHeight({ worst, hazards }: Rating): number {
  if (!worst) return BAR_HEIGHTS.unknown;
  const { smoothest, roughest } = BAR_HEIGHTS;
  const height = Math.round(roughest - (worst.comfort.score / MAX_SCORE) * (roughest - smoothest));
  return hazards.length > 0 ? Math.max(height, MIN_HAZARD_HEIGHT) : height;
}
