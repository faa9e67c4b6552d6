import {
  notifyManager,
  type QueryKey,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { ReportProgress } from '@/domain/task/progress';
import { createProgressReporter } from '@/services/task/createProgressReporter';

export interface ProgressQuery<Data> {
  query: UseQueryResult<Data>;
  /** From 0 to 1. */
  fraction: number;
}

/** Loads large data, unless `load` is null. Unmounting cancels the load and releases the data. */
export function useProgressQuery<Data>(
  queryKey: QueryKey,
  load: ((reportProgress: ReportProgress) => Promise<Data>) | null,
): ProgressQuery<Data> {
  const [fraction, setFraction] = useState(0);
  // Progress is rendered in the same batches as the query's own updates.
  const showProgress = notifyManager.batchCalls(setFraction);
  const query = useQuery({
    queryKey,
    queryFn: load ? ({ signal }) => load(createProgressReporter(signal, showProgress)) : skipToken,
    structuralSharing: false,
  });
  return { query, fraction };
}
