import type { TileAddress } from '@seasick/core/geo';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapDatabase } from '../../services/map-database';
import { useServices } from '../../services/services';
import { getTileKey, listTiles, type TileRange } from '../camera/tile-range';
import { loadLandPath } from '../data/land-tiles';

export interface LandTile {
  key: string;
  address: TileAddress;
  path: string;
}

/** A tile further than this from the current level is too coarse or small to stand in for it. */
const MAX_FALLBACK_LEVEL_DIFFERENCE = 3;

/** About 100 points. */
const DETAILED_PATH_LENGTH = 800;

function isFallback({ address }: LandTile, level: number): boolean {
  const levelDifference = Math.abs(address.level - level);
  return levelDifference > 0 && levelDifference <= MAX_FALLBACK_LEVEL_DIFFERENCE;
}

/** The loaded tiles of `range` and, until all of them are loaded, those of earlier levels. */
export function useLandTiles(database: MapDatabase, range: TileRange): LandTile[] {
  const { reportError } = useServices();
  const [tiles, setTiles] = useState<LandTile[]>([]);
  const isLoaded = useEffectEvent((key: string) => tiles.some((tile) => tile.key === key));

  useEffect(() => {
    let isSuperseded = false;
    const addresses = listTiles(range);
    const keys = new Set(addresses.map(getTileKey));
    const missingAddresses = addresses.filter((address) => !isLoaded(getTileKey(address)));
    const isUseful = (tile: LandTile): boolean =>
      keys.has(tile.key) || isFallback(tile, range.level);

    async function loadTiles(): Promise<void> {
      for (const address of missingAddresses) {
        const path = await loadLandPath(database, address);
        if (isSuperseded) return;
        const key = getTileKey(address);
        setTiles((current) => [
          ...current.filter((tile) => tile.key !== key && isUseful(tile)),
          { key, address, path },
        ]);
        // At most one detailed tile is drawn in each frame, so that gestures stay smooth.
        if (path.length > DETAILED_PATH_LENGTH) await new Promise(requestAnimationFrame);
      }
      if (!isSuperseded) setTiles((current) => current.filter(({ key }) => keys.has(key)));
    }

    loadTiles().catch(reportError);
    return () => {
      isSuperseded = true;
    };
  }, [database, range, reportError]);

  return tiles;
}
