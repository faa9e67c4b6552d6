export type Vector3 = readonly [x: number, y: number, z: number];

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getVectorLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getVectorLength(vector));
}

export function getDistance(a: Vector3, b: Vector3): number {
  return getVectorLength(subtractVectors(a, b));
}

export function getMidpoint(a: Vector3, b: Vector3): Vector3 {
  return scaleVector(addVectors(a, b), 0.5);
}
