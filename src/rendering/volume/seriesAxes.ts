import { getSliceNormal } from '@/domain/dicom/seriesGeometry';
import type { SeriesManifest } from '@/domain/dicom/seriesManifest';
import { getCrossProduct, getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';

import type { PatientAxes } from '../camera/standardViews';

const LPS_AXES: PatientAxes = { left: [1, 0, 0], posterior: [0, 1, 0], superior: [0, 0, 1] };

/** Returns the index of the one of `axes` that is most nearly parallel to `direction`. */
export function findNearestAxisIndex(axes: Vector3[], direction: Vector3): number {
  const cosines = axes.map((axis) => Math.abs(getDotProduct(axis, direction)));
  return cosines.indexOf(Math.max(...cosines));
}

/**
 * Returns the axes that the views of `series` follow. Slices without positions of their own use
 * the stack's nearest axes, so that a flip maps each pane's planes onto planes of the same pane.
 */
export function getSeriesAxes(series: SeriesManifest): PatientAxes {
  if (!series.isDirectionUnknown) return LPS_AXES;
  const unusedAxes = [series.rowDirection, series.columnDirection, getSliceNormal(series)];
  const [left, posterior] = [LPS_AXES.left, LPS_AXES.posterior].map((direction) => {
    const [axis] = unusedAxes.splice(findNearestAxisIndex(unusedAxes, direction), 1);
    return scaleVector(axis, getDotProduct(axis, direction) < 0 ? -1 : 1);
  });
  return { left, posterior, superior: getCrossProduct(left, posterior) };
}
