import type { Boat } from '@seasick/core';

import { type Database, SINGLETON_ID } from './database';
import { boatProfiles } from './tables/boat-profiles';

export async function findBoat(database: Database): Promise<Boat | null> {
  const { type, lengthM, speedKn, headingDeg } = boatProfiles;
  const boat = await database
    .select({ type, lengthM, speedKn, headingDeg })
    .from(boatProfiles)
    .get();
  return boat ?? null;
}

export async function saveBoat(database: Database, boat: Boat, updatedAt: string): Promise<void> {
  const row = { ...boat, id: SINGLETON_ID, updatedAt };
  await database
    .insert(boatProfiles)
    .values(row)
    .onConflictDoUpdate({ target: boatProfiles.id, set: row });
}
