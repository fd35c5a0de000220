/** Every problem code of the API, with its HTTP status. */
export const STATUS_BY_PROBLEM_CODE = {
  account_deleted: 401,
  already_staff: 409,
  check_in_already_replied: 409,
  check_in_not_due: 409,
  coach_has_members: 409,
  code_expired: 400,
  code_used: 400,
  cohort_capacity_too_low: 409,
  cohort_unavailable: 409,
  day_already_passed: 409,
  exercise_name_taken: 409,
  day_full: 409,
  day_paused: 409,
  deficit_not_allowed: 409,
  deficit_not_confirmed: 409,
  edit_conflict: 409,
  email_taken: 409,
  email_unconfirmed: 409,
  goal_weight_too_low: 422,
  habit_limit_reached: 409,
  health_sync_disabled: 409,
  image_too_many_pixels: 422,
  intake_required: 409,
  internal_error: 500,
  invalid_confirmation_code: 400,
  invalid_credentials: 400,
  invalid_invitation_code: 400,
  invalid_purchase: 400,
  invalid_refresh_token: 401,
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_signature: 400,
  invitee_has_history: 409,
  invitee_is_subscribed: 409,
  item_already_completed: 409,
  item_already_scheduled: 409,
  item_not_scheduled: 409,
  last_admin: 409,
  limit_reached: 409,
  log_date_in_future: 422,
  long_code_required: 400,
  loss_goal_not_allowed: 409,
  macros_exceed_weight: 422,
  meal_already_eaten: 409,
  meal_date_past: 409,
  meal_plan_conflict: 409,
  meal_plan_replaces_groceries: 409,
  meal_plan_unchanged: 409,
  meal_swap_invalid: 409,
  meal_target_required: 409,
  media_conflict: 409,
  media_limit_reached: 409,
  media_not_ready: 409,
  media_storage_unavailable: 507,
  media_too_large: 413,
  media_unsupported: 415,
  media_url_expired: 403,
  member_not_subscribed: 409,
  message_id_conflict: 409,
  broadcast_already_sent: 409,
  not_found: 404,
  own_post: 409,
  password_changed: 401,
  pin_limit_reached: 409,
  posting_suspended: 403,
  purchase_owned_by_another_account: 409,
  rate_limited: 429,
  recipe_library_empty: 409,
  recipe_not_allowed: 409,
  too_many_ingredients: 422,
  recipe_title_taken: 409,
  request_too_large: 413,
  role_forbidden: 403,
  schedule_date_out_of_range: 422,
  service_unavailable: 503,
  session_in_past: 409,
  session_not_editable: 409,
  session_not_started: 409,
  staff_hosts_sessions: 409,
  absence_in_past: 422,
  absence_overlaps: 409,
  absent_coach_covering: 409,
  covering_coach_away: 409,
  status_forbidden: 403,
  store_unavailable: 503,
  target_required: 409,
  template_already_ended: 422,
  topic_closed: 409,
  topic_name_taken: 409,
  unauthenticated: 401,
  video_has_cuts: 422,
  video_too_long: 422,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

export interface FieldError {
  path: string;
  message: string;
}

/** An expected API error. `detail` is for developers; the app maps `code` to a user-facing message. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(detail);
  }
}

export class RateLimitProblem extends Problem {
  constructor(
    detail: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', detail);
  }
}
