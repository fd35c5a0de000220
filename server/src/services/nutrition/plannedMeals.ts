import { and, asc, eq, gte, max, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { getFiberTable } from '../../db/nutritionData.js';
import { definePreparedQuery, getFirstRow, isInMemberRange } from '../../db/queries.js';
import { intakes } from '../../db/schema/members.js';
import { mealPlanEntries, recipeRevisions, recipes } from '../../db/schema/nutrition.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { forbidsDeficit } from '../../domain/lifeStage.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { createPortion, scaleMacros } from '../../domain/nutrition/portions.js';
import { calculateRecipeFiber } from '../../domain/nutrition/recipeFiber.js';
import type { Database } from '../../db/database.js';
import { mealAdjustments, recipeRatings } from '../../db/schema/cooking.js';
import type { BatchMeal } from '../../domain/nutrition/batches.js';
import { calculateMinServings } from '../../domain/nutrition/portionScaling.js';

const groupEntries = alias(mealPlanEntries, 'group_entries');
const groupAdjustments = alias(mealAdjustments, 'group_adjustments');

function isAdjustmentOf(
  adjustment: typeof mealAdjustments | typeof groupAdjustments,
  entry: typeof mealPlanEntries | typeof groupEntries,
) {
  return and(
    eq(adjustment.memberId, entry.memberId),
    eq(adjustment.date, entry.date),
    eq(adjustment.slot, entry.slot),
  );
}

/** The meals with the batch group and revision of the outer query's entry; null when it has no group. */
function selectBatchCandidates(db: Database) {
  return db
    .select({
      meals: sql<BatchMeal[] | null>`json_agg(json_build_object(
        'date', ${groupEntries.date},
        'slot', ${groupEntries.slot},
        'servings', ${groupEntries.servings},
        'dinerCount', ${groupEntries.dinerCount},
        'status', coalesce(${groupAdjustments.status}, 'planned')
      ) order by ${groupEntries.date}, ${groupEntries.slot})`.as('meals'),
    })
    .from(groupEntries)
    .leftJoin(groupAdjustments, isAdjustmentOf(groupAdjustments, groupEntries))
    .where(
      and(
        eq(groupEntries.batchGroupId, mealPlanEntries.batchGroupId),
        eq(groupEntries.recipeRevisionId, mealPlanEntries.recipeRevisionId),
      ),
    )
    .as('batch_candidates');
}

const plannedMealsQuery = definePreparedQuery('plannedMeals', (db) => {
  const batchCandidates = selectBatchCandidates(db);
  return db
    .select({
      entry: mealPlanEntries,
      revision: recipeRevisions,
      currentRecipe: recipes,
      intake: intakes,
      adjustment: mealAdjustments,
      rating: recipeRatings.rating,
      batchCandidates: batchCandidates.meals,
    })
    .from(mealPlanEntries)
    .innerJoin(recipeRevisions, eq(recipeRevisions.id, mealPlanEntries.recipeRevisionId))
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .innerJoin(intakes, eq(intakes.memberId, mealPlanEntries.memberId))
    .leftJoin(mealAdjustments, isAdjustmentOf(mealAdjustments, mealPlanEntries))
    .leftJoin(
      recipeRatings,
      and(
        eq(recipeRatings.memberId, mealPlanEntries.memberId),
        eq(recipeRatings.recipeId, mealPlanEntries.recipeId),
      ),
    )
    .crossJoinLateral(batchCandidates)
    .where(isInMemberRange(mealPlanEntries))
    .orderBy(asc(mealPlanEntries.date), asc(mealPlanEntries.slot));
});

/**
 * The published meals in `range`. Title, ingredients (for one serving) and macros (for the whole portion)
 * come from the meal's recipe revision. `isFlagged` is derived on every read: the current intake rules
 * out that revision or the current recipe. `keepsDays` is the current recipe's, so a lower limit applies at once.
 */
export async function listPlannedMeals({ db }: Context, memberId: string, range: DateRange) {
  const rows = await plannedMealsQuery(db).execute({ memberId, ...range });
  if (rows.length === 0) return [];
  const fiberTable = await getFiberTable();
  return rows.map(({ entry, revision, currentRecipe, intake, adjustment, rating, batchCandidates }) => {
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
      batchCandidates: batchCandidates ?? [meal],
      rating,
      reducedServings: adjustment?.recipeId === entry.recipeId ? adjustment.reducedServings : null,
      minServings: forbidsDeficit(intake.lifeStage)
        ? entry.servings
        : calculateMinServings(entry.slot, createPortion(revision, entry.servings)),
    };
  });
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
