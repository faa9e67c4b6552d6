import type { Vector3 } from '@/domain/math/vector3';

type Field = (x: number, y: number, z: number) => number;

interface TraceOptions {
  cellSize: number;
  /** The surface is open where this turns false. */
  isInRegion: (x: number, y: number, z: number) => boolean;
}

/** A grid node is packed into one integer key: 10 bits per axis, centered on the origin. */
const AXIS_STRIDES = [1, 1 << 10, 1 << 20];
const ORIGIN_KEY = 511 * (AXIS_STRIDES[0] + AXIS_STRIDES[1] + AXIS_STRIDES[2]);

/** The 12 edges of a cell, as an axis and the key offset of the edge's first node. */
const CELL_EDGES = [0, 1, 2].flatMap((axis) =>
  getQuadOffsets(axis).map((keyOffset) => ({ axis, keyOffset })),
);

/** The key offsets of a unit square perpendicular to `axis`, counterclockwise around it. */
function getQuadOffsets(axis: number): number[] {
  const first = AXIS_STRIDES[(axis + 1) % 3];
  const second = AXIS_STRIDES[(axis + 2) % 3];
  return [0, first, first + second, second];
}

/**
 * Meshes the zero level of `field` with surface nets. It follows the surface from the origin, which
 * must lie on it, so that `field` is evaluated only near the surface.
 */
export function traceSurface(
  field: Field,
  { cellSize, isInRegion }: TraceOptions,
): { vertices: Vector3[]; indices: number[] } {
  const nodeValues = new Map<number, number>();
  const vertexIndices = new Map([[ORIGIN_KEY, 0]]);
  const visitedEdgeKeys = [0, 1, 2].map(() => new Set<number>());
  const vertices: Vector3[] = [];
  const indices: number[] = [];

  const getCoordinate = (key: number, axis: number): number =>
    (((key >> (10 * axis)) & 1023) - 511.5) * cellSize;

  function getNodeValue(key: number): number {
    let value = nodeValues.get(key);
    if (value === undefined) {
      value = field(getCoordinate(key, 0), getCoordinate(key, 1), getCoordinate(key, 2));
      nodeValues.set(key, value);
    }
    return value;
  }

  function getVertexIndex(cellKey: number): number {
    const index = vertexIndices.get(cellKey) ?? vertexIndices.size;
    vertexIndices.set(cellKey, index);
    return index;
  }

  function addQuad(key: number, axis: number, isFacingAxis: boolean): void {
    if (visitedEdgeKeys[axis].has(key)) return;
    visitedEdgeKeys[axis].add(key);
    if (!isInRegion(getCoordinate(key, 0), getCoordinate(key, 1), getCoordinate(key, 2))) return;
    const quad = getQuadOffsets(axis).map((keyOffset) => getVertexIndex(key - keyOffset));
    if (!isFacingAxis) quad.reverse();
    indices.push(quad[0], quad[1], quad[2], quad[0], quad[2], quad[3]);
  }

  // A Map iterator also visits the cells that addQuad appends, which makes this a flood fill.
  for (const cellKey of vertexIndices.keys()) {
    const sum = [0, 0, 0];
    let crossingCount = 0;
    for (const { axis, keyOffset } of CELL_EDGES) {
      const key = cellKey + keyOffset;
      const startValue = getNodeValue(key);
      const endValue = getNodeValue(key + AXIS_STRIDES[axis]);
      if (startValue < 0 === endValue < 0) continue;
      for (let index = 0; index < 3; index++) sum[index] += getCoordinate(key, index);
      sum[axis] += (cellSize * startValue) / (startValue - endValue);
      crossingCount++;
      addQuad(key, axis, startValue < 0);
    }
    vertices.push([sum[0] / crossingCount, sum[1] / crossingCount, sum[2] / crossingCount]);
  }
  return { vertices, indices };
}
