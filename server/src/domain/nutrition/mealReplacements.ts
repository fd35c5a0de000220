import { addLocalDays, type LocalDate } from '../dates.js';
import type { DietaryRestrictions } from './exclusions.js';
import { MAX_USES_PER_WEEK } from './mealPlanGenerator.js';
import { findSwapOptions, type SwappableMeal } from './mealSwaps.js';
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

/**
 * Finds a swap for `meal` that keeps the variety rules, given the plan's other `uses`: never twice
 * a day, and at most MAX_USES_PER_WEEK times in seven days.
 */
export function findReplacement<Recipe extends PlannableRecipe>(
  meal: SwappableMeal & { date: LocalDate },
  uses: readonly RecipeUse[],
  recipes: readonly Recipe[],
  restrictions: DietaryRestrictions,
): Portion<Recipe> | undefined {
  const { date } = meal;
  const [leastUsed] = findSwapOptions(meal, recipes, restrictions)
    .filter(({ recipe }) => !uses.some((use) => use.date === date && use.recipeId === recipe.id))
    .map((portion) => ({ portion, useCount: countWeeklyUses(uses, { date, recipeId: portion.recipe.id }) }))
    .filter(({ useCount }) => useCount < MAX_USES_PER_WEEK)
    .slice(0, CANDIDATE_COUNT)
    .sort((left, right) => left.useCount - right.useCount);
  return leastUsed?.portion;
}
