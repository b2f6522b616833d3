import type { UserData } from '@seasick/core/backup';
import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { fromLogEntryRow } from './log-entry-row';
import { fromPredictionRow } from './prediction-row';
import { boatProfiles } from './tables/boat-profiles';
import { logEntries } from './tables/log-entries';
import { measurements } from './tables/measurements';
import { passages } from './tables/passages';
import { predictions } from './tables/predictions';
import { recentSpots } from './tables/recent-spots';
import { settings } from './tables/settings';
import { trips } from './tables/trips';

/** Reads in one transaction, so that every entry's trip and measurement is in the result. */
export async function readUserData(database: Database): Promise<UserData> {
  const [
    [settingsRow],
    [boatRow],
    predictionRows,
    measurementRows,
    tripRows,
    logEntryRows,
    passageRows,
    recentSpotRows,
  ] = await database.batch([
    database.select().from(settings),
    database.select().from(boatProfiles),
    database.select().from(predictions),
    database.select().from(measurements),
    database.select().from(trips),
    database.select().from(logEntries),
    database.select().from(passages),
    database
      .select()
      .from(recentSpots)
      .orderBy(sql`rowid`),
  ]);
  return {
    settings: settingsRow ? omitId(settingsRow) : null,
    boat: boatRow ? omitId(boatRow) : null,
    predictions: predictionRows.map(fromPredictionRow),
    measurements: measurementRows,
    trips: tripRows,
    logEntries: logEntryRows.map(fromLogEntryRow),
    passages: passageRows,
    recentSpots: recentSpotRows,
  };
}

function omitId<Row extends { id: string }>({ id, ...values }: Row): Omit<Row, 'id'> {
  return values;
}
