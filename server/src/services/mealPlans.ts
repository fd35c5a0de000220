import { asc, eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery, isInMemberRange } from '../db/queries.js';
import { mealPlanEntries, recipes } from '../db/schema/nutrition.js';
import type { DateRange } from '../domain/dates.js';

const plannedMealsQuery = definePreparedQuery('plannedMeals', (db) =>
  db
    .select({ entry: mealPlanEntries, recipe: recipes })
    .from(mealPlanEntries)
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .where(isInMemberRange(mealPlanEntries))
    .orderBy(asc(mealPlanEntries.date), asc(mealPlanEntries.slot)),
);

export async function listPlannedMeals({ db }: Context, memberId: string, range: DateRange) {
  const rows = await plannedMealsQuery(db).execute({ memberId, ...range });
  return rows.map(({ entry, recipe }) => ({
    ...entry,
    title: recipe.title,
    proteinG: recipe.proteinG * entry.servings,
    carbsG: recipe.carbsG * entry.servings,
    fatG: recipe.fatG * entry.servings,
  }));
}
