import { MEDIA_LIMITS } from '../../utils/mediaLimits';
import type { ApiProblem } from '../apiProblem';
import type { Media } from '../generated';
import { getProblemMessage } from '../problemMessages';

/** Like `getProblemMessage`, with advice that fits the type of the uploaded file. */
export function getUploadProblemMessage(kind: Media['kind'], problem: ApiProblem): string {
  const isUnsupported = problem.kind === 'refused' && problem.code === 'media_unsupported';
  return isUnsupported && MEDIA_LIMITS[kind].type === 'video'
    ? "We can't play that video. Try an MP4 or MOV file (H.264 or HEVC)."
    : getProblemMessage(problem);
}
