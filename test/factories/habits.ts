import type { CustomHabit } from '../../src/api/generated';
import { ALL_WEEKDAYS } from '../../src/utils/habitDefinitions';

export const CUSTOM_HABIT_ID = '00000000-0000-4000-8000-0000000000c1';

/** Unless `overrides` has `schedules`, one schedule has applied since January 1, 2027. */
export function createCustomHabit(overrides: Partial<CustomHabit> = {}): CustomHabit {
  const { dailyGoal = 5, weekdays = ALL_WEEKDAYS, isStopped = false } = overrides;
  const schedule = { dailyGoal, weekdays, isStopped };
  return {
    id: CUSTOM_HABIT_ID,
    title: 'Vegetables',
    kind: 'count',
    unit: 'servings',
    isAssigned: false,
    version: 'v1',
    ...schedule,
    schedules: [{ effectiveFrom: '2027-01-01', ...schedule }],
    ...overrides,
  };
}
