import { BATCH_SIZE, runInBatches } from './runInBatches';
import type { ReportProgress } from '../task/progress';

/*
 * The pick index is a binary tree of bounding boxes in heap layout. Node 1 is the root, and node n
 * has the children 2n and 2n + 1. Node leafCount + i is the leaf that bounds the ith run of
 * TRIANGLES_PER_LEAF consecutive triangles.
 */
export const ROOT_NODE_INDEX = 1;
export const TRIANGLES_PER_LEAF = 32;
/** Minimum x, y, z, then maximum x, y, z. */
export const VALUES_PER_NODE = 6;

export function getLeafCount(triangleCount: number): number {
  return Math.ceil(triangleCount / TRIANGLES_PER_LEAF);
}

export function getPickIndexLength(triangleCount: number): number {
  return 2 * getLeafCount(triangleCount) * VALUES_PER_NODE;
}

/**
 * Calls `measureBox` once for the triangle range of each leaf. The index is correct for any triangle
 * order, and selective after sortTriangles.
 */
export async function buildPickIndex(
  triangleCount: number,
  measureBox: (startIndex: number, endIndex: number) => number[],
  reportProgress: ReportProgress,
): Promise<Float32Array> {
  const leafCount = getLeafCount(triangleCount);
  const nodeCount = 2 * leafCount - 1;
  const pickIndex = new Float32Array(getPickIndexLength(triangleCount));

  const buildLeaf = (nodeIndex: number): void => {
    const startIndex = (nodeIndex - leafCount) * TRIANGLES_PER_LEAF;
    const endIndex = Math.min(startIndex + TRIANGLES_PER_LEAF, triangleCount);
    pickIndex.set(measureBox(startIndex, endIndex), nodeIndex * VALUES_PER_NODE);
  };
  // Descending order visits the children of a node before the node.
  const buildNodes = (startIndex: number, endIndex: number): void => {
    for (let nodeIndex = nodeCount - startIndex; nodeIndex > nodeCount - endIndex; nodeIndex--) {
      if (nodeIndex < leafCount) mergeChildBoxes(pickIndex, nodeIndex);
      else buildLeaf(nodeIndex);
    }
  };
  await runInBatches(nodeCount, reportProgress, buildNodes, getLeafCount(BATCH_SIZE));
  return pickIndex;
}

function mergeChildBoxes(pickIndex: Float32Array, nodeIndex: number): void {
  for (let axis = 0; axis < 3; axis++) {
    const parent = nodeIndex * VALUES_PER_NODE + axis;
    const left = 2 * nodeIndex * VALUES_PER_NODE + axis;
    const right = left + VALUES_PER_NODE;
    pickIndex[parent] = Math.min(pickIndex[left], pickIndex[right]);
    pickIndex[parent + 3] = Math.max(pickIndex[left + 3], pickIndex[right + 3]);
  }
}
