import { projectPosition, unprojectPoint } from '@seasick/core/geo';

import {
  getScreenOffset,
  getWorldPoint,
  panCamera,
  zoomCamera,
} from '../../../apps/mobile/src/map/camera/camera';
import { fitCamera } from '../../../apps/mobile/src/map/camera/fit-camera';
import { getTileRange } from '../../../apps/mobile/src/map/camera/tile-range';
import { getScale } from '../../../apps/mobile/src/map/controls/scale';

const SIZE = { width: 390, height: 512 };
const CENTER = { x: 0, y: 0 };
const COWES = { lat: 50.77, lon: -1.3 };
const CHERBOURG = { lat: 49.65, lon: -1.62 };

describe('projection', () => {
  test('45°N is 5,621,521 m north of the equator in EPSG:3857', () => {
    expect((0.5 - projectPosition({ lat: 45, lon: 0 }).y) * 40_075_016.686).toBeCloseTo(
      5_621_521.49,
      1,
    );
  });

  test('longitude 181 unprojects as −179', () => {
    expect(unprojectPoint(projectPosition({ lat: -17, lon: 181 }))).toEqual({
      lat: expect.closeTo(-17, 9),
      lon: expect.closeTo(-179, 9),
    });
  });
});

describe('camera', () => {
  const camera = { ...projectPosition(COWES), zoom: 8 };

  test.each([6.5, 9, 30])('zooming to %d keeps the focus in place', (zoom) => {
    const focus = { x: 120, y: -80 };
    const zoomed = zoomCamera(camera, zoom, focus, SIZE);
    expect(getScreenOffset(zoomed, getWorldPoint(camera, focus))).toEqual({
      x: expect.closeTo(120),
      y: expect.closeTo(-80),
    });
  });

  test('zooming out stops when the world fills the viewport', () => {
    expect(zoomCamera(camera, -5, CENTER, SIZE)).toMatchObject({ y: 0.5, zoom: 1 });
  });

  test('panning stops at the top of the world', () => {
    const panned = panCamera(camera, { x: 0, y: 1e6 }, SIZE);
    expect(getWorldPoint(panned, { x: 0, y: -SIZE.height / 2 }).y).toBe(0);
  });

  test('the tile range continues past longitude 180', () => {
    expect(getTileRange({ x: 1, y: 0.5, zoom: 3 }, SIZE)).toMatchObject({
      minColumn: 6,
      maxColumn: 9,
    });
  });
});

describe('fitCamera', () => {
  test('shows every position', () => {
    const camera = fitCamera([COWES, CHERBOURG], SIZE);
    for (const position of [COWES, CHERBOURG]) {
      const { x, y } = getScreenOffset(camera, projectPosition(position));
      expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
      expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
    }
  });

  test('shows a single position at harbor zoom', () => {
    expect(fitCamera([COWES], SIZE)).toEqual({ ...projectPosition(COWES), zoom: 10 });
  });

  test('takes the short way across longitude 180', () => {
    const camera = fitCamera(
      [
        { lat: -16.8, lon: 179.98 },
        { lat: -16.8, lon: -179.98 },
      ],
      SIZE,
    );
    expect(camera).toMatchObject({ x: expect.closeTo(1, 6), zoom: 10 });
  });
});

test('at 60°N and zoom 10, where a point is 76.44 m, the scale bar is 2 NM in 48 points', () => {
  expect(getScale({ ...projectPosition({ lat: 60, lon: 20 }), zoom: 10 }, 100)).toEqual({
    distanceNm: 2,
    widthPt: expect.closeTo((2 * 1852) / 76.44, 1),
  });
});
