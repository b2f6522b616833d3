import { statSync } from 'node:fs';

import { MAX_ZOOM, PLACE_KINDS, projectPosition, TILE_SIZE_PT } from '@seasick/core/geo';

import { findLabeledPlaces } from '../../../apps/mobile/src/map/data/gazetteer';
import { loadLandPath, PATH_UNITS_PER_PT } from '../../../apps/mobile/src/map/data/land-tiles';
import { containsPoint } from '../../../apps/mobile/src/map/data/ring';
import { MAP_ASSET_PATH, openMapDatabase } from '../../support/map-database';

function parseRing(subpath) {
  return [...subpath.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

async function isDrawnAsLand(position, level) {
  const { x, y } = projectPosition(position);
  const [column, row] = [x, y].map((coordinate) => Math.floor(coordinate * 2 ** level));
  const path = await loadLandPath(await openMapDatabase(), { level, column, row });
  const tileSize = TILE_SIZE_PT * PATH_UNITS_PER_PT;
  return containsPoint(path.split('Z').map(parseRing), {
    x: (x * 2 ** level - column) * tileSize,
    y: (y * 2 ** level - row) * tileSize,
  });
}

test('the asset is at most 16 MB', () => {
  expect(statSync(MAP_ASSET_PATH).size).toBeLessThanOrEqual(16e6);
});

describe.each([6, 7, 9, MAX_ZOOM])('at level %d', (level) => {
  test.each([
    ['the Isle of Wight', 50.66, -1.3],
    ['Paros', 37.06, 25.19],
    ['the Sahara', 24, 10],
    ['the Sahara in the next world copy', 24, 370],
    ['the Sahara in the previous world copy', 24, -350],
    ['Taveuni west of longitude 180', -16.88, 179.99],
    ['Taveuni east of longitude 180', -16.88, -179.99],
  ])('%s is land', async (_name, lat, lon) => {
    expect(await isDrawnAsLand({ lat, lon }, level)).toBe(true);
  });

  test.each([
    ['the Solent', 50.78, -1.25],
    ['the strait between Paros and Naxos', 37.06, 25.31],
    ['Lake Michigan', 43.5, -87],
    ['the IJsselmeer', 52.8, 5.35],
    ['the mid-Atlantic', 30, -40],
  ])('%s is water', async (_name, lat, lon) => {
    expect(await isDrawnAsLand({ lat, lon }, level)).toBe(false);
  });
});

test('every sea name lies on water', async () => {
  const world = { min: { x: 0, y: 0 }, max: { x: 1, y: 1 } };
  const places = await findLabeledPlaces(await openMapDatabase(), world, MAX_ZOOM);
  const waters = places.filter(({ kind }) => kind === PLACE_KINDS.water);
  const namesOnLand = [];
  for (const water of waters) {
    if (await isDrawnAsLand(water, MAX_ZOOM)) namesOnLand.push(water.name);
  }
  expect(waters).not.toEqual([]);
  expect(namesOnLand).toEqual([]);
});
