import type { Measurement } from '@seasick/core';
import { desc, eq } from 'drizzle-orm';

import type { Database } from './database';
import { measurements } from './tables/measurements';

export async function findMeasurement(database: Database, id: string): Promise<Measurement | null> {
  const row = await database.select().from(measurements).where(eq(measurements.id, id)).get();
  return row ?? null;
}

/** Newest first. */
export async function listMeasurements(database: Database): Promise<Measurement[]> {
  return database.select().from(measurements).orderBy(desc(measurements.startedAt));
}

export async function insertMeasurement(
  database: Database,
  measurement: Measurement,
): Promise<void> {
  await database.insert(measurements).values(measurement);
}

/** Log entries that carry the measurement are kept, and lose only the reference to it. */
export async function deleteMeasurement(database: Database, id: string): Promise<void> {
  await database.delete(measurements).where(eq(measurements.id, id));
}
