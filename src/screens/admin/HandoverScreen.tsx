import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { Role, TeamMember } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  QueryView,
  Screen,
  ScreenIntro,
  SectionHeader,
  showToast,
  SkeletonCards,
} from '../../components';
import { useTeam, useTransferMembers } from '../../hooks/admin/useTeam';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { countLoad, getHandoverNeeds, REMOVAL_NOTICE } from './roles';
import { StaffChoices } from './StaffChoices';
import { useRoleChange } from './useRoleChange';

/** With `role`, the hand-over and the role change are one request. */
export function HandoverScreen({ route }: StaticScreenProps<{ staffId: string; role?: Role }>) {
  const { staffId, role } = route.params;
  const query = useTeam();
  const team = query.data?.staff ?? [];
  const staff = team.find(({ id }) => id === staffId);

  if (staff)
    return <HandoverForm staff={staff} role={role} colleagues={team.filter(({ id }) => id !== staffId)} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<SkeletonCards heights={[90, 70, 70]} />}>
        {() => <EmptyState icon="person-remove" tone="muted" title="She is no longer on the team" />}
      </QueryView>
    </Screen>
  );
}

/** `8 members and 1 upcoming cohort`. */
function describeCoaching(staff: TeamMember): string {
  const memberCount = countLoad(staff) + staff.lapsedCount;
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
  colleagues: TeamMember[];
}

function HandoverForm({ staff, role, colleagues }: HandoverFormProps) {
  const navigation = useNavigation();
  const roleChange = useRoleChange(staff);
  const transfer = useTransferMembers();
  const [coachId, setCoachId] = useState<string>();
  const [hostId, setHostId] = useState<string>();
  const { needsCoach, needsHost, needsHandover } = getHandoverNeeds(staff, role);
  const { title, buttonLabel, toast } = getHandoverLabels(staff, role);
  const findColleagueId = (staffId: string | undefined) => colleagues.find(({ id }) => id === staffId)?.id;
  const handover = { coachId: findColleagueId(coachId), hostId: findColleagueId(hostId) };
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
  if (colleagues.length === 0) {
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
      <ScreenIntro title={title} message="Choose who takes over. Everyone affected hears from us." />
      {role === 'member' && <Banner message={REMOVAL_NOTICE} />}
      {needsCoach && (
        <>
          <SectionHeader title={describeCoaching(staff)} />
          <AppText variant="caption" tone="muted">
            Messages and waiting reviews move too.
          </AppText>
          <StaffChoices
            label="New coach"
            candidates={colleagues}
            selectedId={coachId}
            onSelect={setCoachId}
          />
        </>
      )}
      {needsHost && (
        <>
          <SectionHeader title={formatCount(staff.weeklySessionCount, 'weekly session')} />
          <AppText variant="caption" tone="muted">
            Times and meeting links stay the same.
          </AppText>
          <StaffChoices label="New host" candidates={colleagues} selectedId={hostId} onSelect={setHostId} />
        </>
      )}
    </Screen>
  );
}
