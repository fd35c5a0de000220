import { countDaysBetween, type DateRange, type LocalDate } from '../dates.js';

/** How far back the log is read. The export holds every day. */
export const CYCLE_HISTORY_DAYS = 366;
/** Period days up to this far apart belong to one period, so that unlogged days do not split it. */
const MAX_GAP_DAYS = 7;

/** Groups `periodDates`, oldest first, into periods. Assumes no cycle length. */
export function groupPeriods(periodDates: LocalDate[]): DateRange[] {
  const periods: DateRange[] = [];
  for (const date of periodDates) {
    const latest = periods.at(-1);
    if (latest && countDaysBetween(latest.to, date) <= MAX_GAP_DAYS) latest.to = date;
    else periods.push({ from: date, to: date });
  }
  return periods;
}
