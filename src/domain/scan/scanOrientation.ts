import type { Arch } from '../dentition/arch';
import {
  getCrossProduct,
  getDotProduct,
  getMidpoint,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import type { ModelOrientation } from '../mesh/modelDetails';

/** The landmarks of a small child's arch span about 350 square millimeters. */
const MIN_LANDMARK_AREA_MM2 = 50;
/** From a more oblique view, the side of the plane that faces the viewer is uncertain. */
const MIN_VIEW_COSINE = 0.4;

/** Geometry alone does not give the patient's left: it is opposite for an upper and a lower arch. */
export function getLeftDirection(orientation: ModelOrientation, arch: Arch): Vector3 {
  const lateral = getCrossProduct(orientation.anteriorDirection, orientation.occlusalDirection);
  return scaleVector(lateral, arch === 'upper' ? 1 : -1);
}

/**
 * Derives the orientation from a molar on each side, in either order, and the incisal midpoint,
 * picked while the occlusal surfaces face the viewer. Returns null when they do not determine it.
 */
export function calculateOrientation(
  [molarA, molarB, incisor]: Vector3[],
  viewDirection: Vector3,
): ModelOrientation | null {
  const anterior = subtractVectors(incisor, getMidpoint(molarA, molarB));
  const areaVector = getCrossProduct(subtractVectors(molarB, molarA), anterior);
  if (getVectorLength(areaVector) / 2 < MIN_LANDMARK_AREA_MM2) return null;
  const normal = normalizeVector(areaVector);
  const viewCosine = getDotProduct(normal, viewDirection);
  if (Math.abs(viewCosine) < MIN_VIEW_COSINE) return null;
  return {
    occlusalDirection: scaleVector(normal, -Math.sign(viewCosine)),
    anteriorDirection: normalizeVector(anterior),
  };
}
