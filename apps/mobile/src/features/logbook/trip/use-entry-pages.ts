import type { LogEntry } from '@seasick/core/logbook';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listLogEntries, type LogEntryCursor } from '../../../data/log-entry-repository';
import { getQueryKey, useDatabase } from '../../../services/database-hooks';

const PAGE_SIZE = 30;

/** Its data holds the entries of every page loaded so far. */
export function useEntryPages(
  tripId: string,
  isNewestFirst: boolean,
): UseInfiniteQueryResult<LogEntry[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: getQueryKey(['logbook', 'entries', tripId, isNewestFirst]),
    queryFn: ({ pageParam }) =>
      listLogEntries(database, tripId, { after: pageParam, limit: PAGE_SIZE, isNewestFirst }),
    initialPageParam: null as LogEntryCursor | null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
    // Keeps the scroll position while the order is reversed.
    placeholderData: keepPreviousData,
  });
}
