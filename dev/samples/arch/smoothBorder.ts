import { addVectors, scaleVector, type Vector3 } from '@/domain/math/vector3';

const PASS_COUNT = 5;

/** Removes the grid's steps from an open border by averaging its vertices, in place. */
export function smoothBorder(vertices: Vector3[], indices: number[]): void {
  const getEdgeEnd = (corner: number): number =>
    indices[corner % 3 === 2 ? corner - 2 : corner + 1];

  // Each neighbor of an interior vertex ends one of its edges and starts another, so they cancel.
  const balances = new Int32Array(vertices.length);
  indices.forEach((index, corner) => {
    balances[index] += getEdgeEnd(corner);
    balances[getEdgeEnd(corner)] -= index;
  });

  const neighborsByIndex = new Map<number, Set<number>>();
  balances.forEach((balance, index) => {
    if (balance !== 0) neighborsByIndex.set(index, new Set([index]));
  });
  indices.forEach((index, corner) => {
    const nextIndex = getEdgeEnd(corner);
    if (!neighborsByIndex.has(index) || !neighborsByIndex.has(nextIndex)) return;
    neighborsByIndex.get(index)?.add(nextIndex);
    neighborsByIndex.get(nextIndex)?.add(index);
  });

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const [index, neighbors] of neighborsByIndex) {
      const sum = [...neighbors].map((neighbor) => vertices[neighbor]).reduce(addVectors);
      vertices[index] = scaleVector(sum, 1 / neighbors.size);
    }
  }
}
