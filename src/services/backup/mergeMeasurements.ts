import { type ArchivedMediaFile, listStoredFiles } from '@/domain/backup/archiveManifest';
import { selectNewerMeasurements } from '@/domain/backup/mergeRecords';
import type { Archive } from '@/domain/backup/openArchive';
import { seriesDetailsSchema } from '@/domain/dicom/seriesDetails';
import { type SeriesManifest, seriesManifestSchema } from '@/domain/dicom/seriesManifest';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile } from '@/domain/media/mediaFile';
import { FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

import type { ServiceContext } from '../ServiceContext';
import { flipMeasurement } from '../studies/flipSeries';
import { openSeries } from '../studies/openSeries';
import { MANIFEST_FILE_NAME } from '../studies/seriesFiles';

interface MediaFileVersions {
  archived: ArchivedMediaFile;
  existing: MediaFile | null;
  merged: MediaFile;
}

/** Returns those `measurements` of `mediaFile` whose points do not match `isFlipped`. */
function selectOppositeMeasurements(
  measurements: Measurement[],
  mediaFile: Pick<MediaFile, 'details'> | null,
  isFlipped: boolean,
): Measurement[] {
  const { data: details } = seriesDetailsSchema.safeParse(mediaFile?.details);
  if (!details) return [];
  const pendingIds = new Set(details.pendingFlipMeasurementIds);
  const hasSameFlip = details.isFlipped === isFlipped;
  return measurements.filter(({ id }) => (hasSameFlip ? pendingIds.has(id) : !pendingIds.has(id)));
}

/** Returns null when neither the archive nor this device has the series' files. */
async function findSeriesManifest(
  fileStore: FileStore,
  archive: Archive,
  { archived, merged }: MediaFileVersions,
): Promise<SeriesManifest | null> {
  const file = listStoredFiles([archived]).find(({ name }) => name === MANIFEST_FILE_NAME);
  if (file) return seriesManifestSchema.parse(await archive.readJsonFile(file));
  try {
    return await openSeries(fileStore, merged);
  } catch (error) {
    if (error instanceof FileNotFoundError) return null;
    throw error;
  }
}

/**
 * Returns the measurements to save, and the media file that describes them. Measurements whose flip
 * is opposite to that of `merged` are mirrored. Mirroring needs the slice positions, so without the
 * series' files they are listed in its details until a later restore has those.
 */
export async function mergeMeasurements(
  { repository, fileStore }: ServiceContext,
  archive: Archive,
  versions: MediaFileVersions,
): Promise<{ mediaFile: MediaFile; measurements: Measurement[] }> {
  const { archived, existing, merged } = versions;
  const saved = await repository.listMeasurements(merged.id);
  const restored = selectNewerMeasurements(archived, saved);
  const { data: mergedDetails } = seriesDetailsSchema.safeParse(merged.details);
  if (!mergedDetails) return { mediaFile: merged, measurements: restored };

  const { pendingFlipMeasurementIds: previousIds = [], ...details } = mergedDetails;
  const restoredIds = new Set(restored.map(({ id }) => id));
  const retained = saved.filter(({ id }) => !restoredIds.has(id));
  const opposite = [
    ...selectOppositeMeasurements(restored, archived, details.isFlipped),
    ...selectOppositeMeasurements(retained, existing, details.isFlipped),
  ];

  function setPendingIds(ids: string[]): MediaFile {
    if (ids.join() === previousIds.join()) return merged;
    const hasPendingFlips = ids.length > 0;
    return {
      ...merged,
      details: hasPendingFlips ? { ...details, pendingFlipMeasurementIds: ids } : details,
    };
  }

  const series = opposite.length > 0 && (await findSeriesManifest(fileStore, archive, versions));
  if (!series) {
    const pendingIds = opposite.map(({ id }) => id).sort();
    return { mediaFile: setPendingIds(pendingIds), measurements: restored };
  }
  const matching = restored.filter((measurement) => !opposite.includes(measurement));
  const mirrored = opposite.map((measurement) => flipMeasurement(series, measurement));
  return { mediaFile: setPendingIds([]), measurements: [...matching, ...mirrored] };
}
