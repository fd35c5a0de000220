import type { ProblemMessages } from './types';

export const mediaMessages: ProblemMessages = {
  media_too_large: 'That file is too large. Try a smaller one.',
  media_unsupported: "We can't open that file. Try a JPEG or PNG photo, or an MP4 or MOV video.",
  video_too_long: 'That video is too long. Form checks can be up to 60 seconds.',
  media_conflict: "That upload didn't finish. Please try again.",
  media_not_ready: "That file hasn't finished uploading. Please add it again.",
  media_storage_unavailable: "We can't store new files right now. Please try again later.",
};
