import type { StaticScreenProps } from '@react-navigation/native';

import { Chip, EmptyState, ListScreen, Row, SectionHeader, SkeletonRows, StatTile } from '../../components';
import { useMemberships } from '../../hooks/admin/useMemberships';
import { useTeamMember } from '../../hooks/admin/useTeam';
import { MembershipRow } from './MembershipRow';
import { PersonHeader } from './PersonHeader';
import { ROLE_LABELS } from './roles';
import { TeamMemberActions } from './TeamMemberActions';
import { TeamMemberFallback } from './TeamMemberFallback';

export function TeamMemberScreen({ route }: StaticScreenProps<{ staffId: string }>) {
  const { staffId } = route.params;
  const staffQuery = useTeamMember(staffId);
  const membersQuery = useMemberships({ coachId: staffId });
  const staff = staffQuery.data;

  if (!staff) return <TeamMemberFallback query={staffQuery} />;
  return (
    <ListScreen
      query={{ ...membersQuery, refetch: () => Promise.all([staffQuery.refetch(), membersQuery.refetch()]) }}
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
            {staff.suspendedCount > 0 && (
              <StatTile value={staff.suspendedCount} label="paused or on hold" tone="amber" />
            )}
            <StatTile value={staff.lapsedCount} label="lapsed" tone="muted" />
          </Row>
          <TeamMemberActions staff={staff} isLastAdmin={staff.isLastAdmin} />
          {membersQuery.data?.length !== 0 && <SectionHeader title="Her members" />}
        </>
      }
    />
  );
}
