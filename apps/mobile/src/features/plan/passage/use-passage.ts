import type { Passage } from '@seasick/core/planning';
import type { UseQueryResult } from '@tanstack/react-query';

import { findPassage } from '../../../data/passage-repository';
import { useDatabaseQuery } from '../../../services/database-hooks';

export function usePassage(id: string): UseQueryResult<Passage | null> {
  return useDatabaseQuery(['passages', id], (database) => findPassage(database, id));
}
