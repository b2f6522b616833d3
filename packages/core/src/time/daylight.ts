import { getPosition as getSunPosition } from 'suncalc';

import type { Position } from '../position';

/** The apparent altitude of the sun's centre when its upper limb touches the horizon. */
const SUNSET_ALTITUDE_DEG = -0.35;

export function isDaylight({ lat, lon }: Position, timeMs: number): boolean {
  return getSunPosition(new Date(timeMs), lat, lon).altitude > SUNSET_ALTITUDE_DEG;
}
