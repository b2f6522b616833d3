import { MAX_NOTES_LENGTH } from '@seasick/core/logbook';
import fc from 'fast-check';

import { saveBoat } from '../../../apps/mobile/src/data/boat-repository';
import { saveLogEntry } from '../../../apps/mobile/src/data/log-entry-repository';
import { insertMeasurement } from '../../../apps/mobile/src/data/measurement-repository';
import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import { savePassage } from '../../../apps/mobile/src/data/passage-repository';
import { insertPrediction } from '../../../apps/mobile/src/data/prediction-repository';
import { readUserData } from '../../../apps/mobile/src/data/read-user-data';
import { saveRecentSpot } from '../../../apps/mobile/src/data/recent-spot-repository';
import { saveSettings } from '../../../apps/mobile/src/data/settings-repository';
import { insertTrip } from '../../../apps/mobile/src/data/trip-repository';
import { pickBackup, shareBackup } from '../../../apps/mobile/src/features/backup/backup-actions';
import { buildTrip } from '../../support/logbook-records';
import { openSqlite } from '../../support/sqlite';
import { buildVoyageEntries, COMPLETE_USER_DATA } from '../../support/user-data';
import { userDataArbitrary } from '../../support/user-data-arbitrary';
import { CACHE_ROWS, dumpTables, openDatabaseWith } from './database-setup';

async function saveThroughRepositories(database, data) {
  if (data.settings) await saveSettings(database, data.settings, data.settings.updatedAt);
  if (data.boat) await saveBoat(database, data.boat, data.boat.updatedAt);
  for (const prediction of data.predictions) await insertPrediction(database, prediction);
  for (const measurement of data.measurements) await insertMeasurement(database, measurement);
  for (const trip of data.trips) await insertTrip(database, trip);
  for (const entry of data.logEntries) await saveLogEntry(database, entry);
  for (const passage of data.passages) await savePassage(database, passage);
  for (const spot of data.recentSpots) await saveRecentSpot(database, spot, spot.usedAt);
}

async function transferToNewDatabase(database) {
  const shareFile = jest.fn();
  await shareBackup(database, { shareFile }, Date.now());
  const [{ bytes }] = shareFile.mock.lastCall;
  const { backup } = await pickBackup({ pickFile: async () => ({ status: 'picked', bytes }) });
  return openDatabaseWith(backup.data);
}

test('any valid data survives save, reopen, backup and restore unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      const { connection, database } = await openDatabaseWith({});
      await saveThroughRepositories(database, data);
      const reopenedDatabase = await initializeDatabase(await openSqlite(connection.exportFile()));
      const restored = await transferToNewDatabase(reopenedDatabase);
      expect(await readUserData(restored.database)).toEqual(data);
    }),
    { numRuns: 50 },
  );
}, 30_000);

test('a backup covers every table except the caches', async () => {
  const { database } = await openDatabaseWith(COMPLETE_USER_DATA);
  const { connection } = await transferToNewDatabase(database);
  const emptyTables = (await dumpTables(connection)).filter(({ rows }) => rows.length === 0);
  expect(emptyTables.map(({ name }) => name)).toEqual(Object.keys(CACHE_ROWS));
});

test("restores more values than SQLite's parameter limit for one statement", async () => {
  const logEntries = buildVoyageEntries(1201);
  const { database } = await openDatabaseWith({ trips: [buildTrip()], logEntries });
  expect((await readUserData(database)).logEntries).toEqual(logEntries);
}, 30_000);

test('an entry with damaged fetchedFields is still backed up and restored', async () => {
  const { connection, database } = await openDatabaseWith(COMPLETE_USER_DATA);
  await connection.execute(`UPDATE log_entries SET fetched_fields = '["wave'`);
  const restored = await transferToNewDatabase(database);
  expect(await readUserData(restored.database)).toEqual(COMPLETE_USER_DATA);
});

test('does not share a backup that is too large to restore', async () => {
  const { connection, database } = await openDatabaseWith({
    trips: [buildTrip()],
    logEntries: buildVoyageEntries(1700),
  });
  // JSON takes six bytes for a control character, so each entry becomes 60 kB.
  await connection.execute('UPDATE log_entries SET notes = ?', ['\u0001'.repeat(MAX_NOTES_LENGTH)]);
  const shareFile = jest.fn();
  expect(await shareBackup(database, { shareFile }, Date.now())).toEqual({
    kind: 'tooLarge',
    maxSizeMb: 100,
  });
  expect(shareFile).not.toHaveBeenCalled();
}, 60_000);
