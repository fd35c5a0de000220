import type { Context } from '../../context.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { calculateTotalKcal } from '../../domain/nutrition/foodItems.js';
import { listFoodLogs } from './foodLogs.js';

export interface DailyFoodTotals {
  date: LocalDate;
  kcal: number;
  proteinG: number;
  /** When true, `proteinG` is a lower bound. */
  hasUnknownMacros: boolean;
}

/** The totals of each day that has a food log, oldest first. */
export async function listDailyFoodTotals(
  context: Context,
  memberId: string,
  range: DateRange,
): Promise<DailyFoodTotals[]> {
  const totalsByDate = new Map<LocalDate, DailyFoodTotals>();
  for (const log of await listFoodLogs(context, memberId, range)) {
    const totals = totalsByDate.get(log.date) ?? { kcal: 0, proteinG: 0, hasUnknownMacros: false };
    totalsByDate.set(log.date, {
      date: log.date,
      kcal: totals.kcal + calculateTotalKcal(log),
      proteinG: totals.proteinG + log.proteinG,
      hasUnknownMacros: totals.hasUnknownMacros || log.kcalWithoutMacros > 0,
    });
  }
  return [...totalsByDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}
