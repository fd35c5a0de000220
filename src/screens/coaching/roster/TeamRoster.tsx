import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { RosterCoach, RosterMember } from '../../../api/generated';
import {
  Avatar,
  Chip,
  EmptyState,
  ListRow,
  ListScreen,
  SearchField,
  SkeletonRows,
} from '../../../components';
import { useRosterCoaches, useRosterSearch } from '../../../hooks/coaching/useRoster';
import { getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import { RosterRow } from './RosterRow';

function CoachRow({ coach }: { coach: RosterCoach }) {
  const navigation = useNavigation();
  const { id: coachId, displayName, memberCount, waitingThreadCount, coveringCoach } = coach;
  const cover = coveringCoach ? ` · ${getFirstName(coveringCoach.displayName)} is covering` : '';
  return (
    <ListRow
      leading={<Avatar name={displayName} size={42} />}
      title={displayName}
      subtitle={formatCount(memberCount, 'member') + cover}
      trailing={
        waitingThreadCount > 0 ? (
          <Chip icon="chatbubble" label={`${waitingThreadCount} waiting`} tone="error" />
        ) : undefined
      }
      onPress={() => navigation.navigate('CoachRoster', { coachId })}
    />
  );
}

/** Lists the coaches, or the members who match the search text. One list keeps the search field mounted. */
export function TeamRoster({ header }: { header: ReactNode }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const coachesQuery = useRosterCoaches();
  const searchQuery = useRosterSearch(searchText, { isEnabled: isSearching });
  const query = isSearching ? searchQuery : coachesQuery;

  return (
    <ListScreen<RosterCoach | RosterMember>
      query={query}
      items={query.data}
      variant="rows"
      header={
        <>
          {header}
          <SearchField label="Search all members" value={searchText} onChangeText={setSearchText} />
        </>
      }
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('needs' in item ? 'member' : 'coach')}
      renderItem={(item) =>
        'needs' in item ? (
          <RosterRow
            member={item}
            onPress={() => navigation.navigate('MemberDetail', { memberId: item.id })}
          />
        ) : (
          <CoachRow coach={item} />
        )
      }
      skeleton={<SkeletonRows rowCount={4} />}
      emptyState={
        <EmptyState
          icon="search"
          tone="muted"
          title="No one matches"
          message="Try another name or an email address."
        />
      }
    />
  );
}
