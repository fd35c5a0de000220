import { type Context, runInTransaction } from '../../context.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import {
  calculateSwapRange,
  findSwapOptions,
  isInSwapRange,
  refitPortion,
} from '../../domain/nutrition/mealSwaps.js';
import { createPortion } from '../../domain/nutrition/portions.js';
import { Problem } from '../../problems/index.js';
import { getIntake } from '../intakeAnswers.js';
import type { Member } from '../members.js';
import { listFoodLogs } from './foodLogs.js';
import {
  assertNotPast,
  lockRestrictions,
  type MealKey,
  type PortionInput,
  upsertMealEntries,
} from './mealEntries.js';
import { enqueueMealRefresh } from './mealRefresh.js';
import { listPlannedMeals, type PlannedMeal } from './plannedMeals.js';
import { getRecipe, listActiveRecipes, type Recipe, toMealOption } from './recipeLibrary.js';

async function getPlannedMeal(
  context: Context,
  memberId: string,
  { date, slot }: MealKey,
): Promise<PlannedMeal> {
  const meals = await listPlannedMeals(context, memberId, { from: date, to: date });
  const meal = meals.find((other) => other.slot === slot);
  if (!meal) throw new Problem('not_found', `no ${slot} is planned on ${date}`);
  return meal;
}

async function getSwappableMeal(context: Context, member: Member, key: MealKey): Promise<PlannedMeal> {
  const { date, slot } = key;
  assertNotPast(context, member, date);
  const meal = await getPlannedMeal(context, member.id, key);
  const logs = await listFoodLogs(context, member.id, { from: date, to: date });
  if (logs.some(({ plannedSlot }) => plannedSlot === slot)) {
    throw new Problem('meal_already_eaten', `${slot} on ${date} is marked as eaten`);
  }
  return meal;
}

export async function listSwapOptions(context: Context, member: Member, key: MealKey) {
  const [meal, library, intake] = await Promise.all([
    getSwappableMeal(context, member, key),
    listActiveRecipes(context),
    getIntake(context, member.id),
  ]);
  return {
    ...calculateSwapRange(meal.plannedKcal),
    options: findSwapOptions(meal, library, intake).map(toMealOption),
  };
}

/**
 * A repeated swap or an Undo is always valid: it names the current or previous recipe of `meal`, which is
 * refitted.
 */
function resolveSwapServings(meal: PlannedMeal, recipe: Recipe, servings: number): number {
  const { plannedKcal, slot } = meal;
  if (recipe.id === meal.recipeId || recipe.id === meal.previousRecipeId) {
    return refitPortion(recipe, { servings, plannedKcal }).servings;
  }
  if (recipe.isArchived || !recipe.slots.includes(slot)) {
    throw new Problem('meal_swap_invalid', `recipe ${recipe.id} is archived or not for slot ${slot}`);
  }
  const { kcal } = createPortion(recipe, servings);
  if (!isInSwapRange(kcal, plannedKcal)) {
    throw new Problem(
      'meal_swap_invalid',
      `kcal ${kcal} is outside the swap range of plannedKcal ${plannedKcal}`,
    );
  }
  return servings;
}

export function swapMeal(context: Context, member: Member, key: MealKey, portion: PortionInput) {
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const meal = await getSwappableMeal(transaction, member, key);
    const recipe = await getRecipe(transaction, portion.recipeId);
    if (!isRecipeAllowed(recipe, restrictions)) {
      throw new Problem('meal_swap_invalid', `recipe ${recipe.id} is excluded for member ${member.id}`);
    }
    const servings = resolveSwapServings(meal, recipe, portion.servings);
    const previousRecipeId = recipe.id === meal.recipeId ? meal.previousRecipeId : meal.recipeId;
    await upsertMealEntries(transaction, member.id, [{ ...meal, recipe, servings, previousRecipeId }]);
    await enqueueMealRefresh(transaction, member.id);
    return getPlannedMeal(transaction, member.id, key);
  });
}
