import { and, asc, eq, gte, max, min } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow, isInMemberRange } from '../../db/queries.js';
import { intakes } from '../../db/schema/members.js';
import { mealPlanEntries, recipeRevisions, recipes } from '../../db/schema/nutrition.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { scaleMacros } from '../../domain/nutrition/portions.js';

const plannedMealsQuery = definePreparedQuery('plannedMeals', (db) =>
  db
    .select({ entry: mealPlanEntries, revision: recipeRevisions, currentRecipe: recipes, intake: intakes })
    .from(mealPlanEntries)
    .innerJoin(recipeRevisions, eq(recipeRevisions.id, mealPlanEntries.recipeRevisionId))
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .innerJoin(intakes, eq(intakes.memberId, mealPlanEntries.memberId))
    .where(isInMemberRange(mealPlanEntries))
    .orderBy(asc(mealPlanEntries.date), asc(mealPlanEntries.slot)),
);

/**
 * The published meals in `range`. Title, ingredients (for one serving) and macros (for the whole portion)
 * come from the meal's recipe revision. `isFlagged` is derived on every read: the current intake rules
 * out that revision or the current recipe.
 */
export async function listPlannedMeals({ db }: Context, memberId: string, range: DateRange) {
  const rows = await plannedMealsQuery(db).execute({ memberId, ...range });
  return rows.map(({ entry, revision, currentRecipe, intake }) => ({
    ...entry,
    ...scaleMacros(revision, entry.servings),
    title: revision.title,
    pictureId: currentRecipe.pictureId,
    ingredients: revision.ingredients,
    currentRecipe,
    isFlagged: !isRecipeAllowed(revision, intake) || !isRecipeAllowed(currentRecipe, intake),
  }));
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
