import type { Settings } from '@seasick/core';

import { type Database, SINGLETON_ID } from './database';
import { settings } from './tables/settings';

export async function findSettings(database: Database): Promise<Settings | null> {
  const row = await database.select().from(settings).get();
  if (!row) return null;
  const { id, updatedAt, ...values } = row;
  return values;
}

export async function saveSettings(
  database: Database,
  values: Settings,
  updatedAt: string,
): Promise<void> {
  const row = { ...values, id: SINGLETON_ID, updatedAt };
  await database.insert(settings).values(row).onConflictDoUpdate({ target: settings.id, set: row });
}
