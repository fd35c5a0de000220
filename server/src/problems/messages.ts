export const MESSAGES_PROBLEMS = {
  message_id_conflict: 409,
  session_in_past: 409,
  session_not_editable: 409,
  session_not_started: 409,
  cohort_capacity_too_low: 409,
} as const;
