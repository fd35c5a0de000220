import type { Context } from '../../context.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { calculateKcal } from '../../domain/nutrition/macros.js';
import { listFoodLogs } from './foodLogs.js';

export interface DailyFoodTotals {
  date: LocalDate;
  kcal: number;
  proteinG: number;
}

/** The totals of each day that has a food log, oldest first. */
export async function listDailyFoodTotals(
  context: Context,
  memberId: string,
  range: DateRange,
): Promise<DailyFoodTotals[]> {
  const totalsByDate = new Map<LocalDate, DailyFoodTotals>();
  for (const log of await listFoodLogs(context, memberId, range)) {
    const { date, kcal, proteinG } = totalsByDate.get(log.date) ?? { date: log.date, kcal: 0, proteinG: 0 };
    totalsByDate.set(date, { date, kcal: kcal + calculateKcal(log), proteinG: proteinG + log.proteinG });
  }
  return [...totalsByDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
