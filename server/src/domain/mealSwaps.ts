import type { MealSlot } from './enums.js';
import { isRecipeAllowed, type DietaryRestrictions } from './exclusions.js';
import type { Macros } from './macros.js';
import { listPortions, type PlannableRecipe, type Portion } from './portions.js';

const SWAP_TOLERANCE_PERCENT = 10;

export interface SwappableMeal extends Macros {
  slot: MealSlot;
  recipeId: string;
  /** The calories that the coach planned for the slot. Swaps never change it. */
  plannedKcal: number;
}

export function calculateSwapRange(plannedKcal: number): { minKcal: number; maxKcal: number } {
  const allowedDeviation = Math.floor((plannedKcal * SWAP_TOLERANCE_PERCENT) / 100);
  return { minKcal: plannedKcal - allowedDeviation, maxKcal: plannedKcal + allowedDeviation };
}

/** The distance between two sets of macros, with each gram weighted by its calories. */
function calculateMacroDistance(left: Macros, right: Macros): number {
  return Math.hypot(
    4 * (left.proteinG - right.proteinG),
    4 * (left.carbsG - right.carbsG),
    9 * (left.fatG - right.fatG),
  );
}

/** Lists one portion of every recipe that may replace `meal`, closest macros first. */
export function findSwapOptions<Recipe extends PlannableRecipe>(
  meal: SwappableMeal,
  recipes: readonly Recipe[],
  restrictions: DietaryRestrictions,
): Portion<Recipe>[] {
  const { minKcal, maxKcal } = calculateSwapRange(meal.plannedKcal);
  const compareDistance = (left: Macros, right: Macros) =>
    calculateMacroDistance(left, meal) - calculateMacroDistance(right, meal);

  return recipes
    .filter((recipe) => recipe.id !== meal.recipeId && recipe.slots.includes(meal.slot))
    .filter((recipe) => isRecipeAllowed(recipe, restrictions))
    .flatMap((recipe) =>
      listPortions(recipe)
        .filter((portion) => portion.kcal >= minKcal && portion.kcal <= maxKcal)
        .sort(compareDistance)
        .slice(0, 1),
    )
    .sort(compareDistance);
}
