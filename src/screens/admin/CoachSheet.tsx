import { useState } from 'react';

import type { Membership, TeamMember } from '../../api/generated';
import {
  Button,
  EmptyState,
  ErrorBanner,
  QueryView,
  Sheet,
  showToast,
  SkeletonCards,
  type SheetProps,
} from '../../components';
import { fetchMembership, useAssignCoach } from '../../hooks/admin/useMemberships';
import { useTeam } from '../../hooks/admin/useTeam';
import { useEditConflict } from '../../hooks/useEditConflict';
import { StaffChoices } from './StaffChoices';

interface CoachFormProps extends Pick<SheetProps, 'onClose'> {
  membership: Membership;
}

function CoachForm({ membership, onClose }: CoachFormProps) {
  const query = useTeam();
  const assignCoach = useAssignCoach();
  const { base, changes, handleSaveError } = useEditConflict({
    record: membership,
    fetchLatest: () => fetchMembership(membership.id),
    describeFields: ({ coach }) => ({ Coach: coach?.displayName ?? '' }),
  });
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = query.data?.staff.filter(({ id }) => id !== base?.coach?.id) ?? [];
  const coach = candidates.find(({ id }) => id === selectedId);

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

  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[70, 70]} />}>
      {() =>
        candidates.length === 0 ? (
          <EmptyState icon="person-add" title="No one else is on the team" message="Invite a coach first." />
        ) : (
          <>
            <StaffChoices
              label="Coach"
              candidates={candidates}
              selectedId={selectedId}
              onSelect={setSelectedId}
            />
            <ErrorBanner error={assignCoach.error} changes={changes} />
            <Button
              label="Assign coach"
              disabled={!coach}
              isLoading={assignCoach.isPending}
              onPress={() => coach && saveCoach(coach)}
            />
          </>
        )
      }
    </QueryView>
  );
}

export function CoachSheet({ isVisible, ...formProps }: CoachFormProps & Pick<SheetProps, 'isVisible'>) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title="Choose her coach"
      subtitle="Messages and waiting reviews move too."
    >
      <CoachForm {...formProps} />
    </Sheet>
  );
}
