import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { NotFoundState } from './NotFoundState';

export interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data | null>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's error, loading or not-found (null) state, or `children` with its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <SkeletonList />;
  if (query.data === null) return <NotFoundState />;
  return children(query.data);
}
