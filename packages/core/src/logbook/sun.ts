import { getPosition } from 'suncalc';

import type { Position } from '../position';

export function isSunBelowHorizon({ lat, lon }: Position, timeMs: number): boolean {
  return getPosition(new Date(timeMs), lat, lon).altitude < 0;
}
