import type { Prediction } from '@seasick/core';
import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { fromPredictionRow, toPredictionRow } from './prediction-row';
import { predictions } from './tables/predictions';

export async function findPrediction(database: Database, id: string): Promise<Prediction | null> {
  const row = await database.select().from(predictions).where(eq(predictions.id, id)).get();
  return row ? fromPredictionRow(row) : null;
}

export async function insertPrediction(database: Database, prediction: Prediction): Promise<void> {
  await database.insert(predictions).values(toPredictionRow(prediction));
}
