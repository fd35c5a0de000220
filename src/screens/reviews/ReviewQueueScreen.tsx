import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns';

import type { MediaSubmission } from '../../api/generated';
import { Avatar, Chip, EmptyState, ListRow, ListScreen, SectionHeader } from '../../components';
import { usePendingReviewCount, useReviewQueue } from '../../hooks/useSubmissions';
import { formatRelativeTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { formatTimer } from '../../utils/units';
import { getSubmissionTitle } from '../submissions/submissionText';

const OVERDUE_HOURS = 24;

export function ReviewQueueScreen() {
  const query = useReviewQueue();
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
          message="New form checks and photos will show up here."
        />
      }
    />
  );
}

function ReviewRow({ submission }: { submission: MediaSubmission }) {
  const navigation = useNavigation();
  const { id, member, kind, files, submittedAt } = submission;
  const isOverdue = differenceInHours(new Date(), submittedAt) >= OVERDUE_HOURS;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={`${getSubmissionTitle(submission)} · ${formatRelativeTime(submittedAt)}`}
      subtitleTone={isOverdue ? 'amber' : 'muted'}
      subtitleLines={2}
      trailing={
        kind === 'form_check' ? (
          <Chip icon="videocam" tone="blue" label={formatTimer(files[0]?.durationSeconds ?? 0)} />
        ) : (
          <Chip tone="violet" label={formatCount(files.length, 'photo')} />
        )
      }
      onPress={() => navigation.navigate('Review', { submissionId: id })}
    />
  );
}
