import type { Prediction } from '@seasick/core';
import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { predictions } from './tables/predictions';

export async function findPrediction(database: Database, id: string): Promise<Prediction | null> {
  const row = await database.select().from(predictions).where(eq(predictions.id, id)).get();
  if (!row) return null;
  const { lat, lon, placeName, country, ...values } = row;
  return {
    ...values,
    spot: lat === null || lon === null ? null : { lat, lon, placeName, country },
  };
}

export async function insertPrediction(
  database: Database,
  { spot, ...values }: Prediction,
): Promise<void> {
  await database.insert(predictions).values({ ...values, ...spot });
}
