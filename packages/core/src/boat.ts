export const BOAT_TYPES = ['monohull', 'catamaran', 'motorboat'] as const;
export type BoatType = (typeof BOAT_TYPES)[number];

export interface Boat {
  type: BoatType;
  lengthM: number;
  /** Through the water. */
  speedKn: number;
  /** True, clockwise from north. */
  headingDeg: number;
}

export const DEFAULT_BOAT: Boat = { type: 'monohull', lengthM: 12, speedKn: 0, headingDeg: 0 };

/** R: how much each type moves, relative to a monohull. */
export const BOAT_TYPE_FACTORS: Record<BoatType, number> = {
  monohull: 1,
  catamaran: 0.85,
  motorboat: 1.2,
};
