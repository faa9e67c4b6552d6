import { ArchiveError } from '@/domain/backup/archiveError';
import { type ArchivedMediaFile, getStoredSizeBytes } from '@/domain/backup/archiveManifest';
import { mergeMediaFile, selectNewerRecords } from '@/domain/backup/mergeRecords';
import type { Archive } from '@/domain/backup/openArchive';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import type { RecordBatch } from '@/interfaces/Repository';

import { mergeMeasurements } from './mergeMeasurements';
import type { ServiceContext } from '../ServiceContext';

export interface RestorePlan {
  records: Required<RecordBatch>;
  /** The media files that are absent or incomplete on this device. */
  mediaFilesToExtract: ArchivedMediaFile[];
  /** The media directories that no ready record refers to until `records` is saved. */
  newDirectories: string[];
}

function assertSamePatient(
  existing: { id: string; patientId: string } | null,
  patientId: string,
): void {
  if (existing && existing.patientId !== patientId) {
    throw new ArchiveError(
      'damaged',
      `Record id ${existing.id} belongs to patientId ${existing.patientId}`,
    );
  }
}

/** Compares `archive` with this device's records and files. It writes nothing. */
export async function planRestore(context: ServiceContext, archive: Archive): Promise<RestorePlan> {
  const { manifest } = archive;
  const { repository, fileStore } = context;
  const patientId = manifest.patient.id;
  const existingPatient = await repository.getPatient(patientId);
  const analyses = manifest.analyses.map((analysis) => ({ ...analysis, patientId }));
  const records: RestorePlan['records'] = {
    patients: selectNewerRecords([manifest.patient], existingPatient ? [existingPatient] : []),
    analyses: selectNewerRecords(analyses, await repository.listAnalyses(patientId)),
    mediaFiles: [],
    measurements: [],
  };
  for (const { id } of records.analyses)
    assertSamePatient(await repository.getAnalysis(id), patientId);

  const plan: RestorePlan = { records, mediaFilesToExtract: [], newDirectories: [] };
  for (const archived of manifest.mediaFiles) {
    const fileId = archived.id;
    const existing = await repository.getMediaFile(fileId);
    assertSamePatient(existing, patientId);
    const isReady = existing?.status === 'ready';
    const existingSizeBytes = isReady ? await fileStore.getSizeBytes(existing.path) : 0;
    const isExtracted = getStoredSizeBytes([archived]) > existingSizeBytes;
    if (isExtracted) plan.mediaFilesToExtract.push(archived);
    if (!isReady) plan.newDirectories.push(getMediaDirectory(fileId));

    const merged = mergeMediaFile({ patientId, archived, existing, isExtracted });
    const versions = { archived, existing, merged };
    const { mediaFile, measurements } = await mergeMeasurements(context, archive, versions);
    if (mediaFile !== existing) records.mediaFiles.push(mediaFile);
    records.measurements.push(...measurements);
  }
  return plan;
}
