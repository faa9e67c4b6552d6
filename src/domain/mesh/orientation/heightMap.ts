import type { PlaneFrame } from './leastSquares';
import { scaleVector, type Vector3 } from '../../math/vector3';
import type { ReportProgress } from '../../task/progress';
import { getVertex } from '../mesh';
import { runInBatches } from '../runInBatches';

/** Cells per side. A cell is 1 mm wide, and the frame's origin is at the center. */
export const MAP_SIZE = 128;

/** On a full arch, these are about 0.3 mm apart. */
const MAX_SAMPLE_COUNT = 50_000;
const SMALL_SAMPLE_COUNT = 1000;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A mesh seen from one side of a plane. Cells are indexed row by row. */
export interface HeightMap {
  /** The direction in which heights increase, in the file's coordinates. */
  direction: Vector3;
  /** The height of the cell's highest vertex, or -Infinity for an empty cell. */
  heightsMm: Float32Array;
  vertexIndices: Uint32Array;
  occupiedCells: number[];
}

/** Returns the views from the side that the plane's normal points to, and from the other side. */
export async function buildHeightMaps(
  positions: Float32Array,
  plane: PlaneFrame,
  reportProgress: ReportProgress,
): Promise<[HeightMap, HeightMap]> {
  const front = createHeightMap(plane.axes[2]);
  const back = createHeightMap(scaleVector(plane.axes[2], -1));
  const sampleCount = Math.min(positions.length / 3, MAX_SAMPLE_COUNT);
  await runInBatches(sampleCount, reportProgress, (startIndex, endIndex) =>
    addSamples(positions, plane, [front, back], startIndex, endIndex),
  );
  return [front, back];
}

function addSamples(
  positions: Float32Array,
  plane: PlaneFrame,
  [front, back]: HeightMap[],
  startIndex: number,
  endIndex: number,
): void {
  const [originX, originY, originZ] = plane.origin;
  const [[uX, uY, uZ], [vX, vY, vZ], [normalX, normalY, normalZ]] = plane.axes;
  const vertexCount = positions.length / 3;
  for (let sampleIndex = startIndex; sampleIndex < endIndex; sampleIndex++) {
    const vertexIndex =
      vertexCount > MAX_SAMPLE_COUNT
        ? getSampledVertexIndex(sampleIndex, vertexCount)
        : sampleIndex;
    const x = positions[vertexIndex * 3] - originX;
    const y = positions[vertexIndex * 3 + 1] - originY;
    const z = positions[vertexIndex * 3 + 2] - originZ;
    const column = x * uX + y * uY + z * uZ + MAP_SIZE / 2;
    const row = x * vX + y * vY + z * vZ + MAP_SIZE / 2;
    if (column >= 0 && column < MAP_SIZE && row >= 0 && row < MAP_SIZE) {
      const cellIndex = (row | 0) * MAP_SIZE + (column | 0);
      const heightMm = x * normalX + y * normalY + z * normalZ;
      if (heightMm > front.heightsMm[cellIndex]) setCell(front, cellIndex, vertexIndex, heightMm);
      if (-heightMm > back.heightsMm[cellIndex]) setCell(back, cellIndex, vertexIndex, -heightMm);
    }
  }
}

/** Returns a sample of a per-vertex array, from the same vertices for each array of a mesh. */
export function sampleVertices(values: Float32Array): Vector3[] {
  return Array.from({ length: SMALL_SAMPLE_COUNT }, (_, sampleIndex) =>
    getVertex(values, getSampledVertexIndex(sampleIndex, values.length / 3)),
  );
}

/** Returns the elements of a per-vertex array for an even sample of the cells of `map`. */
export function sampleCells(
  { occupiedCells, vertexIndices }: HeightMap,
  values: Float32Array,
): Vector3[] {
  // An odd stride does not select whole columns.
  const stride = Math.ceil(occupiedCells.length / SMALL_SAMPLE_COUNT) | 1;
  return occupiedCells
    .filter((cellIndex) => cellIndex % stride === 0)
    .map((cellIndex) => getVertex(values, vertexIndices[cellIndex]));
}

/** Unlike a fixed stride, this sequence does not alias with a regular vertex order. */
function getSampledVertexIndex(sampleIndex: number, vertexCount: number): number {
  return (((sampleIndex * GOLDEN_RATIO) % 1) * vertexCount) | 0;
}

function createHeightMap(direction: Vector3): HeightMap {
  return {
    direction,
    heightsMm: new Float32Array(MAP_SIZE ** 2).fill(-Infinity),
    vertexIndices: new Uint32Array(MAP_SIZE ** 2),
    occupiedCells: [],
  };
}

function setCell(map: HeightMap, cellIndex: number, vertexIndex: number, heightMm: number): void {
  if (map.heightsMm[cellIndex] === -Infinity) map.occupiedCells.push(cellIndex);
  map.heightsMm[cellIndex] = heightMm;
  map.vertexIndices[cellIndex] = vertexIndex;
}
