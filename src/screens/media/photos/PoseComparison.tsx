import { useState } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import { Row, SegmentedControl } from '../../../components';
import { formatDateWithYear } from '../../../utils/dates';
import { ImageViewer } from '../shared/ImageViewer';
import { findPhoto, PhotoTile } from '../submissions/PhotoTile';
import { POSE_LABELS, POSES } from '../submissions/submissionText';

const POSE_OPTIONS = POSES.map((pose) => ({ value: pose, label: POSE_LABELS[pose] }));

/** One pose of two sets side by side. */
export function PoseComparison({
  before,
  after,
}: {
  before: MediaSubmission | null;
  after: MediaSubmission;
}) {
  const [pose, setPose] = useState(after.files[0]?.pose ?? 'front');
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const columns = [before, after].map((photoSet) => ({
    media: findPhoto(photoSet ?? undefined, pose),
    label: photoSet ? formatDateWithYear(photoSet.date) : 'No earlier set',
  }));
  const images = columns.flatMap(({ media, label }) => (media ? { media, label } : []));

  return (
    <>
      <SegmentedControl options={POSE_OPTIONS} value={pose} onChange={setPose} />
      <Row gap={8}>
        {columns.map(({ media, label }, index) => (
          <PhotoTile
            key={index}
            photo={media}
            caption={label}
            accessibilityLabel={`${POSE_LABELS[pose]} photo, ${label}`}
            onPress={media && (() => setOpenMediaId(media.id))}
          />
        ))}
      </Row>
      {openMediaId && (
        <ImageViewer images={images} initialMediaId={openMediaId} onClose={() => setOpenMediaId(null)} />
      )}
    </>
  );
}
