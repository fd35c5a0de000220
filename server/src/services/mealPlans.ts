import { and, asc, between, eq, inArray, not, or } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery, isInMemberRange } from '../db/queries.js';
import { foodLogs, mealPlanEntries, recipes } from '../db/schema/nutrition.js';
import { type DateRange, toLocalDate } from '../domain/dates.js';
import { scaleMacros } from '../domain/portions.js';
import type { Member } from './members.js';

const plannedMealsQuery = definePreparedQuery('plannedMeals', (db) =>
  db
    .select({
      entry: mealPlanEntries,
      recipe: {
        title: recipes.title,
        proteinG: recipes.proteinG,
        carbsG: recipes.carbsG,
        fatG: recipes.fatG,
      },
    })
    .from(mealPlanEntries)
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .where(isInMemberRange(mealPlanEntries))
    .orderBy(asc(mealPlanEntries.date), asc(mealPlanEntries.slot)),
);

/** The published meals in `range`, with macros for the whole portion. */
export async function listPlannedMeals({ db }: Context, memberId: string, range: DateRange) {
  const rows = await plannedMealsQuery(db).execute({ memberId, ...range });
  return rows.map(({ entry, recipe }) => ({
    ...entry,
    title: recipe.title,
    ...scaleMacros(recipe, entry.servings),
  }));
}

/** The recipes of her published and eaten meals in `range`, up to the day of a lapse. */
export function listPlannedRecipes({ db }: Context, member: Member, range: DateRange) {
  const lapseDate =
    member.entitlement?.state === 'expired' && toLocalDate(member.entitlement.accessEndsAt, member.timezone);
  const to = lapseDate && lapseDate < range.to ? lapseDate : range.to;
  const plannedIds = db
    .select({ id: mealPlanEntries.recipeId })
    .from(mealPlanEntries)
    .where(and(eq(mealPlanEntries.memberId, member.id), between(mealPlanEntries.date, range.from, to)));
  const eatenIds = db
    .select({ id: foodLogs.recipeId })
    .from(foodLogs)
    .where(
      and(eq(foodLogs.memberId, member.id), between(foodLogs.date, range.from, to), not(foodLogs.isDeleted)),
    );
  return db
    .select()
    .from(recipes)
    .where(or(inArray(recipes.id, plannedIds), inArray(recipes.id, eatenIds)));
}
