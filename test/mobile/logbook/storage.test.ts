import { createDraftFromEntry, toLogEntry } from '@seasick/core/logbook';
import fc from 'fast-check';

import {
  deleteLogEntry,
  findLogEntry,
  listLogEntries,
  saveLogEntry,
} from '../../../apps/mobile/src/data/log-entry-repository';
import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import {
  deleteTrip,
  findTrip,
  insertTrip,
  listTrips,
} from '../../../apps/mobile/src/data/trip-repository';
import {
  buildLogEntry,
  buildTrip,
  createLogEntryArbitrary,
  tripWithEntriesArbitrary,
} from '../../support/logbook-records';
import { openSqlite } from '../../support/sqlite';
import { openLogbook } from './open-logbook';

const FIRST_PAGE = { after: null, limit: 10 };

test(
  'any valid trip survives save and reopen unchanged',
  () =>
    fc.assert(
      fc.asyncProperty(tripWithEntriesArbitrary, async ({ trip, entries }) => {
        const { connection } = await openLogbook(entries, trip);
        const database = await initializeDatabase(await openSqlite(connection.exportFile()));
        expect(await findTrip(database, trip.id)).toMatchObject(trip);
        for (const entry of entries) expect(await findLogEntry(database, entry.id)).toEqual(entry);
      }),
      { numRuns: 40 },
    ),
  30_000,
);

test('any valid entry passes through the editor unchanged', () => {
  fc.assert(
    fc.property(createLogEntryArbitrary('trip-1'), (entry) => {
      const draft = createDraftFromEntry(entry);
      expect(toLogEntry(draft, { ...draft.position, ...draft.place }, entry.updatedAt)).toEqual(
        entry,
      );
    }),
  );
});

test('saving an entry again replaces it', async () => {
  const { database } = await openLogbook([buildLogEntry({ waveHeightM: 1 })]);
  const edited = buildLogEntry({ waveHeightM: null, notes: 'Reefed' });
  await saveLogEntry(database, edited);
  expect(await listLogEntries(database, 'trip-1', FIRST_PAGE)).toEqual([edited]);
});

test.each(['["windSp', '', 'null', '{"lat":"x"}', '["unknownKey"]'])(
  'all four entries list when the JSON columns of one hold %j',
  async (damagedJson) => {
    const entries = ['a', 'b', 'c', 'd'].map((id) => buildLogEntry({ id, windSpeedMs: 6.2 }));
    const { connection, database } = await openLogbook(entries.slice(0, 3));
    await connection.execute(
      `UPDATE log_entries SET fetched_fields = ?1, fetch_origin = ?1 WHERE id = 'b'`,
      [damagedJson],
    );
    await saveLogEntry(database, entries[3]);
    expect(await listLogEntries(database, 'trip-1', FIRST_PAGE)).toEqual(entries);
  },
);

test('trips list newest first, with their dates and entry count', async () => {
  const start = { time: '2027-07-01T05:00:00.000Z', utcOffsetMin: 0 };
  const end = { time: '2027-07-03T18:00:00.000Z', utcOffsetMin: 120 };
  const { database } = await openLogbook([
    buildLogEntry({ id: 'a', ...end }),
    buildLogEntry({ id: 'b', ...start }),
  ]);
  await insertTrip(database, buildTrip({ id: 'newer', createdAt: '2027-08-01T00:00:00.000Z' }));
  expect(await listTrips(database)).toMatchObject([
    { id: 'newer', entryCount: 0, start: null, end: null },
    { id: 'trip-1', entryCount: 2, start, end },
  ]);
});

test("deleting a trip deletes its entries and no other trip's", async () => {
  const { connection, database } = await openLogbook([buildLogEntry()]);
  await saveLogEntry(
    database,
    buildLogEntry({ id: 'other', tripId: 'trip-2' }),
    buildTrip({ id: 'trip-2' }),
  );
  await deleteTrip(database, 'trip-1');
  expect(await connection.execute('SELECT id FROM log_entries')).toEqual([['other']]);
});

test('deleting an entry keeps the others', async () => {
  const { connection, database } = await openLogbook(['a', 'b'].map((id) => buildLogEntry({ id })));
  await deleteLogEntry(database, 'a');
  expect(await connection.execute('SELECT id FROM log_entries')).toEqual([['b']]);
});
