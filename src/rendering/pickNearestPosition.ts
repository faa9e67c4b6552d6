import type { Vector3 } from '@/domain/math/vector3';

import type { ScreenPoint } from './camera/camera';

/** In layout points. A fingertip misses an edge by about this much. */
const MAX_SEARCH_RADIUS = 10;
const SEARCH_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

/** Returns the world position under `point`, or null where there is nothing to measure. */
export type PickPosition = (point: ScreenPoint) => Vector3 | null;

/** Contact points often lie on a model's outline, so a tap just outside of it picks its edge. */
export function pickNearestPosition(
  pickPosition: PickPosition,
  { x, y }: ScreenPoint,
): Vector3 | null {
  for (let radius = 0; radius <= MAX_SEARCH_RADIUS; radius++) {
    for (const angle of SEARCH_ANGLES) {
      const position = pickPosition({
        x: x + radius * Math.cos(angle),
        y: y + radius * Math.sin(angle),
      });
      if (position) return position;
    }
  }
  return null;
}
