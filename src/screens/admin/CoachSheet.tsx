import { useState } from 'react';

import type { TeamMember } from '../../api/generated';
import {
  Button,
  ChoiceCard,
  EmptyState,
  ErrorBanner,
  QueryView,
  Sheet,
  SkeletonCards,
  Stack,
  type SheetProps,
} from '../../components';
import { useTeam } from '../../hooks/useTeam';
import { describeTeamMember } from './roles';

interface CoachFormProps {
  currentCoachId: string | undefined;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: (coach: TeamMember) => void;
}

function CoachForm({ currentCoachId, mutation, onSubmit }: CoachFormProps) {
  const query = useTeam();
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = query.data?.staff.filter(({ id }) => id !== currentCoachId) ?? [];
  const coach = candidates.find(({ id }) => id === selectedId);

  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[70, 70]} />}>
      {() =>
        candidates.length === 0 ? (
          <EmptyState icon="person-add" title="No one else is on the team" message="Invite a coach first." />
        ) : (
          <>
            <Stack role="radiogroup" aria-label="Coach" gap="sm">
              {candidates.map((staff) => (
                <ChoiceCard
                  key={staff.id}
                  title={staff.displayName}
                  description={describeTeamMember(staff)}
                  isSelected={staff.id === selectedId}
                  onPress={() => setSelectedId(staff.id)}
                />
              ))}
            </Stack>
            <ErrorBanner error={mutation.error} />
            <Button
              label="Assign coach"
              disabled={!coach}
              isLoading={mutation.isPending}
              onPress={() => coach && onSubmit(coach)}
            />
          </>
        )
      }
    </QueryView>
  );
}

type CoachSheetProps = CoachFormProps & Pick<SheetProps, 'isVisible' | 'onClose' | 'title'>;

export function CoachSheet({ isVisible, onClose, title, ...formProps }: CoachSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      subtitle="Messages and waiting reviews move too."
    >
      <CoachForm {...formProps} />
    </Sheet>
  );
}
