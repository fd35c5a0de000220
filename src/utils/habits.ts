import type { CustomHabitKind, HabitEntry, HabitGoals, HabitKey } from '../api/generated';
import { LIMITS } from './limits';
import { formatNumber } from './numbers';
import { formatDuration, formatVolume, formatWeight, getUnitLabel, type UnitSystem } from './units';

/** Selects a habit's format, range and editor. Each built-in habit is a kind of its own. */
export type HabitKind = HabitKey | CustomHabitKind;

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
export const GOAL_TOLERANCES: Record<HabitKind, number> = {
  water_ml: LIMITS.WATER_GOAL_TOLERANCE_ML,
  steps: 0.5,
  sleep_min: 0.5,
  weight_kg: 0,
  mood_1_5: 0,
  yes_no: 0,
  count: 0,
};

export function isBuiltInHabitKey(habitKey: string): habitKey is HabitKey {
  return HABIT_KEYS.some((key) => key === habitKey);
}

export function hasBuiltInGoal(kind: HabitKind): kind is GoalHabitKey {
  return kind === 'water_ml' || kind === 'steps' || kind === 'sleep_min';
}

/** The manual and the synced entry of one day. The manual one is shown, whichever is newer. */
export function findDayEntries(entries: HabitEntry[], habitKey: string, date: string) {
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
export function findHiddenSyncedValue(kind: HabitKind, { manualValue, syncedValue }: HabitDay) {
  if (manualValue === null || syncedValue === null) return null;
  return syncedValue > manualValue + GOAL_TOLERANCES[kind] ? syncedValue : null;
}

/** With a null `goal`, any logged value meets it. */
export function isGoalMet(kind: HabitKind, value: number | null, goal: number | null): boolean {
  return value !== null && (goal === null || value >= goal - GOAL_TOLERANCES[kind]);
}

export function formatHabitValue(kind: HabitKind, value: number, units: UnitSystem): string {
  switch (kind) {
    case 'water_ml':
      return formatVolume(value, units);
    case 'sleep_min':
      return formatDuration(value);
    case 'steps':
    case 'count':
      return formatNumber(value);
    case 'weight_kg':
      return formatWeight(value, units);
    case 'mood_1_5':
      return MOOD_NAMES[Math.round(value) - 1] ?? '';
    case 'yes_no':
      return value > 0 ? 'Done' : 'Not done';
  }
}

/** Like `formatHabitValue`, without the volume unit, for labels adjacent to one. */
export function formatHabitAmount(kind: HabitKind, value: number, units: UnitSystem): string {
  return formatHabitValue(kind, value, units).replace(` ${getUnitLabel('volume', units)}`, '');
}
