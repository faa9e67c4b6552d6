import dayjs from 'dayjs';

import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { WritableDirectory } from '@/interfaces/FilePicker';

import type { ArchiveResult } from './archiveResult';
import { exportPatient } from './exportPatient';
import type { ServiceContext } from '../ServiceContext';

/** Before each copy to a content:// directory, expo-file-system queries the name of every child. */
const MAX_ARCHIVES_PER_DIRECTORY = 100;

/**
 * Writes one archive per patient to a new subdirectory of `parentDirectory`, so that an earlier
 * backup is never changed. Returns null, and removes the subdirectory, when it is cancelled.
 */
export async function backUpAllPatients(
  context: ServiceContext,
  parentDirectory: WritableDirectory,
  reportProgress: ReportProgress,
): Promise<ArchiveResult[] | null> {
  const limit = await context.repository.countPatients();
  const patients = await context.repository.listPatients({ searchText: '', offset: 0, limit });
  const directory = await parentDirectory.createDirectory(
    `Arcada-${dayjs().format('YYYY-MM-DD-HHmmss')}`,
  );

  const results: ArchiveResult[] = [];
  let outputDirectory = directory;
  for (const [index, patient] of patients.entries()) {
    if (patients.length > MAX_ARCHIVES_PER_DIRECTORY && index % MAX_ARCHIVES_PER_DIRECTORY === 0) {
      const endIndex = Math.min(index + MAX_ARCHIVES_PER_DIRECTORY, patients.length);
      outputDirectory = await directory.createDirectory(`${index + 1}-${endIndex}`);
    }
    const result = await exportPatient(
      context,
      { patient, includesFiles: true, deliverArchive: (file) => outputDirectory.addFile(file) },
      scaleProgress(reportProgress, index / patients.length, (index + 1) / patients.length),
    );
    if (result.outcome === 'cancelled') {
      await directory.delete();
      return null;
    }
    results.push(result);
  }
  return results;
}
