import { addLocalDays } from '../../dates.js';
import { MEAL_SLOTS, type MealSlot } from '../../enums.js';
import { canKeep } from '../batches.js';
import type { Portion } from '../portions.js';
import { normalizeIngredientName } from '../recipeIngredients.js';
import { calculateTargetCost, calculateTotals, listSlotPortions, scaleTotals } from './dayPortions.js';
import type { CookableRecipe, MealPlanRequest } from './request.js';
import type { MealGroup, MealPosition } from './weekPatterns.js';

export interface PlannedMeal<Recipe = CookableRecipe> extends Portion<Recipe> {
  slot: MealSlot;
}

/** One recipe, assigned to the meals of one group. */
export interface Dish<Recipe> {
  recipe: Recipe;
  /** The possible portions of the dish's meal on each day; undefined on a day without one. */
  optionsByDay: (PlannedMeal<Recipe>[] | undefined)[];
  ingredientNames: string[];
  /** The number of times that it is cooked for longer than QUICK_MINUTES. */
  sessionCount: number;
  isAdjacentDinner: boolean;
  /** The part of the week's cost that depends on no other dish. */
  penalty: number;
}

const QUICK_MINUTES = 15;
/** Bounds the search, whatever the size of the library. */
const MAX_DISHES_PER_GROUP = 24;

// Penalties share a scale with `calculateTargetCost`.
const RATING_PENALTIES = { love: -1.5, not_again: 100 };
const WEEKNIGHT_OVERRUN_PENALTY = 20;
/** For each time that a lunch or dinner is cooked again because it does not keep. */
const REPEATED_COOKING_PENALTY = 6;
const LONG_BREAKFAST_OR_SNACK_PENALTY = 1;
const ADJACENT_DINNER_PENALTY = 1;
const RECENT_RECIPE_PENALTY = 0.5;
/** For a recipe built on a meat or dairy substitute, so that it is planned only where the target needs it. */
const SUBSTITUTE_PENALTY = 1;
const SUBSTITUTE_PATTERN = /\b(seitan|(pea|soy) protein)\b/i;
/** The weight, when dishes are shortlisted, of how well a dish would meet the target alone. */
const MACRO_FIT_WEIGHT = 0.3;

const isMainMeal = ({ slot }: MealPosition) => slot === 'lunch' || slot === 'dinner';

/** The meals of `group` at which a dish that keeps for `keepsDays` is cooked. */
function listCookedMeals(group: MealGroup, keepsDays: number): MealPosition[] {
  const cookedMeals: MealPosition[] = [];
  for (const meal of group) {
    const lastCookedMeal = cookedMeals.at(-1);
    const isLeftover = lastCookedMeal && canKeep(keepsDays, meal.dayIndex - lastCookedMeal.dayIndex);
    if (!isLeftover) cookedMeals.push(meal);
  }
  return cookedMeals;
}

/** A recipe must suit each slot in which it is cooked. Its leftovers suit any slot. */
function canServeGroup(recipe: CookableRecipe, group: MealGroup): boolean {
  return listCookedMeals(group, recipe.keepsDays).every(({ slot }) => recipe.slots.includes(slot));
}

function isWeeknight({ from }: MealPlanRequest, { dayIndex }: MealPosition): boolean {
  const weekday = new Date(addLocalDays(from, dayIndex)).getUTCDay();
  return weekday >= 1 && weekday <= 5;
}

/** The cooking effort and penalty of `recipe` as the dish of `group`. */
function assessRecipe(request: MealPlanRequest, recipe: CookableRecipe, group: MealGroup) {
  const minutes = recipe.prepMinutes ?? 0;
  const cookedMeals = listCookedMeals(group, recipe.keepsDays);
  const sessionCount = minutes > QUICK_MINUTES ? cookedMeals.length : 0;
  const overrunsWeeknight =
    minutes > request.preferences.weeknightMinutes && cookedMeals.some((meal) => isWeeknight(request, meal));
  const cookingPenalty = group.some(isMainMeal)
    ? (cookedMeals.length - 1) * REPEATED_COOKING_PENALTY
    : sessionCount * LONG_BREAKFAST_OR_SNACK_PENALTY;

  const isAdjacentDinner =
    group.some(({ slot }) => slot === 'dinner') && (request.adjacentDinnerIds?.has(recipe.id) ?? false);
  const rating = request.ratings?.get(recipe.id);
  const unratedPenalty =
    (isAdjacentDinner ? ADJACENT_DINNER_PENALTY : 0) +
    (request.recentRecipeIds?.has(recipe.id) ? RECENT_RECIPE_PENALTY : 0) +
    (recipe.ingredients.some(({ name }) => SUBSTITUTE_PATTERN.test(name)) ? SUBSTITUTE_PENALTY : 0);

  const penalty =
    cookingPenalty +
    (overrunsWeeknight ? WEEKNIGHT_OVERRUN_PENALTY : 0) +
    (rating ? RATING_PENALTIES[rating] : unratedPenalty);
  return { sessionCount, isAdjacentDinner, penalty };
}

function createDish<Recipe extends CookableRecipe>(
  request: MealPlanRequest,
  recipe: Recipe,
  group: MealGroup,
): Dish<Recipe> {
  return {
    ...assessRecipe(request, recipe, group),
    recipe,
    optionsByDay: request.dailyTargets.map(({ kcal }, dayIndex) => {
      const slot = group.find((meal) => meal.dayIndex === dayIndex)?.slot;
      return slot && listSlotPortions(recipe, slot, kcal).map((portion) => ({ ...portion, slot }));
    }),
    ingredientNames: recipe.ingredients.map(({ name }) => normalizeIngredientName(name)),
  };
}

/** The penalty of `recipe`, plus how far its split of macros is from that of the first day's target. */
function calculateShortlistCost(request: MealPlanRequest, recipe: CookableRecipe, group: MealGroup): number {
  const [target] = request.dailyTargets;
  const totals = calculateTotals([recipe]);
  const macroCost = target ? calculateTargetCost(scaleTotals(totals, target.kcal / totals.kcal), target) : 0;
  return assessRecipe(request, recipe, group).penalty + MACRO_FIT_WEIGHT * macroCost;
}

/** Splits each group that no recipe can serve by slot, so that a library without dinners still fills the lunches. */
export function splitUnservedGroups(
  recipes: readonly CookableRecipe[],
  groups: readonly MealGroup[],
): MealGroup[] {
  return groups
    .flatMap((group) =>
      recipes.some((recipe) => canServeGroup(recipe, group))
        ? [group]
        : MEAL_SLOTS.map((slot) => group.filter((meal) => meal.slot === slot)),
    )
    .filter((group) => group.length > 0);
}

/** The best dishes from `recipes` for `group`. */
export function shortlistDishes<Recipe extends CookableRecipe>(
  request: MealPlanRequest,
  recipes: readonly Recipe[],
  group: MealGroup,
): Dish<Recipe>[] {
  return recipes
    .filter((recipe) => canServeGroup(recipe, group))
    .map((recipe) => ({ recipe, cost: calculateShortlistCost(request, recipe, group) }))
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_DISHES_PER_GROUP)
    .map(({ recipe }) => createDish(request, recipe, group));
}
