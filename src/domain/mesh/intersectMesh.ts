import type { Mesh } from './mesh';
import { getLeafCount, ROOT_NODE_INDEX, TRIANGLES_PER_LEAF, VALUES_PER_NODE } from './pickIndex';
import { getAreaVector, getTriangle } from './triangle';
import { addVectors, normalizeVector, scaleVector, type Vector3 } from '../math/vector3';

/** Rounding must not let a ray pass between two triangles or two boxes that share an edge. */
const BARYCENTRIC_TOLERANCE = 1e-9;
const BOX_MARGIN_MM = 1e-6;

/** Below this, the triangle is degenerate or parallel to the ray. */
const MIN_DETERMINANT = 1e-12;

interface MeshHit {
  point: Vector3;
  /** From the ray's origin to `point`. */
  distanceMm: number;
  /** The unit normal of the triangle's front face, whichever face the ray hit. */
  normal: Vector3;
}

/** Returns the first point of `mesh` on the ray, on either face. `direction` has any length. */
export function intersectMesh(mesh: Mesh, origin: Vector3, direction: Vector3): MeshHit | null {
  const unitDirection = normalizeVector(direction);
  const triangleCount = mesh.indices.length / 3;
  const leafCount = getLeafCount(triangleCount);
  let distanceMm = Infinity;
  let hitTriangleIndex = -1;

  const visitNode = (nodeIndex: number): void => {
    if (!intersectsBox(mesh.pickIndex, nodeIndex, origin, unitDirection, distanceMm)) return;
    if (nodeIndex < leafCount) {
      visitNode(2 * nodeIndex);
      visitNode(2 * nodeIndex + 1);
      return;
    }
    const startIndex = (nodeIndex - leafCount) * TRIANGLES_PER_LEAF;
    const endIndex = Math.min(startIndex + TRIANGLES_PER_LEAF, triangleCount);
    for (let triangleIndex = startIndex; triangleIndex < endIndex; triangleIndex++) {
      const triangleDistanceMm = getTriangleDistance(mesh, triangleIndex, origin, unitDirection);
      if (triangleDistanceMm < distanceMm) {
        distanceMm = triangleDistanceMm;
        hitTriangleIndex = triangleIndex;
      }
    }
  };
  visitNode(ROOT_NODE_INDEX);
  if (hitTriangleIndex < 0) return null;

  return {
    point: addVectors(origin, scaleVector(unitDirection, distanceMm)),
    distanceMm,
    normal: normalizeVector(getAreaVector(getTriangle(mesh, hitTriangleIndex))),
  };
}

/** The slab test. Division by a zero component gives the infinities that the test needs. */
function intersectsBox(
  pickIndex: Float32Array,
  nodeIndex: number,
  origin: Vector3,
  direction: Vector3,
  maxDistanceMm: number,
): boolean {
  let entryMm = 0;
  let exitMm = maxDistanceMm;
  for (let axis = 0; axis < 3; axis++) {
    const offset = nodeIndex * VALUES_PER_NODE + axis;
    const toMinMm = (pickIndex[offset] - BOX_MARGIN_MM - origin[axis]) / direction[axis];
    const toMaxMm = (pickIndex[offset + 3] + BOX_MARGIN_MM - origin[axis]) / direction[axis];
    entryMm = Math.max(entryMm, Math.min(toMinMm, toMaxMm));
    exitMm = Math.min(exitMm, Math.max(toMinMm, toMaxMm));
  }
  return entryMm <= exitMm;
}

/** The Möller-Trumbore test, on scalars so that it allocates nothing. A miss gives Infinity. */
function getTriangleDistance(
  { positions, indices }: Mesh,
  triangleIndex: number,
  origin: Vector3,
  direction: Vector3,
): number {
  const a = indices[triangleIndex * 3] * 3;
  const b = indices[triangleIndex * 3 + 1] * 3;
  const c = indices[triangleIndex * 3 + 2] * 3;
  const abX = positions[b] - positions[a];
  const abY = positions[b + 1] - positions[a + 1];
  const abZ = positions[b + 2] - positions[a + 2];
  const acX = positions[c] - positions[a];
  const acY = positions[c + 1] - positions[a + 1];
  const acZ = positions[c + 2] - positions[a + 2];
  const aoX = origin[0] - positions[a];
  const aoY = origin[1] - positions[a + 1];
  const aoZ = origin[2] - positions[a + 2];

  const pX = direction[1] * acZ - direction[2] * acY;
  const pY = direction[2] * acX - direction[0] * acZ;
  const pZ = direction[0] * acY - direction[1] * acX;
  const determinant = abX * pX + abY * pY + abZ * pZ;
  if (Math.abs(determinant) < MIN_DETERMINANT) return Infinity;
  const u = (aoX * pX + aoY * pY + aoZ * pZ) / determinant;
  if (u < -BARYCENTRIC_TOLERANCE || u > 1 + BARYCENTRIC_TOLERANCE) return Infinity;

  const qX = aoY * abZ - aoZ * abY;
  const qY = aoZ * abX - aoX * abZ;
  const qZ = aoX * abY - aoY * abX;
  const v = (direction[0] * qX + direction[1] * qY + direction[2] * qZ) / determinant;
  if (v < -BARYCENTRIC_TOLERANCE || u + v > 1 + BARYCENTRIC_TOLERANCE) return Infinity;

  const distanceMm = (acX * qX + acY * qY + acZ * qZ) / determinant;
  return distanceMm >= 0 ? distanceMm : Infinity;
}
