import {
  ARCHIVE_FORMAT_VERSION,
  type ArchiveManifest,
  parseArchiveManifest,
} from '@/domain/backup/archiveManifest';
import { NOT_IN_ARCHIVE_ERROR } from '@/domain/backup/mergeRecords';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { Patient } from '@/domain/patient/patient';
import type { ReportProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import type { ServiceContext } from '../ServiceContext';

export interface ArchiveContent {
  patient: Patient;
  includesFiles: boolean;
}

async function readFileSizes(
  fileStore: FileStore,
  directory: string,
  reportProgress: ReportProgress,
): Promise<Record<string, number>> {
  const sizesByName: Record<string, number> = {};
  for (const name of await fileStore.listDirectory(directory)) {
    sizesByName[name] = await fileStore.getSizeBytes(`${directory}/${name}`);
    await reportProgress(0);
  }
  return sizesByName;
}

/** Describes the patient's records and `mediaFiles`, without unfinished and failed imports. */
export async function collectManifest(
  { repository, fileStore }: ServiceContext,
  { patient, includesFiles, mediaFiles }: ArchiveContent & { mediaFiles: MediaFile[] },
  reportProgress: ReportProgress,
): Promise<ArchiveManifest> {
  const archivedFiles = [];
  for (const mediaFile of mediaFiles) {
    const isReady = mediaFile.status === 'ready';
    if (!isReady && mediaFile.error !== NOT_IN_ARCHIVE_ERROR) continue;
    archivedFiles.push({
      ...mediaFile,
      storedFiles:
        includesFiles && isReady
          ? await readFileSizes(fileStore, mediaFile.path, reportProgress)
          : {},
      measurements: await repository.listMeasurements(mediaFile.id),
    });
  }
  return parseArchiveManifest({
    formatVersion: ARCHIVE_FORMAT_VERSION,
    patient: await repository.getPatient(patient.id),
    analyses: await repository.listAnalyses(patient.id),
    mediaFiles: archivedFiles,
  });
}
