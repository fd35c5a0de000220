import { useState } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import { Row } from '../../../components';
import { formatDateWithYear } from '../../../utils/dates';
import { ImageViewer } from '../shared/ImageViewer';
import { findPhoto, PhotoTile } from './PhotoTile';
import { POSE_LABELS, POSES } from './submissionText';

interface PhotoSetViewerProps {
  photoSet: MediaSubmission;
  onDeletePhoto: (mediaId: string) => void;
}

/** A set's photos, each of which opens full screen. */
export function PhotoSetViewer({ photoSet, onDeletePhoto }: PhotoSetViewerProps) {
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const photos = POSES.flatMap((pose) => {
    const media = findPhoto(photoSet, pose);
    return media
      ? {
          media,
          caption: POSE_LABELS[pose],
          label: `${POSE_LABELS[pose]} · ${formatDateWithYear(photoSet.date)}`,
        }
      : [];
  });

  return (
    <Row gap={8}>
      {photos.map(({ media, caption }) => (
        <PhotoTile
          key={media.id}
          photo={media}
          caption={caption}
          accessibilityLabel={`${caption} photo`}
          onPress={() => setOpenMediaId(media.id)}
        />
      ))}
      {openMediaId && (
        <ImageViewer
          images={photos}
          initialMediaId={openMediaId}
          onClose={() => setOpenMediaId(null)}
          onDelete={onDeletePhoto}
        />
      )}
    </Row>
  );
}
