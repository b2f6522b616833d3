import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../services/services';
import { type GazetteerPlace, searchPlaces } from '../data/gazetteer';

/** The previous results stay while the next are read, so the list does not flicker with each key. */
export function usePlaceSearch(text: string): UseQueryResult<GazetteerPlace[]> {
  const { openMapDatabase } = useServices();
  return useQuery({
    queryKey: ['placeSearch', text],
    queryFn: async () => searchPlaces(await openMapDatabase(), text),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
