export const TRAINING_PROBLEMS = {
  schedule_date_out_of_range: 422,
  item_not_scheduled: 409,
  item_already_completed: 409,
  item_already_scheduled: 409,
  day_paused: 409,
  day_full: 409,
  day_already_passed: 409,
  template_already_ended: 422,
} as const;
