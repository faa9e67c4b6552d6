import type { Patient } from '@/domain/patient/patient';
import type { ReportProgress } from '@/domain/task/progress';
import { createFileName } from '@/helpers/createFileName';
import type { OutgoingFile } from '@/interfaces/OutgoingFile';

import { type ArchiveResult, getFailureOutcome } from './archiveResult';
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

async function hasMissingFiles(
  { repository, fileStore }: ServiceContext,
  patientId: string,
): Promise<boolean> {
  for (const { status, path, sizeBytes } of await repository.listMediaFiles(patientId)) {
    if (status === 'ready' && (await fileStore.getSizeBytes(path)) < sizeBytes) return true;
  }
  return false;
}

/** Writes and delivers one patient's archive. A failure is returned as its outcome. */
export async function exportPatient(
  context: ServiceContext,
  { deliverArchive, ...content }: ExportRequest,
  reportProgress: ReportProgress,
): Promise<ArchiveResult> {
  const { patient, includesFiles } = content;
  try {
    const manifest = await collectManifest(context, content, reportProgress);
    const isIncomplete = includesFiles && (await hasMissingFiles(context, patient.id));
    await withStagingDirectory(context, async (stagingDirectory) => {
      const path = `${stagingDirectory}/archive.zip`;
      await writeArchive(context.fileStore, manifest, path, reportProgress);
      await reportProgress(1);
      await deliverArchive({ path, fileName: getArchiveFileName(patient) });
    });
    return { name: patient.name, outcome: isIncomplete ? 'saved_with_missing_files' : 'saved' };
  } catch (error) {
    return { name: patient.name, outcome: getFailureOutcome(error) };
  }
}
