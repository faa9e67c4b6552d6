import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a function that requests the page after the loaded rows. The request stands until those
 * rows arrive: a refetch ignores or cancels fetchNextPage, and FlashList reports its end only once.
 */
export function useNextPageRequest(query: UseInfiniteQueryResult<unknown[]>): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const rowCount = data?.length ?? 0;
  const [requestedOffset, setRequestedOffset] = useState<number | null>(null);
  const shouldFetch = requestedOffset === rowCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage, query.dataUpdatedAt]);
  return () => setRequestedOffset(rowCount);
}
