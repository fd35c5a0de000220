import { addLocalDays, type DateRange, type LocalDate } from '../dates.js';
import { getFitRange } from '../habits/weightTrend.js';

export const CHECK_IN_INTERVAL_DAYS = 7;

/** The figures of the week before a check-in, stored with it. A mean is null without data. */
export interface WeekFigures {
  adherencePercent: number | null;
  completedItemCount: number;
  dueItemCount: number;
  /** Absent from check-ins stored before it was counted. */
  trainedDayCount?: number;
  meanKcal: number | null;
  meanProteinG: number | null;
  meanSteps: number | null;
  meanSleepMin: number | null;
  weeklyRateKg: number | null;
}

/** `periodStart` is the date of the latest check-in, or of the activation if there is none. */
export function getCheckInDueDate(periodStart: LocalDate): LocalDate {
  return addLocalDays(periodStart, CHECK_IN_INTERVAL_DAYS);
}

/** The 7 finished days before `date`. */
export function getWeekBefore(date: LocalDate): DateRange {
  return { from: addLocalDays(date, -CHECK_IN_INTERVAL_DAYS), to: addLocalDays(date, -1) };
}

/** The finished days since `periodStart` that can still count toward an expenditure estimate. */
export function getConfirmableRange(periodStart: LocalDate, today: LocalDate): DateRange {
  const { from } = getFitRange(today);
  return { from: periodStart > from ? periodStart : from, to: addLocalDays(today, -1) };
}
