import type { Position } from '../position';
import { HOUR_MS } from '../time/durations';
import { HORIZON_FUTURE_MS } from '../time/forecast-horizon';
import { METERS_PER_NAUTICAL_MILE } from '../units/units';
import { reverseSegment, type Segment } from './route';

/** A segment, and when the boat is on it, in hours after departure. */
export interface Stage extends Segment {
  startH: number;
  endH: number;
}

/** A trip at one spot is a passage with a single stage. */
export function createSpotItinerary(
  position: Position,
  headingDeg: number,
  durationH: number,
): Stage[] {
  return [
    {
      from: position,
      to: position,
      position,
      headingDeg,
      distanceM: 0,
      startH: 0,
      endH: durationH,
    },
  ];
}

/** Empty at a speed of 0, which never arrives. `stayH` is null for a one-way passage. */
export function createPassageItinerary(
  segments: Segment[],
  speedKn: number,
  stayH: number | null,
): Stage[] {
  if (speedKn <= 0) return [];
  const outbound = scheduleSegments(segments, speedKn, 0);
  if (stayH === null) return outbound;
  const returnSegments = segments.map(reverseSegment).reverse();
  return [
    ...outbound,
    ...scheduleSegments(returnSegments, speedKn, getDurationH(outbound) + stayH),
  ];
}

export function getDurationH(stages: Stage[]): number {
  return stages.at(-1)?.endH ?? 0;
}

export function exceedsForecastHorizon(stages: Stage[]): boolean {
  return getDurationH(stages) > HORIZON_FUTURE_MS / HOUR_MS;
}

export function canRateItinerary(stages: Stage[]): boolean {
  return stages.length > 0 && !exceedsForecastHorizon(stages);
}

function scheduleSegments(segments: Segment[], speedKn: number, departureH: number): Stage[] {
  let endH = departureH;
  return segments.map((segment) => {
    const startH = endH;
    endH += segment.distanceM / METERS_PER_NAUTICAL_MILE / speedKn;
    return { ...segment, startH, endH };
  });
}
