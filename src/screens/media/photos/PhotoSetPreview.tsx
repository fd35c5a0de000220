import type { MediaSubmission, RefusedPhoto } from '../../../api/generated';
import { AppText, Avatar, Banner, Row, Stack } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatShortDate } from '../../../utils/dates';
import { getCoachName } from '../submissions/FeedbackCard';
import { findPhoto, PhotoTile } from '../submissions/PhotoTile';
import { POSE_LABELS, POSES } from '../submissions/submissionText';

function describeRefusedPhotos(photos: RefusedPhoto[]): string {
  if (photos.length === POSES.length) return "These photos weren't added. Tap to see why.";
  const poses = photos.map(({ pose }) => pose).join(' and ');
  return `Your ${poses} ${photos.length === 1 ? "photo wasn't" : "photos weren't"} added. Tap to see why.`;
}

/** The three poses and the latest comment. Without `photoSet` it shows placeholders. */
export function PhotoSetPreview({ photoSet }: { photoSet?: MediaSubmission }) {
  const comment = photoSet?.feedback.at(-1);
  const isOwnSet = useAccount().id === photoSet?.member.id;
  return (
    <Stack>
      <Row gap={8}>
        {POSES.map((pose) => (
          <PhotoTile key={pose} caption={POSE_LABELS[pose]} photo={findPhoto(photoSet, pose)} />
        ))}
      </Row>
      {isOwnSet && photoSet.refusedPhotos.length > 0 && (
        <Banner icon="alert-circle" message={describeRefusedPhotos(photoSet.refusedPhotos)} />
      )}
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
