import type { Patient, PatientFields } from '@/domain/patient/patient';

import type { ServiceContext } from '../ServiceContext';

/** Updates `existingPatient` with `fields`, or creates a patient when there is none. */
export async function savePatient(
  { repository, createId }: ServiceContext,
  fields: PatientFields,
  existingPatient?: Patient,
): Promise<Patient> {
  const now = new Date().toISOString();
  const patient = {
    ...fields,
    id: existingPatient?.id ?? createId(),
    createdAt: existingPatient?.createdAt ?? now,
    updatedAt: now,
  };
  await repository.saveRecords({ patients: [patient] });
  return patient;
}
