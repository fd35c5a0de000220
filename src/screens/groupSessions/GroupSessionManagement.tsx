import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { GroupSessionDetail, SessionScope } from '../../api/generated';
import {
  ActionSheet,
  ErrorBanner,
  ListRow,
  requestConfirmation,
  RowGroup,
  SectionHeader,
  showToast,
} from '../../components';
import { useCancelWeeklySession, useDeleteCohort } from '../../hooks/groupSessions/useGroupSessions';

function confirmCancellation(title: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message,
    confirmLabel: 'Cancel and notify',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

/** The Edit and Cancel actions, for leads. */
export function GroupSessionManagement({
  session: { id: sessionId, version, cohort, isRepeating },
}: {
  session: GroupSessionDetail;
}) {
  const navigation = useNavigation();
  const [isScopeMenuOpen, setIsScopeMenuOpen] = useState(false);
  const sessionCancellation = useCancelWeeklySession();
  const cohortDeletion = useDeleteCohort();

  async function cancelGroupSession(scope: SessionScope): Promise<void> {
    const title = scope === 'single' ? 'Cancel this session?' : 'Cancel this and all later sessions?';
    if (!(await confirmCancellation(title, "Every member will be told. This can't be undone."))) return;
    sessionCancellation.mutate(
      { path: { sessionId }, body: { scope, version } },
      { onSuccess: () => showToast('Cancelled. Members have been told.') },
    );
  }

  async function cancelCohort(cohortId: string): Promise<void> {
    const message = 'Its members move to the next cohort with a seat, or to the waitlist.';
    if (!(await confirmCancellation('Cancel this cohort?', message))) return;
    cohortDeletion.mutate(
      { path: { cohortId } },
      {
        onSuccess() {
          showToast('Cohort cancelled');
          navigation.goBack();
        },
      },
    );
  }

  function startCancellation(): void {
    if (cohort) void cancelCohort(cohort.id);
    else if (isRepeating) setIsScopeMenuOpen(true);
    else void cancelGroupSession('single');
  }

  const noun = cohort ? 'cohort' : 'session';
  return (
    <>
      <SectionHeader title="Manage" />
      <ErrorBanner error={sessionCancellation.error ?? cohortDeletion.error} />
      <RowGroup>
        <ListRow
          icon="create"
          title={`Edit ${noun}`}
          onPress={() => navigation.navigate(cohort ? 'CohortEditor' : 'SessionEditor', { sessionId })}
        />
        <ListRow
          icon="close-circle"
          iconTone="error"
          title={`Cancel ${noun}`}
          titleTone="error"
          trailing={null}
          onPress={startCancellation}
        />
      </RowGroup>
      <ActionSheet
        isVisible={isScopeMenuOpen}
        onClose={() => setIsScopeMenuOpen(false)}
        title="Cancel which sessions?"
        actions={[
          {
            label: 'Only this one',
            description: 'The series continues',
            icon: 'calendar',
            isDestructive: true,
            onPress: () => cancelGroupSession('single'),
          },
          {
            label: 'This and all later ones',
            description: 'The series ends',
            icon: 'repeat',
            isDestructive: true,
            onPress: () => cancelGroupSession('following'),
          },
        ]}
      />
    </>
  );
}
