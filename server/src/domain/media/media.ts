import { addLocalDays, type LocalDate } from '../dates.js';

export const SUBMISSION_KINDS = ['form_check', 'progress_photo'] as const;
/** Media owned by the organization, not by a member. */
export const ORGANIZATION_MEDIA_KINDS = [
  'content_video',
  'content_cover',
  'session_recording',
  'recipe_photo',
] as const;
export const MEDIA_KINDS = [...SUBMISSION_KINDS, 'message_image', ...ORGANIZATION_MEDIA_KINDS] as const;
export const MEDIA_STATUSES = ['uploading', 'ready', 'failed'] as const;
export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export const SUBMISSION_STATUSES = ['uploading', 'pending', 'reviewed', 'failed'] as const;
export const POSES = ['front', 'side', 'back'] as const;
/** The problem codes that reject an image's content, so that a retry cannot succeed. */
export const PHOTO_REFUSAL_CODES = ['media_unsupported', 'media_too_large', 'image_too_many_pixels'] as const;

export type SubmissionKind = (typeof SUBMISSION_KINDS)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MediaStatus = (typeof MEDIA_STATUSES)[number];
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];
export type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];
export type Pose = (typeof POSES)[number];

const MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60;
/** Encoders round up to a whole frame or audio packet, so a 60 s recording can measure 60.02 s. */
export const VIDEO_TOLERANCE_SECONDS = 0.5;

/** Above the 64 MP of a phone camera's full resolution. */
export const MAX_IMAGE_PIXELS = 65_000_000;
/** The storage quota for one member's form checks, photos and message images. */
export const MAX_MEMBER_MEDIA_BYTES = 20 * 1024 * MEGABYTE;
export const MAX_MEMBER_FILE_COUNT = 10_000;

export const MAX_IMAGE_BYTES = 10 * MEGABYTE;
export const MAX_FORM_CHECK_BYTES = 100 * MEGABYTE;
export const MAX_PROGRAM_VIDEO_BYTES = 2048 * MEGABYTE;

export const MEDIA_RULES: Record<MediaKind, { type: 'image' | 'video'; maxBytes: number }> = {
  form_check: { type: 'video', maxBytes: MAX_FORM_CHECK_BYTES },
  progress_photo: { type: 'image', maxBytes: MAX_IMAGE_BYTES },
  message_image: { type: 'image', maxBytes: MAX_IMAGE_BYTES },
  content_video: { type: 'video', maxBytes: MAX_PROGRAM_VIDEO_BYTES },
  content_cover: { type: 'image', maxBytes: MAX_IMAGE_BYTES },
  recipe_photo: { type: 'image', maxBytes: MAX_IMAGE_BYTES },
  session_recording: { type: 'video', maxBytes: MAX_PROGRAM_VIDEO_BYTES },
};

/** The name of a variant's file within its storage entry. Videos have one variant. */
export function getFileName(kind: MediaKind, variant: MediaVariant): string {
  return MEDIA_RULES[kind].type === 'video' ? 'full.mp4' : `${variant}.jpg`;
}

/** Allows one day, since a traveling member's device can be ahead of the account's time zone. */
export function isFutureDate(date: LocalDate, today: LocalDate): boolean {
  return date > addLocalDays(today, 1);
}

/** The status of an unreviewed submission that expects `fileCount` files. It does not wait for a refused photo. */
export function deriveUploadStatus(
  files: { status: MediaStatus; refusalCode: string | null }[],
  fileCount: number,
): SubmissionStatus {
  const readyCount = files.filter(({ status }) => status === 'ready').length;
  const refusedCount = files.filter(({ refusalCode }) => refusalCode !== null).length;
  if (readyCount > 0 && readyCount + refusedCount >= fileCount) return 'pending';
  return files.some(({ status }) => status === 'failed') ? 'failed' : 'uploading';
}
