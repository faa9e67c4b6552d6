import { assertArchiveLimit } from '@/domain/backup/archiveLimits';
import { openArchive } from '@/domain/backup/openArchive';
import { scaleProgress } from '@/domain/task/progress';
import type { PickedEntry, PickedFile } from '@/interfaces/FilePicker';

import { type ArchiveResult, getFailureOutcome } from './archiveResult';
import { type RestoreCallbacks, restorePatient } from './restorePatient';
import { withStagingDirectory } from './withStagingDirectory';
import { listPickedFiles } from '../files/listPickedFiles';
import type { ServiceContext } from '../ServiceContext';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { withFileReader } from '../storage/fileAccess';

/** The part of one archive's progress that copying and validating it take. */
const OPENING_FRACTION = 0.1;
/** It also matches iCloud's placeholder for a file that is not downloaded: ".<name>.icloud". */
const ARCHIVE_NAME_PATTERN = /^\.?Arcada-.*\.zip/;

async function restoreFile(
  context: ServiceContext,
  file: PickedFile,
  { reportProgress, resolveConflict }: RestoreCallbacks,
): Promise<ArchiveResult & { patientId: string }> {
  const { fileStore } = context;
  await reportProgress(0);
  assertArchiveLimit('zipSizeBytes', file.sizeBytes);
  await assertFreeSpace(fileStore, file.sizeBytes);
  return withStagingDirectory(context, async (stagingDirectory) => {
    const path = `${stagingDirectory}/archive.zip`;
    await fileStore.copyPickedFile(file, path);
    return withFileReader(fileStore, path, async (reader) => {
      const archive = await openArchive(reader, scaleProgress(reportProgress, 0, OPENING_FRACTION));
      const outcome = await restorePatient(context, archive, {
        reportProgress: scaleProgress(reportProgress, OPENING_FRACTION, 1),
        resolveConflict,
      });
      const { id, name } = archive.manifest.patient;
      return { patientId: id, name, outcome };
    });
  });
}

/**
 * Restores each archive in `entries` and below them, until one is cancelled. Returns one result per
 * patient and one per refused file. In a directory, a file with neither an archive's content
 * nor its name is ignored.
 */
export async function restoreArchives(
  context: ServiceContext,
  entries: PickedEntry[],
  { reportProgress, resolveConflict }: RestoreCallbacks,
): Promise<ArchiveResult[]> {
  const files = await listPickedFiles(entries, reportProgress);
  const resultsByPatientId = new Map<string, ArchiveResult>();
  const failures: ArchiveResult[] = [];
  for (const [index, file] of files.entries()) {
    try {
      const { patientId, ...result } = await restoreFile(context, file, {
        reportProgress: scaleProgress(
          reportProgress,
          index / files.length,
          (index + 1) / files.length,
        ),
        resolveConflict,
      });
      const isRepeat = result.outcome === 'unchanged' && resultsByPatientId.has(patientId);
      if (!isRepeat) resultsByPatientId.set(patientId, result);
    } catch (error) {
      const outcome = getFailureOutcome(error);
      const isExpectedArchive = entries.includes(file) || ARCHIVE_NAME_PATTERN.test(file.name);
      if (outcome !== 'not_archive' || isExpectedArchive)
        failures.push({ name: file.name, outcome });
      if (outcome === 'cancelled') break;
    }
  }
  return [...failures, ...resultsByPatientId.values()];
}
