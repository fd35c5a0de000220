import type { DaySummary, TodaySummary } from '../../src/api/generated';
import { toLocalDate } from '../../src/utils/dates';
import { COACH_ID } from './accounts';

export function createDaySummary(overrides: Partial<DaySummary> = {}): DaySummary {
  return {
    date: toLocalDate(),
    program: null,
    target: {
      id: 'target-1',
      kcal: 1659,
      proteinG: 140,
      carbsG: 171,
      fatG: 46,
      effectiveFrom: '2020-01-01',
      setBy: COACH_ID,
    },
    meals: [],
    workoutLogs: [],
    foodLogs: [],
    habitEntries: [],
    ...overrides,
  };
}

export function createTodaySummary(overrides: Partial<TodaySummary> = {}): TodaySummary {
  return {
    day: createDaySummary(),
    habitGoals: { water_ml: 2000, sleep_min: 480, steps: 8000 },
    nextSession: null,
    onboarding: null,
    checkInPrompt: null,
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
    ...overrides,
  };
}
