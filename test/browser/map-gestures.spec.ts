import { pressButton } from './actions';
import { expect, test } from './fixtures';
import { dragMap, getMapCenter, getMapLabel, openMap, showPlace } from './map-actions';

async function getLabelX(page, name) {
  const { x, width } = await getMapLabel(page, name).boundingBox();
  return x + width / 2;
}

function getScaleBar(page) {
  return page.getByTestId('scale-bar');
}

/** Each frame lists the fingers' horizontal offsets from the center. Frames are 16 ms apart. */
async function playTouches(page, frames) {
  const { x, y } = await getMapCenter(page);
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  for (const [index, offsets] of [...frames, []].entries()) {
    const laterType = offsets.length > 0 ? 'touchMove' : 'touchEnd';
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : laterType,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
      timestamp: startS + index * 0.016,
    });
  }
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openMap(page);
  await showPlace(page, 'Southampton');
  await expect(getScaleBar(page)).toHaveText('5 NM');
});

test('a swipe continues by inertia', async ({ page }) => {
  const startX = await getLabelX(page, 'Southampton');
  await playTouches(page, [[0], [10], [20], [30], [40], [50], [60]]);
  await expect.poll(() => getLabelX(page, 'Southampton')).toBeGreaterThan(startX + 100);
});

test('a pinch zooms out', async ({ page }) => {
  await playTouches(
    page,
    Array.from({ length: 25 }, (_, index) => [-160 + 5 * index, 160 - 5 * index]),
  );
  await expect(getScaleBar(page)).toHaveText(/^(10|20)\sNM$/);
});

test('a double tap zooms in and drops no pin', async ({ page }) => {
  const { x, y } = await getMapCenter(page);
  await page.mouse.dblclick(x, y);
  await expect(getScaleBar(page)).toHaveText('2 NM');
  await expect(page.getByRole('img', { name: /^Pin at/ })).toHaveCount(0);
});

test('the wheel zooms around the pointer', async ({ page }) => {
  const { x, y } = await getMapCenter(page);
  await page.mouse.move(x - 100, y);
  await page.mouse.wheel(0, 240);
  await expect.poll(() => getLabelX(page, 'Southampton')).toBeCloseTo(x - 50, 0);
});

test('quick presses of a zoom button add up', async ({ page }) => {
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 2 });
  await expect(getScaleBar(page)).toHaveText('20 NM');
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the map reopens where a drag left it, after a restart', async ({ page }) => {
    const startX = await getLabelX(page, 'Southampton');
    await dragMap(page, { x: -100, y: 0 });
    await pressButton(page, 'Back');
    // Reading the camera again waits for its write, which a reload could otherwise interrupt.
    await pressButton(page, 'Pick on map');
    await getMapLabel(page, 'Southampton').waitFor();

    await openMap(page);
    // The first 10 points of a drag tell it from a tap.
    await expect.poll(() => getLabelX(page, 'Southampton')).toBeCloseTo(startX - 90, -1);
  });
});
