import type { Position } from '@seasick/core';

import { type Database, SINGLETON_ID } from './database';
import { mapCamera } from './tables/map-camera';

/** The position at the center of the map, and the Web Mercator zoom. */
export interface MapCamera extends Position {
  zoom: number;
}

export async function findMapCamera(database: Database): Promise<MapCamera | null> {
  const { lat, lon, zoom } = mapCamera;
  const camera = await database.select({ lat, lon, zoom }).from(mapCamera).get();
  return camera ?? null;
}

export async function saveMapCamera(database: Database, camera: MapCamera): Promise<void> {
  await database
    .insert(mapCamera)
    .values({ ...camera, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: mapCamera.id, set: camera });
}
