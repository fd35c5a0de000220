import type { MealSlot } from '../enums.js';
import type { Macros } from './macros.js';
import type { NutrientTotals } from './mealPlanTolerance.js';
import { calculateTotals, fitPortions, scaleTotals } from './planning/dayPortions.js';
import { ALLOWED_SERVINGS, listPortions, type Portion, SERVING_STEP } from './portions.js';

export interface TargetChange {
  previous: NutrientTotals;
  next: NutrientTotals;
}

export interface ScalableDay<Recipe> {
  /** The portions that may change. */
  portions: readonly Portion<Recipe>[];
  /** Meals that cannot change, such as cooked leftovers. `portions` make up for them. */
  fixedMeals: readonly Macros[];
  /** When true, the day's other meals are eaten, and `portions` only change in proportion. */
  isStarted: boolean;
}

/** A day within this fraction of a target's calories counts as planned for it. */
const FULL_DAY_TOLERANCE = 0.15;

/** A full day aims at the next target. Any other day, such as a plan of dinners only, keeps its proportion. */
function chooseDayTarget(totals: NutrientTotals, isStarted: boolean, { previous, next }: TargetChange) {
  const minKcal = Math.min(previous.kcal, next.kcal) * (1 - FULL_DAY_TOLERANCE);
  const maxKcal = Math.max(previous.kcal, next.kcal) * (1 + FULL_DAY_TOLERANCE);
  const isFullDay = !isStarted && totals.kcal >= minKcal && totals.kcal <= maxKcal;
  return isFullDay ? next : scaleTotals(totals, next.kcal / previous.kcal);
}

/** The sizes of `portion` on either side of `factor` times its own, closest first. None moves against `direction`. */
function listScaledPortions<Recipe extends Macros>(
  portion: Portion<Recipe>,
  factor: number,
  direction: number,
) {
  const calculateDeviation = ({ servings }: Portion<Recipe>) =>
    Math.abs(servings - portion.servings * factor);
  return listPortions(portion.recipe, ALLOWED_SERVINGS)
    .filter(({ servings }) => (servings - portion.servings) * direction >= 0)
    .sort((left, right) => calculateDeviation(left) - calculateDeviation(right))
    .filter((option, index) => index === 0 || calculateDeviation(option) < SERVING_STEP);
}

/**
 * Resizes `day.portions` for a new target, in quarter servings and in the same order. No portion shrinks when
 * the calories rise, and none grows when they fall.
 */
export function rescalePortions<Recipe extends Macros>(
  { portions, fixedMeals, isStarted }: ScalableDay<Recipe>,
  change: TargetChange,
): Portion<Recipe>[] {
  const fixedTotals = calculateTotals(fixedMeals);
  const target = chooseDayTarget(calculateTotals([...portions, ...fixedMeals]), isStarted, change);
  const factor = (target.kcal - fixedTotals.kcal) / Math.max(calculateTotals(portions).kcal, 1);
  const direction = Math.sign(change.next.kcal - change.previous.kcal);
  const optionsByMeal = portions.map((portion) => listScaledPortions(portion, factor, direction));
  return fitPortions(optionsByMeal, fixedTotals, target).portions;
}

const MIN_PORTION_FRACTION = 0.6;
const MIN_MEAL_KCAL = 250;
const MIN_SNACK_KCAL = 100;

/** The fewest servings that may be offered in place of a planned portion, on a day that is over its target. */
export function calculateMinServings(slot: MealSlot, { servings, kcal }: Portion<unknown>): number {
  const floorKcal = slot === 'snack' ? MIN_SNACK_KCAL : MIN_MEAL_KCAL;
  const fraction = Math.max(MIN_PORTION_FRACTION, floorKcal / kcal);
  return Math.min(servings, Math.ceil((servings * fraction) / SERVING_STEP) * SERVING_STEP);
}
