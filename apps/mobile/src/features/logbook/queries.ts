import type { Measurement, Prediction } from '@seasick/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { findMeasurement } from '../../data/measurement-repository';
import { findTrip, listTrips, type TripSummary } from '../../data/trip-repository';
import { useDatabaseQuery } from '../../services/database-hooks';
import { usePrediction } from '../../services/predictions';

/** The route parameters that name the record from which a new entry is prefilled. */
export type EntrySourceParams = { predictionId?: string; measurementId?: string };

export function useTrips(): UseQueryResult<TripSummary[]> {
  return useDatabaseQuery(['logbook', 'trips'], listTrips);
}

export function useTrip(id: string): UseQueryResult<TripSummary | null> {
  return useDatabaseQuery(['logbook', 'trip', id], (database) => findTrip(database, id));
}

export function useMeasurement(id: string): UseQueryResult<Measurement | null> {
  return useDatabaseQuery(['measurements', id], (database) => findMeasurement(database, id));
}

/** Its data is null if the parameters name no record, or one that does not exist. */
export function useEntrySource({
  predictionId,
  measurementId,
}: EntrySourceParams): UseQueryResult<Prediction | Measurement | null> {
  const predictionQuery = usePrediction(predictionId ?? '');
  const measurementQuery = useMeasurement(measurementId ?? '');
  return predictionId === undefined ? measurementQuery : predictionQuery;
}
