/** From mildest to worst. */
export const SEA_STATES = ['calm', 'slight', 'moderate', 'rough', 'very_rough', 'storm'] as const;
export type SeaState = (typeof SEA_STATES)[number];

/** From best to worst. */
export const FEELINGS = ['fine', 'uneasy', 'nauseous', 'sick'] as const;
export type Feeling = (typeof FEELINGS)[number];

export interface Measurement {
  id: string;
  startedAt: string;
  durationS: number;
  sampleRateHz: number;
  rmsAccelMs2: number;
  peakG: number;
  sickeningRmsMs2: number;
  isMostlyVibration: boolean;
  seaState: SeaState;
  feeling: Feeling;
  adviceKey: string;
}
