import { addVectors, scaleVector, type Vector3 } from '../math/vector3';
import { intersectMesh } from '../mesh/intersectMesh';
import type { Mesh } from '../mesh/mesh';

/** A contact point just behind the edge of its own tooth still counts as visible. */
const OCCLUDER_CLEARANCE_MM = 3;

export function isPositionVisible(
  meshes: Mesh[],
  position: Vector3,
  viewDirection: Vector3,
): boolean {
  const toViewer = scaleVector(viewDirection, -OCCLUDER_CLEARANCE_MM);
  return meshes.every((mesh) => !intersectMesh(mesh, addVectors(position, toViewer), toViewer));
}
