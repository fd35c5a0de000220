import { addLocalDays, type LocalDate } from '../dates.js';
import { HABIT_TYPES } from './habits.js';

/** A goal applies from `effectiveFrom` until the next change of the same habit. */
export interface GoalChange {
  habitKey: string;
  dailyGoal: number;
  effectiveFrom: LocalDate;
}

/** `changes` is oldest first. A habit without a change has its default goal. */
export function getLatestGoals(changes: GoalChange[]) {
  const getGoal = (key: 'water_ml' | 'sleep_min' | 'steps') =>
    changes.findLast(({ habitKey }) => habitKey === key)?.dailyGoal ?? HABIT_TYPES[key].defaultDailyGoal;
  return { water_ml: getGoal('water_ml'), sleep_min: getGoal('sleep_min'), steps: getGoal('steps') };
}

export function getGoalsForDate(changes: GoalChange[], date: LocalDate) {
  return getLatestGoals(changes.filter(({ effectiveFrom }) => effectiveFrom <= date));
}

/** The goals that each change replaced, with the last date on which they applied. Oldest first. */
export function listEarlierGoals(changes: GoalChange[]) {
  return [...new Set(changes.map(({ effectiveFrom }) => effectiveFrom))].map((effectiveFrom) => {
    const lastDate = addLocalDays(effectiveFrom, -1);
    return { lastDate, goals: getGoalsForDate(changes, lastDate) };
  });
}
