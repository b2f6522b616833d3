import type { Spot } from '../position';

export const WAYPOINT_COUNT = { min: 2, max: 10 };
export const MAX_PASSAGE_NAME_LENGTH = 60;
export const STAY_DURATIONS_H = [0, 1, 2, 3, 4, 6, 8, 12, 18, 24, 36, 48, 72];

export interface Passage {
  id: string;
  name: string;
  waypoints: Spot[];
  /** The stay at the last waypoint before returning. Null for a one-way passage. */
  stayH: number | null;
  createdAt: string;
  updatedAt: string;
}
