import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { omitFirstPoints } from '@/domain/measurement/firstPoint';
import type { Measurement } from '@/domain/measurement/measurement';
import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { type MeasurementInput, saveMeasurement } from '@/services/measurements/saveMeasurement';

export function useMeasurementListQuery(fileId: string): UseQueryResult<Measurement[]> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'measurementList', fileId],
    queryFn: () => repository.listMeasurements(fileId).then(omitFirstPoints),
  });
}

export function useSaveMeasurementMutation(): UseMutationResult<void, Error, MeasurementInput> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (input) => saveMeasurement(context, input) });
}

export function useDeleteMeasurementMutation(): UseMutationResult<void, Error, string> {
  const { repository } = useServiceContext();
  return useMutation({
    mutationFn: (measurementId) => repository.deleteMeasurement(measurementId),
  });
}
