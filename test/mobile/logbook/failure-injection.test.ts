import fc from 'fast-check';

import { createDatabase } from '../../../apps/mobile/src/data/database';
import { deleteLogEntry, saveLogEntry } from '../../../apps/mobile/src/data/log-entry-repository';
import { deleteTrip } from '../../../apps/mobile/src/data/trip-repository';
import { buildLogEntry, buildTrip, tripWithEntriesArbitrary } from '../../support/logbook-records';
import { openLogbook } from './open-logbook';

function dumpLogbook(connection) {
  return Promise.all(
    ['trips', 'log_entries'].map((table) => connection.execute(`SELECT * FROM ${table}`)),
  );
}

test.each([
  ['deleting a trip', (database) => deleteTrip(database, 'trip-1')],
  ['deleting an entry', (database) => deleteLogEntry(database, 'entry-1')],
  [
    'saving an entry with a new trip',
    (database) =>
      saveLogEntry(
        database,
        buildLogEntry({ id: 'entry-2', tripId: 'trip-2' }),
        buildTrip({ id: 'trip-2' }),
      ),
  ],
])('a failure at any statement of %s changes nothing', async (_, runOperation) => {
  const reference = await openLogbook([buildLogEntry()]);
  const recordStatement = jest.fn(reference.connection.execute);
  await runOperation(createDatabase({ execute: recordStatement }));
  expect(recordStatement).toHaveBeenCalled();

  const { connection } = await openLogbook([buildLogEntry()]);
  const expectedDump = await dumpLogbook(connection);
  for (const [failingSql] of recordStatement.mock.calls) {
    const execute = (sql, params) =>
      sql === failingSql
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, params);
    await expect(runOperation(createDatabase({ execute }))).rejects.toThrow();
    expect(await dumpLogbook(connection)).toEqual(expectedDump);
  }
});

test(
  "a failure at any row of a trip's cascading delete changes nothing",
  () =>
    fc.assert(
      fc.asyncProperty(tripWithEntriesArbitrary, async ({ trip, entries }) => {
        const { connection, database } = await openLogbook(entries, trip);
        const expectedDump = await dumpLogbook(connection);
        for (const { id } of entries) {
          await connection.execute(
            `CREATE TRIGGER inject_failure AFTER DELETE ON log_entries WHEN old.id = '${id}'
           BEGIN SELECT RAISE(ABORT, 'injected failure'); END`,
          );
          await expect(deleteTrip(database, trip.id)).rejects.toThrow();
          await connection.execute('DROP TRIGGER inject_failure');
          expect(await dumpLogbook(connection)).toEqual(expectedDump);
        }
      }),
      { numRuns: 20 },
    ),
  30_000,
);
