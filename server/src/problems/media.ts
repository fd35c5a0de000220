export const MEDIA_PROBLEMS = {
  media_too_large: 413,
  media_unsupported: 415,
  image_too_many_pixels: 422,
  video_too_long: 422,
  video_has_cuts: 422,
  media_limit_reached: 409,
  media_conflict: 409,
  media_not_ready: 409,
  media_url_expired: 403,
  media_storage_unavailable: 507,
} as const;
