import type { ArchivedMediaFile } from '@/domain/backup/archiveManifest';
import { selectNewerRecords } from '@/domain/backup/mergeRecords';
import { seriesDetailsSchema } from '@/domain/dicom/seriesDetails';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile } from '@/domain/media/mediaFile';

import type { ServiceContext } from '../ServiceContext';
import { flipMeasurement } from '../studies/flipSeries';
import { openSeries } from '../studies/openSeries';

function isFlipped({ details }: Pick<MediaFile, 'details'>): boolean {
  return seriesDetailsSchema.safeParse(details).data?.isFlipped ?? false;
}

/** A field has one measurement per scan, so two with the same fieldId are versions of one record. */
function matchFieldMeasurement(archived: Measurement, existing: Measurement[]): Measurement {
  const match = existing.find(({ fieldId }) => fieldId !== null && fieldId === archived.fieldId);
  return match ? { ...archived, id: match.id } : archived;
}

/**
 * Returns the measurements to save. `completeFile` is this device's version of `archivedFile`, if it
 * has all of its files. When the two differ in their flip, the older one's points are mirrored.
 */
export async function mergeMeasurements(
  { repository, fileStore }: ServiceContext,
  archivedFile: ArchivedMediaFile,
  completeFile: MediaFile | null,
): Promise<Measurement[]> {
  const fileId = archivedFile.id;
  const existing = await repository.listMeasurements(fileId);
  const archived = archivedFile.measurements.map((measurement) =>
    matchFieldMeasurement({ ...measurement, fileId }, existing),
  );
  const restored = selectNewerRecords(archived, existing);
  if (!completeFile || isFlipped(completeFile) === isFlipped(archivedFile)) return restored;

  const series = await openSeries(fileStore, completeFile);
  if (completeFile.updatedAt >= archivedFile.updatedAt) {
    return restored.map((measurement) => flipMeasurement(series, measurement));
  }
  const restoredIds = new Set(restored.map(({ id }) => id));
  const retained = existing.filter(({ id }) => !restoredIds.has(id));
  return [...restored, ...retained.map((measurement) => flipMeasurement(series, measurement))];
}
