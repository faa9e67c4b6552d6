import { mapAxes } from './mapAxes';
import { toPatientPosition, type VolumeGrid } from './volumeGrid';
import type { Vector3 } from '../math/vector3';

/** In voxels of the finest axis. */
const BRICK_SIDE = 4;
const MAX_BRICKS_PER_AXIS = 96;
/** Ignored at each end of an axis, so that isolated noise does not move the anatomy off center. */
const OUTLIER_FRACTION = 0.005;
const CORNER_INDICES = [0, 1, 2, 3, 4, 5, 6, 7];

/** Divides a VolumeGrid's bounds into nearly cubic bricks. All lengths are in grid units. */
interface BrickGrid {
  origin: Vector3;
  brickSize: Vector3;
  counts: Vector3;
}

export interface VolumeSummary {
  maximumValue: number;
  /** The corners of a box around the voxels that reach the threshold, or else around all. */
  cornersMm: Vector3[];
}

export function createBrickGrid({ bounds, spacingMm }: VolumeGrid): BrickGrid {
  const origin = mapAxes((axis) => Math.floor(bounds.min[axis]));
  const extent = mapAxes((axis) => bounds.max[axis] - origin[axis]);
  const sideMm = BRICK_SIDE * Math.min(...spacingMm);
  const brickSize = mapAxes((axis) =>
    Math.max(Math.round(sideMm / spacingMm[axis]), Math.ceil(extent[axis] / MAX_BRICKS_PER_AXIS)),
  );
  return {
    origin,
    brickSize,
    counts: mapAxes((axis) => Math.ceil(extent[axis] / brickSize[axis])),
  };
}

/** Returns the start and end of the bins without outliers, padded by one. If all are empty, of all. */
function findOccupiedRange(histogram: Uint32Array): number[] {
  const outlierCount = OUTLIER_FRACTION * histogram.reduce((sum, count) => sum + count, 0);
  const countSkippedBins = (counts: Uint32Array): number => {
    let sum = 0;
    return Math.max(counts.findIndex((count) => (sum += count) > outlierCount) - 1, 0);
  };
  return [
    countSkippedBins(histogram),
    histogram.length - countSkippedBins(histogram.slice().reverse()),
  ];
}

/** `maxima` has the greatest value of each brick, with x varying fastest and z slowest. */
export function summarizeBricks(
  grid: VolumeGrid,
  maxima: Float32Array,
  threshold: number,
): VolumeSummary {
  const { origin, brickSize, counts } = createBrickGrid(grid);
  // The number of bricks that reach the threshold, at each index of each axis.
  const histograms = counts.map((count) => new Uint32Array(count));
  let maximumValue = -Infinity;
  let brickIndex = 0;
  for (let z = 0; z < counts[2]; z++) {
    for (let y = 0; y < counts[1]; y++) {
      for (let x = 0; x < counts[0]; x++) {
        const value = maxima[brickIndex++];
        if (value > maximumValue) maximumValue = value;
        if (value < threshold) continue;
        histograms[0][x]++;
        histograms[1][y]++;
        histograms[2][z]++;
      }
    }
  }

  const ranges = histograms.map(findOccupiedRange);
  const cornersMm = CORNER_INDICES.map((cornerIndex) => {
    const corner = mapAxes(
      (axis) => origin[axis] + ranges[axis][(cornerIndex >> axis) & 1] * brickSize[axis],
    );
    return toPatientPosition(grid, corner);
  });
  return { maximumValue, cornersMm };
}
