import { getScreenDistance } from '@/rendering/camera/camera';

import { getButton, launchApp } from './support/app';
import {
  findSquareCenters,
  findSurfacePixels,
  getDraftDistance,
  getModelPane,
  measureSquares,
  openSquares,
  SQUARE_DISTANCE_PATTERN,
  waitForModel,
} from './support/models';
import { addPatient } from './support/patients';
import { expect, test } from './support/test';
import { doubleTap, dragFingers } from './support/touch';
import { getLiveGlResources, getOverlayPoints } from './support/viewer';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await addPatient(page, 'Test A');
  await openSquares(page);
});

const ROTATION = [{ from: { x: 200, y: 300 }, to: { x: 250, y: 270 } }];
const ZOOM_OUT = [
  { from: { x: 30, y: 400 }, to: { x: 80, y: 400 } },
  { from: { x: 360, y: 400 }, to: { x: 310, y: 400 } },
];

async function getSquareSeparation(page) {
  const { small, large } = await findSquareCenters(page);
  return getScreenDistance(small, large);
}

test('draws +x to the right and +y up when it looks along -z', async ({ page }) => {
  const { small, large } = await findSquareCenters(page);
  expect(Math.atan2(large.y - small.y, small.x - large.x)).toBeCloseTo(Math.atan2(8, 24), 1);
});

test('measures a known distance after rotating and zooming', async ({ page }) => {
  const initialCenters = await findSquareCenters(page);
  await dragFingers(page, ROTATION);
  await expect.poll(() => findSquareCenters(page)).not.toEqual(initialCenters);
  const separation = await getSquareSeparation(page);
  await dragFingers(page, ZOOM_OUT);
  await expect.poll(() => getSquareSeparation(page)).toBeLessThan(separation * 0.9);

  await measureSquares(page);
  await expect(getDraftDistance(page)).toHaveText(SQUARE_DISTANCE_PATTERN);
});

test('resets the view on a double tap, except while measuring', async ({ page }) => {
  const initialCenters = await findSquareCenters(page);
  const measureSwitch = page.getByRole('switch', { name: 'Measure' });
  await dragFingers(page, ROTATION);
  await measureSwitch.tap();
  await doubleTap(page, { x: 20, y: 180 });
  await measureSwitch.tap();
  expect(await findSquareCenters(page)).not.toEqual(initialCenters);

  await doubleTap(page, { x: 20, y: 180 });
  await expect.poll(() => findSquareCenters(page)).toEqual(initialCenters);
});

test('moves a dragged point, and magnifies it above the finger', async ({ page }) => {
  const { small, large } = await measureSquares(page);
  await expect(getDraftDistance(page)).toBeVisible();
  const surfacePixelCount = (await findSurfacePixels(page)).length;
  const pointsPerMm = (small.x - large.x) / 24;
  const to = { x: large.x + 4 * pointsPerMm, y: large.y };
  await dragFingers(page, [{ from: large, to }], () =>
    expect
      .poll(async () => (await findSurfacePixels(page)).length)
      .toBeGreaterThan(surfacePixelCount + 500),
  );
  // The square root of 20² + 8² + 6² is 22.36.
  await expect(getDraftDistance(page)).toHaveText(/^22\.[345]\smm$/);
});

test('keeps an unsaved measurement after a stray tap', async ({ page }) => {
  const { small } = await measureSquares(page);
  await page.touchscreen.tap(small.x, small.y);
  await getButton(page, 'Keep it').tap();
  await expect(getDraftDistance(page)).toHaveText(SQUARE_DISTANCE_PATTERN);
});

test('keeps a saved measurement across a reload', async ({ page }) => {
  await measureSquares(page);
  const distance = await getDraftDistance(page).textContent();
  const points = await getOverlayPoints(getModelPane(page));
  await getButton(page, 'Save').tap();
  await page.getByRole('textbox', { name: 'Label' }).fill('Diagonal');
  await getButton(page.getByRole('dialog'), 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect.poll(() => getOverlayPoints(getModelPane(page))).toEqual(points);
  await getButton(page, 'Saved').tap();
  await getButton(page, /^Diagonal/).tap();
  await expect(getDraftDistance(page)).toHaveText(distance);
});

test('draws only edges in wireframe mode', async ({ page }) => {
  const surfacePixelCount = (await findSurfacePixels(page)).length;
  await page.getByRole('switch', { name: 'Wireframe' }).tap();
  await expect
    .poll(async () => (await findSurfacePixels(page)).length)
    .toBeLessThan(surfacePixelCount / 10);
  expect((await findSurfacePixels(page)).length).toBeGreaterThan(50);
});

test('measures correctly after the window is resized', async ({ page }) => {
  await page.setViewportSize({ width: 700, height: 700 });
  await expect(page.locator('canvas')).toHaveAttribute('width', '700');
  await waitForModel(page);
  await measureSquares(page);
  await expect(getDraftDistance(page)).toHaveText(SQUARE_DISTANCE_PATTERN);
});

test('releases its GL resources on leaving', async ({ page }) => {
  expect(await getLiveGlResources(page)).toMatchObject({ Context: 1, Buffer: 3 });
  await getButton(page, 'Back').tap();
  await expect
    .poll(() => getLiveGlResources(page))
    .toMatchObject({ Context: 0, Buffer: 0, Texture: 0 });
});
