import { clampValue } from '@/domain/math/clampValue';
import type { Vector3 } from '@/domain/math/vector3';

import {
  getMmPerPoint,
  projectPoint,
  type ScreenPoint,
  type Size,
  unprojectPoint,
  type Viewport,
} from './camera';

const MAGNIFICATION = 3;
const MAX_SIDE = 136;
const FINGER_CLEARANCE = 56;
const EDGE_MARGIN = 8;

export interface MagnifiedPoint {
  position: Vector3;
  fingerPoint: ScreenPoint;
}

export interface Magnifier extends Viewport {
  /** The top left corner, in the magnified viewport. */
  origin: ScreenPoint;
}

/** Above the finger; beside it when the finger is near the top edge. */
function getMagnifierOrigin({ width }: Size, side: number, finger: ScreenPoint): ScreenPoint {
  const clampX = (x: number): number => clampValue(x, EDGE_MARGIN, width - side - EDGE_MARGIN);
  const y = finger.y - FINGER_CLEARANCE - side;
  if (y >= EDGE_MARGIN) return { x: clampX(finger.x - side / 2), y };
  const offsetX = finger.x > width / 2 ? -FINGER_CLEARANCE - side : FINGER_CLEARANCE;
  return { x: clampX(finger.x + offsetX), y: EDGE_MARGIN };
}

export function getMagnifier(
  viewport: Viewport,
  { position, fingerPoint }: MagnifiedPoint,
): Magnifier {
  const { camera, size } = viewport;
  const side = Math.min(MAX_SIDE, size.width * 0.38, size.height * 0.6);
  const spanMm = (side * getMmPerPoint(viewport)) / MAGNIFICATION;
  // The target keeps its depth, which selects the slice in a CT pane.
  const target = unprojectPoint(viewport, projectPoint(viewport, position));
  return {
    origin: getMagnifierOrigin(size, side, fingerPoint),
    size: { width: side, height: side },
    camera: { ...camera, target, widthMm: spanMm, heightMm: spanMm },
  };
}
