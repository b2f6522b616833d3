import type { Position, Spot } from '@seasick/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useServices } from '../services/services';
import { createPlaceLookup } from './data/place-lookup';

/** The returned function never rejects: if the lookup fails, the name and country are null. */
export function usePlaceLookup(): (position: Position) => Promise<Spot> {
  const { openMapDatabase, reportError } = useServices();
  const placeLookup = useMemo(() => createPlaceLookup(openMapDatabase), [openMapDatabase]);
  return useCallback(
    async ({ lat, lon }) => {
      try {
        return { lat, lon, ...(await placeLookup.lookup(lat, lon)) };
      } catch (error) {
        reportError(error);
        return { lat, lon, placeName: null, country: null };
      }
    },
    [placeLookup, reportError],
  );
}

/** `position` with its place name and country. Undefined until the lookup has finished. */
export function useSpotAt(position: Position, { enabled = true } = {}): Spot | undefined {
  const lookUpSpot = usePlaceLookup();
  return useQuery({
    queryKey: ['place', position.lat, position.lon],
    queryFn: () => lookUpSpot(position),
    enabled,
  }).data;
}
