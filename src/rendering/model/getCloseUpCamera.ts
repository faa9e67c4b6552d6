import type { Vector3 } from '@/domain/math/vector3';

import { type Camera, getMmPerPoint, type Viewport } from '../camera/camera';

/** At this scale, one layout point is less than the 0.1 mm to which lengths are rounded. */
const MAX_MM_PER_POINT = 0.085;
/** Beside the tooth, this shows one neighbor on each side. */
const MIN_SPAN_MM = 30;

/** Centers `target`. It keeps the camera's rotation, and its zoom if that is close enough. */
export function getCloseUpCamera({ camera, size }: Viewport, target: Vector3): Camera {
  const side = Math.min(size.width, size.height);
  const currentSpanMm = side * getMmPerPoint({ camera, size });
  const spanMm = Math.min(currentSpanMm, Math.max(side * MAX_MM_PER_POINT, MIN_SPAN_MM));
  return { ...camera, target, widthMm: spanMm, heightMm: spanMm };
}
