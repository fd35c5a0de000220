import type { Ref } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import type { VideoHandle } from '../../../components/media/VideoFrame';
import { VideoPlayer } from '../shared/VideoPlayer';

export const FORM_CHECK_ASPECT_RATIO = 4 / 3;
const SLOW_MOTION_SPEEDS = [1, 0.5, 0.25];

interface FormCheckVideoProps {
  submission: MediaSubmission;
  onPositionChange?: (positionSeconds: number) => void;
  ref: Ref<VideoHandle>;
}

/** The video, with slow motion and a marker for each comment that refers to a position. */
export function FormCheckVideo({ submission: { files, feedback }, ...playerProps }: FormCheckVideoProps) {
  const [video] = files;
  if (!video) return null;
  return (
    <VideoPlayer
      {...playerProps}
      media={video}
      aspectRatio={FORM_CHECK_ASPECT_RATIO}
      speeds={SLOW_MOTION_SPEEDS}
      markerSeconds={feedback.flatMap(({ atSeconds }) => atSeconds ?? [])}
    />
  );
}
