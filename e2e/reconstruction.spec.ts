import { getButton, getVisibleText, launchApp } from './support/app';
import { openFile } from './support/files';
import { expectRegion, isSurface } from './support/panePixels';
import {
  dragAcross,
  enterThreshold,
  getGradedSphereValue,
  openReconstruction,
  openStudy,
  STUDY_NAME,
  waitForPane,
} from './support/studies';
import { expect, test } from './support/test';
import { getLiveGlResources } from './support/viewer';
import { encodePhantom, STACKS } from '../test/builders/phantoms';

/**
 * A sphere at the patient's right, front and top, and a much smaller one at the opposite corner,
 * which keeps the center of the fitted view between them.
 */
function getMarkerValue(x: number, y: number, z: number) {
  const depthMm = Math.max(
    8 - Math.hypot(x + 16, y + 16, z - 14),
    1.5 - Math.hypot(x - 22, y - 22, z + 20),
  );
  return Math.max(300 + 400 * depthMm, -1000);
}

async function reconstructPhantom(page, stack, getValue) {
  await openStudy(page, encodePhantom(stack, getValue));
  return openReconstruction(page);
}

test.beforeEach(({ page }) => launchApp(page));

for (const name of ['tilted', 'unequallySpaced', 'obliqueSagittal']) {
  test(`gives a graded sphere in the ${name} series its diameter at two thresholds`, async ({
    page,
  }) => {
    const pane = await reconstructPhantom(page, STACKS[name], getGradedSphereValue);
    await expectRegion(pane, isSurface, { width: 28, height: 28 });
    await page.getByRole('radio', { name: 'Bone' }).tap();
    await expectRegion(pane, isSurface, { width: 18, height: 18 });
  });
}

test('does not swap right and left', async ({ page }) => {
  const pane = await reconstructPhantom(page, STACKS.reversed, getMarkerValue);
  // The view is fitted to bricks of 4 mm, so its center is within 4 mm of the origin.
  const toleranceMm = 5;
  await expectRegion(pane, isSurface, { x: -15, y: 13 }, toleranceMm);
  // From the patient's right, the front is on the screen's right.
  await getButton(page, 'Right').tap();
  await expectRegion(pane, isSurface, { x: 15, y: 13 }, toleranceMm);
});

test('says that a threshold above all values leaves no surface', async ({ page }) => {
  const pane = await reconstructPhantom(page, STACKS.axial, getGradedSphereValue);
  await enterThreshold(page, 1001);
  await expect(getVisibleText(page, 'No surface at this threshold')).toBeVisible();
  await expectRegion(pane, isSurface, { width: 0 });
});

test.describe('a dense rod inside the graded sphere', () => {
  const getValue = (x, y, z) =>
    Math.abs(x) < 4 && Math.abs(y) < 11 && Math.abs(z) < 4 ? 4000 : getGradedSphereValue(x, y, z);
  // The surface is ivory, so only a cut face or an X-ray has neutral pixels.
  const isNeutralWhite = (red, _green, blue) => red === blue && red > 190;

  test('shows in X-ray mode', async ({ page }) => {
    const pane = await reconstructPhantom(page, STACKS.axial, getValue);
    await page.getByRole('switch', { name: 'X-ray' }).tap();
    await expectRegion(pane, isNeutralWhite, { width: 7, height: 7 }, 1);
  });

  test('shows once the near side is cut away', async ({ page }) => {
    const pane = await reconstructPhantom(page, STACKS.axial, getValue);
    await expectRegion(pane, isNeutralWhite, { width: 0 });
    await dragAcross(page.getByRole('slider', { name: 'Cut' }), 0.02, 0.55);
    await expectRegion(pane, isNeutralWhite, { width: 7, height: 7 }, 1);
  });
});

test('holds one GL context at a time, and frees everything on closing', async ({ page }) => {
  const initialResources = await getLiveGlResources(page);
  await openStudy(page, encodePhantom(STACKS.axial, getGradedSphereValue));
  await getButton(page, 'Back').tap();

  for (let cycleIndex = 0; cycleIndex < 3; cycleIndex++) {
    await openFile(page, STUDY_NAME);
    await waitForPane(page, 'Axial');
    await openReconstruction(page);
    await expect.poll(() => getLiveGlResources(page)).toMatchObject({ Context: 1 });
    await getButton(page, 'Back').tap();
    await waitForPane(page, 'Axial');
    await getButton(page, 'Back').tap();
  }
  await expect.poll(() => getLiveGlResources(page)).toEqual(initialResources);
});
