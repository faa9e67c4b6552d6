import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';

export function useAnalysisListQuery(patientId: string): UseQueryResult<AnalysisRecord[]> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'analysisList', patientId],
    queryFn: () => repository.listAnalyses(patientId),
  });
}
