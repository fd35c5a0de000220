import type { MealSlot } from '../../enums.js';
import { calculateKcal, type Macros } from '../macros.js';
import { type NutrientTotals, TOLERANCES } from '../mealPlanTolerance.js';
import { findClosestPortion, listPortions, type Portion, sumMacros } from '../portions.js';

export const SLOT_KCAL_SHARES: Record<MealSlot, number> = {
  breakfast: 0.25,
  lunch: 0.3,
  dinner: 0.32,
  snack: 0.13,
};

/** A meal may differ from its slot's share of the day's calories by this fraction. */
const SLOT_KCAL_TOLERANCE = 0.3;
const MAX_SLOT_PORTION_COUNT = 3;
const KCAL_WEIGHT = 2;
/** Added once for each nutrient outside its tolerance. */
const MISS_COST = 1;

export function calculateTotals(meals: readonly Macros[]): NutrientTotals {
  const macros = sumMacros(meals);
  return { ...macros, kcal: calculateKcal(macros) };
}

export function scaleTotals(
  { kcal, proteinG, carbsG, fatG }: NutrientTotals,
  factor: number,
): NutrientTotals {
  return { kcal: kcal * factor, proteinG: proteinG * factor, carbsG: carbsG * factor, fatG: fatG * factor };
}

function addTotals(left: NutrientTotals, right: NutrientTotals): NutrientTotals {
  return {
    kcal: left.kcal + right.kcal,
    proteinG: left.proteinG + right.proteinG,
    carbsG: left.carbsG + right.carbsG,
    fatG: left.fatG + right.fatG,
  };
}

/** 1 when `amount` is at the limit of `tolerance`. */
function calculateDeviation(amount: number, targetAmount: number, tolerance: number): number {
  return Math.abs(amount - targetAmount) / Math.max(targetAmount * tolerance, 1);
}

/** Quadratic within the tolerance and linear beyond it, so an unreachable macro cannot outweigh calories. */
function calculateMacroCost(deviation: number): number {
  return deviation <= 1 ? deviation ** 2 : deviation + MISS_COST;
}

/** 0 when `totals` equals `target`. One macro at the limit of its tolerance costs 1. */
export function calculateTargetCost(totals: NutrientTotals, target: NutrientTotals): number {
  const kcalDeviation = calculateDeviation(totals.kcal, target.kcal, TOLERANCES.kcal);
  return (
    KCAL_WEIGHT * (kcalDeviation ** 2 + (kcalDeviation > 1 ? MISS_COST : 0)) +
    calculateMacroCost(calculateDeviation(totals.proteinG, target.proteinG, TOLERANCES.proteinG)) +
    calculateMacroCost(calculateDeviation(totals.carbsG, target.carbsG, TOLERANCES.carbsG)) +
    calculateMacroCost(calculateDeviation(totals.fatG, target.fatG, TOLERANCES.fatG))
  );
}

/** The portions of `recipe` that suit `slot` on a day of `dayKcal`, closest first. Never empty. */
export function listSlotPortions<Recipe extends Macros>(
  recipe: Recipe,
  slot: MealSlot,
  dayKcal: number,
): Portion<Recipe>[] {
  const slotKcal = dayKcal * SLOT_KCAL_SHARES[slot];
  const calculateDistance = ({ kcal }: Portion<Recipe>) => Math.abs(kcal - slotKcal);
  const portions = listPortions(recipe);
  const closestPortion = findClosestPortion(portions, slotKcal);
  return portions
    .filter(
      (portion) => portion === closestPortion || calculateDistance(portion) <= slotKcal * SLOT_KCAL_TOLERANCE,
    )
    .sort((left, right) => calculateDistance(left) - calculateDistance(right))
    .slice(0, MAX_SLOT_PORTION_COUNT);
}

/**
 * Chooses one option for each meal so that their sum with `fixedTotals` is closest to `target`. It tries
 * every combination, and the earlier option wins a tie.
 */
export function fitPortions<Option extends NutrientTotals>(
  optionsByMeal: readonly (readonly Option[])[],
  fixedTotals: NutrientTotals,
  target: NutrientTotals,
): { portions: Option[]; cost: number } {
  let best = { portions: [] as Option[], cost: Infinity };
  const portions: Option[] = [];

  function searchFrom(mealIndex: number, totals: NutrientTotals): void {
    const options = optionsByMeal[mealIndex];
    if (!options) {
      const cost = calculateTargetCost(totals, target);
      if (cost < best.cost) best = { portions: [...portions], cost };
      return;
    }
    for (const option of options) {
      portions[mealIndex] = option;
      searchFrom(mealIndex + 1, addTotals(totals, option));
    }
  }

  searchFrom(0, fixedTotals);
  return best;
}
