import { getPositionKey, type Position } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import type { UseQueryResult } from '@tanstack/react-query';

import { findSpotOutlook } from '../data/spot-outlook-repository';
import { type DatabaseQueryOptions, useDatabaseQuery } from './database-hooks';

export function useSavedOutlook(
  position: Position,
  options?: DatabaseQueryOptions,
): UseQueryResult<Outlook | null> {
  return useDatabaseQuery(
    ['outlooks', getPositionKey(position)],
    (database) => findSpotOutlook(database, position),
    options,
  );
}
