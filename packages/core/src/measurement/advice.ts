import type { Feeling, Measurement, SeaState } from './measurement';

export interface MeasurementAdvice {
  /** The cell of the advice matrix. */
  key: `${SeaState}.${Feeling}`;
  linksToRelief: boolean;
  /** Set when the waves do not explain the sickness, since exhaust poisoning feels the same. */
  warnsOfCarbonMonoxide: boolean;
  /** Set for the one storm cell whose own text names no precautions. */
  addsStormPrecautions: boolean;
}

export function getMeasurementAdvice({
  seaState,
  feeling,
  isMostlyVibration,
}: Pick<Measurement, 'seaState' | 'feeling' | 'isMostlyVibration'>): MeasurementAdvice {
  const isMotionMild = seaState === 'calm' || seaState === 'slight';
  return {
    key: `${seaState}.${feeling}`,
    linksToRelief: feeling === 'nauseous' || feeling === 'sick',
    warnsOfCarbonMonoxide: feeling === 'sick' && (isMotionMild || isMostlyVibration),
    addsStormPrecautions: seaState === 'storm' && feeling === 'fine',
  };
}
