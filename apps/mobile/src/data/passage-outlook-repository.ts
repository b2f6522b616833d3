import { getPositionKey, type Position } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import { listPositionKeys, type OutlooksByPosition } from '@seasick/core/planning';
import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { findPassage } from './passage-repository';
import { passageOutlooks } from './tables/passage-outlooks';

export async function findPassageOutlooks(
  database: Database,
  passageId: string,
): Promise<OutlooksByPosition> {
  const rows = await database
    .select()
    .from(passageOutlooks)
    .where(eq(passageOutlooks.passageId, passageId));
  return Object.fromEntries(rows.map(({ positionKey, outlook }) => [positionKey, outlook]));
}

/** Does nothing if the passage was deleted, or no longer includes `position`, since the request. */
export async function savePassageOutlook(
  database: Database,
  passageId: string,
  position: Position,
  outlook: Outlook,
): Promise<void> {
  const positionKey = getPositionKey(position);
  const passage = await findPassage(database, passageId);
  if (!passage || !listPositionKeys(passage.waypoints).includes(positionKey)) return;
  await database
    .insert(passageOutlooks)
    .values({ passageId, positionKey, outlook })
    .onConflictDoUpdate({
      target: [passageOutlooks.passageId, passageOutlooks.positionKey],
      set: { outlook },
    });
}
