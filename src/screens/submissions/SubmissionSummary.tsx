import type { ReactNode } from 'react';

import type { MediaSubmission } from '../../api/generated';
import { AppText, Card, Row, Stack } from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { StatusChip } from './StatusChip';

interface SubmissionSummaryProps {
  submission: MediaSubmission;
  title: string;
  leading?: ReactNode;
}

export function SubmissionSummary({ submission, title, leading }: SubmissionSummaryProps) {
  return (
    <Card>
      <Row gap="md">
        {leading}
        <Stack flex gap={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {`${submission.isPrivate ? 'Added' : 'Sent'} ${formatRelativeTime(submission.submittedAt)}`}
          </AppText>
        </Stack>
        <StatusChip submission={submission} />
      </Row>
      {submission.note ? <AppText>{submission.note}</AppText> : null}
    </Card>
  );
}
