import type { ProblemMessages } from './types';

export const trainingMessages: ProblemMessages = {
  schedule_date_out_of_range: 'You can change days from last week up to three months ahead.',
  item_not_scheduled: 'Your plan has changed since you opened it. Pull down to refresh.',
  item_already_completed: "You've already done this one, so it stays on its day.",
  item_already_scheduled: 'That day already has this session. Choose another day.',
  day_paused: 'That day is paused. Resume it first, or choose another day.',
  day_full: 'That day is full. Choose another day.',
  day_already_passed: 'A day that you changed has ended for her, so it stays as it was.',
  template_already_ended: 'From that date the program would already be over. Choose a later start.',
};
