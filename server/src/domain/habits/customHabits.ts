import type { LocalDate } from '../dates.js';

export const CUSTOM_HABIT_KINDS = ['yes_no', 'count'] as const;
export type CustomHabitKind = (typeof CUSTOM_HABIT_KINDS)[number];

export const MAX_CUSTOM_HABIT_VALUES: Record<CustomHabitKind, number> = { yes_no: 1, count: 999 };
export const MAX_ACTIVE_CUSTOM_HABITS = 9;
/** Includes stopped habits. */
export const MAX_CUSTOM_HABITS = 100;
export const DEFAULT_CUSTOM_REMINDER_TIME = '09:00';

/** 0 is Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Applies from `effectiveFrom` until the next schedule of the same habit. */
export interface HabitSchedule {
  effectiveFrom: LocalDate;
  dailyGoal: number;
  weekdays: number[];
  isStopped: boolean;
}

export interface CustomHabitFields extends Omit<HabitSchedule, 'effectiveFrom'> {
  title: string;
  kind: CustomHabitKind;
  unit: string;
}

/** The editable fields of `habit` in canonical form, so that equal habits have equal versions. */
export function normalizeHabitFields(habit: CustomHabitFields): CustomHabitFields {
  const { title, kind, isStopped } = habit;
  const isCounted = kind === 'count';
  return {
    title,
    kind,
    unit: isCounted ? habit.unit : '',
    dailyGoal: isCounted ? habit.dailyGoal : 1,
    weekdays: ALL_WEEKDAYS.filter((weekday) => habit.weekdays.includes(weekday)),
    isStopped,
  };
}
