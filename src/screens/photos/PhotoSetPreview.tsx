import type { MediaSubmission } from '../../api/generated';
import { AppText, Avatar, Row, Stack } from '../../components';
import { formatShortDate } from '../../utils/dates';
import { getCoachName } from '../submissions/FeedbackCard';
import { POSE_LABELS, POSES } from '../submissions/submissionText';
import { findPhoto, PhotoTile } from './PhotoTile';

/** The three poses and the latest comment. Without `photoSet` it shows placeholders. */
export function PhotoSetPreview({ photoSet }: { photoSet?: MediaSubmission }) {
  const comment = photoSet?.feedback.at(-1);
  return (
    <Stack>
      <Row gap={8}>
        {POSES.map((pose) => (
          <PhotoTile key={pose} caption={POSE_LABELS[pose]} photo={findPhoto(photoSet, pose)} />
        ))}
      </Row>
      {comment && (
        <Row align="flex-start">
          <Avatar name={getCoachName(comment)} size={32} />
          <Stack flex gap={1}>
            <AppText variant="label" numberOfLines={3}>
              {comment.text}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {`${getCoachName(comment)} · ${formatShortDate(comment.createdAt)}`}
            </AppText>
          </Stack>
        </Row>
      )}
    </Stack>
  );
}
