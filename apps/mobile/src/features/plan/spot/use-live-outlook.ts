import { getPositionKey, MINUTE_MS, type Spot } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { saveSpotOutlook } from '../../../data/spot-outlook-repository';
import { getQueryKey, useDatabase } from '../../../services/database-hooks';
import { useServices } from '../../../services/services';
import { fetchOutlook } from '../fetch-outlook';

const REFETCH_AFTER_MS = 30 * MINUTE_MS;

interface LiveOutlook {
  outlook: Outlook;
  isSaved: boolean;
}

/** Fetches a spot's outlook and stores it in the database. */
export function useLiveOutlook(spot: Spot): UseQueryResult<LiveOutlook> {
  const { outlookSource, reportError } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function fetchAndSave(): Promise<LiveOutlook> {
    const outlook = await fetchOutlook(outlookSource, spot);
    try {
      await saveSpotOutlook(database, spot, outlook);
    } catch (error) {
      reportError(error);
      return { outlook, isSaved: false };
    }
    void queryClient.invalidateQueries({ queryKey: getQueryKey(['outlooks']) });
    return { outlook, isSaved: true };
  }

  // The database holds the persistent copy, so nothing stays in memory once no screen shows the spot.
  return useQuery({
    queryKey: ['outlook', getPositionKey(spot)],
    queryFn: fetchAndSave,
    staleTime: REFETCH_AFTER_MS,
    gcTime: 0,
  });
}
