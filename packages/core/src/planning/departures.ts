import type { Outlook } from '../api/responses';
import type { Boat } from '../boat';
import { type Hazard, mergeHazards } from '../comfort/hazards';
import type { Comfort } from '../comfort/predict-comfort';
import { getPositionKey } from '../position';
import type { Stage } from './itinerary';
import type { Segment } from './route';
import { createStageForecast, type StageHour } from './stage-forecast';

/** Keyed by `getPositionKey`. */
export type OutlooksByPosition = Record<string, Outlook>;

/** A set of hours, judged by the worst of them. */
export interface Rating {
  /** The departure, or the single hour that is rated. */
  timeMs: number;
  hours: StageHour[];
  /** Null when wave data is missing: unknown is never calm. */
  worst: (StageHour & { comfort: Comfort }) | null;
  hazards: Hazard[];
  isDaylight: boolean;
}

/**
 * Rates the itinerary for each departure time. A stage that has no waves at any hour is the same
 * for every departure, so the others are still compared, provided that they are at least half.
 */
export function rateDepartures(
  stages: Stage[],
  outlooks: OutlooksByPosition,
  boat: Boat,
  departureTimesMs: number[],
): Rating[] {
  const forecasts = stages.map((stage) =>
    createStageForecast(stage, outlooks[getPositionKey(stage.position)], boat),
  );
  const knownStages = new Set(stages.filter((_, index) => forecasts[index]?.hasWaveData));
  const judgedStages = knownStages.size >= stages.length / 2 ? knownStages : new Set(stages);

  return departureTimesMs.map((timeMs) => {
    const hours = forecasts.flatMap((forecast) => forecast.listHours(timeMs));
    return rateHours(
      timeMs,
      hours,
      hours.filter(({ stage }) => judgedStages.has(stage)),
    );
  });
}

export function rateFirstHour({ timeMs, hours }: Rating): Rating {
  return rateHours(timeMs, hours.slice(0, 1));
}

/** One rating for each hour under way. */
export function splitByHour({ hours }: Rating): Rating[] {
  const timesMs = new Set(hours.map(({ timeMs }) => timeMs));
  return [...timesMs].map((timeMs) =>
    rateHours(
      timeMs,
      hours.filter((hour) => hour.timeMs === timeMs),
    ),
  );
}

/** The hours spent on one segment, in both directions on a return trip. */
export function rateSegment(departure: Rating, segment: Segment): Rating {
  const positionKey = getPositionKey(segment.position);
  return rateHours(
    departure.timeMs,
    departure.hours.filter(({ stage }) => getPositionKey(stage.position) === positionKey),
  );
}

function rateHours(timeMs: number, hours: StageHour[], judgedHours = hours): Rating {
  return {
    timeMs,
    hours,
    worst: findWorstHour(judgedHours),
    hazards: mergeHazards(hours.flatMap(({ hazards }) => hazards)),
    isDaylight: hours.every(({ isDaylight }) => isDaylight),
  };
}

function findWorstHour(hours: StageHour[]): Rating['worst'] {
  if (hours.length === 0 || !hours.every(hasComfort)) return null;
  return hours.reduce((worst, hour) =>
    hour.comfort.weightedAccel > worst.comfort.weightedAccel ? hour : worst,
  );
}

function hasComfort(hour: StageHour): hour is StageHour & { comfort: Comfort } {
  return hour.comfort !== null;
}
