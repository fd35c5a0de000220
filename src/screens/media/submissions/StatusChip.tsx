import type { MediaSubmission } from '../../../api/generated';
import { Chip } from '../../../components';

const STATUS_CHIPS = {
  uploading: { label: 'Uploading', tone: 'blue' },
  pending: { label: 'Waiting', tone: 'amber' },
  reviewed: { label: 'Reviewed', tone: 'primary' },
  failed: { label: 'Upload failed', tone: 'error' },
} as const;

export function StatusChip({ submission: { status, isPrivate } }: { submission: MediaSubmission }) {
  const isUploaded = status === 'pending' || status === 'reviewed';
  if (isPrivate && isUploaded) return <Chip label="Only you" tone="violet" icon="lock-closed" />;
  return <Chip {...STATUS_CHIPS[status]} />;
}
