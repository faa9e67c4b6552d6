import { getVertex, type IndexedTriangles } from './mesh';
import { getCrossProduct, scaleVector, subtractVectors, type Vector3 } from '../math/vector3';

export type Triangle = readonly [Vector3, Vector3, Vector3];

export function getTriangle(
  { positions, indices }: IndexedTriangles,
  triangleIndex: number,
): Triangle {
  const offset = triangleIndex * 3;
  return [
    getVertex(positions, indices[offset]),
    getVertex(positions, indices[offset + 1]),
    getVertex(positions, indices[offset + 2]),
  ];
}

/** `corners` holds nine coordinates per triangle. */
export function splitIntoTriangles(corners: ArrayLike<number>): Triangle[] {
  return Array.from({ length: corners.length / 9 }, (_, triangleIndex) => [
    getVertex(corners, triangleIndex * 3),
    getVertex(corners, triangleIndex * 3 + 1),
    getVertex(corners, triangleIndex * 3 + 2),
  ]);
}

/** Returns the normal of the counterclockwise face, with the triangle's area as its length. */
export function getAreaVector([a, b, c]: Triangle): Vector3 {
  return scaleVector(getCrossProduct(subtractVectors(b, a), subtractVectors(c, a)), 0.5);
}
