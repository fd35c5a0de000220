import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import type { Role, TeamMember } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Screen,
  ScreenIntro,
  SectionHeader,
  showToast,
} from '../../components';
import { useTeamMember, useTransferMembers } from '../../hooks/admin/useTeam';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { countAssignedMembers, getHandoverNeeds, REMOVAL_NOTICE } from './roles';
import { StaffChoices } from './StaffChoices';
import { TeamMemberFallback } from './TeamMemberFallback';
import { useRoleChange } from './useRoleChange';
import { useStaffChoice } from './useTeamSearch';

/** With `role`, the hand-over and the role change are one request. */
export function HandoverScreen({ route }: StaticScreenProps<{ staffId: string; role?: Role }>) {
  const { staffId, role } = route.params;
  const query = useTeamMember(staffId);
  return query.data ? <HandoverForm staff={query.data} role={role} /> : <TeamMemberFallback query={query} />;
}

/** `8 members and 1 upcoming cohort`. */
function describeCoaching(staff: TeamMember): string {
  const memberCount = countAssignedMembers(staff);
  return [
    memberCount > 0 && formatCount(memberCount, 'member'),
    staff.upcomingCohortCount > 0 && formatCount(staff.upcomingCohortCount, 'upcoming cohort'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function getHandoverLabels({ displayName }: TeamMember, role: Role | undefined) {
  const firstName = getFirstName(displayName);
  if (role === 'member') {
    return {
      title: `Before ${firstName} leaves`,
      buttonLabel: 'Hand over and remove',
      toast: `${displayName} is no longer on the team`,
    };
  }
  return role
    ? {
        title: `Before ${firstName}'s role changes`,
        buttonLabel: 'Hand over and change role',
        toast: 'Role changed',
      }
    : { title: `Hand over ${firstName}'s work`, buttonLabel: 'Hand over', toast: 'Handed over' };
}

interface HandoverFormProps {
  staff: TeamMember;
  role: Role | undefined;
}

function HandoverForm({ staff, role }: HandoverFormProps) {
  const navigation = useNavigation();
  const roleChange = useRoleChange(staff);
  const transfer = useTransferMembers();
  const coachChoice = useStaffChoice(staff.id);
  const hostChoice = useStaffChoice(staff.id);
  const { needsCoach, needsHost, needsHandover } = getHandoverNeeds(staff, role);
  const { title, buttonLabel, toast } = getHandoverLabels(staff, role);
  const handover = { coachId: coachChoice.selected?.id, hostId: hostChoice.selected?.id };
  const isCoachMissing = needsCoach && !handover.coachId;
  const isHostMissing = needsHost && !handover.hostId;
  const hasSuccessor = Boolean(handover.coachId ?? handover.hostId);
  const isComplete = role ? !isCoachMissing && !isHostMissing : hasSuccessor;

  function handleSuccess() {
    showToast(toast);
    if (role === 'member') {
      navigation.navigate('Tabs', { screen: 'Manage', params: { section: 'team' } }, { pop: true });
    } else {
      navigation.goBack();
    }
  }

  function submitHandover() {
    if (role) roleChange.changeRole({ role, handover }, handleSuccess);
    else transfer.mutate({ path: { staffId: staff.id }, body: handover }, { onSuccess: handleSuccess });
  }

  if (!role && !needsHandover) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle"
          title="Nothing to hand over"
          message="She has no members or upcoming sessions."
        />
      </Screen>
    );
  }
  if (coachChoice.hasNoColleague) {
    return (
      <Screen>
        <EmptyState icon="person-add" title="No one else is on the team" message="Invite a coach first." />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={roleChange.error ?? transfer.error} changes={roleChange.changes} />
          {hasSuccessor && !isComplete && (
            <AppText variant="caption" tone="muted" align="center">
              {isCoachMissing ? 'Choose a new coach too.' : 'Choose a host for her weekly sessions too.'}
            </AppText>
          )}
          <Button
            label={buttonLabel}
            variant={role === 'member' ? 'danger' : 'primary'}
            disabled={!isComplete}
            isLoading={roleChange.isPending || transfer.isPending}
            onPress={submitHandover}
          />
        </>
      }
    >
      <ScreenIntro title={title} message="Choose who takes over. We'll tell everyone." />
      {role === 'member' && <Banner message={REMOVAL_NOTICE} />}
      {needsCoach && (
        <>
          <SectionHeader title={describeCoaching(staff)} />
          <AppText variant="caption" tone="muted">
            Messages and waiting reviews move too.
          </AppText>
          <StaffChoices label="New coach" choice={coachChoice} />
        </>
      )}
      {needsHost && (
        <>
          <SectionHeader title={formatCount(staff.weeklySessionCount, 'weekly session')} />
          <AppText variant="caption" tone="muted">
            Times and meeting links stay the same.
          </AppText>
          <StaffChoices label="New host" choice={hostChoice} />
        </>
      )}
    </Screen>
  );
}
