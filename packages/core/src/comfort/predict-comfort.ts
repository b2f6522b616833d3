import { type Boat, BOAT_TYPE_FACTORS } from '../boat';
import { clamp, roundTo } from '../numbers';
import type { Sea } from '../weather';
import { getEncounterFrequency } from './encounter';

/** From best to worst. */
export const VERDICTS = ['v1', 'v2', 'v3', 'v4', 'v5'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Comfort {
  encounterPeriodS: number;
  /** In m/s². Unlike the score it has no ceiling, so it is the key for ranking. */
  weightedAccel: number;
  /** 0–10, rounded to one decimal. */
  score: number;
  verdict: Verdict;
}

export const MAX_SCORE = 10;

/** The lowest score of each verdict. */
export const VERDICT_MIN_SCORES: Record<Verdict, number> = { v1: 8, v2: 6, v3: 4, v4: 2, v5: 0 };

const FLAT_CALM: Comfort = {
  encounterPeriodS: 0,
  weightedAccel: 0,
  score: MAX_SCORE,
  verdict: 'v1',
};

/** aw = (H/2)·ωe²·R·L·w and score = 10 − 6·aw: one regular wave that the hull follows. */
export function predictComfort(sea: Sea, boat: Boat): Comfort {
  if (sea.waveHeightM === 0 && !sea.wavePeriodS) return FLAT_CALM;

  const encounterFrequency = getEncounterFrequency(sea, boat);
  const encounterPeriodS = (2 * Math.PI) / encounterFrequency;
  const lengthFactor = Math.min(1, 12 / boat.lengthM) ** 0.3;
  const accelMs2 =
    (sea.waveHeightM / 2) * encounterFrequency ** 2 * BOAT_TYPE_FACTORS[boat.type] * lengthFactor;
  const weightedAccel = accelMs2 * getFrequencyWeight(1 / encounterPeriodS);
  const score = roundTo(clamp(MAX_SCORE - 6 * weightedAccel, 0, MAX_SCORE), 1);
  return { encounterPeriodS, weightedAccel, score, verdict: getVerdict(score) };
}

export function getVerdict(score: number): Verdict {
  return VERDICTS.find((verdict) => score >= VERDICT_MIN_SCORES[verdict]) ?? 'v5';
}

/** 1 from 0.1 to 0.315 Hz, falling linearly to 0.2 at 0.05 Hz and at 0.8 Hz. */
function getFrequencyWeight(frequencyHz: number): number {
  const risingEdge = (frequencyHz - 0.05) / (0.1 - 0.05);
  const fallingEdge = (0.8 - frequencyHz) / (0.8 - 0.315);
  return 0.2 + 0.8 * clamp(Math.min(risingEdge, fallingEdge), 0, 1);
}
