import { DuplicateChartNumberError, normalizeChartNumber } from '@/domain/patient/chartNumber';
import type { Patient, PatientFields } from '@/domain/patient/patient';
import type { Repository } from '@/interfaces/Repository';

import type { ServiceContext } from '../ServiceContext';

/** Earlier releases stored chart numbers without normalizeChartNumber, so "#7" and "7" can coexist. */
const STORED_CHART_NUMBER_PREFIXES = ['', '#', '# '];

/** Returns `chartNumber` if it is free, or else the spelling that `existingPatient` has stored. */
async function resolveChartNumber(
  repository: Repository,
  chartNumber: string,
  existingPatient?: Patient,
): Promise<string> {
  const storedChartNumber = existingPatient?.chartNumber ?? '';
  for (const prefix of STORED_CHART_NUMBER_PREFIXES) {
    const match = await repository.findPatientByChartNumber(prefix + chartNumber);
    if (!match || match.id === existingPatient?.id) continue;
    if (normalizeChartNumber(storedChartNumber) === chartNumber) return storedChartNumber;
    throw new DuplicateChartNumberError(match.id);
  }
  return chartNumber;
}

/** Updates `existingPatient` with `fields`, or creates a patient when there is none. */
export async function savePatient(
  { repository, createId }: ServiceContext,
  fields: PatientFields,
  existingPatient?: Patient,
): Promise<Patient> {
  const now = new Date().toISOString();
  const patient = {
    ...fields,
    chartNumber:
      fields.chartNumber &&
      (await resolveChartNumber(repository, fields.chartNumber, existingPatient)),
    id: existingPatient?.id ?? createId(),
    createdAt: existingPatient?.createdAt ?? now,
    updatedAt: now,
  };
  await repository.saveRecords({ patients: [patient] });
  return patient;
}
