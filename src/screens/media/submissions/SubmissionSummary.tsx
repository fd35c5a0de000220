import type { ReactNode } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import { AppText, Card, Row, Stack } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { StatusChip } from './StatusChip';

interface SubmissionSummaryProps {
  submission: MediaSubmission;
  title: string;
  /** Precedes the time in the second line. */
  detail?: string | null;
  leading?: ReactNode;
}

export function SubmissionSummary({ submission, title, detail, leading }: SubmissionSummaryProps) {
  const verb = submission.isPrivate ? 'Added' : 'Sent';
  return (
    <Card>
      <Row gap="md">
        {leading}
        <Stack flex gap={1}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {`${detail ? `${detail} ·` : verb} ${formatRelativeTime(submission.submittedAt)}`}
          </AppText>
        </Stack>
        <StatusChip submission={submission} />
      </Row>
      {submission.note ? <AppText>{submission.note}</AppText> : null}
    </Card>
  );
}
