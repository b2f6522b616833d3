import { createPrediction, type Prediction, type PredictionInput } from '@seasick/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { findPrediction, insertPrediction } from '../data/prediction-repository';
import { getQueryKey, useDatabaseMutation, useDatabaseQuery } from './database-hooks';
import { useServices } from './services';

export function usePrediction(id: string): UseQueryResult<Prediction | null> {
  return useDatabaseQuery(['predictions', id], (database) => findPrediction(database, id));
}

/** Returns a function that stores a prediction and opens its Result, even when storing fails. */
export function useOpenResult(): (input: PredictionInput) => void {
  const { createId, getNowMs } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useDatabaseMutation([], insertPrediction);

  return (input) => {
    const prediction = createPrediction(input, createId(), getNowMs());
    mutate(prediction, {
      onSettled(_, error) {
        queryClient.setQueryData(getQueryKey(['predictions', prediction.id]), prediction);
        router.navigate({
          pathname: '/result',
          params: { id: prediction.id, ...(error && { unsaved: 'true' }) },
        });
      },
    });
  };
}
