import { mapAxes } from './mapAxes';
import { getSliceNormal, type VoxelIndex } from '../dicom/seriesGeometry';
import type { SeriesManifest } from '../dicom/seriesManifest';
import {
  addVectors,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import type { Bounds } from '../mesh/mesh';

/**
 * Grid coordinates count columns, rows and median slice steps from the first voxel of the first
 * slice. They are an affine function of patient coordinates, whatever the slices' positions are.
 */
interface GridFrame {
  originMm: Vector3;
  /** The directions of increasing column, row and depth. */
  axes: Vector3[];
  spacingMm: Vector3;
}

interface VolumeLayer {
  sliceIndex: number;
  /** The grid position of the slice's first voxel. */
  offset: Vector3;
  /** Slices are absent between this layer and the next. */
  isBeforeGap: boolean;
}

/** Every `stride`th column, row and slice of a series, with each slice at its own position. */
export interface VolumeGrid extends GridFrame {
  stride: number;
  columnCount: number;
  rowCount: number;
  layers: VolumeLayer[];
  /** How far a layer extends into a gap or past the end of the stack, in grid units. */
  halfThickness: number;
  bounds: Bounds;
}

export function toGridVector({ axes, spacingMm }: GridFrame, vectorMm: Vector3): Vector3 {
  return mapAxes((axis) => getDotProduct(vectorMm, axes[axis]) / spacingMm[axis]);
}

export function toGridPosition(frame: GridFrame, positionMm: Vector3): Vector3 {
  return toGridVector(frame, subtractVectors(positionMm, frame.originMm));
}

export function toPatientPosition(frame: GridFrame, position: Vector3): Vector3 {
  return frame.axes
    .map((direction, axis) => scaleVector(direction, position[axis] * frame.spacingMm[axis]))
    .reduce(addVectors, frame.originMm);
}

/** The slices at both ends and at both sides of a gap are kept at any stride. */
function listLayers(
  { slices, gaps }: SeriesManifest,
  frame: GridFrame,
  stride: number,
): VolumeLayer[] {
  const gapIndices = new Set(gaps.map((gap) => gap.sliceIndex));
  return slices.flatMap(({ positionMm }, sliceIndex) => {
    const isBeforeGap = gapIndices.has(sliceIndex);
    const isEdge =
      isBeforeGap || gapIndices.has(sliceIndex - 1) || sliceIndex === slices.length - 1;
    if (!isEdge && sliceIndex % stride !== 0) return [];
    return { sliceIndex, offset: toGridPosition(frame, positionMm), isBeforeGap };
  });
}

export function createVolumeGrid(series: SeriesManifest, stride = 1): VolumeGrid {
  const frame = {
    originMm: series.slices[0].positionMm,
    axes: [series.rowDirection, series.columnDirection, getSliceNormal(series)],
    spacingMm: scaleVector(
      [series.columnSpacingMm, series.rowSpacingMm, series.sliceSpacingMm],
      stride,
    ),
  };
  const layers = listLayers(series, frame, stride);
  const columnCount = Math.ceil(series.columnCount / stride);
  const rowCount = Math.ceil(series.rowCount / stride);
  const halfThickness = 0.5 / stride;
  const listOffsets = (axis: number): number[] => layers.map(({ offset }) => offset[axis]);
  const minOffset = mapAxes((axis) => Math.min(...listOffsets(axis)));
  const maxOffset = mapAxes((axis) => Math.max(...listOffsets(axis)));
  const bounds = {
    min: subtractVectors(minOffset, [0.5, 0.5, halfThickness]),
    max: addVectors(maxOffset, [columnCount - 0.5, rowCount - 0.5, halfThickness]),
  };
  return { ...frame, stride, columnCount, rowCount, layers, halfThickness, bounds };
}

function findNearestLayer(
  { layers, halfThickness }: VolumeGrid,
  depth: number,
): VolumeLayer | null {
  const getDepthDistance = (layer: VolumeLayer): number => Math.abs(layer.offset[2] - depth);
  const nearest = layers.reduce((a, b) => (getDepthDistance(b) < getDepthDistance(a) ? b : a));
  const upperIndex = layers.findIndex(({ offset }) => offset[2] > depth);
  const isBetweenAdjacentLayers = upperIndex > 0 && !layers[upperIndex - 1].isBeforeGap;
  return isBetweenAdjacentLayers || getDepthDistance(nearest) <= halfThickness ? nearest : null;
}

/** Returns the series' voxel nearest to `positionMm`, or null outside the volume and in a gap. */
export function findNearestVoxel(grid: VolumeGrid, positionMm: Vector3): VoxelIndex | null {
  const position = toGridPosition(grid, positionMm);
  const layer = findNearestLayer(grid, position[2]);
  if (!layer) return null;
  const [column, row] = subtractVectors(position, layer.offset).map((value) =>
    Math.floor(value + 0.5),
  );
  if (column < 0 || column >= grid.columnCount || row < 0 || row >= grid.rowCount) return null;
  return { sliceIndex: layer.sliceIndex, row: row * grid.stride, column: column * grid.stride };
}
