import type { SeriesManifest } from './seriesManifest';
import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';

export type Orientation = Pick<SeriesManifest, 'rowDirection' | 'columnDirection'>;

export interface VoxelIndex {
  sliceIndex: number;
  row: number;
  column: number;
}

export function getSliceNormal({ rowDirection, columnDirection }: Orientation): Vector3 {
  return normalizeVector(getCrossProduct(rowDirection, columnDirection));
}

/** Returns the LPS position of a voxel's center. `row` and `column` may be fractional. */
export function getVoxelPositionMm(
  series: SeriesManifest,
  { sliceIndex, row, column }: VoxelIndex,
): Vector3 {
  const inPlaneOffsetMm = addVectors(
    scaleVector(series.rowDirection, column * series.columnSpacingMm),
    scaleVector(series.columnDirection, row * series.rowSpacingMm),
  );
  return addVectors(series.slices[sliceIndex].positionMm, inPlaneOffsetMm);
}

/** Mirrors the stack within its own extent, so that the last slice takes the first position. */
export function flipSliceOrder(manifest: SeriesManifest): SeriesManifest {
  const { slices, gaps } = manifest;
  const lastIndex = slices.length - 1;
  const endPositionSumMm = addVectors(slices[0].positionMm, slices[lastIndex].positionMm);
  return {
    ...manifest,
    slices: slices
      .map((slice) => ({
        ...slice,
        positionMm: subtractVectors(endPositionSumMm, slice.positionMm),
      }))
      .reverse(),
    gaps: gaps.map((gap) => ({ ...gap, sliceIndex: lastIndex - 1 - gap.sliceIndex })).reverse(),
  };
}
