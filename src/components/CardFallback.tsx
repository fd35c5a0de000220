import { Banner } from './Banner';
import { useDesignSystem } from './DesignSystemContext';
import type { QueryState } from './QueryView';
import { SkeletonCards } from './Skeleton';

/** What a card shows until its query has data: a skeleton, or the failure with Retry. */
export function CardFallback({ query, skeletonHeight }: { query: QueryState; skeletonHeight: number }) {
  const { getErrorMessage } = useDesignSystem();
  if (!query.error || query.fetchStatus !== 'idle') return <SkeletonCards heights={[skeletonHeight]} />;
  return (
    <Banner
      tone="muted"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
