import { countDaysBetween, type LocalDate } from '../dates.js';
import { MEAL_SLOTS, type MealSlot } from '../enums.js';

export const MEAL_STATUSES = ['planned', 'eating_out', 'skipped'] as const;
export type MealStatus = (typeof MEAL_STATUSES)[number];

export interface MealKey {
  date: LocalDate;
  slot: MealSlot;
}

export interface BatchMeal extends MealKey {
  /** The member's own portion. */
  servings: number;
  /** Includes the member. */
  dinerCount: number;
  status: MealStatus;
}

export interface BatchedMeal extends MealKey {
  keepsDays: number;
  /** The meals that may share a batch with this one, including itself, in any order. */
  batchCandidates: readonly BatchMeal[];
}

export function isSameSlot(left: MealKey, right: MealKey): boolean {
  return left.date === right.date && left.slot === right.slot;
}

function compareMealKeys(left: MealKey, right: MealKey): number {
  return (
    left.date.localeCompare(right.date) || MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot)
  );
}

/** Whether a dish can be eaten `ageDays` after it was cooked. A `keepsDays` of 0 allows no leftovers. */
export function canKeep(keepsDays: number, ageDays: number): boolean {
  return keepsDays > 0 && ageDays <= keepsDays;
}

/**
 * The meals of the batch that includes `meal`: the first is cooked, and the others are its leftovers.
 * Empty when the status of `meal` is not 'planned'.
 */
export function findBatch(meal: BatchedMeal): BatchMeal[] {
  const batches: [BatchMeal, ...BatchMeal[]][] = [];
  const plannedMeals = meal.batchCandidates
    .filter(({ status }) => status === 'planned')
    .sort(compareMealKeys);
  for (const candidate of plannedMeals) {
    const batch = batches.at(-1);
    if (batch && canKeep(meal.keepsDays, countDaysBetween(batch[0].date, candidate.date)))
      batch.push(candidate);
    else batches.push([candidate]);
  }
  return batches.find((batch) => batch.some((other) => isSameSlot(other, meal))) ?? [];
}

/** The servings to cook for `batch`. Every diner other than the member counts as one serving. */
export function sumBatchServings(batch: readonly BatchMeal[]): number {
  return batch.reduce((total, { servings, dinerCount }) => total + servings + dinerCount - 1, 0);
}

/** The meals of `meals` at which a batch is cooked, each with the servings of its whole batch. */
export function listCookingSessions<Meal extends BatchedMeal>(meals: readonly Meal[]) {
  return meals.flatMap((meal) => {
    const batch = findBatch(meal);
    return batch[0] && isSameSlot(batch[0], meal) ? [{ ...meal, servings: sumBatchServings(batch) }] : [];
  });
}

/** Sets the `batchCandidates` of each meal to the meals of `meals` with its recipe and `batchGroupId`. */
export function linkBatchCandidates<
  Meal extends BatchMeal & { recipeId: string; batchGroupId: string | null },
>(meals: readonly Meal[]) {
  return meals.map((meal) => ({
    ...meal,
    batchCandidates: meal.batchGroupId
      ? meals.filter((other) => other.batchGroupId === meal.batchGroupId && other.recipeId === meal.recipeId)
      : [meal],
  }));
}
