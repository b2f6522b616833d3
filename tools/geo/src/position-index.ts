import { distance } from 'geokdbush';
import KDBush from 'kdbush';

import { toRadians } from '../../../packages/core/src/numbers';
import type { Position } from '../../../packages/core/src/position';

const KM_PER_DEGREE = 111;

export interface PositionIndex<Item> {
  findNeighbor: (
    center: Position,
    radiusKm: number,
    predicate?: (item: Item) => boolean,
  ) => Item | undefined;
}

export function createPositionIndex<Item extends Position>(items: Item[]): PositionIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  return {
    // geokdbush's `around` ignores its radius until `predicate` has matched, so it scans the world.
    findNeighbor({ lat, lon }, radiusKm, predicate = () => true) {
      const latRadius = radiusKm / KM_PER_DEGREE;
      const lonRadius = latRadius / Math.cos(toRadians(lat));
      return tree
        .range(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
        .map((index) => items[index] as Item)
        .find((item) => predicate(item) && distance(lon, lat, item.lon, item.lat) <= radiusKm);
    },
  };
}
