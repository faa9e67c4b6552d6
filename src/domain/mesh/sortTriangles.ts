import type { Bounds, IndexedTriangles } from './mesh';
import { runInBatches } from './runInBatches';
import { subtractVectors } from '../math/vector3';
import { type ReportProgress, scaleProgress } from '../task/progress';

/** A cell of a full arch is then about 1 mm wide. */
const CELLS_PER_AXIS = 64;

/** Each cell coordinate with two zero bits between its bits: its binary digits read as octal. */
const SPREAD_BITS = Uint32Array.from({ length: CELLS_PER_AXIS }, (_, coordinate) =>
  parseInt(coordinate.toString(2), 8),
);

/**
 * Returns the indices reordered so that consecutive triangles are close together: a counting sort
 * by the Morton code of the grid cell that contains each triangle's first vertex.
 */
export async function sortTriangles(
  triangles: IndexedTriangles,
  bounds: Bounds,
  reportProgress: ReportProgress,
): Promise<Uint32Array> {
  const triangleCount = triangles.indices.length / 3;
  const codes = new Uint32Array(triangleCount);
  const cellCounts = new Uint32Array(CELLS_PER_AXIS ** 3);
  await runInBatches(triangleCount, scaleProgress(reportProgress, 0, 0.5), (start, end) =>
    assignCells(triangles, bounds, codes, cellCounts, start, end),
  );

  const cellOffsets = calculateCellOffsets(cellCounts);
  const sortedIndices = new Uint32Array(triangles.indices.length);
  await runInBatches(triangleCount, scaleProgress(reportProgress, 0.5, 1), (start, end) =>
    copyToCells(triangles.indices, codes, cellOffsets, sortedIndices, start, end),
  );
  return sortedIndices;
}

function assignCells(
  { positions, indices }: IndexedTriangles,
  { min, max }: Bounds,
  codes: Uint32Array,
  cellCounts: Uint32Array,
  startIndex: number,
  endIndex: number,
): void {
  const [minX, minY, minZ] = min;
  const cellsPerMm = (CELLS_PER_AXIS - 1) / Math.max(...subtractVectors(max, min));
  for (let triangleIndex = startIndex; triangleIndex < endIndex; triangleIndex++) {
    const offset = indices[triangleIndex * 3] * 3;
    const code =
      SPREAD_BITS[((positions[offset] - minX) * cellsPerMm) | 0] |
      (SPREAD_BITS[((positions[offset + 1] - minY) * cellsPerMm) | 0] << 1) |
      (SPREAD_BITS[((positions[offset + 2] - minZ) * cellsPerMm) | 0] << 2);
    codes[triangleIndex] = code;
    cellCounts[code]++;
  }
}

function calculateCellOffsets(cellCounts: Uint32Array): Uint32Array {
  const cellCount = cellCounts.length;
  const cellOffsets = new Uint32Array(cellCount);
  let offset = 0;
  for (let code = 0; code < cellCount; code++) {
    if (cellCounts[code] === 0) continue;
    cellOffsets[code] = offset;
    offset += cellCounts[code] * 3;
  }
  return cellOffsets;
}

function copyToCells(
  indices: Uint32Array,
  codes: Uint32Array,
  cellOffsets: Uint32Array,
  sortedIndices: Uint32Array,
  startIndex: number,
  endIndex: number,
): void {
  for (let triangleIndex = startIndex; triangleIndex < endIndex; triangleIndex++) {
    const code = codes[triangleIndex];
    const sourceOffset = triangleIndex * 3;
    const targetOffset = cellOffsets[code];
    cellOffsets[code] = targetOffset + 3;
    sortedIndices[targetOffset] = indices[sourceOffset];
    sortedIndices[targetOffset + 1] = indices[sourceOffset + 1];
    sortedIndices[targetOffset + 2] = indices[sourceOffset + 2];
  }
}
