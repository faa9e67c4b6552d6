import { getSliceNormal, getVoxelPositionMm } from '@/domain/dicom/seriesGeometry';
import type { SeriesManifest } from '@/domain/dicom/seriesManifest';
import { addVectors, getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';
import type { MeasurementPlane } from '@/domain/measurement/measurement';
import { type DescribedSeries, isRadiograph } from '@/domain/volume/seriesTraits';

import { findNearestAxisIndex, getSeriesAxes } from './seriesAxes';
import type { Camera } from '../camera/camera';
import { fitCamera } from '../camera/fitCamera';
import { getStandardBasis } from '../camera/standardViews';

export type PlaneName = Exclude<MeasurementPlane, 'model'>;

/** The parallel slices that one pane steps through. */
export interface SlicePlane {
  name: PlaneName;
  normal: Vector3;
  /** The position of each slice along `normal`, ascending. */
  depthsMm: number[];
  initialCamera: Camera;
}

/** Radiological convention: axial from the feet, coronal from the front, sagittal from the left. */
const VOLUME_PLANES = [
  { name: 'axial', axis: 'superior', view: 'bottom' },
  { name: 'coronal', axis: 'posterior', view: 'front' },
  { name: 'sagittal', axis: 'left', view: 'left' },
] as const;

const FIT_MARGIN_FACTOR = 1.01;
/** The cosine of 0.1 degrees. */
const PARALLEL_COSINE = 0.9999985;
const MAX_DEPTH_COUNT = 8192;

/** Returns the positions of the two voxels with the least and the greatest depth on `direction`. */
function findExtremeVoxels(series: SeriesManifest, direction: Vector3): Vector3[] {
  return [scaleVector(direction, -1), direction].map((outward) => {
    const depthsMm = series.slices.map(({ positionMm }) => getDotProduct(positionMm, outward));
    return getVoxelPositionMm(series, {
      sliceIndex: depthsMm.indexOf(Math.max(...depthsMm)),
      row: getDotProduct(series.columnDirection, outward) > 0 ? series.rowCount - 1 : 0,
      column: getDotProduct(series.rowDirection, outward) > 0 ? series.columnCount - 1 : 0,
    });
  });
}

/** Parallel to the acquisition, the depths are the slices' own. Otherwise they are equally spaced. */
function listDepthsMm(series: SeriesManifest, normal: Vector3): number[] {
  const sliceNormal = getSliceNormal(series);
  if (Math.abs(getDotProduct(sliceNormal, normal)) > PARALLEL_COSINE) {
    const center = { row: (series.rowCount - 1) / 2, column: (series.columnCount - 1) / 2 };
    return series.slices
      .map((_, sliceIndex) => getVoxelPositionMm(series, { sliceIndex, ...center }))
      .map((positionMm) => getDotProduct(positionMm, normal))
      .sort((a, b) => a - b);
  }

  const axisIndex = findNearestAxisIndex(
    [series.rowDirection, series.columnDirection, sliceNormal],
    normal,
  );
  const spacingMm = [series.columnSpacingMm, series.rowSpacingMm, series.sliceSpacingMm][axisIndex];
  const [startMm, endMm] = findExtremeVoxels(series, normal).map((positionMm) =>
    getDotProduct(positionMm, normal),
  );
  const stepMm = Math.max(spacingMm, (endMm - startMm) / MAX_DEPTH_COUNT);
  const length = Math.round((endMm - startMm) / stepMm) + 1;
  return Array.from({ length }, (_, index) => startMm + index * stepMm);
}

/** Returns the three planes of a volume, or the one in which a radiograph was recorded. */
export function listSlicePlanes(series: DescribedSeries): SlicePlane[] {
  const axes = getSeriesAxes(series);
  const imageBasis = { right: series.rowDirection, up: scaleVector(series.columnDirection, -1) };
  const orientations = isRadiograph(series)
    ? [{ name: 'axial' as const, normal: getSliceNormal(series), basis: imageBasis }]
    : VOLUME_PLANES.map(({ name, axis, view }) => ({
        name,
        normal: axes[axis],
        basis: getStandardBasis(axes, view),
      }));

  return orientations.map(({ name, normal, basis }) => {
    const positions = [basis.right, basis.up].flatMap((axis) => findExtremeVoxels(series, axis));
    const initialCamera = fitCamera(basis, positions, FIT_MARGIN_FACTOR);
    return { name, normal, depthsMm: listDepthsMm(series, normal), initialCamera };
  });
}

export function findSliceIndex({ normal, depthsMm }: SlicePlane, positionMm: Vector3): number {
  const depthMm = getDotProduct(positionMm, normal);
  const distancesMm = depthsMm.map((sliceDepthMm) => Math.abs(sliceDepthMm - depthMm));
  return distancesMm.indexOf(Math.min(...distancesMm));
}

export function projectOntoSlice(
  { normal, depthsMm }: SlicePlane,
  sliceIndex: number,
  positionMm: Vector3,
): Vector3 {
  const shiftMm = depthsMm[sliceIndex] - getDotProduct(positionMm, normal);
  return addVectors(positionMm, scaleVector(normal, shiftMm));
}
