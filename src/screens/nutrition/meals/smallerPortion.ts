import type { DaySummary, MealSlot } from '../../../api/generated';
import { listDayMeals, MEAL_SLOTS, type DayMeal } from '../../../hooks/nutrition/useMeals';
import { calculateTotalKcal } from '../../../utils/foodItems';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, sumMacros } from '../../../utils/macros';

type Day = Pick<DaySummary, 'meals' | 'foodLogs' | 'target'>;

/** A smaller excess is within the accuracy of a food log. */
const MIN_EXCESS_KCAL = 100;
/** Other food replaces a planned meal above this share of its calories, so a drink does not. */
const MIN_REPLACEMENT_SHARE = 0.5;

const sumKcal = (foodLogs: Day['foodLogs']) =>
  foodLogs.reduce((total, log) => total + calculateTotalKcal(log), 0);

function isSlotDone(slot: MealSlot, meals: DayMeal[], foodLogs: Day['foodLogs']): boolean {
  const meal = meals.find((other) => other.slot === slot);
  const slotLogs = foodLogs.filter((log) => (log.plannedSlot ?? log.slot) === slot);
  return meal?.status === 'planned' && !meal.isEaten
    ? sumKcal(slotLogs) > calculateKcal(meal) * MIN_REPLACEMENT_SHARE
    : slotLogs.length > 0;
}

/** The meals still to come. Once a main meal is eaten or replaced, the earlier ones have passed. */
function listRemainingMeals(day: Day): DayMeal[] {
  const meals = listDayMeals(day);
  const lastDoneIndex = MEAL_SLOTS.findLastIndex(
    (slot) => slot !== 'snack' && isSlotDone(slot, meals, day.foodLogs),
  );
  return meals.filter(
    ({ slot, status, isEaten }) =>
      !isEaten && status !== 'skipped' && MEAL_SLOTS.indexOf(slot) > lastDoneIndex,
  );
}

/**
 * The meals after the last eaten main meal, except those that other food replaced. Unlike `listRemainingMeals`, a
 * dinner that is logged ahead leaves the earlier meals in the list.
 */
export function listUpcomingMeals(day: Day): DayMeal[] {
  const meals = listDayMeals(day);
  const lastEatenIndex = meals.findLastIndex(({ slot, isEaten }) => isEaten && slot !== 'snack');
  return meals.slice(lastEatenIndex + 1).filter(({ slot }) => !isSlotDone(slot, meals, day.foodLogs));
}

/** The meals marked as eating out whose calories are still reserved, since their slot has no log. */
export function listReservedMeals(day: Pick<Day, 'meals' | 'foodLogs'>): DayMeal[] {
  return listDayMeals(day).filter(
    ({ slot, status }) => status === 'eating_out' && !day.foodLogs.some((log) => log.slot === slot),
  );
}

/**
 * A smaller portion of the next meal, when the logged food and the remaining meals exceed both the target and the
 * plan. Null once the member has answered the offer, which sets `reducedServings`.
 */
export function findSmallerPortion(day: Day): { meal: DayMeal; servings: number } | null {
  const remainingMeals = listRemainingMeals(day);
  const meal = remainingMeals.find(({ status, isFlagged }) => status === 'planned' && !isFlagged);
  if (!day.target || !meal || meal.reducedServings !== null) return null;

  const budgetKcal = Math.max(day.target.kcal, calculateKcal(sumMacros(day.meals)));
  const excessKcal = sumKcal(day.foodLogs) + calculateKcal(sumMacros(remainingMeals)) - budgetKcal;
  if (excessKcal < MIN_EXCESS_KCAL) return null;

  const stepKcal = (calculateKcal(meal) / meal.servings) * LIMITS.SERVING_STEP;
  const servings = Math.max(
    meal.minServings,
    meal.servings - Math.round(excessKcal / stepKcal) * LIMITS.SERVING_STEP,
  );
  return servings < meal.servings ? { meal, servings } : null;
}
