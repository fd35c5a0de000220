import { addLocalDays, type LocalDate } from '../dates.js';
import type { DietaryRestrictions } from './exclusions.js';
import { findSwapOptions, type SwappableMeal } from './mealSwaps.js';
import { MAX_USES_PER_WEEK } from './planning/weekPatterns.js';
import type { PlannableRecipe, Portion } from './portions.js';

export interface RecipeUse {
  date: LocalDate;
  recipeId: string;
}

/** The least used of this many closest options is chosen, so that a week stays varied. */
const CANDIDATE_COUNT = 4;

/** The most uses of `recipeId` in any seven consecutive days that include `date`. */
function countWeeklyUses(uses: readonly RecipeUse[], { date, recipeId }: RecipeUse): number {
  const useDates = uses.filter((use) => use.recipeId === recipeId).map((use) => use.date);
  const useCounts = Array.from({ length: 7 }, (_, dayOffset) => {
    const [from, to] = [addLocalDays(date, dayOffset - 6), addLocalDays(date, dayOffset)];
    return useDates.filter((useDate) => useDate >= from && useDate <= to).length;
  });
  return Math.max(...useCounts);
}

/** Whether `use` can join `uses`: never twice a day, and at most MAX_USES_PER_WEEK times in seven days. */
export function keepsRepeatLimits(uses: readonly RecipeUse[], use: RecipeUse): boolean {
  const isOnSameDay = uses.some(({ date, recipeId }) => date === use.date && recipeId === use.recipeId);
  return !isOnSameDay && countWeeklyUses(uses, use) < MAX_USES_PER_WEEK;
}

/** Finds a swap for `meal` that keeps the repeat limits, given the plan's other `uses`. */
export function findReplacement<Recipe extends PlannableRecipe>(
  meal: SwappableMeal & { date: LocalDate },
  uses: readonly RecipeUse[],
  recipes: readonly Recipe[],
  restrictions: DietaryRestrictions,
): Portion<Recipe> | undefined {
  const { date } = meal;
  const [leastUsed] = findSwapOptions(meal, recipes, restrictions)
    .filter(({ recipe }) => keepsRepeatLimits(uses, { date, recipeId: recipe.id }))
    .slice(0, CANDIDATE_COUNT)
    .map((portion) => ({ portion, useCount: countWeeklyUses(uses, { date, recipeId: portion.recipe.id }) }))
    .sort((left, right) => left.useCount - right.useCount);
  return leastUsed?.portion;
}
