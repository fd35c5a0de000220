import { LIMITS } from './limits';
import { formatNumber } from './numbers';
import { formatTimer } from './units';

const MEGABYTE = 1024 * 1024;
const MEGAPIXEL = 1_000_000;

interface MediaLimits {
  type: 'image' | 'video';
  /** The plural that the user reads. */
  name: string;
  maxBytes: number;
  maxDurationSeconds?: number;
  maxMegapixels?: number;
}

const PHOTO_LIMITS: MediaLimits = {
  type: 'image',
  name: 'Photos',
  maxBytes: LIMITS.MAX_IMAGE_BYTES,
  maxMegapixels: LIMITS.MAX_IMAGE_PIXELS / MEGAPIXEL,
};
const PROGRAM_VIDEO_LIMITS: MediaLimits = {
  type: 'video',
  name: 'Videos',
  maxBytes: LIMITS.MAX_PROGRAM_VIDEO_BYTES,
};
const FORM_CHECK_LIMITS: MediaLimits = {
  type: 'video',
  name: 'Form checks',
  maxBytes: LIMITS.MAX_FORM_CHECK_BYTES,
  maxDurationSeconds: LIMITS.MAX_VIDEO_SECONDS,
};

export const MEDIA_LIMITS = {
  form_check: FORM_CHECK_LIMITS,
  progress_photo: PHOTO_LIMITS,
  message_image: PHOTO_LIMITS,
  recipe_photo: PHOTO_LIMITS,
  content_cover: PHOTO_LIMITS,
  content_video: PROGRAM_VIDEO_LIMITS,
  session_recording: PROGRAM_VIDEO_LIMITS,
};

/** Rounds up, so that a file over the limit never reads as equal to it. */
function formatFileSize(sizeBytes: number): string {
  const megabytes = sizeBytes / MEGABYTE;
  const [value, unit] = megabytes >= 1024 ? [megabytes / 1024, 'GB'] : [megabytes, 'MB'];
  return `${formatNumber(Math.ceil(value * 10) / 10, 1)} ${unit}`;
}

/** The message for a file that exceeds `limits`, or null. An unknown measurement passes. */
export function findLimitViolation(
  {
    sizeBytes,
    durationSeconds,
    pixelCount,
  }: Record<'sizeBytes' | 'durationSeconds' | 'pixelCount', number | null>,
  { type, name, maxBytes, maxDurationSeconds = Infinity, maxMegapixels = Infinity }: MediaLimits,
): string | null {
  if (durationSeconds !== null && durationSeconds > maxDurationSeconds + LIMITS.VIDEO_TOLERANCE_SECONDS) {
    const duration = formatTimer(Math.round(durationSeconds));
    return `That video is ${duration} long. ${name} can be up to ${maxDurationSeconds} seconds.`;
  }
  if (sizeBytes !== null && sizeBytes > maxBytes) {
    const noun = type === 'image' ? 'photo' : 'video';
    return `That ${noun} is ${formatFileSize(sizeBytes)}. ${name} can be up to ${formatFileSize(maxBytes)}.`;
  }
  const megapixels = Math.ceil((pixelCount ?? 0) / MEGAPIXEL);
  if (megapixels > maxMegapixels) {
    return `That photo is ${megapixels} megapixels. ${name} can be up to ${maxMegapixels} megapixels.`;
  }
  return null;
}
