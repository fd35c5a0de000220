import type { DaySummary } from '../../../api/generated';
import { listDayMeals, MEAL_SLOTS, type DayMeal } from '../../../hooks/nutrition/useMeals';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, sumMacros } from '../../../utils/macros';

type Day = Pick<DaySummary, 'meals' | 'foodLogs' | 'target'>;

/** A smaller excess is within the accuracy of a food log. */
const MIN_EXCESS_KCAL = 100;

/** The meals still to come. Food logged for a later main meal means that the earlier ones have passed. */
function listRemainingMeals(day: Day): DayMeal[] {
  const loggedSlots = day.foodLogs.map((log) => log.plannedSlot ?? log.slot);
  const lastLoggedIndex = MEAL_SLOTS.findLastIndex((slot) => slot !== 'snack' && loggedSlots.includes(slot));
  return listDayMeals(day).filter(
    ({ slot, status, isEaten }) =>
      !isEaten && status !== 'skipped' && MEAL_SLOTS.indexOf(slot) > lastLoggedIndex,
  );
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

  const consumedKcal = day.foodLogs.reduce(
    (total, log) => total + calculateKcal(log) + log.kcalWithoutMacros,
    0,
  );
  const budgetKcal = Math.max(day.target.kcal, calculateKcal(sumMacros(day.meals)));
  const excessKcal = consumedKcal + calculateKcal(sumMacros(remainingMeals)) - budgetKcal;
  if (excessKcal < MIN_EXCESS_KCAL) return null;

  const stepKcal = (calculateKcal(meal) / meal.servings) * LIMITS.SERVING_STEP;
  const servings = Math.max(
    meal.minServings,
    meal.servings - Math.round(excessKcal / stepKcal) * LIMITS.SERVING_STEP,
  );
  return servings < meal.servings ? { meal, servings } : null;
}
