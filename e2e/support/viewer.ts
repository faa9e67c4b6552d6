import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point } from './touch';

/** Returns the number of live GL objects by kind: Context, Buffer, Texture, Program and others. */
export function getLiveGlResources(page: Page) {
  return page.evaluate<Record<string, number>>('countLiveGlResources()');
}

/** Returns the rendered RGBA pixels of `locator`. */
export async function readPixels(locator: Locator) {
  return PNG.sync.read(await locator.screenshot());
}

/** Returns the centers of the measurement points, in pane coordinates. The active line's are last. */
export function getOverlayPoints(pane: Locator): Promise<Point[]> {
  return pane.locator('circle').evaluateAll((circles) =>
    circles.map((circle) => ({
      x: Number(circle.getAttribute('cx')),
      y: Number(circle.getAttribute('cy')),
    })),
  );
}
