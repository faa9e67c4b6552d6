import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

/** The first element of the key of every query that reads the Repository. */
export const RECORDS_QUERY_KEY = 'records';

export function invalidateRecordQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
}

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A write also changes counts, storage used and last activity. Local reads are cheap, so each
    // mutation refreshes all record queries instead of naming the affected ones.
    mutationCache: new MutationCache({ onSettled: () => invalidateRecordQueries(queryClient) }),
    defaultOptions: {
      // With gcTime 0, a screen never opens on an outdated copy of a record.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

export function LocalQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
