import {
  type DescribedSeries,
  findReconstructionError,
  isCalibrated,
  isRadiograph,
  isSpacingMissing,
  MIN_RECONSTRUCTION_SLICE_COUNT,
} from '@/domain/volume/seriesTraits';
import type { Localizer } from '@/i18n/localizer';

export interface StudyNotice {
  name:
    | 'missingSpacing'
    | 'detectorSpacing'
    | 'unknownDirection'
    | 'unknownOrientation'
    | 'gaps'
    | 'damagedSlices'
    | 'downsampled';
  message: string;
}

/** Returns what limits the accuracy of `series` when every `stride`th voxel is shown. */
export function listStudyNotices(
  { t }: Localizer,
  series: DescribedSeries,
  stride: number,
): StudyNotice[] {
  const isVolume = !isRadiograph(series);
  const counts: [StudyNotice['name'], number][] = [
    ['missingSpacing', Number(isSpacingMissing(series))],
    ['detectorSpacing', Number(series.calibration === 'detector')],
    ['unknownDirection', Number(isVolume && series.isDirectionUnknown)],
    ['unknownOrientation', Number(isVolume && !series.hasOrientation)],
    ['gaps', isVolume ? series.gaps.length : 0],
    ['damagedSlices', series.details.damagedSliceCount],
    ['downsampled', Number(isVolume && stride > 1)],
  ];
  return counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => ({
      name,
      message: t(`dicomViewer:notices.${name}`, { count, stride }),
    }));
}

/** Adds the uncalibrated label to the text of a length, unless `series` has true distances. */
export function qualifyLength({ t }: Localizer, series: DescribedSeries, length: string): string {
  return isCalibrated(series) ? length : t('dicomViewer:uncalibrated.length', { length });
}

/** Returns why `series` has no 3D reconstruction, or null if it has one. */
export function formatReconstructionError(
  { t }: Localizer,
  series: DescribedSeries,
): string | null {
  const error = findReconstructionError(series);
  return (
    error && t(`reconstruction:unavailable.${error}`, { minimum: MIN_RECONSTRUCTION_SLICE_COUNT })
  );
}
