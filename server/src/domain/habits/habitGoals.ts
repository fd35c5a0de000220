import { addLocalDays, type LocalDate } from '../dates.js';
import { HABIT_TYPES } from './habits.js';

/** A goal applies from `effectiveFrom` until the next change of the same habit. */
export interface GoalChange {
  habitKey: string;
  dailyGoal: number;
  effectiveFrom: LocalDate;
}

type GoalKey = 'water_ml' | 'sleep_min' | 'steps';

/** `changes` is oldest first. A habit without a change has its default goal. Without `date`, the latest goal. */
export function getGoal(changes: GoalChange[], habitKey: GoalKey, date?: LocalDate): number {
  let goal: number = HABIT_TYPES[habitKey].defaultDailyGoal;
  for (const change of changes) {
    if (change.habitKey === habitKey && (!date || change.effectiveFrom <= date)) goal = change.dailyGoal;
  }
  return goal;
}

/** `getGoal` for each habit that has one. */
export function getGoals(changes: GoalChange[], date?: LocalDate) {
  return {
    water_ml: getGoal(changes, 'water_ml', date),
    sleep_min: getGoal(changes, 'sleep_min', date),
    steps: getGoal(changes, 'steps', date),
  };
}

/** The goals that each change replaced, with the last date on which they applied. Oldest first. */
export function listEarlierGoals(changes: GoalChange[]) {
  return [...new Set(changes.map(({ effectiveFrom }) => effectiveFrom))].map((effectiveFrom) => {
    const lastDate = addLocalDays(effectiveFrom, -1);
    return { lastDate, goals: getGoals(changes, lastDate) };
  });
}
