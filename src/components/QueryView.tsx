import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SkeletonRows } from './Skeleton';
import { ErrorState, OfflineState } from './States';

export type QueryState = Pick<UseQueryResult<unknown, unknown>, 'error' | 'fetchStatus'> & {
  refetch: () => Promise<unknown>;
};

/** What a query without data shows: offline, error or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: {
  query: QueryState;
  skeleton?: ReactNode;
}) {
  const retryQuery = () => void query.refetch();
  if (query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle')
    return <ErrorState error={query.error} onRetry={retryQuery} />;
  return skeleton;
}

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever `query` has data, which a failed refetch removes only with status 403 or 404. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
