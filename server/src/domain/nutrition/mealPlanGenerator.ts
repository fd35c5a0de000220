import { MEAL_SLOTS, type MealSlot } from '../enums.js';
import { isRecipeAllowed, type DietaryRestrictions } from './exclusions.js';
import { calculateKcal, type Macros } from './macros.js';
import { TOLERANCES, type NutrientTotals } from './mealPlanTolerance.js';
import {
  findClosestPortion,
  listPortions,
  type PlannableRecipe,
  type Portion,
  sumMacros,
} from './portions.js';
import { normalizeIngredientName } from './recipeIngredients.js';

export interface MealPlanRequest<Recipe = PlannableRecipe> {
  /** One target for each day to plan. */
  dailyTargets: readonly NutrientTotals[];
  recipes: readonly Recipe[];
  restrictions: DietaryRestrictions;
  /** Recipes of the previous plan or draft, which the new one avoids where the targets allow. */
  recentRecipeIds?: ReadonlySet<string>;
  /** The meals already eaten on each day. Their slots are skipped, and their macros count toward the target. */
  dailyEatenMeals?: readonly (readonly EatenMeal[])[];
}

interface EatenMeal extends Macros {
  slot: MealSlot;
  recipeId: string;
}

export interface PlannedMeal<Recipe = PlannableRecipe> extends Portion<Recipe> {
  slot: MealSlot;
}

interface Candidate<Recipe> {
  meal: PlannedMeal<Recipe>;
  penalty: number;
}

interface PartialDay<Recipe> extends NutrientTotals {
  meals: PlannedMeal<Recipe>[];
  penalty: number;
}

export const SLOT_KCAL_SHARES: Record<MealSlot, number> = {
  breakfast: 0.25,
  lunch: 0.3,
  dinner: 0.32,
  snack: 0.13,
};

export const MAX_USES_PER_WEEK = 3;
/** A meal may differ from its slot's share of the day's calories by this fraction. */
const SLOT_KCAL_TOLERANCE = 0.3;
const BEAM_WIDTH = 12;
const KCAL_WEIGHT = 2;

// Penalties share a scale with `calculateTargetCost`, where one macro at its tolerance costs 1.
const REPEAT_PENALTY = 0.3;
const CONSECUTIVE_DAY_PENALTY = 0.3;
const RECENT_RECIPE_PENALTY = 0.15;
/** For each ingredient that the week does not use yet, which keeps the grocery list short. */
const NEW_INGREDIENT_PENALTY = 0.08;

/** Quadratic within the tolerance and linear beyond it, so an unreachable macro cannot outweigh calories. */
function calculateMacroCost(difference: number, allowedDifference: number): number {
  const deviation = Math.abs(difference) / Math.max(allowedDifference, 1);
  return deviation <= 1 ? deviation ** 2 : 2 * deviation - 1;
}

/** The cost of `day` plus `meal` against the fraction `share` of `target`. */
function calculateTargetCost(
  day: NutrientTotals,
  meal: NutrientTotals,
  target: NutrientTotals,
  share: number,
) {
  const { kcal, proteinG, carbsG, fatG } = target;
  const kcalDeviation = (day.kcal + meal.kcal - kcal * share) / (kcal * TOLERANCES.kcal);
  return (
    KCAL_WEIGHT * kcalDeviation ** 2 +
    calculateMacroCost(day.proteinG + meal.proteinG - proteinG * share, proteinG * TOLERANCES.proteinG) +
    calculateMacroCost(day.carbsG + meal.carbsG - carbsG * share, carbsG * TOLERANCES.carbsG) +
    calculateMacroCost(day.fatG + meal.fatG - fatG * share, fatG * TOLERANCES.fatG)
  );
}

function addMeal<Recipe>(day: PartialDay<Recipe>, { meal, penalty }: Candidate<Recipe>): PartialDay<Recipe> {
  return {
    meals: [...day.meals, meal],
    penalty: day.penalty + penalty,
    kcal: day.kcal + meal.kcal,
    proteinG: day.proteinG + meal.proteinG,
    carbsG: day.carbsG + meal.carbsG,
    fatG: day.fatG + meal.fatG,
  };
}

function listSlotPortions<Recipe extends Macros>(recipe: Recipe, slotKcal: number): Portion<Recipe>[] {
  const portions = listPortions(recipe);
  const closestPortion = findClosestPortion(portions, slotKcal);
  return portions.filter(
    (portion) =>
      portion === closestPortion || Math.abs(portion.kcal - slotKcal) <= slotKcal * SLOT_KCAL_TOLERANCE,
  );
}

/** Beam search: fills one slot at a time and keeps the BEAM_WIDTH partial days of lowest cost. */
function planDay<Recipe extends PlannableRecipe>(
  target: NutrientTotals,
  eatenMeals: readonly EatenMeal[],
  penalties: Map<Recipe, number>,
): PlannedMeal<Recipe>[] {
  const eatenMacros = sumMacros(eatenMeals);
  let beam: PartialDay<Recipe>[] = [
    { ...eatenMacros, kcal: calculateKcal(eatenMacros), meals: [], penalty: 0 },
  ];
  let plannedShare = eatenMeals.reduce((share, { slot }) => share + SLOT_KCAL_SHARES[slot], 0);
  for (const slot of MEAL_SLOTS) {
    if (eatenMeals.some((meal) => meal.slot === slot)) continue;
    const candidates = [...penalties]
      .filter(([recipe]) => recipe.slots.includes(slot))
      .flatMap(([recipe, penalty]) =>
        listSlotPortions(recipe, target.kcal * SLOT_KCAL_SHARES[slot]).map((portion) => ({
          meal: { ...portion, slot },
          penalty,
        })),
      );
    const share = plannedShare + SLOT_KCAL_SHARES[slot];
    const extensions = beam.flatMap((day) =>
      candidates
        .filter(({ meal }) => day.meals.every((plannedMeal) => plannedMeal.recipe !== meal.recipe))
        .map((candidate) => ({
          day,
          candidate,
          cost: day.penalty + candidate.penalty + calculateTargetCost(day, candidate.meal, target, share),
        })),
    );
    if (extensions.length === 0) continue;
    plannedShare = share;
    beam = extensions
      .sort((left, right) => left.cost - right.cost)
      .slice(0, BEAM_WIDTH)
      .map(({ day, candidate }) => addMeal(day, candidate));
  }
  return beam[0]?.meals ?? [];
}

function listIngredientNames({ ingredients }: PlannableRecipe): string[] {
  return ingredients.map(({ name }) => normalizeIngredientName(name));
}

/**
 * Plans one day for each of `dailyTargets`. The same request always gives the same plan.
 * A slot stays empty when no allowed recipe for it has uses left.
 */
export function generateMealPlan<Recipe extends PlannableRecipe>(
  request: MealPlanRequest<Recipe>,
): PlannedMeal<Recipe>[][] {
  const { dailyTargets, dailyEatenMeals = [], recentRecipeIds } = request;
  const allowedRecipes = request.recipes
    .filter((recipe) => isRecipeAllowed(recipe, request.restrictions))
    .sort((left, right) => left.title.localeCompare(right.title) || left.id.localeCompare(right.id));

  const days: PlannedMeal<Recipe>[][] = [];
  for (const [dayIndex, target] of dailyTargets.entries()) {
    const eatenMeals = dailyEatenMeals[dayIndex] ?? [];
    const plannedRecipes = days.flat().map(({ recipe }) => recipe);
    const usedIds = [
      ...plannedRecipes.map(({ id }) => id),
      ...dailyEatenMeals.flat().map(({ recipeId }) => recipeId),
    ];
    const usedIngredientNames = new Set(plannedRecipes.flatMap(listIngredientNames));

    const penalties = new Map<Recipe, number>();
    for (const recipe of allowedRecipes) {
      const useCount = usedIds.filter((id) => id === recipe.id).length;
      if (useCount >= MAX_USES_PER_WEEK || eatenMeals.some(({ recipeId }) => recipeId === recipe.id))
        continue;
      const newIngredientCount = listIngredientNames(recipe).filter(
        (name) => !usedIngredientNames.has(name),
      ).length;
      const isOnPreviousDay = days.at(-1)?.some((meal) => meal.recipe === recipe);
      penalties.set(
        recipe,
        useCount * REPEAT_PENALTY +
          newIngredientCount * NEW_INGREDIENT_PENALTY +
          (isOnPreviousDay ? CONSECUTIVE_DAY_PENALTY : 0) +
          (recentRecipeIds?.has(recipe.id) ? RECENT_RECIPE_PENALTY : 0),
      );
    }
    days.push(planDay(target, eatenMeals, penalties));
  }
  return days;
}
