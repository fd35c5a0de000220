import { type Context, runInTransaction } from '../../context.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import {
  calculateSwapRange,
  findSwapOptions,
  fitPortion,
  isInSwapRange,
  refitPortion,
} from '../../domain/nutrition/mealSwaps.js';
import { createPortion } from '../../domain/nutrition/portions.js';
import { Problem } from '../../problems/index.js';
import { getIntake } from '../intakeAnswers.js';
import type { Member } from '../members.js';
import { listFoodLogs } from './foodLogs.js';
import { assertNotPast, lockRestrictions, type PortionInput, saveUpcomingMeals } from './mealEntries.js';
import { enqueueMealRefresh } from './mealRefresh.js';
import { listPlannedMeals, type PlannedMeal } from './plannedMeals.js';
import { getRecipe, listActiveRecipes, type Recipe, toMealOption } from './recipeLibrary.js';
import { countDaysBetween } from '../../domain/dates.js';
import { canKeep, findBatch, isSameSlot, type MealKey } from '../../domain/nutrition/batches.js';
import { listCurrentMeals } from './currentMeals.js';
import { loadRatings } from './recipeRatings.js';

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

interface SwapRequest extends MealKey {
  /** Also swaps the later meals of the meal's batch. */
  includesLeftovers?: boolean;
}

/** The upcoming meals that follow `meal` in its batch. */
async function listLaterLeftovers(
  context: Context,
  member: Member,
  meal: PlannedMeal,
): Promise<PlannedMeal[]> {
  const batch = findBatch(meal);
  const laterKeys = batch.slice(batch.findIndex((other) => isSameSlot(other, meal)) + 1);
  return (await listCurrentMeals(context, member)).filter(
    (other) => other.isUpcoming && laterKeys.some((key) => isSameSlot(key, other)),
  );
}

function fitsEveryLeftover(recipe: Recipe, leftovers: PlannedMeal[]): boolean {
  return leftovers.every(({ plannedKcal }) =>
    isInSwapRange(fitPortion(recipe, plannedKcal).kcal, plannedKcal),
  );
}

/** Omits the recipes rated 'not_again'. With `includesLeftovers`, every option keeps until the last leftover. */
export async function listSwapOptions(context: Context, member: Member, request: SwapRequest) {
  const [meal, library, intake, ratings] = await Promise.all([
    getSwappableMeal(context, member, request),
    listActiveRecipes(context, request.slot),
    getIntake(context, member.id),
    loadRatings(context, member.id),
  ]);
  const leftovers = request.includesLeftovers ? await listLaterLeftovers(context, member, meal) : [];
  const recipes = library.filter(
    (recipe) =>
      ratings.get(recipe.id) !== 'not_again' &&
      leftovers.every(({ date }) => canKeep(recipe.keepsDays, countDaysBetween(meal.date, date))) &&
      fitsEveryLeftover(recipe, leftovers),
  );
  return {
    ...calculateSwapRange(meal.plannedKcal),
    options: findSwapOptions(meal, recipes, intake).map((portion) => ({
      ...toMealOption(portion),
      rating: ratings.get(portion.recipe.id) ?? null,
    })),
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

function createSwappedEntry(meal: PlannedMeal, recipe: Recipe, servings: number) {
  const previousRecipeId = recipe.id === meal.recipeId ? meal.previousRecipeId : meal.recipeId;
  return { ...meal, recipe, servings, previousRecipeId };
}

export function swapMeal(context: Context, member: Member, request: SwapRequest, portion: PortionInput) {
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const meal = await getSwappableMeal(transaction, member, request);
    const recipe = await getRecipe(transaction, portion.recipeId);
    if (!isRecipeAllowed(recipe, restrictions)) {
      throw new Problem('meal_swap_invalid', `recipe ${recipe.id} is excluded for member ${member.id}`);
    }
    const leftovers = request.includesLeftovers ? await listLaterLeftovers(transaction, member, meal) : [];
    const newLeftovers = leftovers.filter(
      (other) => ![other.recipeId, other.previousRecipeId].includes(recipe.id),
    );
    if (!fitsEveryLeftover(recipe, newLeftovers)) {
      throw new Problem(
        'meal_swap_invalid',
        `recipe ${recipe.id} has no portion in the swap range of a leftover`,
      );
    }
    await saveUpcomingMeals(transaction, member, [
      createSwappedEntry(meal, recipe, resolveSwapServings(meal, recipe, portion.servings)),
      ...leftovers.map((other) =>
        createSwappedEntry(other, recipe, fitPortion(recipe, other.plannedKcal).servings),
      ),
    ]);
    await enqueueMealRefresh(transaction, member.id);
    return getPlannedMeal(transaction, member.id, request);
  });
}
