import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { BatchMeal, PlannedMeal } from '../api/generated';
import { parseDate } from './dates';

type MealKey = Pick<BatchMeal, 'date' | 'slot'>;
export type BatchedMeal = Pick<PlannedMeal, 'date' | 'slot' | 'keepsDays' | 'batchCandidates'>;

export function isSameSlot(left: MealKey, right: MealKey): boolean {
  return left.date === right.date && left.slot === right.slot;
}

/**
 * The meals of the batch that includes `meal`: the first is cooked, and the others are its leftovers. Empty when
 * the status of `meal` is not 'planned'. The server sends `batchCandidates` in chronological order.
 */
export function findBatch(meal: BatchedMeal): BatchMeal[] {
  const isLeftoverOf = (cookedMeal: BatchMeal, { date }: BatchMeal) =>
    meal.keepsDays > 0 &&
    differenceInCalendarDays(parseDate(date), parseDate(cookedMeal.date)) <= meal.keepsDays;
  const batches: [BatchMeal, ...BatchMeal[]][] = [];
  for (const candidate of meal.batchCandidates.filter(({ status }) => status === 'planned')) {
    const batch = batches.at(-1);
    if (batch && isLeftoverOf(batch[0], candidate)) batch.push(candidate);
    else batches.push([candidate]);
  }
  return batches.find((batch) => batch.some((other) => isSameSlot(other, meal))) ?? [];
}

/** The meal whose leftovers `meal` is; undefined when `meal` is cooked itself, or not planned. */
export function findSourceMeal(meal: BatchedMeal): BatchMeal | undefined {
  const [cookedMeal] = findBatch(meal);
  return cookedMeal && !isSameSlot(cookedMeal, meal) ? cookedMeal : undefined;
}

/** The meals that follow `meal` in its batch. */
export function listLaterLeftovers(meal: BatchedMeal): BatchMeal[] {
  const batch = findBatch(meal);
  return batch.slice(batch.findIndex((other) => isSameSlot(other, meal)) + 1);
}

export function countPortions(batch: readonly BatchMeal[]): number {
  return batch.reduce((total, { dinerCount }) => total + dinerCount, 0);
}

/** The servings to cook for `batch`. Every diner other than the member counts as one serving. */
export function sumBatchServings(batch: readonly BatchMeal[]): number {
  return batch.reduce((total, { servings, dinerCount }) => total + servings + dinerCount - 1, 0);
}

const QUICK_MINUTES = 15;

type TimedMeal = BatchedMeal & Pick<PlannedMeal, 'prepMinutes'>;

function isCookedMeal(meal: BatchedMeal): boolean {
  return findBatch(meal).length > 0 && !findSourceMeal(meal);
}

export function isLongSession(meal: TimedMeal): boolean {
  return isCookedMeal(meal) && (meal.prepMinutes ?? 0) > QUICK_MINUTES;
}

/** Whether `meal` takes longer than QUICK_MINUTES to cook, or is a lunch or dinner for more than one portion. */
export function isCookingSession(meal: TimedMeal): boolean {
  const isMainMeal = meal.slot === 'lunch' || meal.slot === 'dinner';
  return isLongSession(meal) || (isMainMeal && isCookedMeal(meal) && countPortions(findBatch(meal)) > 1);
}
