import type { MediaSubmission } from '../../api/generated';
import type { Pose } from '../../hooks/useSubmissionUpload';

export const POSES: readonly Pose[] = ['front', 'side', 'back'];
export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

export const MAX_NOTE_LENGTH = 1000;
export const COPY_FAILED_MESSAGE =
  "We couldn't prepare your upload. Check that your phone has free space, then try again.";

export function getSubmissionTitle({ kind, exerciseName }: MediaSubmission): string {
  return kind === 'form_check' ? (exerciseName ?? 'Form check') : 'Progress photos';
}
