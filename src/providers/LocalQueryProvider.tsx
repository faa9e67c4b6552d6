import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

/** The first element of the key of every query that reads the Repository. */
export const RECORDS_QUERY_KEY = 'records';

export function invalidateRecordQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
}

function createQueryClient(): QueryClient {
  const mutationCache: MutationCache = new MutationCache({
    onSettled(_data, _error, _variables, _result, mutation) {
      mutationCache.remove(mutation);
      // A write also changes counts, storage used and last activity. Local reads are cheap, so each
      // mutation refreshes all record queries instead of naming the affected ones.
      return invalidateRecordQueries(queryClient);
    },
  });
  const queryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      // With gcTime 0, a screen never opens on an outdated copy of a record.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      // With a finite gcTime, a timer polls each pending mutation whose screen has closed.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return queryClient;
}

export function LocalQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
