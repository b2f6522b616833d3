import { mergeUserData } from '../../../apps/mobile/src/data/merge-user-data';
import { initializeDatabase } from '../../../apps/mobile/src/data/migrate';
import { openSqlite } from '../../support/sqlite';
import { buildUserData, COMPLETE_USER_DATA } from '../../support/user-data';

/** One row for each table that a backup omits on purpose. */
export const CACHE_ROWS = {
  map_camera: `('default', 50, -1, 6)`,
  passage_outlooks: `('passage-1', '50,-1', '{}')`,
  spot_outlooks: `('50,-1', '{}', '2027-07-01T05:00:00.000Z', '{}')`,
};

export async function openDatabaseWith(data) {
  const connection = await openSqlite();
  const database = await initializeDatabase(connection);
  await mergeUserData(database, buildUserData(data));
  return { connection, database };
}

/** A database with a row in every table. */
export async function openPopulatedDatabase() {
  const { connection, database } = await openDatabaseWith(COMPLETE_USER_DATA);
  for (const [tableName, values] of Object.entries(CACHE_ROWS)) {
    await connection.execute(`INSERT INTO ${tableName} VALUES ${values}`);
  }
  return { connection, database };
}

/** Every table's definition and rows, read without the app's code. */
export async function dumpTables(connection) {
  const tables = await connection.execute(
    `SELECT name, sql FROM sqlite_master WHERE type = 'table' ORDER BY name`,
  );
  return Promise.all(
    tables.map(async ([name, definition]) => ({
      name,
      definition,
      rows: await connection.execute(`SELECT * FROM ${name}`),
    })),
  );
}
