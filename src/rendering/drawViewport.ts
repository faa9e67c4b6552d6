import { Vector2, type WebGLRenderer } from 'three';

import { PALETTES } from '@/tokens/colors';

import type { ScreenPoint, Viewport } from './camera/camera';
import { getMagnifier, type MagnifiedPoint } from './camera/magnifier';

/**
 * Calls `drawPass` for `viewport`, whose top left corner is at `origin` in the canvas, and again
 * for its magnifier while a point is dragged. Each pass is clipped to its own cleared region.
 */
export function drawViewport(
  renderer: WebGLRenderer,
  viewport: Viewport & { draggedPoint: MagnifiedPoint | null },
  drawPass: (passViewport: Viewport) => void,
  origin: ScreenPoint = { x: 0, y: 0 },
): void {
  const canvasHeight = renderer.getSize(new Vector2()).height;

  function drawRegion(region: Viewport, offset: ScreenPoint, backgroundAlpha: number): void {
    const { width, height } = region.size;
    const left = origin.x + offset.x;
    const bottom = canvasHeight - (origin.y + offset.y + height);
    renderer.setViewport(left, bottom, width, height);
    renderer.setScissor(left, bottom, width, height);
    renderer.setClearColor(PALETTES.dark.background, backgroundAlpha);
    renderer.clear();
    drawPass(region);
  }

  renderer.setScissorTest(true);
  drawRegion(viewport, { x: 0, y: 0 }, 0);
  if (viewport.draggedPoint) {
    const magnifier = getMagnifier(viewport, viewport.draggedPoint);
    drawRegion(magnifier, magnifier.origin, 1);
  }
  renderer.setScissorTest(false);
}
