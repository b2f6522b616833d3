import { saveLogEntry } from '../../../apps/mobile/src/data/log-entry-repository';
import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import { insertTrip } from '../../../apps/mobile/src/data/trip-repository';
import { buildTrip } from '../../support/logbook-records';
import { openSqlite } from '../../support/sqlite';

/** A new database with one trip, written through the repositories. */
export async function openLogbook(entries, trip = buildTrip()) {
  const connection = await openSqlite();
  const database = await initializeDatabase(connection);
  await insertTrip(database, trip);
  for (const entry of entries) await saveLogEntry(database, entry);
  return { connection, database };
}
