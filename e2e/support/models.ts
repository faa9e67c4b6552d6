import { expect, type Page } from '@playwright/test';

import type { Vector3 } from '@/domain/math/vector3';

import { getButton } from './app';
import { importFiles, openFile } from './files';
import type { Point } from './touch';
import { readPixels } from './viewer';
import { encodeBinaryStl } from '../../dev/encoders/encodeStl';

/** Two triangles in the plane at `z`, with their front faces toward +z. */
function createSquare([x, y, z]: Vector3, sideMm: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, -1],
    [1, 1],
    [-1, 1],
  ];
  return corners.flatMap(([u, v]) => [x + (u * sideMm) / 2, y + (v * sideMm) / 2, z]);
}

/** A large and a small square, whose centers are 26 mm apart: 24² + 8² + 6² = 26². */
const SQUARES_STL = encodeBinaryStl([
  ...createSquare([0, 0, 0], 10),
  ...createSquare([24, 8, 6], 5),
]);

/** Within 0.1 mm. */
export const SQUARE_DISTANCE_PATTERN = /^(25\.9|26\.0|26\.1)\smm$/;

export function getModelPane(page: Page) {
  return page.getByRole('img', { name: '3D model' });
}

/** Returns the pane's ivory pixels, in page coordinates. */
export async function findSurfacePixels(page: Page) {
  const pane = getModelPane(page);
  const { x: left, y: top } = await pane.boundingBox();
  const { data, width, height } = await readPixels(pane);
  const pixels: Point[] = [];
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) {
      const offset = (y * width + x) * 4;
      const [red, blue] = [data[offset], data[offset + 2]];
      if (blue > 110 && red - blue > 12 && red - blue < 45)
        pixels.push({ x: left + x + 0.5, y: top + y + 0.5 });
    }
  }
  return pixels;
}

export async function waitForModel(page: Page) {
  await expect.poll(async () => (await findSurfacePixels(page)).length).toBeGreaterThan(1000);
}

function getCentroid(pixels: Point[]) {
  const sum = pixels.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y }));
  return { x: sum.x / pixels.length, y: sum.y / pixels.length };
}

/** Locates both squares in the rendered image, without the app's camera math. */
export async function findSquareCenters(page: Page) {
  const pixels = await findSurfacePixels(page);
  const middleX = (pixels[0].x + pixels.at(-1).x) / 2;
  const [small, large] = [
    pixels.filter(({ x }) => x < middleX),
    pixels.filter(({ x }) => x > middleX),
  ]
    .sort((a, b) => a.length - b.length)
    .map(getCentroid);
  return { small, large };
}

/** Imports the two squares from Patient detail, and opens them. */
export async function openSquares(page: Page, name = 'squares.stl') {
  await importFiles(page, [{ name, bytes: SQUARES_STL }]);
  await openFile(page, name);
  await waitForModel(page);
}

export async function measureSquares(page: Page) {
  const centers = await findSquareCenters(page);
  await page.getByRole('switch', { name: 'Measure' }).tap();
  await page.touchscreen.tap(centers.large.x, centers.large.y);
  await page.touchscreen.tap(centers.small.x, centers.small.y);
  return centers;
}

export function getDraftDistance(page: Page) {
  return page.getByRole('status').filter({ hasText: /mm$/ });
}

/** The preview fetches the viewer's code on first use. A phone has it in the app's bundle. */
export async function preloadModelViewer(page: Page) {
  await openSquares(page, 'preload.stl');
  await getButton(page, 'Back').tap();
  // Chromium would request the tab's icon again on each navigation.
  await page.evaluate(() => {
    document.querySelector('link[rel~="icon"]')?.remove();
    document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">');
  });
}
