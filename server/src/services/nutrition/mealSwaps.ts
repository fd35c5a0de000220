import { and, eq } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { foodLogs, mealPlanEntries, recipes } from '../../db/schema/nutrition.js';
import { isRecipeAllowed } from '../../domain/exclusions.js';
import { calculateSwapRange, findSwapOptions } from '../../domain/mealSwaps.js';
import { createPortion, scaleMacros } from '../../domain/portions.js';
import { Problem } from '../../problems/index.js';
import type { Member } from '../members.js';
import { getIntake } from '../onboarding/intakes.js';
import {
  assertNotPast,
  isEatenSnapshotOfEntry,
  lockRestrictions,
  type MealKey,
  type PortionInput,
  upsertMealEntries,
} from './mealEntries.js';
import { listPlannedMeals } from './plannedMeals.js';
import { getRecipe, listActiveRecipes, toMealOption } from './recipeLibrary.js';

async function getSwappableEntry(context: Context, member: Member, { date, slot }: MealKey) {
  assertNotPast(context, member, date);
  const [row] = await context.db
    .select({ entry: mealPlanEntries, recipe: recipes, snapshotId: foodLogs.id })
    .from(mealPlanEntries)
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .leftJoin(foodLogs, isEatenSnapshotOfEntry)
    .where(
      and(
        eq(mealPlanEntries.memberId, member.id),
        eq(mealPlanEntries.date, date),
        eq(mealPlanEntries.slot, slot),
      ),
    );
  if (!row) throw new Problem('not_found', `no ${slot} is planned on ${date}`);
  if (row.snapshotId) throw new Problem('meal_already_eaten', `${slot} on ${date} is marked as eaten`);
  return row;
}

export async function listSwapOptions(context: Context, member: Member, key: MealKey) {
  const [{ entry, recipe }, library, intake] = await Promise.all([
    getSwappableEntry(context, member, key),
    listActiveRecipes(context),
    getIntake(context, member.id),
  ]);
  const options = findSwapOptions({ ...entry, ...scaleMacros(recipe, entry.servings) }, library, intake);
  return { ...calculateSwapRange(entry.plannedKcal), options: options.map(toMealOption) };
}

export function swapMeal(context: Context, member: Member, key: MealKey, portion: PortionInput) {
  return runInTransaction(context, async (transaction) => {
    const restrictions = await lockRestrictions(transaction, member.id);
    const { entry } = await getSwappableEntry(transaction, member, key);
    const recipe = await getRecipe(transaction, portion.recipeId);
    if (recipe.isArchived || !recipe.slots.includes(key.slot) || !isRecipeAllowed(recipe, restrictions)) {
      throw new Problem(
        'meal_swap_invalid',
        `recipe ${recipe.id} is archived, excluded or not for slot ${key.slot}`,
      );
    }
    const { kcal } = createPortion(recipe, portion.servings);
    const { minKcal, maxKcal } = calculateSwapRange(entry.plannedKcal);
    if (kcal < minKcal || kcal > maxKcal) {
      throw new Problem('meal_swap_invalid', `kcal ${kcal} is outside ${minKcal}..${maxKcal}`);
    }

    await upsertMealEntries(transaction, [{ ...entry, ...portion, isFlagged: false }]);
    const meals = await listPlannedMeals(transaction, member.id, { from: key.date, to: key.date });
    return getFirstRow(meals.filter(({ slot }) => slot === key.slot));
  });
}
