import type { ReactNode } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import { Card, ListScreen } from '../../../components';
import type { useSubmissions } from '../../../hooks/media/useSubmissions';
import { UploadStatus } from './UploadStatus';

interface SubmissionListProps extends ReturnType<typeof useSubmissions> {
  renderItem: (submission: MediaSubmission) => ReactNode;
  variant: 'cards' | 'rows';
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A member's submissions, below those that are still uploading. */
export function SubmissionList({ submissions, uploads, emptyState, ...listProps }: SubmissionListProps) {
  const uploadCards = uploads.map((entry) => (
    <Card key={entry.id}>
      <UploadStatus entry={entry} />
    </Card>
  ));
  return (
    <ListScreen
      {...listProps}
      items={submissions}
      keyExtractor={({ id }) => id}
      listHeader={uploads.length > 0 && uploadCards}
      emptyState={uploads.length === 0 && emptyState}
    />
  );
}
