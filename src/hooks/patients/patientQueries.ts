import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Patient, PatientFields, PatientListItem } from '@/domain/patient/patient';
import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { savePatient } from '@/services/patients/savePatient';

const PAGE_SIZE = 50;

export function usePatientListQuery(searchText: string): UseInfiniteQueryResult<PatientListItem[]> {
  const { repository } = useServiceContext();
  return useInfiniteQuery({
    queryKey: [RECORDS_QUERY_KEY, 'patientList', searchText],
    queryFn: ({ pageParam: offset }) =>
      repository.listPatients({ searchText, offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function usePatientCountQuery(): UseQueryResult<number> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'patientCount'],
    queryFn: () => repository.countPatients(),
  });
}

export function usePatientQuery(patientId: string): UseQueryResult<Patient | null> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'patient', patientId],
    queryFn: () => repository.getPatient(patientId),
  });
}

export function useSavePatientMutation(
  existingPatient?: Patient,
): UseMutationResult<Patient, Error, PatientFields> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (fields) => savePatient(context, fields, existingPatient) });
}
