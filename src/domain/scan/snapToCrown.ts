import type { PointPair } from './fieldGeometry';
import { rotateVector } from '../math/rotateVector';
import {
  addVectors,
  getDistance,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import { intersectMesh } from '../mesh/intersectMesh';
import type { Mesh } from '../mesh/mesh';
import type { ModelOrientation } from '../mesh/modelDetails';

const SEARCH_RADII_MM = [0.15, 0.3, 0.45, 0.6];
const SEARCH_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);
const MIN_SLOPE_SINE = Math.sin((18 * Math.PI) / 180);
const MIN_OCCLUSAL_VIEW_COSINE = Math.cos((30 * Math.PI) / 180);
const MIN_STEP_MM = 1.5;
const RAY_HEIGHT_MM = 20;

/**
 * In an occlusal view, a tap that just misses a crown reaches the gingiva below it, which adds
 * millimeters to the width. This moves such a point onto the crown's edge, at most 0.6 mm away on
 * the screen. It returns other points unchanged.
 */
export function snapToCrown(
  mesh: Mesh,
  { occlusalDirection, anteriorDirection }: ModelOrientation,
  viewDirection: Vector3,
  points: PointPair,
): PointPair {
  const apicalDirection = scaleVector(occlusalDirection, -1);
  if (getDotProduct(viewDirection, apicalDirection) < MIN_OCCLUSAL_VIEW_COSINE) return points;

  function snapPoint(point: Vector3, otherPoint: Vector3): Vector3 {
    const getDepthMm = (position: Vector3): number =>
      getDotProduct(subtractVectors(position, otherPoint), apicalDirection);
    if (getDepthMm(point) <= getDistance(...points) * MIN_SLOPE_SINE) return point;

    const rayCenter = addVectors(point, scaleVector(occlusalDirection, RAY_HEIGHT_MM));
    for (const radiusMm of SEARCH_RADII_MM) {
      const [edge] = SEARCH_ANGLES.flatMap((angle) => {
        const offset = rotateVector(
          scaleVector(anteriorDirection, radiusMm),
          apicalDirection,
          angle,
        );
        const hit = intersectMesh(mesh, addVectors(rayCenter, offset), apicalDirection);
        return hit ? { position: hit.point, riseMm: Math.abs(getDepthMm(hit.point)) } : [];
      }).sort((a, b) => a.riseMm - b.riseMm);
      if (edge && edge.riseMm < getDepthMm(point) - MIN_STEP_MM) return edge.position;
    }
    return point;
  }

  return [snapPoint(points[0], points[1]), snapPoint(points[1], points[0])];
}
