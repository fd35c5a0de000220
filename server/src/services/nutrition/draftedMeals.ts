import type { Context } from '../../context.js';
import { addLocalDays, type DateRange } from '../../domain/dates.js';
import { isSameSlot, linkBatchCandidates, listCookingSessions } from '../../domain/nutrition/batches.js';
import { type CookingPreferences, countDiners } from '../../domain/nutrition/cookingPreferences.js';
import { createGroceryKey } from '../../domain/nutrition/groceries.js';
import { getMemberToday, type Member } from '../members.js';
import { findGroceryList } from './groceries.js';
import type { DraftChange } from './mealDraftChanges.js';
import { listPlannedMeals, type PlannedMeal } from './plannedMeals.js';

/** The days on either side of a range in which its batches can start or end. */
const BATCH_MARGIN_DAYS = 7;

export function addBatchMargin({ from, to }: DateRange): DateRange {
  return { from: addLocalDays(from, -BATCH_MARGIN_DAYS), to: addLocalDays(to, BATCH_MARGIN_DAYS) };
}

/** `publishedMeals` as they would be after `changes` are published, with the resulting batches. */
export function previewDraft(
  publishedMeals: PlannedMeal[],
  changes: DraftChange[],
  preferences: CookingPreferences,
) {
  const keptMeals = publishedMeals
    .filter((meal) => !changes.some((change) => isSameSlot(change, meal)))
    .map((meal) => ({ ...meal, isArchived: false }));
  const draftedMeals = changes
    .flatMap(({ meal }) => meal ?? [])
    .map((meal) => ({
      ...meal,
      ingredients: meal.recipe.ingredients,
      prepMinutes: meal.recipe.prepMinutes,
      keepsDays: meal.recipe.keepsDays,
      dinerCount: countDiners(meal.slot, preferences),
      status: publishedMeals.find((other) => isSameSlot(other, meal))?.status ?? 'planned',
    }));
  return linkBatchCandidates([...keptMeals, ...draftedMeals]);
}

type PreviewedMeals = ReturnType<typeof previewDraft>;

export function collectGroceryKeys(meals: PreviewedMeals, { from, to }: DateRange): Set<string> {
  const allowedMeals = meals.filter(({ date, isFlagged }) => date >= from && date <= to && !isFlagged);
  return new Set(
    listCookingSessions(allowedMeals).flatMap(({ ingredients }) => ingredients.map(createGroceryKey)),
  );
}

/** What publishing `changes` would do to the member's grocery list; null when it replaces no listed meal. */
export async function findGroceryImpact(
  context: Context,
  member: Member,
  changes: DraftChange[],
  preferences: CookingPreferences,
) {
  const range = changes.length > 0 ? (await findGroceryList(context, member.id))?.range : undefined;
  if (!range || range.to < getMemberToday(context, member)) return null;
  const publishedMeals = await listPlannedMeals(context, member.id, addBatchMargin(range));
  const replacedMeals = publishedMeals.filter((meal) => {
    const change = changes.find((other) => isSameSlot(other, meal));
    const isListed =
      meal.date >= range.from && meal.date <= range.to && meal.status === 'planned' && !meal.isFlagged;
    return isListed && change && change.meal?.recipeId !== meal.recipeId;
  });
  if (replacedMeals.length === 0) return null;

  const currentKeys = collectGroceryKeys(previewDraft(publishedMeals, [], preferences), range);
  const nextKeys = collectGroceryKeys(previewDraft(publishedMeals, changes, preferences), range);
  return {
    replacedMealCount: replacedMeals.length,
    addedItemCount: [...nextKeys].filter((key) => !currentKeys.has(key)).length,
    removedItemCount: [...currentKeys].filter((key) => !nextKeys.has(key)).length,
  };
}
