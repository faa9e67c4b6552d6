import { fitPlane, type PlaneFrame } from './leastSquares';
import { getDotProduct, type Vector3 } from '../../math/vector3';

/** The share of the points that each fit keeps. The last is about the occlusal tables' share. */
const KEPT_FRACTIONS = [0.6, 0.4, 0.25, 0.15];

/**
 * Fits a plane to ever fewer of the points that lie highest above the previous fit, which drops the
 * base, the palate and the gingiva in turn. The plane's normal is on the side of `upDirection`.
 */
export function fitOcclusalPlane(
  surfacePoints: readonly Vector3[],
  upDirection: Vector3,
): PlaneFrame {
  let plane = fitPlane(surfacePoints, upDirection);
  for (const fraction of KEPT_FRACTIONS) {
    plane = fitPlane(selectHighestPoints(surfacePoints, plane.axes[2], fraction), upDirection);
  }
  return plane;
}

function selectHighestPoints(
  points: readonly Vector3[],
  direction: Vector3,
  fraction: number,
): Vector3[] {
  const heights = points.map((point) => getDotProduct(point, direction));
  const threshold = Float64Array.from(heights).sort()[Math.floor((1 - fraction) * points.length)];
  // The negated comparison keeps every point when a degenerate plane makes the heights NaN.
  return points.filter((_, index) => !(heights[index] < threshold));
}
