import { type ArchivedMediaFile, getStoredSizeBytes } from './archiveManifest';
import type { Measurement } from '../measurement/measurement';
import type { ImportErrorCode } from '../media/importErrorCode';
import { getMediaDirectory, type MediaFile } from '../media/mediaFile';

/** Marks a record that was restored without its files. It keeps their measurements. */
export const NOT_IN_ARCHIVE_ERROR: ImportErrorCode = 'not_in_archive';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

/** Returns the `archivedRecords` that `existingRecords` lacks or has in an older version. */
export function selectNewerRecords<Entity extends VersionedRecord>(
  archivedRecords: Entity[],
  existingRecords: VersionedRecord[],
): Entity[] {
  const updatedAtById = new Map(existingRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  return archivedRecords.filter(({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? ''));
}

/** A field has one measurement per scan, so two with the same fieldId are versions of one record. */
export function selectNewerMeasurements(
  { id: fileId, measurements }: ArchivedMediaFile,
  existingMeasurements: Measurement[],
): Measurement[] {
  const archivedMeasurements = measurements.map((archived) => {
    const match = existingMeasurements.find(
      ({ fieldId }) => fieldId !== null && fieldId === archived.fieldId,
    );
    return { ...archived, fileId, id: match?.id ?? archived.id };
  });
  return selectNewerRecords(archivedMeasurements, existingMeasurements);
}

interface MediaFileMerge {
  patientId: string;
  archived: ArchivedMediaFile;
  existing: MediaFile | null;
  /** Whether the files of `archived` are being restored. */
  isExtracted: boolean;
}

/**
 * Returns `existing` itself when it stays as it is. The newer version gives the fields
 * that users edit; the status and size describe the files on this device.
 */
export function mergeMediaFile({
  patientId,
  archived,
  existing,
  isExtracted,
}: MediaFileMerge): MediaFile {
  const { storedFiles, measurements, ...archivedFields } = archived;
  const isArchivedNewer = !existing || archived.updatedAt > existing.updatedAt;
  const record: MediaFile = isArchivedNewer
    ? {
        patientId,
        path: getMediaDirectory(archived.id),
        status: 'failed',
        error: NOT_IN_ARCHIVE_ERROR,
        sizeBytes: 0,
        ...existing,
        ...archivedFields,
      }
    : existing;
  if (!isExtracted) return record;
  return { ...record, status: 'ready', error: null, sizeBytes: getStoredSizeBytes([archived]) };
}
