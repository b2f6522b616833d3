import type { Quantity } from '../units/units';

export interface Field {
  quantity: Quantity;
  /** Inclusive limits, in the stored unit. */
  min: number;
  max: number;
  /** One press of a stepper, in the display unit. */
  step: number;
  /** Replaces `step` under imperial units. */
  imperialStep?: number;
  /** Where a stepper starts from a blank field, in the stored unit. The default is 0. */
  stepOrigin?: number;
  isInteger?: boolean;
}

const DIRECTION: Field = { quantity: 'direction', min: 0, max: 359, step: 15, isInteger: true };
const WIND_SPEED: Field = { quantity: 'windSpeed', min: 0, max: 100, step: 1 };

/** The readings of a log entry, in editor and export order. */
export const LOG_FIELDS = {
  waveHeightM: { quantity: 'length', min: 0, max: 30, step: 0.1, imperialStep: 0.5 },
  wavePeriodS: { quantity: 'period', min: 0, max: 30, step: 0.5 },
  waveFromDeg: DIRECTION,
  windSpeedMs: WIND_SPEED,
  windGustMs: WIND_SPEED,
  windFromDeg: DIRECTION,
  seaTempC: { quantity: 'temperature', min: -3, max: 45, step: 1, stepOrigin: 15 },
  airTempC: { quantity: 'temperature', min: -60, max: 60, step: 1, stepOrigin: 15 },
  pressureHpa: { quantity: 'pressure', min: 850, max: 1100, step: 1, stepOrigin: 1013 },
  cloudCoverPct: { quantity: 'percentage', min: 0, max: 100, step: 10, isInteger: true },
  wmoCode: { quantity: 'code', min: 0, max: 99, step: 1, isInteger: true },
  headingDeg: DIRECTION,
  speedKn: { quantity: 'boatSpeed', min: 0, max: 40, step: 1 },
} satisfies Record<string, Field>;

export type LogFieldKey = keyof typeof LOG_FIELDS;
export const LOG_FIELD_KEYS = Object.keys(LOG_FIELDS) as LogFieldKey[];

/** The numeric inputs of a prediction. The comfort model covers a narrower range of waves. */
export const PREDICT_FIELDS = {
  waveHeightM: { ...LOG_FIELDS.waveHeightM, max: 15 },
  wavePeriodS: { ...LOG_FIELDS.wavePeriodS, min: 2, max: 25 },
  waveFromDeg: LOG_FIELDS.waveFromDeg,
  lengthM: { quantity: 'length', min: 4, max: 40, step: 0.5, imperialStep: 1 },
  speedKn: LOG_FIELDS.speedKn,
  headingDeg: LOG_FIELDS.headingDeg,
} satisfies Record<string, Field>;

export type PredictFieldKey = keyof typeof PREDICT_FIELDS;
