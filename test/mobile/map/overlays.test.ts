import { projectPosition, unprojectPoint } from '@seasick/core/geo';

import { getTileRange, listTiles } from '../../../apps/mobile/src/map/camera/tile-range';
import { listGridLines } from '../../../apps/mobile/src/map/layers/graticule';
import { getLinePaths, splitLine } from '../../../apps/mobile/src/map/layers/line-paths';
import {
  findTappedMarker,
  placeMarkers,
} from '../../../apps/mobile/src/map/layers/marker-placement';

const WEST_OF_180 = { lat: -16.8, lon: 179.98 };
const EAST_OF_180 = { lat: -16.8, lon: -179.98 };
const camera = { ...projectPosition({ lat: -16.8, lon: 180 }), zoom: 10 };
const range = getTileRange(camera, { width: 390, height: 512 });

describe('lines', () => {
  test('a line across longitude 180 touches only the first and last columns', () => {
    const segments = splitLine({ from: WEST_OF_180, to: EAST_OF_180, color: 'v1' });
    const columns = listTiles({ level: 3, minColumn: 0, maxColumn: 7, minRow: 0, maxRow: 7 })
      .filter((address) => getLinePaths(segments, address).size > 0)
      .map(({ column }) => column);
    expect(columns.sort()).toEqual([0, 7]);
  });

  test('an ocean leg bends poleward along the great circle', () => {
    const segments = splitLine({
      from: { lat: 45, lon: -60 },
      to: { lat: 45, lon: 0 },
      color: 'v1',
    });
    // The vertex is at atan(tan 45° / cos 30°).
    expect(Math.max(...segments.map(({ to }) => unprojectPoint(to).lat))).toBeCloseTo(49.1, 1);
  });

  test('a dashed leg is one subpath, so that its dashes do not restart', () => {
    const segments = splitLine({
      from: { lat: 45, lon: -60 },
      to: { lat: 45, lon: 0 },
      color: null,
    });
    expect(
      getLinePaths(segments, { level: 0, column: 0, row: 0 }).get(null).match(/M/g),
    ).toHaveLength(1);
  });
});

describe('markers', () => {
  const west = { id: 'west', position: WEST_OF_180, onPress: jest.fn() };
  const east = { id: 'east', position: EAST_OF_180, onPress: jest.fn() };

  test('only those in range are drawn, on both sides of longitude 180', () => {
    const distant = { id: 'distant', position: { lat: -16.8, lon: 0 } };
    expect(placeMarkers([west, east, distant], range).map(({ marker }) => marker)).toEqual([
      west,
      east,
    ]);
  });

  test('of many dots at one anchorage, only the last and the selected one are drawn', () => {
    const dots = Array.from({ length: 1000 }, (_, index) => ({
      id: String(index),
      position: WEST_OF_180,
      isSelected: index === 5,
    }));
    expect(placeMarkers(dots, range).map(({ marker }) => marker.id)).toEqual(['999', '5']);
  });

  test('a tap between two markers finds the nearer', () => {
    expect(findTappedMarker([west, east], camera, { x: 3, y: 0 })).toBe(east);
  });

  test('a tap outside every touch target finds none', () => {
    expect(findTappedMarker([west, east], camera, { x: 0, y: 40 })).toBeUndefined();
  });
});

test('meridian labels change hemisphere at longitude 180', () => {
  const meridians = listGridLines(range).filter(({ axis }) => axis === 'x');
  expect(meridians.map(({ label }) => label)).toEqual([
    '179°30′E',
    '179°45′E',
    '180°',
    '179°45′W',
    '179°30′W',
  ]);
});
