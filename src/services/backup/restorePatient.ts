import type { Archive } from '@/domain/backup/openArchive';
import type { Patient } from '@/domain/patient/patient';
import type { ReportProgress } from '@/domain/task/progress';
import type { Repository } from '@/interfaces/Repository';

import { applyRestorePlan } from './applyRestorePlan';
import type { ArchiveOutcome } from './archiveResult';
import { planRestore } from './planRestore';
import type { ServiceContext } from '../ServiceContext';

export interface ChartNumberConflict {
  archivedPatient: Patient;
  existingPatient: Patient;
}

/** The chart number to give the archived patient instead, or null to skip that patient. */
export type ConflictResolution = Pick<Patient, 'chartNumber'> | null;

export interface RestoreCallbacks {
  reportProgress: ReportProgress;
  resolveConflict(conflict: ChartNumberConflict): Promise<ConflictResolution>;
}

async function assignFreeChartNumber(
  repository: Repository,
  archivedPatient: Patient,
  resolveConflict: RestoreCallbacks['resolveConflict'],
): Promise<Patient | null> {
  if (archivedPatient.chartNumber === null) return archivedPatient;
  const existingPatient = await repository.findPatientByChartNumber(archivedPatient.chartNumber);
  if (!existingPatient || existingPatient.id === archivedPatient.id) return archivedPatient;
  const resolution = await resolveConflict({ archivedPatient, existingPatient });
  return (
    resolution &&
    assignFreeChartNumber(repository, { ...archivedPatient, ...resolution }, resolveConflict)
  );
}

export async function restorePatient(
  context: ServiceContext,
  archive: Archive,
  { reportProgress, resolveConflict }: RestoreCallbacks,
): Promise<ArchiveOutcome> {
  const plan = await planRestore(context, archive);
  const { records } = plan;
  if (Object.values(records).every((list) => list.length === 0)) return 'unchanged';
  if (records.patients.length > 0) {
    const patient = await assignFreeChartNumber(
      context.repository,
      records.patients[0],
      resolveConflict,
    );
    if (!patient) return 'skipped';
    records.patients = [patient];
  }
  await applyRestorePlan(context, archive, plan, reportProgress);
  const hasAllFiles = records.mediaFiles.every(({ status }) => status === 'ready');
  return hasAllFiles ? 'restored' : 'restored_without_files';
}
