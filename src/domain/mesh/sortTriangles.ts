import type { Bounds, IndexedTriangles } from './mesh';
import { runInBatches } from './runInBatches';
import { subtractVectors } from '../math/vector3';
import { type ReportProgress, scaleProgress } from '../task/progress';

/** A cell of a full arch is then about 1 mm wide. */
const MAX_CELLS_PER_AXIS = 64;

/** Each cell coordinate with two zero bits between its bits: its binary digits read as octal. */
const SPREAD_BITS = Uint32Array.from({ length: MAX_CELLS_PER_AXIS }, (_, coordinate) =>
  parseInt(coordinate.toString(2), 8),
);

interface Grid {
  cellsPerAxis: number;
  /** The Morton code of each vertex's cell. */
  vertexCodes: Uint32Array;
  /** By Morton code: first the cell's corner count, then its next offset in the sorted indices. */
  cells: Uint32Array;
}

/**
 * Returns the indices reordered so that consecutive triangles are close together: a counting sort
 * by the Morton code of the grid cell that contains each triangle's first vertex.
 */
export async function sortTriangles(
  { positions, indices }: IndexedTriangles,
  bounds: Bounds,
  reportProgress: ReportProgress,
): Promise<Uint32Array> {
  const vertexCount = positions.length / 3;
  const triangleCount = indices.length / 3;
  const grid = createGrid(vertexCount, triangleCount);
  await runInBatches(vertexCount, scaleProgress(reportProgress, 0, 0.3), (start, end) =>
    assignCells(positions, bounds, grid, start, end),
  );
  await runInBatches(triangleCount, scaleProgress(reportProgress, 0.3, 0.5), (start, end) =>
    countCorners(indices.subarray(start * 3, end * 3), grid),
  );

  convertCountsToOffsets(grid.cells);
  const sortedIndices = new Uint32Array(indices.length);
  await runInBatches(triangleCount, scaleProgress(reportProgress, 0.5, 1), (start, end) =>
    copyToCells(indices.subarray(start * 3, end * 3), grid, sortedIndices),
  );
  return sortedIndices;
}

/** The grid has about as many cells as the mesh has triangles, because each cell is visited. */
function createGrid(vertexCount: number, triangleCount: number): Grid {
  const cellsPerAxis = Math.min(2 ** Math.round(Math.log2(triangleCount) / 3), MAX_CELLS_PER_AXIS);
  return {
    cellsPerAxis,
    vertexCodes: new Uint32Array(vertexCount),
    cells: new Uint32Array(cellsPerAxis ** 3),
  };
}

function assignCells(
  positions: Float32Array,
  { min, max }: Bounds,
  { cellsPerAxis, vertexCodes }: Grid,
  startIndex: number,
  endIndex: number,
): void {
  const [minX, minY, minZ] = min;
  const cellsPerMm = (cellsPerAxis - 1) / Math.max(...subtractVectors(max, min));
  for (let vertexIndex = startIndex; vertexIndex < endIndex; vertexIndex++) {
    const offset = vertexIndex * 3;
    vertexCodes[vertexIndex] =
      SPREAD_BITS[((positions[offset] - minX) * cellsPerMm) | 0] +
      SPREAD_BITS[((positions[offset + 1] - minY) * cellsPerMm) | 0] * 2 +
      SPREAD_BITS[((positions[offset + 2] - minZ) * cellsPerMm) | 0] * 4;
  }
}

function countCorners(indices: Uint32Array, { vertexCodes, cells }: Grid): void {
  const cornerCount = indices.length;
  for (let offset = 0; offset < cornerCount; offset += 3) cells[vertexCodes[indices[offset]]] += 3;
}

function convertCountsToOffsets(cells: Uint32Array): void {
  const cellCount = cells.length;
  let offset = 0;
  for (let code = 0; code < cellCount; code++) {
    const cornerCount = cells[code];
    if (cornerCount > 0) {
      cells[code] = offset;
      offset += cornerCount;
    }
  }
}

function copyToCells(
  indices: Uint32Array,
  { vertexCodes, cells }: Grid,
  sortedIndices: Uint32Array,
): void {
  const cornerCount = indices.length;
  for (let offset = 0; offset < cornerCount; offset += 3) {
    const firstVertexIndex = indices[offset];
    const code = vertexCodes[firstVertexIndex];
    const targetOffset = cells[code];
    cells[code] = targetOffset + 3;
    sortedIndices[targetOffset] = firstVertexIndex;
    sortedIndices[targetOffset + 1] = indices[offset + 1];
    sortedIndices[targetOffset + 2] = indices[offset + 2];
  }
}
