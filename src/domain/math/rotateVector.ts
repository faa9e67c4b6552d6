import { addVectors, getCrossProduct, getDotProduct, scaleVector, type Vector3 } from './vector3';

/** Rotates `vector` about the unit vector `axis` by the right-hand rule (Rodrigues' formula). */
export function rotateVector(vector: Vector3, axis: Vector3, angleRadians: number): Vector3 {
  const cosine = Math.cos(angleRadians);
  return [
    scaleVector(vector, cosine),
    scaleVector(getCrossProduct(axis, vector), Math.sin(angleRadians)),
    scaleVector(axis, getDotProduct(axis, vector) * (1 - cosine)),
  ].reduce(addVectors);
}
