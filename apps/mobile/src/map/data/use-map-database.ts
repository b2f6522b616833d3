import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MapDatabase } from '../../services/map-database';
import { useServices } from '../../services/services';

export function useMapDatabase({ retryOnMount = true } = {}): UseQueryResult<MapDatabase> {
  const { openMapDatabase } = useServices();
  return useQuery({
    queryKey: ['mapDatabase'],
    queryFn: openMapDatabase,
    structuralSharing: false,
    retryOnMount,
  });
}
