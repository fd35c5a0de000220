import type { LocalDate } from '../dates.js';
import { HABIT_KEYS, type HabitKey } from '../enums.js';

interface HabitType {
  minValue: number;
  maxValue: number;
  /** Null for habits that have no numeric goal. */
  defaultDailyGoal: number | null;
}

export const HABIT_TYPES = {
  water_ml: { minValue: 0, maxValue: 15_000, defaultDailyGoal: 2000 },
  sleep_min: { minValue: 0, maxValue: 1440, defaultDailyGoal: 480 },
  steps: { minValue: 0, maxValue: 200_000, defaultDailyGoal: 8000 },
  weight_kg: { minValue: 30, maxValue: 300, defaultDailyGoal: null },
  mood_1_5: { minValue: 1, maxValue: 5, defaultDailyGoal: null },
} as const satisfies Record<HabitKey, HabitType>;

/**
 * A total this far below the water goal meets it. It covers 0.1 fl oz, the app's display precision, so a
 * total that displays as the goal always meets it.
 */
export const WATER_GOAL_TOLERANCE_ML = 3;

/** Absorbs the unit conversions of a health store. */
const WEIGH_IN_TOLERANCE_KG = 0.01;

export const DEFAULT_REMINDER_TIMES: Record<HabitKey, string> = {
  water_ml: '15:00',
  sleep_min: '08:30',
  steps: '18:00',
  weight_kg: '07:30',
  mood_1_5: '20:30',
};

/** The habits that a phone's health store can supply. */
export const SYNCED_HABIT_KEYS = ['water_ml', 'sleep_min', 'steps', 'weight_kg'] as const;

export function isBuiltInHabitKey(habitKey: string): habitKey is HabitKey {
  return HABIT_KEYS.some((key) => key === habitKey);
}

export function isInHabitRange(habitKey: HabitKey, value: number): boolean {
  return value >= HABIT_TYPES[habitKey].minValue && value <= HABIT_TYPES[habitKey].maxValue;
}

export function isWaterGoalMet(totalMl: number, goalMl: number): boolean {
  return totalMl >= goalMl - WATER_GOAL_TOLERANCE_ML;
}

export function isSameWeighIn(
  first: { date: LocalDate; value: number | null },
  second: { date: LocalDate; value: number },
): boolean {
  return (
    first.date === second.date &&
    first.value !== null &&
    Math.abs(first.value - second.value) < WEIGH_IN_TOLERANCE_KG
  );
}
