import { and, eq, getTableColumns, gte, max, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { getFiberTable } from '../../db/nutritionData.js';
import {
  defineJsonQuery,
  type JsonResult,
  selectJsonObject,
  selectJsonRow,
  selectJsonRows,
} from '../../db/jsonRows.js';
import { getFirstRow, isInMemberRange } from '../../db/queries.js';
import { intakes } from '../../db/schema/members.js';
import { mealPlanEntries, recipeRevisions, recipes } from '../../db/schema/nutrition.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { forbidsDeficit } from '../../domain/lifeStage.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { createPortion, scaleMacros } from '../../domain/nutrition/portions.js';
import { calculateRecipeFiber } from '../../domain/nutrition/recipeFiber.js';
import type { RecipeIngredient } from '../../domain/nutrition/recipeIngredients.js';
import { mealAdjustments, recipeRatings } from '../../db/schema/cooking.js';
import type { MealStatus } from '../../domain/nutrition/batches.js';
import type { RecipeRating } from '../../domain/nutrition/cookingPreferences.js';
import { calculateMinServings } from '../../domain/nutrition/portionScaling.js';

const groupEntries = alias(mealPlanEntries, 'group_entries');

function isAdjustmentOf(entry: typeof mealPlanEntries | typeof groupEntries) {
  return and(
    eq(mealAdjustments.memberId, entry.memberId),
    eq(mealAdjustments.date, entry.date),
    eq(mealAdjustments.slot, entry.slot),
  );
}

/** The meals with the batch group and revision of the enclosing query's entry; empty when it has no group. */
const batchCandidatesField = selectJsonRows({
  select: {
    date: groupEntries.date,
    slot: groupEntries.slot,
    servings: groupEntries.servings,
    dinerCount: groupEntries.dinerCount,
    status: sql<MealStatus>`coalesce((select ${mealAdjustments.status} from ${mealAdjustments}
      where ${isAdjustmentOf(groupEntries)}), 'planned')`,
  },
  from: sql`${mealPlanEntries} as ${groupEntries}`,
  where: and(
    eq(groupEntries.batchGroupId, mealPlanEntries.batchGroupId),
    eq(groupEntries.recipeRevisionId, mealPlanEntries.recipeRevisionId),
  ),
  orderBy: [groupEntries.date, groupEntries.slot],
});

const { exclusions, dislikedIngredients, lifeStage } = intakes;
const { status, reducedServings, recipeId } = mealAdjustments;

export const plannedMealsField = selectJsonRows({
  select: {
    entry: selectJsonObject(getTableColumns(mealPlanEntries)),
    revision: selectJsonObject(getTableColumns(recipeRevisions)),
    // `ingredients` and `steps` are most of a meal's bytes, so they are null where they equal the revision's.
    recipe: selectJsonObject({
      ...getTableColumns(recipes),
      ingredients: sql<
        RecipeIngredient[] | null
      >`nullif(${recipes.ingredients}, ${recipeRevisions.ingredients})`,
      steps: sql<string[] | null>`nullif(${recipes.steps}, ${recipeRevisions.steps})`,
    }),
    intake: selectJsonObject({ exclusions, dislikedIngredients, lifeStage }),
    adjustment: selectJsonRow({
      select: { status, reducedServings, recipeId },
      from: mealAdjustments,
      where: isAdjustmentOf(mealPlanEntries),
    }),
    rating: sql<RecipeRating | null>`(select ${recipeRatings.rating} from ${recipeRatings}
      where ${recipeRatings.memberId} = ${mealPlanEntries.memberId} and ${recipeRatings.recipeId} = ${recipes.id})`,
    batchCandidates: batchCandidatesField,
  },
  from: sql`${mealPlanEntries}
    join ${recipeRevisions} on ${recipeRevisions.id} = ${mealPlanEntries.recipeRevisionId}
    join ${recipes} on ${recipes.id} = ${mealPlanEntries.recipeId}
    join ${intakes} on ${intakes.memberId} = ${mealPlanEntries.memberId}`,
  where: isInMemberRange(mealPlanEntries),
  orderBy: [mealPlanEntries.date, mealPlanEntries.slot],
});

const queryPlannedMeals = defineJsonQuery('plannedMeals', plannedMealsField);

/**
 * Title, ingredients (for one serving) and macros (for the whole portion) come from the meal's recipe
 * revision. `isFlagged` is derived on every read: the current intake rules out that revision or the current
 * recipe. `keepsDays` is the current recipe's, so a lower limit applies at once.
 */
export async function toPlannedMeals(rows: JsonResult<typeof plannedMealsField>) {
  if (rows.length === 0) return [];
  const fiberTable = await getFiberTable();
  return rows.map(({ entry, revision, recipe, intake, adjustment, rating, batchCandidates }) => {
    const currentRecipe = {
      ...recipe,
      ingredients: recipe.ingredients ?? revision.ingredients,
      steps: recipe.steps ?? revision.steps,
    };
    const meal = { ...entry, status: adjustment?.status ?? 'planned' };
    return {
      ...meal,
      ...scaleMacros(revision, entry.servings),
      fiberG: calculateRecipeFiber(revision.ingredients, entry.servings, fiberTable),
      title: revision.title,
      pictureId: currentRecipe.pictureId,
      prepMinutes: revision.prepMinutes,
      ingredients: revision.ingredients,
      currentRecipe,
      isFlagged: !isRecipeAllowed(revision, intake) || !isRecipeAllowed(currentRecipe, intake),
      keepsDays: currentRecipe.keepsDays,
      batchCandidates: batchCandidates.length > 0 ? batchCandidates : [meal],
      rating,
      reducedServings: adjustment?.recipeId === entry.recipeId ? adjustment.reducedServings : null,
      minServings: forbidsDeficit(intake.lifeStage)
        ? entry.servings
        : calculateMinServings(entry.slot, createPortion(revision, entry.servings)),
    };
  });
}

/** The published meals in `range`. */
export async function listPlannedMeals({ db }: Context, memberId: string, range: DateRange) {
  return toPlannedMeals(await queryPlannedMeals(db, { memberId, ...range }));
}

export type PlannedMeal = Awaited<ReturnType<typeof listPlannedMeals>>[number];

/** The first and last date with a published meal, on or after `earliestDate`. */
export async function findPlannedRange(
  { db }: Context,
  memberId: string,
  earliestDate: LocalDate,
): Promise<DateRange | null> {
  const { from, to } = getFirstRow(
    await db
      .select({ from: min(mealPlanEntries.date), to: max(mealPlanEntries.date) })
      .from(mealPlanEntries)
      .where(and(eq(mealPlanEntries.memberId, memberId), gte(mealPlanEntries.date, earliestDate))),
  );
  return from && to ? { from, to } : null;
}
