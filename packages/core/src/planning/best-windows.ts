import { VERDICT_MIN_SCORES } from '../comfort/predict-comfort';
import { HOUR_MS } from '../time/durations';
import type { Rating } from './departures';

export type TripWindow = Rating & { worst: NonNullable<Rating['worst']> };

const MAX_WINDOW_COUNT = 3;
/** Departures closer than this are one window shifted a little, not an alternative. */
const MIN_WINDOW_SPACING_MS = 12 * HOUR_MS;

/** Best first. A departure qualifies when it has no hazard and a verdict of v3 or better. */
export function findBestWindows(departures: Rating[], allowsNight: boolean): TripWindow[] {
  const candidates = departures
    .filter(isAcceptable)
    .filter(({ isDaylight }) => isDaylight || allowsNight)
    .sort(
      (a, b) =>
        a.worst.comfort.weightedAccel - b.worst.comfort.weightedAccel || a.timeMs - b.timeMs,
    );

  const windows: TripWindow[] = [];
  for (const candidate of candidates) {
    const isDistinct = windows.every(
      ({ timeMs }) => Math.abs(timeMs - candidate.timeMs) >= MIN_WINDOW_SPACING_MS,
    );
    if (isDistinct && windows.length < MAX_WINDOW_COUNT) windows.push(candidate);
  }
  return windows;
}

function isAcceptable(departure: Rating): departure is TripWindow {
  const { worst, hazards } = departure;
  return worst !== null && worst.comfort.score >= VERDICT_MIN_SCORES.v3 && hazards.length === 0;
}
