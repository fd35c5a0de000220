import { useState } from 'react';

import {
  Button,
  ChoiceCard,
  EmptyState,
  ErrorBanner,
  QueryView,
  Sheet,
  showToast,
  SkeletonCards,
  type SheetProps,
} from '../../components';
import { useMoveToCohort, useOpenCohorts } from '../../hooks/useOnboarding';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

interface ChangeSessionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  memberId: string;
  /** Null on the waitlist. */
  currentCohortId: string | null;
}

export function ChangeSessionSheet({ isVisible, ...formProps }: ChangeSessionSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title="Change session"
      subtitle="The coach who hosts it takes over the coaching."
    >
      <ChangeSessionForm {...formProps} />
    </Sheet>
  );
}

function ChangeSessionForm({
  memberId,
  currentCohortId,
  onClose,
}: Omit<ChangeSessionSheetProps, 'isVisible'>) {
  const query = useOpenCohorts();
  const moveToCohort = useMoveToCohort();
  const [selectedId, setSelectedId] = useState<string>();
  const cohorts = query.data?.filter(({ id }) => id !== currentCohortId) ?? [];
  const cohortId = cohorts.find(({ id }) => id === selectedId)?.id;

  function handleMoved() {
    showToast('Session changed');
    onClose();
  }

  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[70, 70]} />}>
      {() => (
        <>
          {cohorts.map(({ id, sessionAt, coach, capacity, seatedCount }) => (
            <ChoiceCard
              key={id}
              title={formatDateTime(sessionAt)}
              description={`With ${coach?.displayName ?? 'a macro coach'} · ${formatCount(capacity - seatedCount, 'seat')} left`}
              isSelected={id === cohortId}
              onPress={() => setSelectedId(id)}
            />
          ))}
          <ErrorBanner error={moveToCohort.error} />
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
                moveToCohort.mutate({ path: { memberId }, body: { cohortId } }, { onSuccess: handleMoved })
              }
            />
          )}
        </>
      )}
    </QueryView>
  );
}
