import { subHours } from 'date-fns/subHours';

import { describeNeed } from './needLabels';

test.each([
  [
    { reason: 'unanswered_message', since: subHours(new Date(), 19).toISOString() },
    'Waiting 19 h for a reply',
  ],
  [{ reason: 'review_waiting', reviewCount: 2 }, '2 reviews waiting'],
  [{ reason: 'plan_ending', plan: 'meals', daysLeft: 1 }, 'Meal plan ends tomorrow'],
  [{ reason: 'plan_ending', plan: 'both', daysLeft: 3 }, 'Plan ends in 3 days'],
  [{ reason: 'plan_ending', plan: 'workouts', daysLeft: -2 }, 'Workout plan has run out'],
  [{ reason: 'plan_ending', plan: 'meals', daysLeft: null }, 'No meal plan yet'],
  [{ reason: 'fast_weight_loss', percentPerWeek: 1.26 }, 'Losing 1.3% of her weight a week'],
  [{ reason: 'adherence_drop', pointCount: 24 }, 'Adherence down 24 points'],
])('%j reads "%s"', (need, expectedText) => {
  expect(describeNeed(need)).toBe(expectedText);
});
