import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorBanner, QueryView, SearchField, SkeletonRows } from '../../components';
import type { TeamSearch } from './useTeamSearch';

interface TeamSearchFrameProps {
  teamSearch: TeamSearch;
  /** The number of staff that `children` lists. */
  listedCount: number;
  children: ReactNode;
}

/** Adds the loading states to a list of staff and, for a large team, a search field and the next page. */
export function TeamSearchFrame({ teamSearch, listedCount, children }: TeamSearchFrameProps) {
  const { query, searchText, setSearchText, isPartial } = teamSearch;
  return (
    <>
      {isPartial && <SearchField label="Search the team" value={searchText} onChangeText={setSearchText} />}
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {() =>
          listedCount > 0 ? (
            children
          ) : (
            <EmptyState
              icon="search"
              title="No one matches"
              message="Try part of her name or email address."
            />
          )
        }
      </QueryView>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
