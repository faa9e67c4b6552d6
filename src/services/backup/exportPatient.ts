import { type ArchiveManifest, getStoredSizeBytes } from '@/domain/backup/archiveManifest';
import type { MediaFile } from '@/domain/media/mediaFile';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { Patient } from '@/domain/patient/patient';
import type { ReportProgress } from '@/domain/task/progress';
import { createFileName } from '@/helpers/createFileName';
import type { OutgoingFile } from '@/interfaces/OutgoingFile';

import { type ArchiveOutcome, type ArchiveResult, getFailureOutcome } from './archiveResult';
import { type ArchiveContent, collectManifest } from './collectManifest';
import { withStagingDirectory } from './withStagingDirectory';
import { writeArchive } from './writeArchive';
import type { ServiceContext } from '../ServiceContext';

/** Short enough that createFileName does not truncate the id, which makes the name unique. */
const MAX_NAME_LENGTH = 40;

interface ExportRequest extends ArchiveContent {
  /** Receives the complete archive, which is deleted from the FileStore afterwards. */
  deliverArchive(archive: OutgoingFile): Promise<void>;
}

function getArchiveFileName({ id, name }: Patient): string {
  return createFileName(['Arcada', name.slice(0, MAX_NAME_LENGTH), id.slice(-8)], 'zip');
}

/** Returns the outcome of an archive that is meant to hold the content of all `mediaFiles`. */
function getSavedOutcome(manifest: ArchiveManifest, mediaFiles: MediaFile[]): ArchiveOutcome {
  if (mediaFiles.some(({ status }) => status === 'importing')) return 'saved_during_import';
  const isComplete = getStoredSizeBytes(manifest.mediaFiles) >= sumSizeBytes(mediaFiles);
  return isComplete ? 'saved' : 'saved_with_missing_files';
}

/** Writes and delivers one patient's archive. A failure is returned as its outcome. */
export async function exportPatient(
  context: ServiceContext,
  { deliverArchive, ...content }: ExportRequest,
  reportProgress: ReportProgress,
): Promise<ArchiveResult> {
  const { patient, includesFiles } = content;
  try {
    const mediaFiles = await context.repository.listMediaFiles(patient.id);
    const manifest = await collectManifest(context, { ...content, mediaFiles }, reportProgress);
    await withStagingDirectory(context, async (stagingDirectory) => {
      const path = `${stagingDirectory}/archive.zip`;
      await writeArchive(context.fileStore, manifest, path, reportProgress);
      await reportProgress(1);
      await deliverArchive({ path, fileName: getArchiveFileName(patient) });
    });
    const outcome = includesFiles ? getSavedOutcome(manifest, mediaFiles) : 'saved';
    return { name: patient.name, outcome };
  } catch (error) {
    return { name: patient.name, outcome: getFailureOutcome(error) };
  }
}
