import { and, eq, exists, getTableColumns, gte, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { foodLogs, mealPlanEntries, recipeRevisions, recipes } from '../../db/schema/nutrition.js';
import { Problem } from '../../problems/index.js';
import { findLapseDate, getMemberToday, type Member } from '../members.js';
import { createRecipeRevision, type RecipeRevision } from './recipeRevisions.js';

type PlannedRecipe = RecipeRevision & Pick<typeof recipes.$inferSelect, 'pictureId' | 'yieldServings'>;

/** Matches the rows of `member` in `table`, up to the day of a lapse. */
function isRowVisibleToMember(table: typeof mealPlanEntries | typeof foodLogs, member: Member) {
  const lapseDate = findLapseDate(member);
  return and(eq(table.memberId, member.id), lapseDate ? lte(table.date, lapseDate) : undefined);
}

/** The recipe revisions of the member's meals from today on, which the app caches for offline use. */
export function listUpcomingRecipes(context: Context, member: Member): Promise<PlannedRecipe[]> {
  const { db } = context;
  const revisionIds = db
    .select({ id: mealPlanEntries.recipeRevisionId })
    .from(mealPlanEntries)
    .where(
      and(
        isRowVisibleToMember(mealPlanEntries, member),
        gte(mealPlanEntries.date, getMemberToday(context, member)),
      ),
    );
  return db
    .select({
      ...getTableColumns(recipeRevisions),
      pictureId: recipes.pictureId,
      yieldServings: recipes.yieldServings,
    })
    .from(recipeRevisions)
    .innerJoin(recipes, eq(recipes.id, recipeRevisions.recipeId))
    .where(inArray(recipeRevisions.id, revisionIds));
}

/** The revision `revisionId` of the recipe of a published or eaten meal; by default the current one. */
export async function getPlannedRecipe(
  { db }: Context,
  member: Member,
  recipeId: string,
  revisionId?: string,
): Promise<PlannedRecipe> {
  const isRecipeIn = (table: typeof mealPlanEntries | typeof foodLogs) =>
    exists(
      db
        .select()
        .from(table)
        .where(and(eq(table.recipeId, recipeId), isRowVisibleToMember(table, member))),
    );
  const [recipe] = await db
    .select()
    .from(recipes)
    .where(and(eq(recipes.id, recipeId), or(isRecipeIn(mealPlanEntries), isRecipeIn(foodLogs))));
  if (!recipe)
    throw new Problem('not_found', `recipe ${recipeId} is not among the meals of member ${member.id}`);
  const { pictureId, yieldServings } = recipe;
  if (!revisionId) return { ...createRecipeRevision(recipe), pictureId, yieldServings };

  const [revision] = await db
    .select()
    .from(recipeRevisions)
    .where(and(eq(recipeRevisions.id, revisionId), eq(recipeRevisions.recipeId, recipeId)));
  if (!revision) throw new Problem('not_found', `recipe ${recipeId} has no revision ${revisionId}`);
  return { ...revision, pictureId, yieldServings };
}
