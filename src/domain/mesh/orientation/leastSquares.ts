import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector3';

const POWER_ITERATION_COUNT = 32;

type SymmetricMatrix = readonly [Vector3, Vector3, Vector3];

/** A right-handed coordinate system whose third axis is the normal of a plane. */
export interface PlaneFrame {
  origin: Vector3;
  axes: readonly [Vector3, Vector3, Vector3];
}

export function getCentroid(points: readonly Vector3[]): Vector3 {
  return scaleVector(sumVectors(points), 1 / points.length);
}

/** Returns the plane nearest to `points`. Its normal is on the side of `upDirection`. */
export function fitPlane(points: readonly Vector3[], upDirection: Vector3 = [0, 0, 1]): PlaneFrame {
  const origin = getCentroid(points);
  // The normal is the scatter matrix's smallest eigenvector, which is its adjugate's largest.
  const adjugate = getAdjugate(
    getScatterMatrix(points.map((point) => subtractVectors(point, origin))),
  );
  let normal = adjugate.reduce((a, b) => (getVectorLength(a) > getVectorLength(b) ? a : b));
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    normal = normalizeVector(multiplyRows(adjugate, normal));
  }
  if (getDotProduct(normal, upDirection) < 0) normal = scaleVector(normal, -1);

  const nonParallelAxis: Vector3 = Math.abs(normal[1]) < 0.5 ? [0, 1, 0] : [1, 0, 0];
  const xAxis = normalizeVector(getCrossProduct(nonParallelAxis, normal));
  return { origin, axes: [xAxis, getCrossProduct(normal, xAxis), normal] };
}

export function transformToFrame({ origin, axes }: PlaneFrame, point: Vector3): Vector3 {
  return multiplyRows(axes, subtractVectors(point, origin));
}

export function transformDirectionFromFrame({ axes }: PlaneFrame, direction: Vector3): Vector3 {
  return sumVectors(axes.map((axis, index) => scaleVector(axis, direction[index])));
}

/** Returns the coefficients whose dot product with each of `terms` best predicts `values`. */
export function solveLeastSquares(terms: readonly Vector3[], values: readonly number[]): Vector3 {
  const matrix = getScatterMatrix(terms);
  const adjugate = getAdjugate(matrix);
  const determinant = getDotProduct(matrix[0], adjugate[0]);
  const moments = sumVectors(terms.map((term, index) => scaleVector(term, values[index])));
  return scaleVector(multiplyRows(adjugate, moments), 1 / determinant);
}

function sumVectors(vectors: readonly Vector3[]): Vector3 {
  return vectors.reduce(addVectors, [0, 0, 0]);
}

function getScatterMatrix(vectors: readonly Vector3[]): SymmetricMatrix {
  let [xx, xy, xz, yy, yz, zz] = [0, 0, 0, 0, 0, 0];
  for (const vector of vectors) {
    xx += vector[0] * vector[0];
    xy += vector[0] * vector[1];
    xz += vector[0] * vector[2];
    yy += vector[1] * vector[1];
    yz += vector[1] * vector[2];
    zz += vector[2] * vector[2];
  }
  return [
    [xx, xy, xz],
    [xy, yy, yz],
    [xz, yz, zz],
  ];
}

function getAdjugate([a, b, c]: SymmetricMatrix): SymmetricMatrix {
  return [getCrossProduct(b, c), getCrossProduct(c, a), getCrossProduct(a, b)];
}

function multiplyRows(rows: readonly Vector3[], vector: Vector3): Vector3 {
  return [
    getDotProduct(rows[0], vector),
    getDotProduct(rows[1], vector),
    getDotProduct(rows[2], vector),
  ];
}
