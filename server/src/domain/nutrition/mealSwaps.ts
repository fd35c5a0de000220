import type { MealSlot } from '../enums.js';
import { isRecipeAllowed, type DietaryRestrictions } from './exclusions.js';
import { calculateKcal, type Macros } from './macros.js';
import { SLOT_KCAL_SHARES } from './planning/dayPortions.js';
import {
  ALLOWED_SERVINGS,
  createPortion,
  findClosestPortion,
  listPortions,
  type PlannableRecipe,
  type Portion,
  scaleMacros,
  sumMacros,
} from './portions.js';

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

export function isInSwapRange(kcal: number, plannedKcal: number): boolean {
  const { minKcal, maxKcal } = calculateSwapRange(plannedKcal);
  return kcal >= minKcal && kcal <= maxKcal;
}

/** The portion of `recipe` whose calories are closest to `plannedKcal`. */
export function fitPortion<Recipe extends Macros>(recipe: Recipe, plannedKcal: number): Portion<Recipe> {
  return findClosestPortion(listPortions(recipe, ALLOWED_SERVINGS), plannedKcal);
}

/** Keeps `servings` of `recipe` if they are in the swap range; otherwise takes the portion closest to `plannedKcal`. */
export function refitPortion<Recipe extends Macros>(
  recipe: Recipe,
  { servings, plannedKcal }: { servings: number; plannedKcal: number },
): Portion<Recipe> {
  const portion = createPortion(recipe, servings);
  return isInSwapRange(portion.kcal, plannedKcal) ? portion : fitPortion(recipe, plannedKcal);
}

/** The distance between two sets of macros, with each gram weighted by its calories. */
function calculateMacroDistance(left: Macros, right: Macros): number {
  return Math.hypot(
    4 * (left.proteinG - right.proteinG),
    4 * (left.carbsG - right.carbsG),
    9 * (left.fatG - right.fatG),
  );
}

/** The portion of each allowed recipe for `slot` that is closest to `macros`, closest first. */
function listClosestPortions<Recipe extends PlannableRecipe>(
  {
    slot,
    macros,
    recipes,
    restrictions,
  }: { slot: MealSlot; macros: Macros; recipes: readonly Recipe[]; restrictions: DietaryRestrictions },
  listEligiblePortions: (recipe: Recipe) => Portion<Recipe>[],
): Portion<Recipe>[] {
  const compareDistance = (left: Macros, right: Macros) =>
    calculateMacroDistance(left, macros) - calculateMacroDistance(right, macros);
  return recipes
    .filter((recipe) => recipe.slots.includes(slot) && isRecipeAllowed(recipe, restrictions))
    .flatMap((recipe) => listEligiblePortions(recipe).sort(compareDistance).slice(0, 1))
    .sort(compareDistance);
}

/** Lists one portion of every recipe that may replace `meal`, closest macros first. */
export function findSwapOptions<Recipe extends PlannableRecipe>(
  meal: SwappableMeal,
  recipes: readonly Recipe[],
  restrictions: DietaryRestrictions,
): Portion<Recipe>[] {
  return listClosestPortions({ slot: meal.slot, macros: meal, recipes, restrictions }, (recipe) =>
    recipe.id === meal.recipeId
      ? []
      : listPortions(recipe).filter(({ kcal }) => isInSwapRange(kcal, meal.plannedKcal)),
  );
}

/**
 * Ranks the recipes for `slot` by how well they supply its share of `target` minus `otherMeals`. Each is in
 * the portion closest in calories, or one serving when there is no target.
 */
export function rankMealOptions<Recipe extends PlannableRecipe>(
  {
    slot,
    target,
    otherMeals,
  }: { slot: MealSlot; target: Macros | null; otherMeals: (Macros & { slot: MealSlot })[] },
  recipes: readonly Recipe[],
  restrictions: DietaryRestrictions,
): Portion<Recipe>[] {
  const negatedPlannedMacros = scaleMacros(sumMacros(otherMeals), -1);
  const openShare = otherMeals.reduce((share, meal) => share - SLOT_KCAL_SHARES[meal.slot], 1);
  const remainingMacros = sumMacros(target ? [target, negatedPlannedMacros] : []);
  const macros = scaleMacros(remainingMacros, SLOT_KCAL_SHARES[slot] / openShare);
  return listClosestPortions({ slot, macros, recipes, restrictions }, (recipe) => [
    target ? findClosestPortion(listPortions(recipe), calculateKcal(macros)) : createPortion(recipe, 1),
  ]);
}
