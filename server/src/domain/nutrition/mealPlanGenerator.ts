import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MEAL_SLOTS } from '../enums.js';
import { isRecipeAllowed } from './exclusions.js';
import { type Dish, type PlannedMeal, shortlistDishes, splitUnservedGroups } from './planning/dishes.js';
import type { CookableRecipe, MealPlanRequest } from './planning/request.js';
import { calculateEffortCost, fitDay } from './planning/weekCost.js';
import { type MealGroup, WEEK_PATTERNS } from './planning/weekPatterns.js';

/** The first pass fills the groups. Each later pass revisits every choice, given all the others. */
const MAX_PASS_COUNT = 4;

/** The groups of the week's pattern, without eaten meals and days that have no target. */
function listOpenGroups({ preferences, dailyTargets, dailyEatenMeals }: MealPlanRequest): MealGroup[] {
  return WEEK_PATTERNS[preferences.variety].groups.map((group) =>
    group.filter(
      ({ dayIndex, slot }) =>
        dayIndex < dailyTargets.length && !dailyEatenMeals?.[dayIndex]?.some((meal) => meal.slot === slot),
    ),
  );
}

/** The dish of `shortlist` that makes the cheapest week with `otherDishes`, whose recipes it cannot repeat. */
function chooseDish<Recipe>(
  request: MealPlanRequest,
  shortlist: readonly Dish<Recipe>[],
  otherDishes: readonly Dish<Recipe>[],
): Dish<Recipe> | undefined {
  let best: { dish?: Dish<Recipe>; cost: number } = { cost: Infinity };
  for (const dish of shortlist) {
    if (otherDishes.some(({ recipe }) => recipe === dish.recipe)) continue;
    const dishes = [...otherDishes, dish];
    let cost = calculateEffortCost(request, dishes);
    for (const [dayIndex, options] of dish.optionsByDay.entries()) {
      if (options && cost < best.cost) cost += fitDay(request, dishes, dayIndex).cost;
    }
    if (cost < best.cost) best = { dish, cost };
  }
  return best.dish;
}

/** Local search: replaces one group's dish at a time, until every group in a row keeps its dish. */
async function chooseDishes<Recipe>(
  request: MealPlanRequest,
  shortlists: Dish<Recipe>[][],
): Promise<Dish<Recipe>[]> {
  const choices: (Dish<Recipe> | undefined)[] = [];
  const groupCount = shortlists.length;
  // The groups whose dish is the best for the current other dishes.
  let settledCount = 0;
  for (let step = 0; step < MAX_PASS_COUNT * groupCount && settledCount < groupCount; step++) {
    const groupIndex = step % groupCount;
    const otherDishes = choices.filter((_, index) => index !== groupIndex).filter((dish) => !!dish);
    const dish = chooseDish(request, shortlists[groupIndex] ?? [], otherDishes);
    settledCount = dish === choices[groupIndex] ? settledCount + 1 : 1;
    choices[groupIndex] = dish;
    await yieldToEventLoop();
  }
  return choices.filter((dish) => !!dish);
}

/**
 * Plans one day for each of `dailyTargets`: one recipe for each group of meals in the week's pattern, then
 * each day's portions. The same request always gives the same plan. A group stays empty when every allowed
 * recipe for it is taken. It yields to the event loop after each group.
 */
export async function generateMealPlan<Recipe extends CookableRecipe>(
  request: MealPlanRequest<Recipe>,
): Promise<PlannedMeal<Recipe>[][]> {
  const eatenRecipeIds = new Set(request.dailyEatenMeals?.flat().map(({ recipeId }) => recipeId));
  const recipes = request.recipes
    .filter((recipe) => !eatenRecipeIds.has(recipe.id) && isRecipeAllowed(recipe, request.restrictions))
    .sort((left, right) => left.title.localeCompare(right.title) || left.id.localeCompare(right.id));
  const shortlists: Dish<Recipe>[][] = [];
  for (const group of splitUnservedGroups(recipes, listOpenGroups(request))) {
    shortlists.push(shortlistDishes(request, recipes, group));
    await yieldToEventLoop();
  }
  const dishes = await chooseDishes(request, shortlists);

  return request.dailyTargets.map((_, dayIndex) =>
    fitDay(request, dishes, dayIndex).portions.sort(
      (left, right) => MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot),
    ),
  );
}
