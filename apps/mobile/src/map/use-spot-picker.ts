import type { Position, Spot } from '@seasick/core';
import { useEffect, useRef } from 'react';

import { saveRecentSpot } from '../data/recent-spot-repository';
import { useDatabaseMutation } from '../services/database-hooks';
import { useServices } from '../services/services';
import { usePlaceLookup } from './use-place-lookup';

/** Returns a function that names a position, records it as recent, and passes it to `onPick`. */
export function useSpotPicker(
  onPick: (spot: Spot) => void,
  savesRecentSpots: boolean,
): (position: Position) => Promise<void> {
  const { getNowMs } = useServices();
  const lookUpSpot = usePlaceLookup();
  const recentSpot = useDatabaseMutation(['map'], (database, spot: Spot) =>
    saveRecentSpot(database, spot, new Date(getNowMs()).toISOString()),
  );
  // The first lookup waits for the database. By then `onPick` may be stale, or its screen closed.
  const mountedOnPick = useRef<typeof onPick | null>(null);
  useEffect(() => {
    mountedOnPick.current = onPick;
    return () => {
      mountedOnPick.current = null;
    };
  }, [onPick]);

  return async (position) => {
    const spot = await lookUpSpot(position);
    if (savesRecentSpots) recentSpot.mutate(spot);
    mountedOnPick.current?.(spot);
  };
}
