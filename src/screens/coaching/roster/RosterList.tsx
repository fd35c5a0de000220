import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RosterMember } from '../../../api/generated';
import {
  type Action,
  ChipGroup,
  EmptyState,
  ListScreen,
  Row,
  RowGroupItem,
  SearchField,
  SectionHeader,
  SkeletonCards,
  SkeletonRows,
  Stack,
  StatTile,
} from '../../../components';
import { useRoster } from '../../../hooks/coaching/useRoster';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { BroadcastButton } from '../../messages/broadcast/BroadcastButton';
import { EmptyRoster } from './EmptyRoster';
import { formatAdherence, getAdherenceTone } from './needLabels';
import {
  createRosterItems,
  findNeed,
  listFilterOptions,
  type RosterFilter,
  type RosterItem,
  selectMembers,
  summarizeRoster,
} from './rosterItems';
import { RosterRow } from './RosterRow';

interface RosterListProps {
  /** Defaults to the signed-in user. */
  coachId?: string;
  /** Fixed above the list. */
  header?: ReactNode;
}

export function RosterList({ coachId, header }: RosterListProps) {
  const navigation = useNavigation();
  const query = useRoster(coachId);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  useRefetchOnFocus(query.refetch);

  const members = query.data ?? [];
  const summary = summarizeRoster(members);
  const filterOptions = listFilterOptions(members, filter);

  function openMember(member: RosterMember) {
    const memberId = member.id;
    const checkInNeed = findNeed(member, 'check_in_waiting');
    if (filter === 'checkIns' && checkInNeed) {
      return navigation.navigate('CheckInReview', { memberId, checkInId: checkInNeed.checkInId });
    }
    if (filter === 'messages') return navigation.navigate('Thread', { memberId });
    if (filter === 'reviews') return navigation.navigate('MemberDetail', { memberId, tab: 'photos' });
    const needsPlan =
      filter === 'plans' || findNeed(member, 'pregnancy_review') || findNeed(member, 'plan_to_confirm');
    navigation.navigate('MemberDetail', { memberId, tab: needsPlan ? 'plan' : 'overview' });
  }

  // Shows no counts, so that the Roster needs no second request.
  const weeklyPlansAction: Action = {
    label: "Next week's plans",
    icon: 'calendar',
    onPress: () => navigation.navigate('WeeklyPlans', { coachId }),
  };

  function renderItem(item: RosterItem, index: number) {
    if (item.type === 'header') {
      return (
        <View style={[styles.sectionHeader, index === 0 && styles.firstSectionHeader]}>
          <SectionHeader title={item.key} action={index === 0 ? weeklyPlansAction : undefined} />
        </View>
      );
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <RosterRow member={item.member} coachId={coachId} onPress={() => openMember(item.member)} />
      </RowGroupItem>
    );
  }

  function resetSelection() {
    setSearchText('');
    setFilter('all');
  }

  const selectedMembers = selectMembers(members, filter, searchText);
  const isNarrowed = filter !== 'all' || searchText !== '';
  return (
    <ListScreen
      query={query}
      header={header}
      items={query.data && createRosterItems(selectedMembers)}
      variant="plain"
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      listHeader={
        members.length > 0 && (
          <>
            <Row align="stretch">
              <StatTile
                value={summary.needCount}
                label={summary.needCount === 1 ? 'needs you' : 'need you'}
                tone={summary.needCount > 0 ? 'error' : 'muted'}
              />
              <StatTile
                value={summary.reviewCount}
                label="to review"
                onPress={() => navigation.navigate('Tabs', { screen: 'Reviews' })}
                tone={summary.reviewCount > 0 ? 'amber' : 'muted'}
              />
              <StatTile
                value={formatAdherence(summary.meanAdherencePercent)}
                label="adherence"
                tone={getAdherenceTone(summary.meanAdherencePercent)}
              />
            </Row>
            <Row>
              <Stack flex>
                <SearchField
                  label={`Search ${formatCount(selectMembers(members, 'all', '').length, 'member')}`}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </Stack>
              <BroadcastButton members={selectedMembers} />
            </Row>
            {filterOptions.length > 1 && (
              <ChipGroup
                label="Filter"
                options={filterOptions}
                value={filter}
                onChange={setFilter}
                isScrollable
              />
            )}
          </>
        )
      }
      skeleton={
        <Stack>
          <SkeletonCards heights={[68, 46]} />
          <SkeletonRows rowCount={6} />
        </Stack>
      }
      emptyState={
        isNarrowed ? (
          <EmptyState
            icon="search"
            tone="muted"
            title="No one matches"
            message="Try another name or filter."
            action={{ label: 'Show everyone', onPress: resetSelection }}
          />
        ) : (
          <EmptyRoster />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  firstSectionHeader: { paddingTop: 0, marginTop: -spacing.xs },
});
