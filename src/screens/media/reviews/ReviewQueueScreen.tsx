import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { MediaSubmission } from '../../../api/generated';
import { Avatar, Chip, EmptyState, ListRow, ListScreen, SectionHeader } from '../../../components';
import { usePendingReviewCount, useReviewQueue } from '../../../hooks/media/useSubmissions';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { formatRelativeTime } from '../../../utils/dates';
import { getSubmissionTitle } from '../submissions/submissionText';

const OVERDUE_HOURS = 24;

export function ReviewQueueScreen() {
  const query = useReviewQueue();
  // Only a member's own coach is notified of a submission, so a lead's queue gets no event.
  useRefetchOnFocus(query.refetch);
  const pendingCount = usePendingReviewCount();
  const loadedCount = query.data?.length ?? 0;

  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(submission) => <ReviewRow submission={submission} />}
      listHeader={
        loadedCount > 0 && (
          <SectionHeader title={`${query.hasNextPage ? pendingCount : loadedCount} waiting · oldest first`} />
        )
      }
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title="All caught up"
          message="New form checks and photos land here."
        />
      }
    />
  );
}

function ReviewRow({ submission }: { submission: MediaSubmission }) {
  const navigation = useNavigation();
  const { id, member, kind, submittedAt } = submission;
  const isOverdue = differenceInHours(new Date(), submittedAt) >= OVERDUE_HOURS;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={getSubmissionTitle(submission)}
      subtitleLines={2}
      trailing={
        <Chip
          icon={kind === 'form_check' ? 'videocam' : 'images'}
          tone={isOverdue ? 'amber' : 'muted'}
          label={formatRelativeTime(submittedAt)}
        />
      }
      onPress={() => navigation.navigate('Review', { submissionId: id })}
    />
  );
}
