export const COMMON_PROBLEMS = {
  invalid_request: 400,
  unauthenticated: 401,
  role_forbidden: 403,
  status_forbidden: 403,
  not_found: 404,
  edit_conflict: 409,
  limit_reached: 409,
  member_not_subscribed: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
