import { getProblemCode } from '../../api/apiProblem';
import { EmptyState, QueryFallback, Screen, SkeletonCards, type QueryState } from '../../components';

/** What a screen about one staff user shows while `query` has no data. */
export function TeamMemberFallback({ query }: { query: QueryState }) {
  return (
    <Screen>
      {getProblemCode(query.error) === 'not_found' ? (
        <EmptyState icon="person-remove" tone="muted" title="She is no longer on the team" />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[72, 70, 130]} />} />
      )}
    </Screen>
  );
}
