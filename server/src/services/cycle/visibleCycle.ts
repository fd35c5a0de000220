import { and, asc, between, eq, ne, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cycleDays, cycleLogs } from '../../db/schema/cycle.js';
import { CYCLE_HISTORY_DAYS, groupPeriods } from '../../domain/cycle/periods.js';
import { findWeightPattern } from '../../domain/cycle/weightPattern.js';
import { addLocalDays, type DateRange, type LocalDate } from '../../domain/dates.js';
import { getFitRange, selectFitWeighIns } from '../../domain/habits/weightTrend.js';
import { listWeighIns } from '../habits/weighIns.js';

/** `viewerId` is the user who receives the result, or anything derived from it. */
export interface CycleView {
  memberId: string;
  viewerId: string;
}

/** Excludes tombstones. */
export const isLoggedCycleDay = or(eq(cycleDays.isPeriod, true), ne(cycleDays.symptoms, []));

/**
 * The only read of the log's days: those of the year up to `lastDate`. Null when the log is off, and equally
 * when `viewerId` is not the member and the log is not shared. Never store what derives from the result.
 */
export async function findVisibleCycleLog(
  { db }: Context,
  { memberId, viewerId }: CycleView,
  lastDate: LocalDate,
) {
  const { date, isPeriod, symptoms } = cycleDays;
  const isInHistory = between(date, addLocalDays(lastDate, -CYCLE_HISTORY_DAYS), lastDate);
  // One statement, so that the days cannot be newer than the permission to read them.
  const rows = await db
    .select({ id: cycleLogs.id, isShared: cycleLogs.isShared, day: { date, isPeriod, symptoms } })
    .from(cycleLogs)
    .leftJoin(cycleDays, and(eq(cycleDays.memberId, cycleLogs.memberId), isInHistory, isLoggedCycleDay))
    .where(
      and(eq(cycleLogs.memberId, memberId), viewerId === memberId ? undefined : eq(cycleLogs.isShared, true)),
    )
    .orderBy(asc(date));
  const [log] = rows;
  if (!log) return null;
  const days = rows.flatMap(({ day }) => day ?? []);
  const periods = groupPeriods(days.filter((day) => day.isPeriod).map((day) => day.date));
  return { id: log.id, isShared: log.isShared, days, periods };
}

/** The logged days of `range`, and the weight pattern as of its end. Null as for `findVisibleCycleLog`. */
export async function findCycleSummary(context: Context, view: CycleView, range: DateRange) {
  const log = await findVisibleCycleLog(context, view, range.to);
  if (!log) return null;
  const history = getFitRange(range.to, CYCLE_HISTORY_DAYS);
  const weighIns = selectFitWeighIns(await listWeighIns(context, view.memberId, history), history);
  return {
    isShared: log.isShared,
    days: log.days.filter(({ date }) => date >= range.from),
    weightPattern: findWeightPattern(weighIns, log.periods),
  };
}
