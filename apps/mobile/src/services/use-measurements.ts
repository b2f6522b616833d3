import type { Measurement } from '@seasick/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { listMeasurements } from '../data/measurement-repository';
import { useDatabaseQuery } from './database-hooks';

export function useMeasurements(): UseQueryResult<Measurement[]> {
  return useDatabaseQuery(['measurements', 'list'], listMeasurements);
}
