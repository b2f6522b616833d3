import type { Boat } from '../boat';
import type { Verdict } from '../comfort/predict-comfort';
import { boatMotion } from '../seasickness/boat-motion';
import type { Exposure } from '../seasickness/dose';
import { HOUR_MS } from '../time/durations';
import type { Sea } from '../weather';
import type { Rating } from './departures';
import type { StageHour } from './stage-forecast';

/** From 1 in 20 vomiting, about 1 in 5 feel unwell: someone in an ordinary crew. */
export const LIKELY_SICK_PERCENT = 5;

/** The percentages that a reader would expect from each verdict's words. */
const EXPECTED_SICK_PERCENTS: Record<Verdict, { min: number; max: number }> = {
  v1: { min: 0, max: 5 },
  v2: { min: 0, max: 10 },
  v3: { min: 5, max: 100 },
  v4: { min: 10, max: 100 },
  v5: { min: 10, max: 100 },
};

/** Why the verdict and the share who would be sick seem to disagree, if they do. */
export function findDisagreement(
  verdict: Verdict,
  sickPercent: number,
): 'shortChop' | 'longSwell' | null {
  const { min, max } = EXPECTED_SICK_PERCENTS[verdict];
  if (sickPercent < min) return 'shortChop';
  return sickPercent > max ? 'longSwell' : null;
}

/** The motion of each hour under way. It is costly: call it only for the departure on screen. */
export function listExposures(departure: Rating, boat: Boat): Exposure[] {
  return departure.hours.flatMap(({ stage, timeMs, sea: forecastSea }) => {
    // Omitting an hour without wave data would give it a dose of 0, as in a flat calm.
    const sea = forecastSea ?? findNearestSea(departure.hours, timeMs);
    if (!sea) return [];
    const elapsedH = (timeMs - departure.timeMs) / HOUR_MS;
    return {
      startH: Math.max(stage.startH, elapsedH - 0.5),
      endH: Math.min(stage.endH, elapsedH + 0.5),
      sickeningRmsMs2: boatMotion(sea, { ...boat, headingDeg: stage.headingDeg }).sickeningRmsMs2,
    };
  });
}

function findNearestSea(hours: StageHour[], timeMs: number): Sea | null {
  const [nearestHour] = hours
    .filter(({ sea }) => sea !== null)
    .sort((a, b) => Math.abs(a.timeMs - timeMs) - Math.abs(b.timeMs - timeMs));
  return nearestHour?.sea ?? null;
}
