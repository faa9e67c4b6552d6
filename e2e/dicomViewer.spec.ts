import { getButton, getVisibleText, launchApp } from './support/app';
import { expectRegion, measureRegion, tapAtMm } from './support/panePixels';
import { dragAcross, getPane, limitGlParameter, openStudy, waitForPane } from './support/studies';
import { expect, test } from './support/test';
import { doubleTap, dragFingers } from './support/touch';
import { getOverlayPoints } from './support/viewer';
import { encodeDicomImage } from '../dev/encoders/encodeDicomImage';
import { encodePhantom, STACK_WITH_GAP, STACKS } from '../test/builders/phantoms';

/**
 * Two spheres in air. The white one is 16 mm to the right, 10 mm to the front and 12 mm up. The
 * gray one is 32 mm to its left and 24 mm below it, which is 40 mm away.
 */
function getMarkerValue(x: number, y: number, z: number) {
  const whiteValue = 4200 - 800 * Math.hypot(x + 16, y + 10, z - 12);
  const grayValue = Math.min(4200 - 800 * Math.hypot(x - 16, y + 10, z + 12), 1080);
  return Math.max(whiteValue, grayValue, -1000);
}

const isWhite = (red, green, blue) => Math.min(red, green, blue) > 200;
const isBright = (red) => red > 76;

async function expectMarkerInEachPane(page) {
  // The first tap selects the marker's axial and sagittal slices, and the second its coronal slice.
  await tapAtMm(getPane(page, 'Coronal'), { x: -16, y: 12 });
  await tapAtMm(getPane(page, 'Axial'), { x: -16, y: 10 });
  await expectRegion(getPane(page, 'Axial'), isWhite, { x: -16, y: 10 });
  await expectRegion(getPane(page, 'Coronal'), isWhite, { x: -16, y: 12 });
  await expectRegion(getPane(page, 'Sagittal'), isWhite, { x: -10, y: 12 });
}

async function measureBetweenMarkers(page) {
  const pane = getPane(page, 'Coronal');
  await getButton(page, 'Coronal: enlarge').tap();
  await page.getByRole('switch', { name: 'Measure' }).tap();
  await expectRegion(pane, isWhite, { x: -16, y: 12 });
  await tapAtMm(pane, await measureRegion(pane, isBright, ({ x }) => x < 0));
  await tapAtMm(pane, await measureRegion(pane, isBright, ({ x }) => x > 0));
}

test.beforeEach(({ page }) => launchApp(page));

for (const [name, stack] of Object.entries(STACKS)) {
  test(`shows the ${name} series the right way round, with true distances`, async ({ page }) => {
    await openStudy(page, encodePhantom(stack, getMarkerValue));
    await expectMarkerInEachPane(page);
    await measureBetweenMarkers(page);
    await expect(page.getByRole('status')).toHaveText('40.0 mm');
  });
}

test('keeps true distances in a volume that is downsampled to fit the GPU', async ({ page }) => {
  await limitGlParameter(page, 'MAX_3D_TEXTURE_SIZE', 32);
  await openStudy(page, encodePhantom(STACKS.axial, getMarkerValue));
  await expect(getVisibleText(page, 'downsampled by 2')).toBeVisible();
  await tapAtMm(getPane(page, 'Axial'), { x: -16, y: 10 });
  await measureBetweenMarkers(page);
  await expect(page.getByRole('status')).toHaveText('40.0 mm');
});

test('redraws at true scale after expo-gl has replaced its framebuffer', async ({ page }) => {
  const pane = getPane(page, 'Coronal');
  await openStudy(page, encodePhantom(STACKS.axial, getMarkerValue));
  await tapAtMm(getPane(page, 'Axial'), { x: -16, y: 10 });
  await getButton(page, 'Coronal: enlarge').tap();
  await expectRegion(pane, isWhite, { x: -16, y: 12 });

  await page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    const gl = canvas.getContext('webgl2');
    gl.clear(gl.COLOR_BUFFER_BIT);
    gl.bindFramebuffer(gl.FRAMEBUFFER, gl.createFramebuffer());
    gl.viewport(0, 0, canvas.width, canvas.height);
  });
  await tapAtMm(pane, { x: 5, y: 5 });

  await expectRegion(pane, isWhite, { x: -16, y: 12 });
});

test('hatches a gap instead of interpolating across it', async ({ page }) => {
  await openStudy(page, encodePhantom(STACK_WITH_GAP, getMarkerValue));
  const isHatched = (red, _green, blue) => red - blue > 10;
  await expectRegion(getPane(page, 'Coronal'), isHatched, { y: 10, height: 9 });
});

test('drags the crosshair to another sagittal slice', async ({ page }) => {
  const pane = await openStudy(
    page,
    encodePhantom(STACKS.axial, (x) => 10 * x),
  );
  await dragAcross(pane, 0.5, 0.999);
  await expect(getVisibleText(page, '61 / 61')).toBeVisible();
  await expect(getVisibleText(page, '300 HU')).toBeVisible();
});

test('narrows the window with a drag to the left', async ({ page }) => {
  const pane = await openStudy(
    page,
    encodePhantom(STACKS.axial, (x) => (Math.abs(x) < 10 ? 1300 : -1000)),
  );
  await expectRegion(pane, isWhite, { width: 0 });
  await page.getByRole('switch', { name: 'Window' }).tap();
  await dragAcross(pane, 0.9, 0.1);
  await expectRegion(pane, isWhite, { width: 18.25 });
});

test('discards a first point when its slice is left', async ({ page }) => {
  const pane = await openStudy(page, encodePhantom(STACKS.axial, getMarkerValue));
  await page.getByRole('switch', { name: 'Measure' }).tap();
  await tapAtMm(pane, { x: -10, y: 0 });
  await getButton(page, 'Axial: next slice').tap();
  await tapAtMm(pane, { x: 10, y: 0 });
  await expect.poll(() => getOverlayPoints(pane)).toHaveLength(1);
  await expect(getVisibleText(page, 'Tap the second point')).toBeVisible();
});

test('returns to the slice of a saved measurement after a reload', async ({ page }) => {
  await openStudy(page, encodePhantom(STACKS.axial, getMarkerValue));
  await tapAtMm(getPane(page, 'Axial'), { x: -16, y: 10 });
  await measureBetweenMarkers(page);
  await getButton(page, 'Save').tap();
  await page.getByRole('textbox', { name: 'Label' }).fill('Markers');
  await getButton(page.getByRole('dialog'), 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  const pane = await waitForPane(page, 'Coronal');
  await getButton(page, 'Saved').tap();
  await getButton(page, /^Markers/).tap();

  await expect.poll(() => getOverlayPoints(pane)).toHaveLength(2);
});

test('resets the zoom of a pinch on a double tap', async ({ page }) => {
  const pane = await openStudy(page, encodePhantom(STACKS.axial, getMarkerValue));
  await tapAtMm(pane, { x: 5, y: 0 });
  await page.getByRole('switch', { name: 'Window' }).tap();
  const box = await pane.boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const getCrosshairOffset = async () =>
    (await pane.getByTestId('crosshair-sagittal').boundingBox()).x - center.x;
  const initialOffset = await getCrosshairOffset();

  await dragFingers(
    page,
    [-1, 1].map((side) => ({
      from: { ...center, x: center.x + side * 30 },
      to: { ...center, x: center.x + side * 100 },
    })),
  );
  await expect.poll(getCrosshairOffset).toBeGreaterThan(1.5 * initialOffset);

  await doubleTap(page, center);
  await expect.poll(getCrosshairOffset).toBeCloseTo(initialOffset, 0);
});

test.describe('a radiograph of 101 x 75 pixels of 0.2 mm', () => {
  /** Columns 60 to 79 of rows 10 to 69 have `markerPixel`. The center is at column 50, row 37. */
  function encodeRadiograph(PixelArray, markerPixel, backgroundPixel, attributes) {
    const pixels = Array.from({ length: 101 * 75 }, (_, index) => {
      const [column, row] = [index % 101, Math.floor(index / 101)];
      return column >= 60 && column < 80 && row >= 10 && row < 70 ? markerPixel : backgroundPixel;
    });
    return encodeDicomImage({
      columnCount: 101,
      rowCount: 75,
      pixels: PixelArray.from(pixels.flat()),
      attributes: { Modality: 'PX', ImagerPixelSpacing: [0.2, 0.2], ...attributes },
    });
  }
  const EXPECTED_MARKER = { x: 3.9, y: -0.5, width: 4, height: 12 };

  test('shows the low values of MONOCHROME1 as white', async ({ page }) => {
    const image = encodeRadiograph(Uint8Array, 0, 200, {
      PhotometricInterpretation: 'MONOCHROME1',
    });
    await expectRegion(await openStudy(page, [image], 'Image'), isWhite, EXPECTED_MARKER);
  });

  test('shows its colors', async ({ page }) => {
    const image = encodeRadiograph(Uint8Array, [255, 0, 0], [0, 0, 255], {
      PhotometricInterpretation: 'RGB',
      SamplesPerPixel: 3,
    });
    await expectRegion(
      await openStudy(page, [image], 'Image'),
      (red, _green, blue) => red > blue,
      EXPECTED_MARKER,
    );
  });

  test('is complete when it exceeds MAX_TEXTURE_SIZE', async ({ page }) => {
    await limitGlParameter(page, 'MAX_TEXTURE_SIZE', 64);
    const image = encodeRadiograph(Uint16Array, 60000, 0);
    await expectRegion(await openStudy(page, [image], 'Image'), isWhite, EXPECTED_MARKER);
  });

  test('labels a distance as uncalibrated', async ({ page }) => {
    const pane = await openStudy(page, [encodeRadiograph(Uint16Array, 1000, 0)], 'Image');
    await page.getByRole('switch', { name: 'Measure' }).tap();
    await tapAtMm(pane, { x: -5, y: 0 });
    await tapAtMm(pane, { x: 5, y: 0 });
    await expect(pane.getByText('10.0 mm uncalibrated')).toBeVisible();
  });
});
