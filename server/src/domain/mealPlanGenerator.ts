import { MEAL_SLOTS, type MealSlot } from './enums.js';
import { isRecipeAllowed, type DietaryRestrictions } from './exclusions.js';
import { TOLERANCES, type NutrientTotals } from './mealPlanTolerance.js';
import { findClosestPortion, listPortions, type PlannableRecipe, type Portion } from './portions.js';

export interface MealPlanRequest {
  /** One target for each day to plan. */
  dailyTargets: readonly NutrientTotals[];
  recipes: readonly PlannableRecipe[];
  restrictions: DietaryRestrictions;
  /** Recipes of the previous plan or draft, which the new one avoids where the targets allow. */
  recentRecipeIds?: ReadonlySet<string>;
}

export interface PlannedMeal extends Portion {
  slot: MealSlot;
}

interface Candidate {
  meal: PlannedMeal;
  penalty: number;
}

interface PartialDay extends NutrientTotals {
  meals: PlannedMeal[];
  penalty: number;
}

export const SLOT_KCAL_SHARES: Record<MealSlot, number> = {
  breakfast: 0.25,
  lunch: 0.3,
  dinner: 0.32,
  snack: 0.13,
};

const MAX_USES_PER_WEEK = 3;
/** A meal may differ from its slot's share of the day's calories by this fraction. */
const SLOT_KCAL_TOLERANCE = 0.3;
const BEAM_WIDTH = 12;
const KCAL_WEIGHT = 2;

// Penalties share a scale with `calculateTargetCost`, where one macro at its tolerance costs 1.
const REPEAT_PENALTY = 0.3;
const CONSECUTIVE_DAY_PENALTY = 0.3;
const RECENT_RECIPE_PENALTY = 0.15;

const EMPTY_DAY: PartialDay = { meals: [], penalty: 0, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

/** Quadratic within the tolerance and linear beyond it, so an unreachable macro cannot outweigh calories. */
function calculateMacroCost(difference: number, allowedDifference: number): number {
  const deviation = Math.abs(difference) / Math.max(allowedDifference, 1);
  return deviation <= 1 ? deviation ** 2 : 2 * deviation - 1;
}

/** The cost of `day` plus `meal` against the fraction `share` of `target`. */
function calculateTargetCost(day: PartialDay, meal: PlannedMeal, target: NutrientTotals, share: number) {
  const { kcal, proteinG, carbsG, fatG } = target;
  const kcalDeviation = (day.kcal + meal.kcal - kcal * share) / (kcal * TOLERANCES.kcal);
  return (
    KCAL_WEIGHT * kcalDeviation ** 2 +
    calculateMacroCost(day.proteinG + meal.proteinG - proteinG * share, proteinG * TOLERANCES.proteinG) +
    calculateMacroCost(day.carbsG + meal.carbsG - carbsG * share, carbsG * TOLERANCES.carbsG) +
    calculateMacroCost(day.fatG + meal.fatG - fatG * share, fatG * TOLERANCES.fatG)
  );
}

function addMeal(day: PartialDay, { meal, penalty }: Candidate): PartialDay {
  return {
    meals: [...day.meals, meal],
    penalty: day.penalty + penalty,
    kcal: day.kcal + meal.kcal,
    proteinG: day.proteinG + meal.proteinG,
    carbsG: day.carbsG + meal.carbsG,
    fatG: day.fatG + meal.fatG,
  };
}

function listSlotPortions(recipe: PlannableRecipe, slotKcal: number): Portion[] {
  const portions = listPortions(recipe);
  const closestPortion = findClosestPortion(portions, slotKcal);
  return portions.filter(
    (portion) =>
      portion === closestPortion || Math.abs(portion.kcal - slotKcal) <= slotKcal * SLOT_KCAL_TOLERANCE,
  );
}

/** Beam search: fills one slot at a time and keeps the BEAM_WIDTH partial days of lowest cost. */
function planDay(target: NutrientTotals, penalties: Map<PlannableRecipe, number>): PlannedMeal[] {
  let beam = [EMPTY_DAY];
  let plannedShare = 0;
  for (const slot of MEAL_SLOTS) {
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

/**
 * Plans one day for each of `dailyTargets`. The same request always gives the same plan.
 * A slot stays empty when no allowed recipe for it has uses left.
 */
export function generateMealPlan(request: MealPlanRequest): PlannedMeal[][] {
  const allowedRecipes = request.recipes
    .filter((recipe) => isRecipeAllowed(recipe, request.restrictions))
    .sort((left, right) => left.title.localeCompare(right.title) || left.id.localeCompare(right.id));

  const days: PlannedMeal[][] = [];
  for (const target of request.dailyTargets) {
    const plannedMeals = days.flat();
    const penalties = new Map<PlannableRecipe, number>();
    for (const recipe of allowedRecipes) {
      const useCount = plannedMeals.filter((meal) => meal.recipe === recipe).length;
      if (useCount >= MAX_USES_PER_WEEK) continue;
      const isOnPreviousDay = days.at(-1)?.some((meal) => meal.recipe === recipe);
      penalties.set(
        recipe,
        useCount * REPEAT_PENALTY +
          (isOnPreviousDay ? CONSECUTIVE_DAY_PENALTY : 0) +
          (request.recentRecipeIds?.has(recipe.id) ? RECENT_RECIPE_PENALTY : 0),
      );
    }
    days.push(planDay(target, penalties));
  }
  return days;
}
