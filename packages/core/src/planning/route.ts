import { getBearingDeg, getDistanceM, interpolatePosition } from '../geo/great-circle';
import { wrapDegrees } from '../numbers';
import { getPositionKey, type Position } from '../position';
import { METERS_PER_NAUTICAL_MILE } from '../units/units';

const SAMPLE_SPACING_M = 10 * METERS_PER_NAUTICAL_MILE;
const MAX_SAMPLE_COUNT = 24;
/** Waypoints closer than this are one point: there is no course between them. */
const MIN_LEG_DISTANCE_M = 1;

/** A part of a great circle. */
export interface Segment {
  from: Position;
  to: Position;
  /** The midpoint, whose forecast is used for the whole segment. */
  position: Position;
  /** The course at the midpoint, in whole degrees. */
  headingDeg: number;
  distanceM: number;
}

export interface Leg extends Segment {
  /** The index of the waypoint that it starts from. */
  waypointIndex: number;
}

export function listLegs(waypoints: Position[]): Leg[] {
  return waypoints.flatMap((from, waypointIndex) => {
    const to = waypoints[waypointIndex + 1];
    return to && getDistanceM(from, to) >= MIN_LEG_DISTANCE_M
      ? { ...createSegment(from, to), waypointIndex }
      : [];
  });
}

/** Cuts the route into segments of at most 10 NM, or into 24 longer ones. None spans a waypoint. */
export function sampleRoute(waypoints: Position[]): Segment[] {
  const divisions = listLegs(waypoints).map((leg) => ({ leg, segmentCount: 1 }));
  const getSpacingM = ({ leg, segmentCount }: (typeof divisions)[number]): number =>
    leg.distanceM / segmentCount;

  for (let sampleCount = divisions.length; sampleCount < MAX_SAMPLE_COUNT; sampleCount++) {
    const [coarsest] = [...divisions].sort((a, b) => getSpacingM(b) - getSpacingM(a));
    if (!coarsest || getSpacingM(coarsest) <= SAMPLE_SPACING_M) break;
    coarsest.segmentCount++;
  }
  return divisions.flatMap(({ leg, segmentCount }) => divideLeg(leg, segmentCount));
}

/** The keys of the outlooks that the route needs. */
export function listPositionKeys(waypoints: Position[]): string[] {
  return sampleRoute(waypoints).map(({ position }) => getPositionKey(position));
}

export function reverseSegment(segment: Segment): Segment {
  return {
    ...segment,
    from: segment.to,
    to: segment.from,
    headingDeg: wrapDegrees(segment.headingDeg + 180),
  };
}

export function sumDistancesM(segments: Segment[]): number {
  return segments.reduce((sum, { distanceM }) => sum + distanceM, 0);
}

function divideLeg({ from, to }: Leg, segmentCount: number): Segment[] {
  return Array.from({ length: segmentCount }, (_, index) =>
    createSegment(
      interpolatePosition(from, to, index / segmentCount),
      interpolatePosition(from, to, (index + 1) / segmentCount),
    ),
  );
}

function createSegment(from: Position, to: Position): Segment {
  const position = interpolatePosition(from, to, 0.5);
  const headingDeg = wrapDegrees(Math.round(getBearingDeg(position, to)));
  return { from, to, position, headingDeg, distanceM: getDistanceM(from, to) };
}
