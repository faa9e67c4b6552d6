import { getSliceNormal } from '@/domain/dicom/seriesGeometry';
import type { SeriesManifest } from '@/domain/dicom/seriesManifest';
import { addVectors, getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile } from '@/domain/media/mediaFile';

import { openSeries } from './openSeries';
import type { ServiceContext } from '../ServiceContext';

/** Reflects `positionMm` in the plane halfway between the first and the last slice. */
function flipPosition(series: SeriesManifest, positionMm: Vector3): Vector3 {
  const { slices } = series;
  const normal = getSliceNormal(series);
  const endPositionSumMm = addVectors(slices[0].positionMm, slices[slices.length - 1].positionMm);
  const shiftMm = getDotProduct(endPositionSumMm, normal) - 2 * getDotProduct(positionMm, normal);
  return addVectors(positionMm, scaleVector(normal, shiftMm));
}

export function flipMeasurement(series: SeriesManifest, measurement: Measurement): Measurement {
  return {
    ...measurement,
    pointA: flipPosition(series, measurement.pointA),
    pointB: flipPosition(series, measurement.pointB),
  };
}

/**
 * Reverses the slice order of a series whose direction is unknown. Its measurements move with the
 * anatomy, in the same transaction.
 */
export async function flipSeries(
  { repository, fileStore }: ServiceContext,
  mediaFile: MediaFile,
): Promise<void> {
  const series = await openSeries(fileStore, mediaFile);
  const measurements = await repository.listMeasurements(mediaFile.id);
  const details = { ...series.details, isFlipped: !series.details.isFlipped };
  const updatedAt = new Date().toISOString();
  await repository.saveRecords({
    mediaFiles: [{ ...mediaFile, details, updatedAt }],
    measurements: measurements.map((measurement) => ({
      ...flipMeasurement(series, measurement),
      updatedAt,
    })),
  });
}
