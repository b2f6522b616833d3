import { deleteMeasurement } from '../../../apps/mobile/src/data/measurement-repository';
import { mergeUserData } from '../../../apps/mobile/src/data/merge-user-data';
import { readUserData } from '../../../apps/mobile/src/data/read-user-data';
import { listRecentSpots } from '../../../apps/mobile/src/data/recent-spot-repository';
import { deleteTrip } from '../../../apps/mobile/src/data/trip-repository';
import { buildLogEntry, buildTrip } from '../../support/logbook-records';
import { buildUserData, COMPLETE_USER_DATA as OLDER_DATA } from '../../support/user-data';
import { openDatabaseWith } from './database-setup';

const updatedAt = '2027-08-01T00:00:00.000Z';
const NEWER_DATA = {
  ...OLDER_DATA,
  settings: { ...OLDER_DATA.settings, theme: 'dark', updatedAt },
  boat: { ...OLDER_DATA.boat, lengthM: 9, updatedAt },
  trips: [{ ...OLDER_DATA.trips[0], name: 'Renamed', updatedAt }],
  logEntries: [
    { ...OLDER_DATA.logEntries[0], notes: '', measurementId: null, seaTempC: 14, updatedAt },
  ],
  passages: [{ ...OLDER_DATA.passages[0], stayH: null, updatedAt }],
};

async function mergeInto(phoneData, backupData) {
  const { database } = await openDatabaseWith(phoneData);
  await mergeUserData(database, buildUserData(backupData));
  return database;
}

test('restoring trip A onto trips A and B keeps B and does not double A', async () => {
  const trips = [buildTrip({ id: 'A' }), buildTrip({ id: 'B' })];
  const logEntries = trips.map(({ id }) => buildLogEntry({ id: `entry-${id}`, tripId: id }));
  const database = await mergeInto(
    { trips, logEntries },
    { trips: [trips[0]], logEntries: [logEntries[0]] },
  );
  expect(await readUserData(database)).toMatchObject({ trips, logEntries });
});

test('keeps records that are newer on the phone', async () => {
  expect(await readUserData(await mergeInto(NEWER_DATA, OLDER_DATA))).toEqual(NEWER_DATA);
});

test('updates records that are newer in the backup', async () => {
  expect(await readUserData(await mergeInto(OLDER_DATA, NEWER_DATA))).toEqual(NEWER_DATA);
});

test('updating a trip keeps its entries that the backup lacks', async () => {
  const database = await mergeInto(OLDER_DATA, { trips: NEWER_DATA.trips });
  expect(await readUserData(database)).toEqual({ ...OLDER_DATA, trips: NEWER_DATA.trips });
});

test('an empty backup changes nothing', async () => {
  expect(await readUserData(await mergeInto(OLDER_DATA, {}))).toEqual(OLDER_DATA);
});

test.each([
  ['trip with its entries', (database) => deleteTrip(database, 'trip-1')],
  ["measurement with its entry's link", (database) => deleteMeasurement(database, 'measurement-1')],
])('restores a deleted %s', async (_, deleteRecord) => {
  const { database } = await openDatabaseWith(OLDER_DATA);
  await deleteRecord(database);
  await mergeUserData(database, OLDER_DATA);
  expect(await readUserData(database)).toEqual(OLDER_DATA);
});

test("restored recent spots follow the phone's own, up to eight in all", async () => {
  const buildSpots = (latitudes) => latitudes.map((lat) => ({ ...OLDER_DATA.recentSpots[0], lat }));
  const database = await mergeInto(
    { recentSpots: buildSpots([1, 2, 3, 4, 5, 6]) },
    { recentSpots: buildSpots([11, 12, 13, 6]) },
  );
  expect((await listRecentSpots(database)).map(({ lat }) => lat)).toEqual([
    6, 5, 4, 3, 2, 1, 13, 12,
  ]);
});
