import { and, asc, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow, isNewerWrite, takeInsertedValues } from '../../db/queries.js';
import { recipeRatings } from '../../db/schema/cooking.js';
import { recipes } from '../../db/schema/nutrition.js';
import type { RecipeRating } from '../../domain/nutrition/cookingPreferences.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';
import { getRecipe, listActiveRecipes, type Recipe } from './recipeLibrary.js';

type RatingLog = Omit<typeof recipeRatings.$inferSelect, 'memberId'>;

export async function listRatedRecipes({ db }: Context, memberId: string) {
  const rows = await db
    .select({ recipeId: recipes.id, title: recipes.title, rating: recipeRatings.rating })
    .from(recipeRatings)
    .innerJoin(recipes, eq(recipes.id, recipeRatings.recipeId))
    .where(and(eq(recipeRatings.memberId, memberId), isNotNull(recipeRatings.rating)))
    .orderBy(asc(recipes.title));
  return rows.flatMap(({ rating, ...recipe }) => (rating ? [{ ...recipe, rating }] : []));
}

/** The member's ratings, by recipe id. */
export async function loadRatings(context: Context, memberId: string): Promise<Map<string, RecipeRating>> {
  return new Map(
    (await listRatedRecipes(context, memberId)).map(({ recipeId, rating }) => [recipeId, rating]),
  );
}

/** The active recipes, without those that the member rated 'not_again'. */
export async function listAcceptedRecipes(context: Context, memberId: string): Promise<Recipe[]> {
  const ratings = await loadRatings(context, memberId);
  return (await listActiveRecipes(context)).filter(({ id }) => ratings.get(id) !== 'not_again');
}

/** Returns the stored rating, which is the existing one when that is newer than `log`. */
export async function saveRecipeRating(context: Context, member: Member, log: RatingLog): Promise<RatingLog> {
  const { db } = context;
  const row = await acceptLog(context, member, log);
  await getRecipe(context, log.recipeId);
  const [savedRow] = await db
    .insert(recipeRatings)
    .values(row)
    .onConflictDoUpdate({
      target: [recipeRatings.memberId, recipeRatings.recipeId],
      set: takeInsertedValues(['rating', 'updatedAt']),
      setWhere: isNewerWrite(recipeRatings),
    })
    .returning();
  const isSameRating = and(eq(recipeRatings.memberId, member.id), eq(recipeRatings.recipeId, log.recipeId));
  return savedRow ?? getFirstRow(await db.select().from(recipeRatings).where(isSameRating));
}
