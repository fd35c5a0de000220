import type { HabitEntry, HabitGoals, HabitKey } from '../api/generated';
import { formatNumber } from './numbers';
import { convertFromMetric, formatDuration, formatVolume, formatWeight, type UnitSystem } from './units';

export const HABIT_NAMES: Record<HabitKey, string> = {
  water_ml: 'Water',
  steps: 'Steps',
  sleep_min: 'Sleep',
  weight_kg: 'Weight',
  mood_1_5: 'Mood',
};

/** In display order. */
export const HABIT_KEYS = Object.keys(HABIT_NAMES) as HabitKey[];

/** The names of the mood values 1 to 5. */
export const MOOD_NAMES = ['Very low', 'Low', 'Okay', 'Good', 'Great'];

/** Absorbs the floating-point error of unit conversion, so that 4 × 16 fl oz meets 64 fl oz. */
const GOAL_TOLERANCE = 0.001;

export type GoalHabitKey = keyof HabitGoals;

export function hasDailyGoal(habitKey: HabitKey): habitKey is GoalHabitKey {
  return habitKey !== 'weight_kg' && habitKey !== 'mood_1_5';
}

/** The manual and the synced entry of one day. The manual one is shown, whichever is newer. */
export function findDayEntries(entries: HabitEntry[], habitKey: HabitKey, date: string) {
  const dayEntries = entries.filter((entry) => entry.habitKey === habitKey && entry.date === date);
  const manual = dayEntries.find(({ source }) => source === 'manual');
  const synced = dayEntries.find(({ source }) => source !== 'manual');
  const shown = manual ?? synced;
  return {
    manualValue: manual?.value ?? null,
    syncedValue: synced?.value ?? null,
    value: shown?.value ?? null,
    source: shown?.source,
  };
}

export type HabitDay = ReturnType<typeof findDayEntries>;

/** For weight and mood, the goal is to log a value. */
export function isGoalMet(habitKey: HabitKey, value: number | null, goals: HabitGoals): boolean {
  return value !== null && (!hasDailyGoal(habitKey) || value >= goals[habitKey] - GOAL_TOLERANCE);
}

export function formatHabitValue(habitKey: HabitKey, value: number, units: UnitSystem): string {
  switch (habitKey) {
    case 'water_ml':
      return formatVolume(value, units);
    case 'sleep_min':
      return formatDuration(value);
    case 'steps':
      return formatNumber(value);
    case 'weight_kg':
      return formatWeight(value, units);
    case 'mood_1_5':
      return MOOD_NAMES[Math.round(value) - 1] ?? '';
  }
}

/** Like `formatHabitValue`, without the volume unit, for labels that stand beside one. */
export function formatHabitAmount(habitKey: HabitKey, value: number, units: UnitSystem): string {
  return habitKey === 'water_ml'
    ? formatNumber(convertFromMetric('volume', value, units))
    : formatHabitValue(habitKey, value, units);
}
