import type { DaySummary, TodaySummary } from '../../src/api/generated';
import { toLocalDate } from '../../src/utils/dates';
import { createMacroTarget } from './coaching';

export function createDaySummary(overrides: Partial<DaySummary> = {}): DaySummary {
  return {
    date: toLocalDate(),
    program: null,
    target: createMacroTarget(),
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
    customHabits: [],
    habitGoals: { water_ml: 2000, sleep_min: 480, steps: 8000 },
    nextSession: null,
    onboarding: null,
    checkInPrompt: null,
    unreadMessageCount: 0,
    announcements: [],
    unreadNotificationCount: 0,
    ...overrides,
  };
}
