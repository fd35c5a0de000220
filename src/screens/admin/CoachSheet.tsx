import type { Membership, TeamMember } from '../../api/generated';
import {
  Button,
  EmptyState,
  ErrorBanner,
  Sheet,
  SheetFooter,
  showToast,
  type SheetProps,
} from '../../components';
import { fetchMembership, useAssignCoach } from '../../hooks/admin/useMemberships';
import { useEditConflict } from '../../hooks/useEditConflict';
import { StaffChoices } from './StaffChoices';
import { useStaffChoice } from './useTeamSearch';

interface CoachFormProps extends Pick<SheetProps, 'onClose'> {
  membership: Membership;
}

function CoachForm({ membership, onClose }: CoachFormProps) {
  const assignCoach = useAssignCoach();
  const { base, changes, handleSaveError } = useEditConflict({
    record: membership,
    fetchLatest: () => fetchMembership(membership.id),
    describeFields: ({ coach }) => ({ Coach: coach?.displayName ?? '' }),
  });
  const choice = useStaffChoice(base?.coach?.id);
  const coach = choice.selected;

  function saveCoach({ id: coachId, displayName }: TeamMember) {
    assignCoach.mutate(
      { path: { memberId: membership.id }, body: { coachId, version: base?.version } },
      {
        onError: handleSaveError,
        onSuccess() {
          showToast(`${displayName} is now her coach`);
          onClose();
        },
      },
    );
  }

  if (choice.hasNoColleague)
    return (
      <EmptyState icon="person-add" title="No one else is on the team" message="Invite a coach first." />
    );
  return (
    <>
      <StaffChoices label="Coach" choice={choice} />
      <SheetFooter>
        <ErrorBanner error={assignCoach.error} changes={changes} />
        <Button
          label="Assign coach"
          disabled={!coach}
          isLoading={assignCoach.isPending}
          onPress={() => coach && saveCoach(coach)}
        />
      </SheetFooter>
    </>
  );
}

export function CoachSheet({ isVisible, ...formProps }: CoachFormProps & Pick<SheetProps, 'isVisible'>) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title="Choose her coach"
      subtitle={formProps.membership.coach ? 'Messages and waiting reviews move too.' : undefined}
    >
      <CoachForm {...formProps} />
    </Sheet>
  );
}
