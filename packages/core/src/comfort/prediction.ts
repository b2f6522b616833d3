import type { Forecast } from '../api/responses';
import type { Boat } from '../boat';
import type { Spot } from '../position';
import { type Sea, WAVE_KEYS, type WaveKey, type Waves } from '../weather';
import { type Comfort, predictComfort } from './predict-comfort';

export const PREDICTION_SOURCES = ['manual', 'fetched', 'mixed'] as const;
export type PredictionSource = (typeof PREDICTION_SOURCES)[number];

export interface PredictionInput extends Waves {
  targetTime: string;
  spot: Spot | null;
  boat: Boat;
  forecast: Forecast | null;
  /** The wave fields that still hold the values of `forecast`. */
  fetchedFields: WaveKey[];
}

export interface Prediction extends PredictionInput, Comfort {
  id: string;
  createdAt: string;
  source: PredictionSource;
}

export function createPrediction(input: PredictionInput, id: string, nowMs: number): Prediction {
  return {
    ...input,
    ...predictComfort(input, input.boat),
    id,
    createdAt: new Date(nowMs).toISOString(),
    source: getSource(input.fetchedFields),
  };
}

/** The waves as entered, with the fetched wind and weather that the hazard rules also read. */
export function getPredictedSea(input: PredictionInput): Sea {
  const { waveHeightM, wavePeriodS, waveFromDeg, forecast } = input;
  return {
    waveHeightM,
    wavePeriodS,
    waveFromDeg,
    windSpeedMs: forecast?.windSpeedMs,
    wmoCode: forecast?.wmoCode,
  };
}

function getSource(fetchedFields: WaveKey[]): PredictionSource {
  if (fetchedFields.length === 0) return 'manual';
  return fetchedFields.length === WAVE_KEYS.length ? 'fetched' : 'mixed';
}
