import type { ProblemMessages } from './types';

export const nutritionMessages: ProblemMessages = {
  macros_exceed_weight: 'The protein, carbs and fat weigh more than the food itself.',
  meal_already_eaten: 'That meal is already marked as eaten, so it stays as it is.',
  meal_date_past: 'That day has passed, so its meals can no longer change.',
  meal_plan_conflict:
    'A meal in this draft has something she avoids, or was archived. Replace it, then publish.',
  meal_plan_unchanged: 'This draft has already been published or discarded.',
  meal_swap_invalid: 'That swap no longer fits this meal. Please choose another.',
  meal_target_required: 'Set her daily targets first, then draft her meals.',
  recipe_library_empty: 'No recipe in the library suits her yet. Add recipes under Content.',
  recipe_not_allowed: 'That recipe is archived or has something she avoids.',
  recipe_title_taken: 'Another recipe already has this title. It may be among the archived ones.',
};
