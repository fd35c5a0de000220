import { and, asc, eq, gte, isNull, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { intakes } from '../../db/schema/members.js';
import { foodLogs, mealPlanDrafts, mealPlanEntries, recipes } from '../../db/schema/nutrition.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { refitPortion } from '../../domain/nutrition/mealSwaps.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, type Member } from '../members.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import type { PortionInput } from './mealEntries.js';
import { takeInsertedValues } from '../../db/queries.js';

const publishedRecipes = alias(recipes, 'published_recipes');

/** The editable fields of a slot. `meal` is absent when the slot is empty. */
export function pickPortionFields(meal: PortionInput | null | undefined): Partial<PortionInput> {
  return { recipeId: meal?.recipeId, servings: meal?.servings };
}

export function calculateMealVersion(meal: PortionInput | undefined): string {
  return calculateVersion(pickPortionFields(meal));
}

function selectDraftRows(context: Context, member: Member) {
  const isPublishedSlot = and(
    eq(mealPlanEntries.memberId, mealPlanDrafts.memberId),
    eq(mealPlanEntries.date, mealPlanDrafts.date),
    eq(mealPlanEntries.slot, mealPlanDrafts.slot),
  );
  const isEatenSnapshot = and(
    eq(foodLogs.memberId, mealPlanDrafts.memberId),
    eq(foodLogs.date, mealPlanDrafts.date),
    eq(foodLogs.plannedSlot, mealPlanDrafts.slot),
    not(foodLogs.isDeleted),
  );
  return context.db
    .select({
      draft: mealPlanDrafts,
      draftedRecipe: recipes,
      publishedRecipe: publishedRecipes,
      intake: intakes,
    })
    .from(mealPlanDrafts)
    .innerJoin(intakes, eq(intakes.memberId, mealPlanDrafts.memberId))
    .leftJoin(recipes, eq(recipes.id, mealPlanDrafts.recipeId))
    .leftJoin(mealPlanEntries, isPublishedSlot)
    .leftJoin(publishedRecipes, eq(publishedRecipes.id, mealPlanEntries.recipeId))
    .leftJoin(foodLogs, isEatenSnapshot)
    .where(
      and(
        eq(mealPlanDrafts.memberId, member.id),
        gte(mealPlanDrafts.date, getMemberToday(context, member)),
        isNull(foodLogs.id),
      ),
    )
    .orderBy(asc(mealPlanDrafts.date), asc(mealPlanDrafts.slot));
}

type DraftRow = Awaited<ReturnType<typeof selectDraftRows>>[number];

/** A row that only changes the portion applies its calories to a recipe that was swapped in since. */
function resolveDraftRow({ draft, draftedRecipe, publishedRecipe, intake }: DraftRow) {
  const { date, slot, servings, plannedKcal, baseRecipeId, batchGroupId } = draft;
  const swappedRecipe = baseRecipeId && publishedRecipe?.id !== baseRecipeId ? publishedRecipe : null;
  const recipe = swappedRecipe && draft.recipeId === baseRecipeId ? swappedRecipe : draftedRecipe;
  const replacedSwapTitle = swappedRecipe && swappedRecipe.id !== recipe?.id ? swappedRecipe.title : null;
  // A row that follows the swap is based on the swapped recipe from now on.
  const change = {
    date,
    slot,
    replacedSwapTitle,
    baseRecipeId: recipe && recipe === swappedRecipe ? recipe.id : baseRecipeId,
  };
  if (!recipe || servings === null || plannedKcal === null) return { ...change, meal: null };

  const portion = { ...refitPortion(recipe, { servings, plannedKcal }), recipeId: recipe.id };
  const meal = {
    ...portion,
    date,
    slot,
    batchGroupId,
    title: recipe.title,
    pictureId: recipe.pictureId,
    version: calculateMealVersion(portion),
    isFlagged: !isRecipeAllowed(recipe, intake),
    isArchived: recipe.isArchived && recipe.id !== publishedRecipe?.id,
    isEaten: false,
  };
  return { ...change, meal };
}

export type DraftChange = ReturnType<typeof resolveDraftRow>;

/** The changes that publishing would apply, in date order. Excludes rows for past days and eaten meals. */
export async function listDraftChanges(context: Context, member: Member): Promise<DraftChange[]> {
  return (await selectDraftRows(context, member)).map(resolveDraftRow);
}

export async function upsertDraftRows(
  { db }: Context,
  memberId: string,
  rows: Omit<typeof mealPlanDrafts.$inferInsert, 'memberId'>[],
): Promise<void> {
  await db
    .insert(mealPlanDrafts)
    .values(rows.map((row) => ({ ...row, memberId })))
    .onConflictDoUpdate({
      target: [mealPlanDrafts.memberId, mealPlanDrafts.date, mealPlanDrafts.slot],
      set: takeInsertedValues(['recipeId', 'servings', 'plannedKcal', 'baseRecipeId', 'batchGroupId']),
    });
}

function pickDraftFields(changes: DraftChange[]) {
  return changes.map(({ meal, baseRecipeId, ...change }) => ({ ...change, ...pickPortionFields(meal) }));
}

/** Null when `changes` is empty. */
export function presentDraft(changes: DraftChange[]) {
  const [from, to] = [changes.at(0)?.date, changes.at(-1)?.date];
  return from && to ? { from, to, changes, version: calculateVersion(pickDraftFields(changes)) } : null;
}

/** Undefined without a draft. */
export async function findDraftVersion(context: Context, member: Member): Promise<string | undefined> {
  return presentDraft(await listDraftChanges(context, member))?.version;
}

/** Runs `operation` under the member's lock, unless the draft has changes that `version` does not cover. */
export function editDraft<Result>(
  context: Context,
  member: Member,
  version: string | undefined,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await lockMembers(transaction, [member.id]);
    const changes = await listDraftChanges(transaction, member);
    assertNoEditConflict({ version, stored: pickDraftFields(changes), submitted: [] });
    return operation(transaction);
  });
}
