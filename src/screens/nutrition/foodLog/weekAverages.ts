import type { DaySummary } from '../../../api/generated';
import { calculateTotalKcal, hasUnknownMacros, sumKnownFiber, sumNutrients } from '../../../utils/foodItems';
import { findMean } from '../../../utils/numbers';

export type WeekNutrient = 'kcal' | 'proteinG';

/** Null for a day without logs, and for the protein of a day with unknown macros. */
function findDayValue({ foodLogs }: DaySummary, nutrient: WeekNutrient): number | null {
  if (foodLogs.length === 0) return null;
  const total = sumNutrients(foodLogs);
  if (nutrient === 'kcal') return calculateTotalKcal(total);
  return hasUnknownMacros(total) ? null : total.proteinG;
}

/**
 * Each day's value and target, and their means over the days before `today` that have a value.
 * `meanGoal` is null unless each of those days had a target.
 */
export function summarizeWeek(days: DaySummary[], nutrient: WeekNutrient, today: string) {
  const points = days.map((day) => ({
    date: day.date,
    value: day.date <= today ? findDayValue(day, nutrient) : null,
    goal: day.target?.[nutrient] ?? null,
  }));
  const countedPoints = points.filter(({ date, value }) => date < today && value !== null);
  const goals = countedPoints.flatMap(({ goal }) => goal ?? []);
  const loggedDayCount = days.filter(({ date, foodLogs }) => date < today && foodLogs.length > 0).length;
  return {
    points,
    meanValue: findMean(countedPoints.flatMap(({ value }) => value ?? [])),
    meanGoal: goals.length === countedPoints.length ? findMean(goals) : null,
    countedDayCount: countedPoints.length,
    incompleteDayCount: loggedDayCount - countedPoints.length,
  };
}

/** The mean fiber of the logged days before `today`. Null unless foods that state it make up most of their calories. */
export function summarizeFiber(days: DaySummary[], today: string) {
  const pastDays = days.filter(({ date, foodLogs }) => date < today && foodLogs.length > 0);
  const logs = pastDays.flatMap(({ foodLogs }) => foodLogs);
  const logsWithFiber = logs.filter(({ fiberG }) => fiberG !== null);
  if (2 * calculateTotalKcal(sumNutrients(logsWithFiber)) <= calculateTotalKcal(sumNutrients(logs)))
    return null;
  return { meanG: sumKnownFiber(logs) / pastDays.length, isComplete: logsWithFiber.length === logs.length };
}
