import { compactDatabase, deleteAllData } from '../../../apps/mobile/src/data/delete-all-data';
import { deleteTrip } from '../../../apps/mobile/src/data/trip-repository';
import { buildTrip } from '../../support/logbook-records';
import { buildVoyageEntries } from '../../support/user-data';
import { dumpTables, openDatabaseWith, openPopulatedDatabase } from './database-setup';

const hasText = (connection, text) => Buffer.from(connection.exportFile()).includes(text);

test('leaves every table as a fresh install has it', async () => {
  const { connection, database } = await openPopulatedDatabase();
  expect((await dumpTables(connection)).filter(({ rows }) => rows.length === 0)).toEqual([]);
  await deleteAllData(database);
  const freshInstall = await openDatabaseWith({});
  expect(await dumpTables(connection)).toEqual(await dumpTables(freshInstall.connection));
});

test('leaves no deleted text in the SQLite file', async () => {
  const { connection, database } = await openPopulatedDatabase();
  expect(hasText(connection, 'Cowes')).toBe(true);
  await deleteAllData(database);
  expect(hasText(connection, 'Cowes')).toBe(false);
});

test('compaction removes the text of a trip that was deleted earlier', async () => {
  const { connection, database } = await openDatabaseWith({
    trips: [buildTrip()],
    logEntries: buildVoyageEntries(100),
  });
  await deleteTrip(database, 'trip-1');
  expect(hasText(connection, 'Watch change')).toBe(true);
  await compactDatabase(database);
  expect(hasText(connection, 'Watch change')).toBe(false);
});
