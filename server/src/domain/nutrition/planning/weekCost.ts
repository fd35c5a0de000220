import { calculateTotals, fitPortions, scaleTotals, SLOT_KCAL_SHARES } from './dayPortions.js';
import type { Dish } from './dishes.js';
import type { MealPlanRequest } from './request.js';
import { WEEK_PATTERNS } from './weekPatterns.js';

// Penalties share a scale with `calculateTargetCost`.
/** For each grocery item, so that dishes share what the week buys. */
const GROCERY_PENALTY = 0.15;
const EXCESS_GROCERY_PENALTY = 1.5;
const EXCESS_SESSION_PENALTY = 6;
const EXCESS_ADJACENT_DINNER_PENALTY = 50;
const MAX_ADJACENT_DINNER_COUNT = 1;

const countExcess = (count: number, maxCount: number) => Math.max(0, count - maxCount);

/** The best portions of `dishes` on one day, measured against the share of the target that their slots cover. */
export function fitDay<Recipe>(request: MealPlanRequest, dishes: readonly Dish<Recipe>[], dayIndex: number) {
  const target = request.dailyTargets[dayIndex];
  if (!target) throw new Error(`dailyTargets has no target at dayIndex ${dayIndex}`);
  const eatenMeals = request.dailyEatenMeals?.[dayIndex] ?? [];
  const optionsByMeal = dishes
    .map(({ optionsByDay }) => optionsByDay[dayIndex])
    .filter((options) => !!options);
  const share = [...eatenMeals, ...optionsByMeal.flatMap((options) => options.slice(0, 1))].reduce(
    (total, { slot }) => total + SLOT_KCAL_SHARES[slot],
    0,
  );
  return fitPortions(optionsByMeal, calculateTotals(eatenMeals), scaleTotals(target, share));
}

/** The cost of shopping for and cooking `dishes` in one week, apart from their macros. */
export function calculateEffortCost<Recipe>(
  request: MealPlanRequest,
  dishes: readonly Dish<Recipe>[],
): number {
  const { maxGroceryCount, maxSessionCount } = WEEK_PATTERNS[request.preferences.variety];
  const groceryCount = new Set(dishes.flatMap(({ ingredientNames }) => ingredientNames)).size;
  const sessionCount = dishes.reduce((total, dish) => total + dish.sessionCount, 0);
  const adjacentDinnerCount = dishes.filter(({ isAdjacentDinner }) => isAdjacentDinner).length;
  return (
    dishes.reduce((total, { penalty }) => total + penalty, 0) +
    groceryCount * GROCERY_PENALTY +
    countExcess(groceryCount, maxGroceryCount) * EXCESS_GROCERY_PENALTY +
    countExcess(sessionCount, maxSessionCount) * EXCESS_SESSION_PENALTY +
    countExcess(adjacentDinnerCount, MAX_ADJACENT_DINNER_COUNT) * EXCESS_ADJACENT_DINNER_PENALTY
  );
}
