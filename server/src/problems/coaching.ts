export const COACHING_PROBLEMS = {
  target_required: 409,
} as const;
