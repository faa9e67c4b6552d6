import { clampValue } from '@/domain/math/clampValue';

import { getNorm, interpolateLinear } from './fieldMath';

/** Distances are cached at each whole millimeter of a square of this side around the origin. */
const GRID_SIDE = 256;

/** One step of Chaikin's corner cutting. */
function roundCorners(points: number[][]): number[][] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    return [0.25, 0.75].map((fraction) =>
      point.map((coordinate, axis) => interpolateLinear(coordinate, next[axis], fraction)),
    );
  });
}

function getSignedDistance(points: number[][], x: number, y: number): number {
  let distance = Infinity;
  let isInside = false;
  for (let index = 0; index < points.length; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const edgeX = end[0] - start[0];
    const edgeY = end[1] - start[1];
    const deltaX = x - start[0];
    const deltaY = y - start[1];
    const projection = (deltaX * edgeX + deltaY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const fraction = clampValue(projection, 0, 1);
    distance = Math.min(distance, getNorm(deltaX - fraction * edgeX, deltaY - fraction * edgeY));
    if (start[1] > y !== end[1] > y && deltaX < (edgeX * deltaY) / edgeY) isInside = !isInside;
  }
  return isInside ? -distance : distance;
}

/** Returns the signed distance field of a smooth closed curve along the [x, y] `corners`. */
export function createPolygonField(corners: number[][]): (x: number, y: number) => number {
  const points = roundCorners(roundCorners(corners));
  const nodeDistances = new Float32Array(GRID_SIDE * GRID_SIDE).fill(NaN);

  function getNodeDistance(x: number, y: number): number {
    const index = (y + GRID_SIDE / 2) * GRID_SIDE + x + GRID_SIDE / 2;
    if (Number.isNaN(nodeDistances[index])) nodeDistances[index] = getSignedDistance(points, x, y);
    return nodeDistances[index];
  }

  function interpolateRow(x: number, nodeY: number): number {
    const nodeX = Math.floor(x);
    return interpolateLinear(
      getNodeDistance(nodeX, nodeY),
      getNodeDistance(nodeX + 1, nodeY),
      x - nodeX,
    );
  }

  return (x, y) => {
    const nodeY = Math.floor(y);
    return interpolateLinear(interpolateRow(x, nodeY), interpolateRow(x, nodeY + 1), y - nodeY);
  };
}
