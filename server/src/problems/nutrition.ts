export const NUTRITION_PROBLEMS = {
  macros_exceed_weight: 422,
  meal_already_eaten: 409,
  meal_date_past: 409,
  meal_plan_conflict: 409,
  meal_plan_unchanged: 409,
  meal_swap_invalid: 409,
  meal_target_required: 409,
  recipe_library_empty: 409,
  recipe_not_allowed: 409,
  recipe_title_taken: 409,
} as const;
