import dayjs from 'dayjs';

import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { WritableDirectory } from '@/interfaces/FilePicker';

import type { ArchiveResult } from './archiveResult';
import { exportPatient } from './exportPatient';
import type { ServiceContext } from '../ServiceContext';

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
  for (const [index, patient] of patients.entries()) {
    const result = await exportPatient(
      context,
      { patient, includesFiles: true, deliverArchive: (archive) => directory.addFile(archive) },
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
