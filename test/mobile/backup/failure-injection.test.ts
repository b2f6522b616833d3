import { createDatabase } from '../../../apps/mobile/src/data/database';
import { deleteAllData } from '../../../apps/mobile/src/data/delete-all-data';
import { mergeUserData } from '../../../apps/mobile/src/data/merge-user-data';
import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import bundledMigrations from '../../../apps/mobile/src/data/migrations/bundle.json';
import { buildTrip } from '../../support/logbook-records';
import { buildVoyageEntries, COMPLETE_USER_DATA } from '../../support/user-data';
import { dumpTables, openPopulatedDatabase } from './database-setup';

const updatedAt = '2027-08-01T00:00:00.000Z';
const BACKUP_DATA = {
  ...COMPLETE_USER_DATA,
  settings: { ...COMPLETE_USER_DATA.settings, theme: 'dark', updatedAt },
  trips: [buildTrip({ name: 'Renamed', updatedAt }), buildTrip({ id: 'trip-2' })],
  logEntries: buildVoyageEntries(201),
};

/** A new column, then a table rebuilt the way drizzle-kit does it. */
const FUTURE_MIGRATIONS = [
  ...bundledMigrations,
  ['ALTER TABLE log_entries ADD depth_m real', `UPDATE log_entries SET notes = ''`],
  [
    'CREATE TABLE __new_trips (id text PRIMARY KEY, name text)',
    'INSERT INTO __new_trips SELECT id, name FROM trips',
    'DROP TABLE trips',
    'ALTER TABLE __new_trips RENAME TO trips',
  ],
];

async function countStatementsToCommit(runOperation) {
  const { connection } = await openPopulatedDatabase();
  const execute = jest.fn(connection.execute);
  await runOperation({ execute });
  return execute.mock.calls.findLastIndex(([sql]) => !sql.startsWith('PRAGMA')) + 1;
}

function injectFailure(connection, failingIndex) {
  let statementIndex = 0;
  return {
    execute: (sql, params) =>
      statementIndex++ === failingIndex
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, params),
  };
}

async function dumpDatabase(connection) {
  return {
    tables: await dumpTables(connection),
    version: await connection.execute('PRAGMA user_version'),
  };
}

test.each([
  ['a restore', (connection) => mergeUserData(createDatabase(connection), BACKUP_DATA)],
  ['Delete all data', (connection) => deleteAllData(createDatabase(connection))],
  ['a migration', (connection) => initializeDatabase(connection, FUTURE_MIGRATIONS)],
])(
  'a failure at any statement of %s leaves the earlier data whole',
  async (_, runOperation) => {
    const statementCount = await countStatementsToCommit(runOperation);
    const { connection } = await openPopulatedDatabase();
    const expectedDump = await dumpDatabase(connection);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      await expect(runOperation(injectFailure(connection, failingIndex))).rejects.toThrow();
      expect(await dumpDatabase(connection)).toEqual(expectedDump);
    }

    await runOperation(connection);
    expect(await dumpDatabase(connection)).not.toEqual(expectedDump);
  },
  30_000,
);

test('a restore that really fills the database leaves the earlier data whole', async () => {
  const { connection, database } = await openPopulatedDatabase();
  const expectedDump = await dumpDatabase(connection);
  const [[pageCount]] = await connection.execute('PRAGMA page_count');
  await connection.execute(`PRAGMA max_page_count = ${pageCount + 5}`);
  await expect(mergeUserData(database, BACKUP_DATA)).rejects.toThrow('database or disk is full');
  expect(await dumpDatabase(connection)).toEqual(expectedDump);
});

test('a migration that rebuilds the trips table keeps their entries', async () => {
  const { connection } = await openPopulatedDatabase();
  await initializeDatabase(connection, FUTURE_MIGRATIONS);
  expect(await connection.execute('SELECT id FROM log_entries')).toEqual([['entry-1']]);
});
