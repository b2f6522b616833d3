import { listPositionKeys, type Passage } from '@seasick/core/planning';
import { and, desc, eq, notInArray } from 'drizzle-orm';

import type { Database } from './database';
import { passageOutlooks } from './tables/passage-outlooks';
import { passages } from './tables/passages';

export function listPassages(database: Database): Promise<Passage[]> {
  return database.select().from(passages).orderBy(desc(passages.createdAt)).all();
}

export async function findPassage(database: Database, id: string): Promise<Passage | null> {
  return (await database.select().from(passages).where(eq(passages.id, id)).get()) ?? null;
}

/** Also drops the outlooks of points that are no longer on the route. */
export async function savePassage(database: Database, passage: Passage): Promise<void> {
  await database.batch([
    database
      .insert(passages)
      .values(passage)
      .onConflictDoUpdate({ target: passages.id, set: passage }),
    database
      .delete(passageOutlooks)
      .where(
        and(
          eq(passageOutlooks.passageId, passage.id),
          notInArray(passageOutlooks.positionKey, listPositionKeys(passage.waypoints)),
        ),
      ),
  ]);
}

export async function deletePassage(database: Database, id: string): Promise<void> {
  await database.delete(passages).where(eq(passages.id, id));
}
