import type { StaticScreenProps } from '@react-navigation/native';

import {
  Chip,
  EmptyState,
  ListScreen,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SkeletonCards,
  SkeletonRows,
  StatTile,
} from '../../components';
import { useMemberships } from '../../hooks/admin/useMemberships';
import { useTeam } from '../../hooks/admin/useTeam';
import { MembershipRow } from './MembershipRow';
import { PersonHeader } from './PersonHeader';
import { ROLE_LABELS } from './roles';
import { TeamMemberActions } from './TeamMemberActions';

export function TeamMemberScreen({ route }: StaticScreenProps<{ staffId: string }>) {
  const { staffId } = route.params;
  const teamQuery = useTeam();
  const membersQuery = useMemberships({ coachId: staffId });
  const staff = teamQuery.data?.staff.find(({ id }) => id === staffId);

  const adminCount = teamQuery.data?.staff.filter(({ role }) => role === 'admin').length;

  if (!staff) {
    return (
      <Screen>
        <QueryView query={teamQuery} skeleton={<SkeletonCards heights={[72, 70, 130]} />}>
          {() => <EmptyState icon="person-remove" tone="muted" title="She is no longer on the team" />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      query={{ ...membersQuery, refetch: () => Promise.all([teamQuery.refetch(), membersQuery.refetch()]) }}
      items={membersQuery.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(membership) => <MembershipRow membership={membership} subtitle={membership.email} />}
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={
        <EmptyState
          icon="people"
          title="No members yet"
          message="Give her a cohort, or assign her from a member's page."
        />
      }
      listHeader={
        <>
          <PersonHeader person={staff} chip={<Chip label={ROLE_LABELS[staff.role]} tone="violet" />} />
          <Row align="stretch">
            <StatTile value={staff.activeCount} label="active" tone="primary" />
            <StatTile value={staff.onboardingCount} label="onboarding" tone="blue" />
            <StatTile value={staff.lapsedCount} label="lapsed" tone="muted" />
          </Row>
          <TeamMemberActions staff={staff} isLastAdmin={staff.role === 'admin' && adminCount === 1} />
          {membersQuery.data?.length !== 0 && <SectionHeader title="Her members" />}
        </>
      }
    />
  );
}
