import { useState } from 'react';

import { getProblemCode } from '../../api/apiProblem';
import type { Person } from '../../api/generated';
import {
  Banner,
  Button,
  ChoiceCard,
  EmptyState,
  ErrorBanner,
  QueryView,
  Sheet,
  SheetFooter,
  showToast,
  SkeletonCards,
  type SheetProps,
} from '../../components';
import { useMoveToCohort, useOpenCohorts } from '../../hooks/onboarding/useOnboarding';
import { useAccount } from '../../hooks/useAccount';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

interface ChangeSessionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  memberId: string;
  /** The current seat. `cohortId` and `sessionAt` are null on the waitlist. */
  seat: { cohortId: string | null; sessionAt: string | null; version: string };
  coach: Person | null;
  /** If true, a move keeps `coach`, regardless of the group session's host. */
  isCoachChosen: boolean;
}

export function ChangeSessionSheet({ isVisible, ...formProps }: ChangeSessionSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title="Change session"
      subtitle="Choose another time to meet."
    >
      <ChangeSessionForm {...formProps} />
    </Sheet>
  );
}

function ChangeSessionForm({
  memberId,
  seat,
  coach,
  isCoachChosen,
  onClose,
}: Omit<ChangeSessionSheetProps, 'isVisible'>) {
  const query = useOpenCohorts();
  const moveToCohort = useMoveToCohort();
  const [selectedId, setSelectedId] = useState<string>();
  const cohorts = query.data?.filter(({ id }) => id !== seat.cohortId) ?? [];
  const selectedCohort = cohorts.find(({ id }) => id === selectedId);
  const cohortId = selectedCohort?.id;
  const nextCoach = selectedCohort && (isCoachChosen ? coach : selectedCohort.coach);
  const possessive = useAccount().id === memberId ? 'your' : 'her';
  // A refused move refetches `seat` before it reports the error.
  const changes =
    getProblemCode(moveToCohort.error) === 'edit_conflict'
      ? [
          {
            label: 'Welcome session',
            text: seat.sessionAt ? formatDateTime(seat.sessionAt) : 'On the waitlist',
          },
        ]
      : [];

  function handleMoved() {
    showToast('Session changed');
    onClose();
  }

  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[70, 70]} />}>
      {() => (
        <>
          {cohorts.map(({ id, sessionAt, coach: host, capacity, seatedCount }) => (
            <ChoiceCard
              key={id}
              title={formatDateTime(sessionAt)}
              description={`With ${host?.displayName ?? 'a macro coach'} · ${formatCount(capacity - seatedCount, 'seat')} left`}
              isSelected={id === cohortId}
              onPress={() => setSelectedId(id)}
            />
          ))}
          <SheetFooter>
            {nextCoach &&
              (nextCoach.id === coach?.id ? (
                <Banner
                  tone="blue"
                  icon="heart"
                  message={`${nextCoach.displayName} stays ${possessive} coach.`}
                />
              ) : (
                <Banner
                  icon="swap-horizontal"
                  message={`${nextCoach.displayName} becomes ${possessive} coach.`}
                />
              ))}
            <ErrorBanner error={moveToCohort.error} changes={changes} />
            {cohorts.length === 0 ? (
              <EmptyState
                icon="calendar"
                title="No other session has a free seat"
                message="Nothing has changed. Check again when a new one opens."
              />
            ) : (
              <Button
                label="Move to this session"
                disabled={!cohortId}
                isLoading={moveToCohort.isPending}
                onPress={() =>
                  cohortId &&
                  moveToCohort.mutate(
                    { path: { memberId }, body: { cohortId, version: seat.version } },
                    { onSuccess: handleMoved },
                  )
                }
              />
            )}
          </SheetFooter>
        </>
      )}
    </QueryView>
  );
}
