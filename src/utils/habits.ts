import type { HabitEntry, HabitGoals, HabitKey, HabitSettings } from '../api/generated';
import { LIMITS } from './limits';
import { formatNumber } from './numbers';
import { formatDuration, formatVolume, formatWeight, getUnitLabel, type UnitSystem } from './units';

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

export type GoalHabitKey = keyof HabitGoals;

/**
 * A value this far below its goal meets it. Each covers the habit's display precision, so a value that
 * reads the same as its goal always meets it.
 */
export const GOAL_TOLERANCES: Record<GoalHabitKey, number> = {
  water_ml: LIMITS.WATER_GOAL_TOLERANCE_ML,
  steps: 0.5,
  sleep_min: 0.5,
};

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
    tally: manual?.tally,
  };
}

export type HabitDay = ReturnType<typeof findDayEntries>;

/** The synced value of `day` when a smaller manual value hides it. */
export function findHiddenSyncedValue(habitKey: GoalHabitKey, { manualValue, syncedValue }: HabitDay) {
  if (manualValue === null || syncedValue === null) return null;
  return syncedValue > manualValue + GOAL_TOLERANCES[habitKey] ? syncedValue : null;
}

export function getGoalsForDate({ goals, earlierGoals }: HabitSettings, date: string): HabitGoals {
  return earlierGoals.find(({ lastDate }) => lastDate >= date)?.goals ?? goals;
}

/** For weight and mood, the goal is to log a value. */
export function isGoalMet(habitKey: HabitKey, value: number | null, goals: HabitGoals): boolean {
  return value !== null && (!hasDailyGoal(habitKey) || value >= goals[habitKey] - GOAL_TOLERANCES[habitKey]);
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

/** Like `formatHabitValue`, without the volume unit, for labels adjacent to one. */
export function formatHabitAmount(habitKey: HabitKey, value: number, units: UnitSystem): string {
  return formatHabitValue(habitKey, value, units).replace(` ${getUnitLabel('volume', units)}`, '');
}
