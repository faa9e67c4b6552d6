import { type HeightMap, MAP_SIZE } from './heightMap';
import { getDotProduct } from '../../math/vector3';
import { getVertex, type Mesh } from '../mesh';

const PEAK_RADIUS_CELLS = 2;
/** A cell that is further below a peak is on another surface, not on the peak's slope. */
const MAX_SLOPE_DROP_MM = 2.5;
const MIN_SLOPE_CELL_COUNT = 5;
const MIN_MEAN_DROP_MM = 0.4;
/** The surface is level at a cusp's tip, unlike at the highest point of a shell's cut edge. */
const MIN_NORMAL_COSINE = 0.85;

/** Sums, over the rounded peaks of `map`, how far their mean drop exceeds MIN_MEAN_DROP_MM. */
export function measureCuspSharpness({ normals }: Mesh, map: HeightMap): number {
  let sharpnessMm = 0;
  for (const cellIndex of map.occupiedCells) {
    const meanDropMm = getMeanDropMm(map.heightsMm, cellIndex);
    if (meanDropMm <= MIN_MEAN_DROP_MM) continue;
    const normal = getVertex(normals, map.vertexIndices[cellIndex]);
    if (Math.abs(getDotProduct(normal, map.direction)) > MIN_NORMAL_COSINE) {
      sharpnessMm += meanDropMm - MIN_MEAN_DROP_MM;
    }
  }
  return sharpnessMm;
}

/** Returns 0 unless the cell is the highest in its neighborhood. */
function getMeanDropMm(heightsMm: Float32Array, cellIndex: number): number {
  const heightMm = heightsMm[cellIndex];
  let slopeCellCount = 0;
  let dropSumMm = 0;
  for (let row = -PEAK_RADIUS_CELLS; row <= PEAK_RADIUS_CELLS; row++) {
    for (let column = -PEAK_RADIUS_CELLS; column <= PEAK_RADIUS_CELLS; column++) {
      const dropMm = heightMm - heightsMm[cellIndex + row * MAP_SIZE + column];
      // Of equal heights only the first is a peak, so a flat base is rejected at once.
      if (dropMm < 0 || (dropMm === 0 && row < 0)) return 0;
      if (dropMm <= MAX_SLOPE_DROP_MM) {
        slopeCellCount++;
        dropSumMm += dropMm;
      }
    }
  }
  return slopeCellCount >= MIN_SLOPE_CELL_COUNT ? dropSumMm / slopeCellCount : 0;
}
