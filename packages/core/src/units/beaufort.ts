import { MS_PER_KNOT } from './units';

/** The lowest wind speed of forces 1 to 12, in whole knots. */
const FORCE_THRESHOLDS_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

export function getBeaufortForce(windSpeedMs: number): number {
  const windSpeedKn = Math.round(windSpeedMs / MS_PER_KNOT);
  return FORCE_THRESHOLDS_KN.findLastIndex((thresholdKn) => windSpeedKn >= thresholdKn) + 1;
}
