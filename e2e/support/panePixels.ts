import { expect, type Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point } from './touch';

const CANVAS_ONLY_STYLE =
  'body { background: black !important } body *:not(canvas) { visibility: hidden !important } canvas { visibility: visible }';

type MatchColor = (red: number, green: number, blue: number) => boolean;

export const isSurface: MatchColor = (red) => red > 20;

/** Reads the scale from the pane's scale bar, so that each result also checks that bar. */
async function getMmPerPixel(pane: Locator) {
  const scaleBar = pane.getByTestId('scale-bar');
  const { width } = await scaleBar.boundingBox();
  return parseFloat(await scaleBar.locator('..').innerText()) / width;
}

/**
 * Measures the pixels that the canvas drew in `pane` and that satisfy `matchColor`. Lengths are in
 * millimeters; `x` and `y` are the centroid's distance to the right of and above the pane's center.
 */
export async function measureRegion(
  pane: Locator,
  matchColor: MatchColor,
  matchPosition: (position: Point) => boolean = () => true,
) {
  const mmPerPixel = await getMmPerPixel(pane);
  const screenshot = await pane
    .page()
    .screenshot({ clip: await pane.boundingBox(), style: CANVAS_ONLY_STYLE });
  const { width, height, data } = PNG.sync.read(screenshot);
  const xs = [];
  const ys = [];
  for (let index = 0; index < width * height; index++) {
    if (!matchColor(data[index * 4], data[index * 4 + 1], data[index * 4 + 2])) continue;
    const x = ((index % width) + 0.5 - width / 2) * mmPerPixel;
    const y = (height / 2 - Math.floor(index / width) - 0.5) * mmPerPixel;
    if (!matchPosition({ x, y })) continue;
    xs.push(x);
    ys.push(y);
  }

  const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  return {
    x: getMean(xs),
    y: getMean(ys),
    width: new Set(xs).size * mmPerPixel,
    height: new Set(ys).size * mmPerPixel,
  };
}

/** Waits until each of the `expected` properties of measureRegion is within `toleranceMm`. */
export function expectRegion(
  pane: Locator,
  matchColor: MatchColor,
  expected: Record<string, number>,
  toleranceMm = 0.5,
) {
  return expect(async () => {
    const region = await measureRegion(pane, matchColor);
    for (const [name, value] of Object.entries(expected)) {
      expect(
        Math.abs(region[name] - value),
        `${name} is ${region[name]}, expected ${value}`,
      ).toBeLessThanOrEqual(toleranceMm);
    }
  }).toPass({ timeout: 60_000 });
}

/** Taps `x` millimeters to the right of and `y` millimeters above the center of `pane`. */
export async function tapAtMm(pane: Locator, { x, y }: Point) {
  const mmPerPixel = await getMmPerPixel(pane);
  const box = await pane.boundingBox();
  await pane
    .page()
    .touchscreen.tap(
      box.x + box.width / 2 + x / mmPerPixel,
      box.y + box.height / 2 - y / mmPerPixel,
    );
}
