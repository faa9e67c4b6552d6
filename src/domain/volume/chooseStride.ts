import { createVolumeGrid } from './volumeGrid';
import { getFrameSizeBytes } from '../dicom/pixels/storedFormat';
import type { SeriesManifest } from '../dicom/seriesManifest';

const MAX_VOXEL_COUNT = 512 * 512 * 600;
const MAX_MEMORY_FRACTION = 1 / 8;
/** It reduces the largest frame, 8192, to the least MAX_3D_TEXTURE_SIZE of GLES 3.0, 256. */
const MAX_STRIDE = 32;

export interface VolumeLimits {
  totalMemoryBytes: number | null;
  /** MAX_3D_TEXTURE_SIZE. */
  maxTextureSide: number;
}

function isWithinLimits(series: SeriesManifest, stride: number, limits: VolumeLimits): boolean {
  const { columnCount, rowCount, layers } = createVolumeGrid(series, stride);
  const sizeBytes = getFrameSizeBytes({ ...series, columnCount, rowCount }) * layers.length;
  return (
    columnCount * rowCount * layers.length <= MAX_VOXEL_COUNT &&
    Math.max(columnCount, rowCount, layers.length) <= limits.maxTextureSide &&
    sizeBytes <= (limits.totalMemoryBytes ?? Infinity) * MAX_MEMORY_FRACTION
  );
}

/** Returns the least power of 2 by which each axis must be downsampled to fit `limits`. */
export function chooseStride(series: SeriesManifest, limits: VolumeLimits): number {
  let stride = 1;
  while (stride < MAX_STRIDE && !isWithinLimits(series, stride, limits)) stride *= 2;
  return stride;
}
