import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { InsightMember } from '../../api/generated';
import { AppText, Avatar, EmptyState, ListRow, ListScreen } from '../../components';
import { useInsightMembers, type MemberGroup } from '../../hooks/insights/useInsights';
import { formatDateWithYear } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { ExportButton } from './ExportButton';

/** The words before a member's `date` when it is in the future, and when it has passed. */
const DATE_LABELS: Record<MemberGroup['group'], { future: string; past: string }> = {
  paying: { future: 'Paid until', past: 'Due since' },
  trial: { future: 'Trial ends', past: 'Trial ended' },
  not_renewing: { future: 'Ends', past: 'Ended' },
  payment_due: { future: 'Access until', past: 'Ended' },
  joined: { future: 'Paid until', past: 'Unpaid since' },
  revenue: { future: 'Paid until', past: 'Due since' },
  funnel: { future: 'Signed up', past: 'Signed up' },
  late_reply: { future: 'Asked', past: 'Asked' },
};

function MemberRow({ member, query: { group, step } }: { member: InsightMember; query: MemberGroup }) {
  const navigation = useNavigation();
  const { id: memberId, displayName, coachName, date } = member;
  const { future, past } = DATE_LABELS[group];
  const hasPassed = new Date(date) <= new Date();
  const dateText = `${hasPassed ? past : future} ${formatDateWithYear(date)}`;
  const openMember = () =>
    group === 'late_reply'
      ? navigation.navigate('Thread', { memberId })
      : navigation.navigate('MemberDetail', { memberId });
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={coachName ? `${dateText} · with ${getFirstName(coachName)}` : dateText}
      subtitleTone={hasPassed && past !== future ? 'amber' : 'muted'}
      // An account that never subscribed has no intake, plan or thread to show.
      onPress={step === 'signed_up' ? undefined : openMember}
    />
  );
}

export function InsightMembersScreen({
  route,
}: StaticScreenProps<{ query: MemberGroup; title: string; description: string }>) {
  const { query, title, description } = route.params;
  const navigation = useNavigation();
  const membersQuery = useInsightMembers(query);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const fileName = title.toLowerCase().replaceAll(' ', '-');
  return (
    <ListScreen
      query={membersQuery}
      items={membersQuery.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(member) => <MemberRow member={member} query={query} />}
      listHeader={<AppText tone="muted">{description}</AppText>}
      emptyState={<EmptyState icon="people" title="No one right now" />}
      footer={
        membersQuery.data?.length ? (
          <ExportButton csvExport={{ url: '/insights/members/export', query, fileName }} />
        ) : undefined
      }
    />
  );
}
