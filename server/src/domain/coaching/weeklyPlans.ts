import { daysInWeek } from 'date-fns/constants';
import { addLocalDays, countDaysBetween, type DateRange, listDates, type LocalDate } from '../dates.js';
import { calculateKcal, type Macros } from '../nutrition/macros.js';
import { findTargetMisses, type NutrientTotals, type TargetMiss } from '../nutrition/mealPlanTolerance.js';
import { sumMacros } from '../nutrition/portions.js';

/** Days before the shopping date from which a week is drafted. */
export const DRAFT_LEAD_DAYS = 3;
/** A program is listed from this many days before its last day. Below 6, so that a 1-week successor is not. */
const PROGRAM_LEAD_DAYS = 5;
/** A program that ended more days ago is no longer continued. */
const MAX_PROGRAM_GAP_DAYS = 14;
const MIN_AWAY_DAY_COUNT = 4;

export const DRAFT_INPUTS = ['lifeStage', 'intake', 'target', 'cookingPreferences', 'recipes'] as const;
type DraftInput = (typeof DRAFT_INPUTS)[number];
/** A hash of each input from which a week was drafted. */
export type DraftInputVersions = Record<DraftInput, string>;

/** A reason why a weekly plan is not ready. */
export type PlanBlocker =
  | { reason: 'pregnancy_review' }
  | { reason: 'check_in_waiting'; checkInId: string }
  | { reason: 'no_target' }
  | { reason: 'not_drafted' }
  | { reason: 'edited' }
  | { reason: 'start_passed' }
  | { reason: 'input_changed'; input: DraftInput }
  | ({ reason: 'off_target'; dayCount: number } & TargetMiss)
  | { reason: 'partly_paused'; dayCount: number }
  | { reason: 'no_successor' }
  | { reason: 'pain_report' }
  | { reason: 'program_in_pregnancy' };

export interface MealCalendar {
  today: LocalDate;
  /** The date of the last published meal. */
  lastMealDate: LocalDate | null;
  /** From 0 for Sunday to 6 for Saturday; null without a fixed day. */
  shoppingWeekday: number | null;
}

/** The day after the published meals, and tomorrow at the earliest. */
export function getNextWeekStart({ today, lastMealDate }: MealCalendar): LocalDate {
  return addLocalDays(lastMealDate && lastMealDate > today ? lastMealDate : today, 1);
}

/** The last `shoppingWeekday` on or before `startDate`; without one, the day before `startDate`. */
export function getShoppingDate(startDate: LocalDate, shoppingWeekday: number | null): LocalDate {
  if (shoppingWeekday === null) return addLocalDays(startDate, -1);
  const startWeekday = new Date(startDate).getUTCDay();
  return addLocalDays(startDate, -((startWeekday - shoppingWeekday + daysInWeek) % daysInWeek));
}

export function isNextWeekDue(calendar: MealCalendar): boolean {
  const shoppingDate = getShoppingDate(getNextWeekStart(calendar), calendar.shoppingWeekday);
  return countDaysBetween(calendar.today, shoppingDate) <= DRAFT_LEAD_DAYS;
}

export function isProgramEnding(lastDate: LocalDate, today: LocalDate): boolean {
  const daysLeft = countDaysBetween(today, lastDate);
  return daysLeft <= PROGRAM_LEAD_DAYS && daysLeft >= -MAX_PROGRAM_GAP_DAYS;
}

/** The day after `lastDate`, and `today` at the earliest. */
export function getSuccessorStart(lastDate: LocalDate, today: LocalDate): LocalDate {
  return lastDate < today ? today : addLocalDays(lastDate, 1);
}

/** Whether `pausedDayCount` is most of a week. */
export function isAwayWeek(pausedDayCount: number): boolean {
  return pausedDayCount >= MIN_AWAY_DAY_COUNT;
}

export function listChangedInputs(drafted: DraftInputVersions, current: DraftInputVersions): PlanBlocker[] {
  return DRAFT_INPUTS.filter((input) => drafted[input] !== current[input]).map((input) => ({
    reason: 'input_changed',
    input,
  }));
}

/** The miss that recurs on the most days of `week`, with its mean difference. Empty when every day is on target. */
export function listOffTargetBlockers(
  week: DateRange,
  meals: (Macros & { date: LocalDate })[],
  target: NutrientTotals,
): PlanBlocker[] {
  const misses = listDates(week).flatMap((date) => {
    const macros = sumMacros(meals.filter((meal) => meal.date === date));
    return findTargetMisses({ ...macros, kcal: Math.round(calculateKcal(macros)) }, target);
  });
  const candidates = misses.map(({ nutrient, difference }) => {
    const similarMisses = misses.filter(
      (miss) => miss.nutrient === nutrient && Math.sign(miss.difference) === Math.sign(difference),
    );
    const dayCount = similarMisses.length;
    const totalDifference = similarMisses.reduce((total, miss) => total + miss.difference, 0);
    return {
      reason: 'off_target',
      nutrient,
      dayCount,
      difference: Math.round(totalDifference / dayCount),
    } as const;
  });
  return candidates.sort((first, second) => second.dayCount - first.dayCount).slice(0, 1);
}

/** Whether drafting the week again would remove `blocker`. */
export function isResolvedByDrafting({ reason }: PlanBlocker): boolean {
  return reason === 'not_drafted' || reason === 'start_passed' || reason === 'input_changed';
}
