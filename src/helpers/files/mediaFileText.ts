import { formatPersonName } from '@/domain/dicom/patientIdentity';
import { seriesDetailsSchema } from '@/domain/dicom/seriesDetails';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile } from '@/domain/media/mediaFile';
import { modelDetailsSchema } from '@/domain/mesh/modelDetails';
import type { Localizer } from '@/i18n/localizer';

import { formatMeasurementLabel } from '../formatMeasurementLabel';
import { joinDetails } from '../joinDetails';

const MAX_LISTED_MEASUREMENT_COUNT = 5;

export type MediaType = 'model' | 'volume' | 'image';

export function getMediaType({ kind, sliceCount }: MediaFile): MediaType {
  if (kind === 'stl') return 'model';
  return sliceCount === 1 ? 'image' : 'volume';
}

/** Returns "STL model · Upper arch" or "DICOM study · 120 slices". */
export function formatMediaType({ t }: Localizer, mediaFile: MediaFile): string {
  const type = getMediaType(mediaFile);
  const arch = type === 'model' && modelDetailsSchema.safeParse(mediaFile.details).data?.arch;
  const count = mediaFile.sliceCount ?? 0;
  return joinDetails([
    t(`files:type.${type}`),
    arch && t(`files:arch.${arch}`),
    count > 1 && t('files:row.sliceCount', { count }),
  ]);
}

/** Returns the patient name and date that a study itself records, or "" when it has neither. */
export function formatStudyIdentity({ t, formatDate }: Localizer, mediaFile: MediaFile): string {
  const details = seriesDetailsSchema.safeParse(mediaFile.details).data;
  return joinDetails([
    details?.patientName && formatPersonName(details.patientName),
    details?.studyDate && t('files:row.studyDate', { date: formatDate(details.studyDate) }),
  ]);
}

/** Returns what the import could not include in a series, or "" when the series is complete. */
export function formatStudyWarning({ t }: Localizer, mediaFile: MediaFile): string {
  const details = seriesDetailsSchema.safeParse(mediaFile.details).data;
  if (!details) return '';
  const { damagedSliceCount, gapCount, skippedImageCount } = details;
  return joinDetails([
    damagedSliceCount > 0 && t('files:row.damagedSlices', { count: damagedSliceCount }),
    gapCount > 0 && t('files:row.gaps', { count: gapCount }),
    skippedImageCount > 0 && t('files:row.skippedImages', { count: skippedImageCount }),
  ]);
}

export function formatDeletionMessage(localizer: Localizer, measurements: Measurement[]): string {
  const { t } = localizer;
  const count = measurements.length;
  if (count === 0) return t('files:delete.message');
  const labels = measurements
    .slice(0, MAX_LISTED_MEASUREMENT_COUNT)
    .map((measurement) => formatMeasurementLabel(localizer, measurement));
  if (count > labels.length) labels.push('…');
  return t('files:delete.measurementMessage', { count, labels: labels.join(', ') });
}
