import type { TileAddress } from '@seasick/core/geo';
import { useEffect, useState } from 'react';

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

function isFallback({ address }: LandTile, level: number): boolean {
  const levelDifference = Math.abs(address.level - level);
  return levelDifference > 0 && levelDifference <= MAX_FALLBACK_LEVEL_DIFFERENCE;
}

/** The loaded tiles of `range` and, until all of them are loaded, those of earlier levels. */
export function useLandTiles(database: MapDatabase, range: TileRange): LandTile[] {
  const { reportError } = useServices();
  const [tiles, setTiles] = useState<LandTile[]>([]);

  useEffect(() => {
    let isSuperseded = false;
    const addresses = listTiles(range);
    const keys = new Set(addresses.map(getTileKey));

    function addTile(tile: LandTile): void {
      setTiles((current) => {
        if (current.some(({ key }) => key === tile.key)) return current;
        return [
          ...current.filter((other) => keys.has(other.key) || isFallback(other, range.level)),
          tile,
        ];
      });
    }

    // Loading in sequence spreads the drawing over frames, and stops early for a superseded range.
    async function loadTiles(): Promise<void> {
      for (const address of addresses) {
        const path = await loadLandPath(database, address);
        if (isSuperseded) return;
        addTile({ key: getTileKey(address), address, path });
      }
      setTiles((current) => current.filter(({ key }) => keys.has(key)));
    }

    loadTiles().catch(reportError);
    return () => {
      isSuperseded = true;
    };
  }, [database, range, reportError]);

  return tiles;
}
