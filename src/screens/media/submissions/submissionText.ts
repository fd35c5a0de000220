import type { MediaSubmission } from '../../../api/generated';
import type { Pose } from '../../../hooks/media/useSubmissionUpload';
import { formatCount } from '../../../utils/numbers';

export const POSES: readonly Pose[] = ['front', 'side', 'back'];
export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

export const COPY_FAILED_MESSAGE =
  "We couldn't prepare your upload. Check that your phone has free space, then try again.";

export function getSubmissionTitle({ kind, exerciseName, workoutTitle, files }: MediaSubmission): string {
  if (kind === 'form_check') return exerciseName ?? workoutTitle ?? 'Form check';
  return files.length > 0 ? formatCount(files.length, 'progress photo') : 'Progress photos';
}
