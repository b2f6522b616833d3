import { type Feeling, FEELINGS, type Measurement } from '../measurement/measurement';

export interface OwnRecord {
  feeling: Feeling;
  feelingCount: number;
  measurementCount: number;
}

/** Wave groups scatter a 30 s measurement by about this fraction. */
const RELATIVE_TOLERANCE = 0.35;
const MIN_TOLERANCE_MS2 = 0.02;

/** The commonest feeling among measurements of similar motion; the worse one in a tie. */
export function findOwnRecord(
  measurements: Pick<Measurement, 'sickeningRmsMs2' | 'feeling'>[],
  sickeningRmsMs2: number,
): OwnRecord | null {
  const toleranceMs2 = Math.max(RELATIVE_TOLERANCE * sickeningRmsMs2, MIN_TOLERANCE_MS2);
  const similar = measurements.filter(
    (measurement) => Math.abs(measurement.sickeningRmsMs2 - sickeningRmsMs2) <= toleranceMs2,
  );
  if (similar.length === 0) return null;

  return FEELINGS.map((feeling) => ({
    feeling,
    feelingCount: similar.filter((measurement) => measurement.feeling === feeling).length,
    measurementCount: similar.length,
  })).reduce((commonest, record) =>
    record.feelingCount >= commonest.feelingCount ? record : commonest,
  );
}
