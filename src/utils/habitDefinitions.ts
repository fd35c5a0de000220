import type { CustomHabit, HabitKey, HabitSettings } from '../api/generated';
import { addDaysToDate, parseDate } from './dates';
import { HABIT_KEYS, HABIT_NAMES, hasBuiltInGoal, type HabitKind } from './habits';

/** 0 is Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Precedes every date, so that a built-in habit has no start. */
const EARLIEST_DATE = '0001-01-01';

/** What an editor needs to log a habit. */
export interface HabitIdentity {
  /** The `habitKey` of its entries and its reminder. */
  key: string;
  kind: HabitKind;
  name: string;
  /** What a `count` habit counts. Empty for the other kinds. */
  unit: string;
}

interface HabitSchedule {
  effectiveFrom: string;
  /** Null when any logged value meets the goal. */
  dailyGoal: number | null;
  weekdays: number[];
  isStopped: boolean;
}

/** A built-in or custom habit, in the form that tiles, rows, charts and reminders use. */
export interface Habit extends HabitIdentity {
  /** Oldest first. Each applies until the next. */
  schedules: HabitSchedule[];
  /** Undefined for a built-in habit. */
  custom?: CustomHabit;
}

type HabitDefinitions = Pick<HabitSettings, 'goals' | 'customHabits'> &
  Partial<Pick<HabitSettings, 'earlierGoals'>>;

export function getBuiltInIdentity(key: HabitKey): HabitIdentity {
  return { key, kind: key, name: HABIT_NAMES[key], unit: '' };
}

function createBuiltInHabit(key: HabitKey, { goals, earlierGoals = [] }: HabitDefinitions): Habit {
  const schedules = [...earlierGoals, { goals }].map((period, index) => {
    const previous = earlierGoals[index - 1];
    return {
      effectiveFrom: previous ? addDaysToDate(previous.lastDate, 1) : EARLIEST_DATE,
      dailyGoal: hasBuiltInGoal(key) ? period.goals[key] : null,
      weekdays: ALL_WEEKDAYS,
      isStopped: false,
    };
  });
  return { ...getBuiltInIdentity(key), schedules };
}

function createCustomHabit(custom: CustomHabit): Habit {
  const { id, kind, title, unit, schedules } = custom;
  return { key: id, kind, name: title, unit, schedules, custom };
}

/** In display order: the built-in habits, then the custom ones, with the stopped ones last. */
export function listHabits(definitions: HabitDefinitions): Habit[] {
  const { customHabits } = definitions;
  return [
    ...HABIT_KEYS.map((key) => createBuiltInHabit(key, definitions)),
    ...customHabits.filter(({ isStopped }) => !isStopped).map(createCustomHabit),
    ...customHabits.filter(({ isStopped }) => isStopped).map(createCustomHabit),
  ];
}

function findSchedule({ schedules }: Habit, date: string): HabitSchedule | undefined {
  return schedules.findLast(({ effectiveFrom }) => effectiveFrom <= date);
}

/** A date before the habit's start has its first goal, which an entry added for that date is compared with. */
export function findDailyGoal(habit: Habit, date: string): number | null {
  return (findSchedule(habit, date) ?? habit.schedules[0])?.dailyGoal ?? null;
}

export function isScheduledOn(habit: Habit, date: string): boolean {
  const schedule = findSchedule(habit, date);
  return (
    schedule !== undefined && !schedule.isStopped && schedule.weekdays.includes(parseDate(date).getDay())
  );
}

export const WEEKDAY_OPTIONS = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
  { value: 3, label: 'Wed' },
  { value: 4, label: 'Thu' },
  { value: 5, label: 'Fri' },
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
];

/** `Every day` or `Mon, Wed, Fri`. */
export function formatWeekdays(weekdays: number[]): string {
  const labels = WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value)).map(({ label }) => label);
  return labels.length === ALL_WEEKDAYS.length ? 'Every day' : labels.join(', ');
}

/** `Every day · 5 servings`. */
export function describeSchedule({
  kind,
  weekdays,
  dailyGoal,
  unit,
}: Pick<CustomHabit, 'kind' | 'weekdays' | 'dailyGoal' | 'unit'>): string {
  const daysText = formatWeekdays(weekdays);
  return kind === 'count' ? `${daysText} · ${dailyGoal} ${unit}`.trim() : daysText;
}
