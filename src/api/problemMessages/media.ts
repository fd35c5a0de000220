import { LIMITS } from '../../utils/limits';
import type { ProblemMessages } from './types';

export const mediaMessages: ProblemMessages = {
  media_too_large: 'That file is too large. Try a smaller one.',
  // `getUploadProblemMessage` has the text for a video.
  media_unsupported: "We can't open that photo. Try a JPEG or PNG.",
  image_too_many_pixels: `That photo is too large. Photos can be up to ${LIMITS.MAX_IMAGE_PIXELS / 1_000_000} megapixels.`,
  media_limit_reached:
    'Your space for photos and videos is full. Delete an older form check or photo set, then try again.',
  video_has_cuts: 'That video has a part cut out of the middle. Save it as a new video, then send that one.',
  video_too_long: `That video is too long. Form checks can be up to ${LIMITS.MAX_VIDEO_SECONDS} seconds.`,
  media_conflict: "That upload didn't finish. Please try again.",
  media_not_ready: "That file hasn't finished uploading. Please add it again.",
  media_storage_unavailable: "We can't store new files right now. Please try again later.",
};
