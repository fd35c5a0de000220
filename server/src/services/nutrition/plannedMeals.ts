import { and, asc, eq, gte, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { foodLogs, mealPlanEntries, recipes } from '../../db/schema/nutrition.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { scaleMacros } from '../../domain/portions.js';
import { Problem } from '../../problems/index.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';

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

/** Matches the recipes of her published and eaten meals from `from` on, up to the day of a lapse. */
function isRecipeOfMember({ db }: Context, member: Member, from?: LocalDate) {
  const lapseDate = findLapseDate(member);
  const selectRecipeIds = (table: typeof mealPlanEntries | typeof foodLogs) =>
    db
      .select({ recipeId: table.recipeId })
      .from(table)
      .where(
        and(
          eq(table.memberId, member.id),
          from ? gte(table.date, from) : undefined,
          lapseDate ? lte(table.date, lapseDate) : undefined,
        ),
      );
  return or(
    inArray(recipes.id, selectRecipeIds(mealPlanEntries)),
    inArray(recipes.id, selectRecipeIds(foodLogs)),
  );
}

/** The recipes of her meals from today on, which the app caches for offline use. */
export function listUpcomingRecipes(context: Context, member: Member) {
  const today = getMemberToday(context, member);
  return context.db
    .select()
    .from(recipes)
    .where(isRecipeOfMember(context, member, today));
}

export async function getPlannedRecipe(context: Context, member: Member, recipeId: string) {
  const [recipe] = await context.db
    .select()
    .from(recipes)
    .where(and(eq(recipes.id, recipeId), isRecipeOfMember(context, member)));
  if (!recipe)
    throw new Problem('not_found', `recipe ${recipeId} is not among the meals of member ${member.id}`);
  return recipe;
}
