import { Banner } from './Banner';
import type { QueryState } from './QueryView';
import { SkeletonCards } from './Skeleton';
import { useErrorMessage } from './useErrorMessage';

/** What a card shows until its query has data: a skeleton, or the failure with Retry. */
export function CardFallback({ query, skeletonHeight }: { query: QueryState; skeletonHeight: number }) {
  const message = useErrorMessage(query.error);
  if (!query.error || query.fetchStatus !== 'idle') return <SkeletonCards heights={[skeletonHeight]} />;
  return <Banner tone="muted" message={message} action={{ label: 'Retry', onPress: query.refetch }} />;
}
