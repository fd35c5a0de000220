import { useState } from 'react';

import { EmptyState, ListScreen, SearchField, SkeletonRows } from '../../components';
import { useMemberships } from '../../hooks/admin/useMemberships';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { MembershipRow } from './MembershipRow';

export function MembersSegment() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMemberships({ search });

  return (
    <ListScreen
      header={<SearchField label="Search by name or email" value={searchText} onChangeText={setSearchText} />}
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(membership) => (
        <MembershipRow
          membership={membership}
          subtitle={membership.coach ? `With ${membership.coach.displayName}` : 'No coach yet'}
        />
      )}
      skeleton={<SkeletonRows />}
      emptyState={
        search ? (
          <EmptyState icon="search" title="No one matches" message="Try part of her name or email address." />
        ) : (
          <EmptyState
            icon="people"
            title="No members yet"
            message="Everyone who creates an account appears here."
          />
        )
      }
    />
  );
}
