import type { MediaSubmission } from '../../../api/generated';
import { CoverArt, ListRow } from '../../../components';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { StatusChip } from '../submissions/StatusChip';
import { getSubmissionTitle } from '../submissions/submissionText';
import { useOpenSubmission } from '../submissions/useOpenSubmission';

export function FormCheckRow({ submission }: { submission: MediaSubmission }) {
  const openSubmission = useOpenSubmission();
  const commentCount = submission.feedback.length;
  const date = formatRelativeDay(submission.date, useMemberToday());
  return (
    <ListRow
      leading={<CoverArt type="workout" icon="videocam" height={44} />}
      title={getSubmissionTitle(submission)}
      subtitle={commentCount > 0 ? `${date} · ${formatCount(commentCount, 'comment')}` : date}
      trailing={<StatusChip submission={submission} />}
      onPress={() => openSubmission(submission.id)}
    />
  );
}
