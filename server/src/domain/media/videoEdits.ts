/** One entry of an MP4 edit list: a span of the presentation, and the media that fills it. */
export interface VideoEdit {
  durationSeconds: number;
  /** Null for an empty edit, which shows no media. */
  mediaStartSeconds: number | null;
  mediaRate: number;
}

/** Edit durations are rounded to the movie's timescale, which can be as coarse as one frame. */
const MAX_JOIN_ERROR_SECONDS = 0.1;

export function sumEditSeconds(edits: VideoEdit[]): number {
  return edits.reduce((totalSeconds, { durationSeconds }) => totalSeconds + durationSeconds, 0);
}

/**
 * The time at which the edited video ends when its media plays at normal speed, counted from the start of
 * the presentation. Null unless `edits` select one continuous range that starts at normal speed.
 */
export function findTrimEndSeconds(edits: VideoEdit[]): number | null {
  let delaySeconds = 0;
  let range: { startSeconds: number; endSeconds: number } | undefined;
  for (const { durationSeconds, mediaStartSeconds, mediaRate } of edits) {
    if (mediaStartSeconds === null) {
      if (!range) delaySeconds += durationSeconds;
      continue;
    }
    const isContinuous = range
      ? Math.abs(mediaStartSeconds - range.endSeconds) <= MAX_JOIN_ERROR_SECONDS
      : mediaRate === 1;
    if (!isContinuous) return null;
    range = {
      startSeconds: range?.startSeconds ?? mediaStartSeconds,
      endSeconds: mediaStartSeconds + durationSeconds * mediaRate,
    };
  }
  return range ? delaySeconds + range.endSeconds - range.startSeconds : null;
}
