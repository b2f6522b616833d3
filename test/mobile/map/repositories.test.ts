import { findMapCamera, saveMapCamera } from '../../../apps/mobile/src/data/map-camera-repository';
import {
  listRecentSpots,
  saveRecentSpot,
} from '../../../apps/mobile/src/data/recent-spot-repository';
import { openTestDatabase } from '../../support/sqlite';

async function saveSpotsAtLatitudes(latitudes) {
  const database = await openTestDatabase();
  for (const lat of latitudes) {
    await saveRecentSpot(
      database,
      { lat, lon: 0, placeName: null, country: null },
      '2027-07-01T05:00:00.000Z',
    );
  }
  return (await listRecentSpots(database)).map(({ lat }) => lat);
}

test('the eight newest spots are kept, newest first', async () => {
  expect(await saveSpotsAtLatitudes([1, 2, 3, 4, 5, 6, 7, 8, 9, 0])).toEqual([
    0, 9, 8, 7, 6, 5, 4, 3,
  ]);
});

test('a spot replaces an earlier one within a kilometer', async () => {
  expect(await saveSpotsAtLatitudes([50, 51, 50.005])).toEqual([50.005, 51]);
});

test('a fresh install has no camera', async () => {
  expect(await findMapCamera(await openTestDatabase())).toBeNull();
});

test('the last saved camera is found', async () => {
  const database = await openTestDatabase();
  await saveMapCamera(database, { lat: 50, lon: -1, zoom: 10 });
  await saveMapCamera(database, { lat: 0, lon: 0, zoom: 2.5 });
  expect(await findMapCamera(database)).toEqual({ lat: 0, lon: 0, zoom: 2.5 });
});
