import { usePatientListQuery, usePatientQuery } from './patientQueries';

/** Returns `requestedPatientId`, or the first patient of the list if it is absent or deleted. */
export function useSelectedPatientId(requestedPatientId?: string): string | undefined {
  const requestedPatient = usePatientQuery(requestedPatientId ?? '').data;
  const firstPatient = usePatientListQuery('').data?.at(0);
  return requestedPatient === null ? firstPatient?.id : requestedPatientId;
}
