import { isProjectionModality } from '../dicom/modality';
import type { SeriesDetails } from '../dicom/seriesDetails';
import type { SeriesManifest } from '../dicom/seriesManifest';

export const MIN_RECONSTRUCTION_SLICE_COUNT = 10;

/** Air is -1000 HU. A series whose least value is above this is on another scale. */
const MAX_AIR_VALUE = -500;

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

export function hasHounsfieldScale({ valueRange }: Pick<SeriesManifest, 'valueRange'>): boolean {
  return valueRange.minimum <= MAX_AIR_VALUE;
}

type ReconstructionError = 'tooFewSlices' | 'notGrayVolume';

/** Returns why `series` has no 3D reconstruction, or null if it has one. */
export function findReconstructionError(series: DescribedSeries): ReconstructionError | null {
  if (series.slices.length < MIN_RECONSTRUCTION_SLICE_COUNT) return 'tooFewSlices';
  return isRadiograph(series) || series.pixelFormat === 'rgb8' ? 'notGrayVolume' : null;
}
