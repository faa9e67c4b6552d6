import { isProjectionModality } from '../dicom/modality';
import type { SeriesDetails } from '../dicom/seriesDetails';
import type { SeriesManifest } from '../dicom/seriesManifest';

export const MIN_RECONSTRUCTION_SLICE_COUNT = 10;

/** Air is -1000 HU. A series whose least value is above this is on another scale. */
const MAX_AIR_VALUE = -500;
const NON_X_RAY_MODALITIES = ['MR', 'NM', 'PT', 'US'];

export type DescribedSeries = SeriesManifest & { details: SeriesDetails };

/** One image, or several projections of one series, which do not form a volume. */
export function isRadiograph({ slices, isSliceSpacingMissing, details }: DescribedSeries): boolean {
  return slices.length === 1 || (isProjectionModality(details.modality) && isSliceSpacingMissing);
}

export function isSpacingMissing(series: DescribedSeries): boolean {
  return (
    series.calibration === 'missing' || (series.isSliceSpacingMissing && !isRadiograph(series))
  );
}

export function isCalibrated(series: DescribedSeries): boolean {
  return series.calibration === 'patient' && !isSpacingMissing(series);
}

export function containsHounsfieldAir({ valueRange }: SeriesManifest): boolean {
  return valueRange.minimum <= MAX_AIR_VALUE;
}

/**
 * Whether `series` is a CT. Dental CBCT also comes as a volume with a radiograph's modality, and
 * as a secondary capture with any modality or none, which only its values identify.
 */
export function hasHounsfieldUnits(series: DescribedSeries): boolean {
  const { modality } = series.details;
  if (series.pixelFormat === 'rgb8' || NON_X_RAY_MODALITIES.includes(modality ?? '')) return false;
  if (modality === 'CT') return true;
  return !isRadiograph(series) && (isProjectionModality(modality) || containsHounsfieldAir(series));
}

type ReconstructionError = 'tooFewSlices' | 'notGrayVolume';

/** Returns why `series` has no 3D reconstruction, or null if it has one. */
export function findReconstructionError(series: DescribedSeries): ReconstructionError | null {
  if (series.slices.length < MIN_RECONSTRUCTION_SLICE_COUNT) return 'tooFewSlices';
  return isRadiograph(series) || series.pixelFormat === 'rgb8' ? 'notGrayVolume' : null;
}
