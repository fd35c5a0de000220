import { millisecondsInDay } from 'date-fns/constants';
import { isInGap } from '../billing/accessGaps.js';
import { addLocalDays, countDaysBetween, type DateRange, type LocalDate, toLocalDate } from '../dates.js';
import { getGoal, type GoalChange } from '../habits/habitGoals.js';
import { isWaterGoalMet } from '../habits/habits.js';
import { type HabitSourceEntry, pickShownValues } from '../habits/habitValues.js';
import { memoize } from '../memoize.js';
import { ADHERENCE_DAY_COUNT, type AdherenceHistory } from './adherence.js';

/** The current week and the week before it. */
export const HISTORY_DAY_COUNT = 2 * ADHERENCE_DAY_COUNT;

/** No rule distinguishes between activations older than this. */
const OLD_ACTIVATION_MS = 2 * HISTORY_DAY_COUNT * millisecondsInDay;

/** One member's rows in the `HISTORY_DAY_COUNT` days that end today. */
export interface AdherenceRecords extends Omit<AdherenceHistory, 'waterGoalOffsets' | 'pausedOffsets'> {
  /** Those outside the history are ignored. */
  pausedDates: LocalDate[];
  /** In the order that `pickShownValues` requires. */
  waterEntries: HabitSourceEntry[];
  /** Oldest first, including those before the history. */
  goalChanges: GoalChange[];
  accessGaps: DateRange[];
}

/** The index of a date is its day offset. */
export const listHistoryDates = memoize((today) =>
  Array.from({ length: HISTORY_DAY_COUNT }, (_, offset) => addLocalDays(today, -offset)),
);

function listWaterGoalDays({ waterEntries, goalChanges }: AdherenceRecords) {
  return pickShownValues(waterEntries).filter(({ date, value }) =>
    isWaterGoalMet(value, getGoal(goalChanges, 'water_ml', date)),
  );
}

/** A date in an access gap counts as paused. */
export function buildAdherenceHistory(records: AdherenceRecords, today: LocalDate): AdherenceHistory {
  const dates = listHistoryDates(today);
  const toOffset = (date: LocalDate) => dates.indexOf(date);
  const isPaused = (date: LocalDate) =>
    records.pausedDates.includes(date) || isInGap(records.accessGaps, date);
  return {
    scheduledItemOffsets: records.scheduledItemOffsets,
    completedItemOffsets: records.completedItemOffsets,
    waterGoalOffsets: listWaterGoalDays(records).map(({ date }) => toOffset(date)),
    pausedOffsets: dates.filter(isPaused).map(toOffset),
  };
}

/** The day offset of `activatedAt`, or Infinity for an old one, which skips the slow time zone conversion. */
export function getActivationOffset(activatedAt: Date, timezone: string, today: LocalDate): number {
  if (Date.parse(today) - activatedAt.getTime() > OLD_ACTIVATION_MS) return Infinity;
  return countDaysBetween(toLocalDate(activatedAt, timezone), today);
}
