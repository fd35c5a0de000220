export const COACHING_PROBLEMS = {
  target_required: 409,
  deficit_not_allowed: 409,
  deficit_not_confirmed: 409,
  check_in_not_due: 409,
  check_in_already_replied: 409,
} as const;
