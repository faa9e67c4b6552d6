import { expect, type Locator, type Page } from '@playwright/test';
import { zipSync } from 'fflate';

import { getButton } from './app';
import { importFiles, openFile } from './files';
import { addPatient } from './patients';
import { dragFingers } from './touch';
import { encodePhantom, listSteps, STACKS } from '../../test/builders/phantoms';

export const STUDY_NAME = 'Phantom';

/** 1000 HU at the origin, falling by 50 HU per millimeter to air. */
export function getGradedSphereValue(x: number, y: number, z: number) {
  return Math.max(1000 - 50 * Math.hypot(x, y, z), -1000);
}

export function encodeSphereWith120Slices() {
  const centersMm = listSteps(-29.75, 0.5, 120).map((z) => [0, 0, z]);
  return encodePhantom({ ...STACKS.axial, centersMm }, getGradedSphereValue);
}

export function getPane(page: Page, name: string) {
  return page.getByRole('img', { name, exact: true });
}

/** Waits until the pane `name` has loaded its images and drawn them at full quality. */
export async function waitForPane(page: Page, name: string) {
  const pane = getPane(page, name);
  await expect(pane).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 120_000 });
  return pane;
}

/** Imports DICOM `files` for a new patient, opens them, and returns the pane `paneName`. */
export async function openStudy(page: Page, files: Uint8Array[], paneName = 'Axial') {
  const entries = Object.fromEntries(files.map((bytes, index) => [`${index}.dcm`, bytes]));
  await addPatient(page, 'Test A');
  await importFiles(page, [{ name: STUDY_NAME, bytes: zipSync(entries, { level: 0 }) }]);
  await openFile(page, STUDY_NAME);
  return waitForPane(page, paneName);
}

export async function openReconstruction(page: Page) {
  await getButton(page, '3D').tap();
  return waitForPane(page, '3D reconstruction');
}

export async function enterThreshold(page: Page, threshold: number) {
  await getButton(page, /^Threshold/).tap();
  await page.getByRole('textbox', { name: 'Threshold (HU)' }).fill(String(threshold));
  await getButton(page, 'Rebuild').tap();
}

/** Drags horizontally across `locator`, between two fractions of its width. */
export async function dragAcross(locator: Locator, startFraction: number, endFraction: number) {
  const { x, y, width, height } = await locator.boundingBox();
  const [from, to] = [startFraction, endFraction].map((fraction) => ({
    x: x + width * fraction,
    y: y + height / 2,
  }));
  await dragFingers(locator.page(), [{ from, to }]);
}

/** Returns the page y coordinate of the line that marks the axial slice in two other panes. */
export function getAxialLinePositions(page: Page) {
  return Promise.all(
    ['Coronal', 'Sagittal'].map(async (name) => {
      const { y } = await getPane(page, name).getByTestId('crosshair-axial').boundingBox();
      return y;
    }),
  );
}

/** Makes new GL contexts report `limit` for the parameter `name`, as a weaker GPU does. */
export function limitGlParameter(page: Page, name: string, limit: number) {
  return page.evaluate(
    ([parameterName, value]) => {
      const { prototype } = WebGL2RenderingContext;
      const { getParameter } = prototype;
      prototype.getParameter = function (parameter) {
        return parameter === this[parameterName] ? value : getParameter.call(this, parameter);
      };
    },
    [name, limit],
  );
}
