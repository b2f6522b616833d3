import { getPositionKey, type Position } from '@seasick/core';
import type { Outlook } from '@seasick/core/api';
import type { OutlooksByPosition } from '@seasick/core/planning';
import { eq } from 'drizzle-orm';

import type { Database } from './database';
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

export async function savePassageOutlook(
  database: Database,
  passageId: string,
  position: Position,
  outlook: Outlook,
): Promise<void> {
  await database
    .insert(passageOutlooks)
    .values({ passageId, positionKey: getPositionKey(position), outlook })
    .onConflictDoUpdate({
      target: [passageOutlooks.passageId, passageOutlooks.positionKey],
      set: { outlook },
    });
}
