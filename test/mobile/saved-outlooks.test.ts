import { sampleRoute } from '@seasick/core/planning';

import {
  findPassageOutlooks,
  savePassageOutlook,
} from '../../apps/mobile/src/data/passage-outlook-repository';
import { deletePassage, savePassage } from '../../apps/mobile/src/data/passage-repository';
import {
  findSpotOutlook,
  listSpotOutlooks,
  saveSpotOutlook,
} from '../../apps/mobile/src/data/spot-outlook-repository';
import { buildOutlook } from '../support/outlooks';
import { openTestDatabase } from '../support/sqlite';

const NOW = '2027-06-01T14:00:00.000Z';
const OUTLOOK = buildOutlook(Date.parse(NOW));
const createSpot = (lat) => ({ lat, lon: -1, placeName: null, country: null });
const PASSAGE = {
  id: 'passage',
  name: 'North',
  waypoints: [createSpot(50), createSpot(50.1)],
  stayH: null,
  createdAt: NOW,
  updatedAt: NOW,
};
const [{ position: ROUTE_POSITION }] = sampleRoute(PASSAGE.waypoints);
const TWENTY_LATITUDES = [...Array(20).keys()];
let database;

async function saveSpots(latitudes) {
  for (const lat of latitudes) await saveSpotOutlook(database, createSpot(lat), OUTLOOK);
}

beforeEach(async () => {
  database = await openTestDatabase();
  await savePassage(database, PASSAGE);
  await savePassageOutlook(database, PASSAGE.id, ROUTE_POSITION, OUTLOOK);
});

test('a position that rounds to the same 0.01° finds the saved outlook', async () => {
  await saveSpots([50.001]);
  expect(await findSpotOutlook(database, createSpot(49.998))).toEqual(OUTLOOK);
});

test('the 21st spot replaces the one that was used longest ago', async () => {
  await saveSpots([...TWENTY_LATITUDES, 0, 20]);
  const latitudes = (await listSpotOutlooks(database)).map(({ spot }) => spot.lat);
  expect(latitudes).toEqual([20, 0, ...TWENTY_LATITUDES.slice(2).reverse()]);
});

test('the outlooks of a passage do not count toward the 20 spots', async () => {
  await saveSpots(TWENTY_LATITUDES);
  expect(await listSpotOutlooks(database)).toHaveLength(20);
  expect(await findPassageOutlooks(database, PASSAGE.id)).toEqual({ '50.05,-1': OUTLOOK });
});

test('renaming a passage keeps its outlooks', async () => {
  await savePassage(database, { ...PASSAGE, name: 'Renamed' });
  expect(Object.keys(await findPassageOutlooks(database, PASSAGE.id))).toEqual(['50.05,-1']);
});

test('moving a route drops the outlooks of its old points', async () => {
  await savePassage(database, { ...PASSAGE, waypoints: [createSpot(10), createSpot(10.1)] });
  expect(await findPassageOutlooks(database, PASSAGE.id)).toEqual({});
});

test('deleting a passage deletes its outlooks', async () => {
  await deletePassage(database, PASSAGE.id);
  expect(await findPassageOutlooks(database, PASSAGE.id)).toEqual({});
});

test('an outlook that arrives after its route was moved is discarded', async () => {
  await savePassage(database, { ...PASSAGE, waypoints: [createSpot(10), createSpot(10.1)] });
  await savePassageOutlook(database, PASSAGE.id, ROUTE_POSITION, OUTLOOK);
  expect(await findPassageOutlooks(database, PASSAGE.id)).toEqual({});
});

test('an outlook that arrives after its passage was deleted is discarded', async () => {
  await deletePassage(database, PASSAGE.id);
  await savePassageOutlook(database, PASSAGE.id, ROUTE_POSITION, OUTLOOK);
  expect(await findPassageOutlooks(database, PASSAGE.id)).toEqual({});
});
