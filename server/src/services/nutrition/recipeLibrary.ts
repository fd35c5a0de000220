import { and, arrayContains, asc, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { readStarterRecipes } from '../../db/nutritionData.js';
import { recipes } from '../../db/schema/nutrition.js';
import type { MealSlot } from '../../domain/enums.js';
import type { Portion } from '../../domain/nutrition/portions.js';
import { listPregnancyRisks } from '../../domain/nutrition/pregnancyFoods.js';
import { Problem } from '../../problems/index.js';
import { calculateVersion } from '../versions.js';
import { enqueueAllRecipePictures } from './recipePictures.js';

export type Recipe = typeof recipes.$inferSelect;

interface RecipeFilter {
  search?: string;
  slot?: MealSlot;
  isArchived: boolean;
  /** The title of the last recipe of the previous page. */
  cursor?: string;
  limit: number;
}

export function pickEditableFields({ id, isArchived, starterTitle, pictureId, ...editableFields }: Recipe) {
  return editableFields;
}

export function presentRecipe(recipe: Recipe) {
  return {
    ...recipe,
    pregnancyRisks: listPregnancyRisks(recipe),
    version: calculateVersion(pickEditableFields(recipe)),
  };
}

export async function getRecipe({ db }: Context, recipeId: string): Promise<Recipe> {
  const [recipe] = await db.select().from(recipes).where(eq(recipes.id, recipeId));
  if (!recipe) throw new Problem('not_found', `recipe ${recipeId} does not exist`);
  return recipe;
}

/** The recipes that a draft or swap may use, limited to those for `slot` when given. */
export function listActiveRecipes({ db }: Context, slot?: MealSlot): Promise<Recipe[]> {
  return db
    .select()
    .from(recipes)
    .where(and(not(recipes.isArchived), slot && arrayContains(recipes.slots, [slot])));
}

/** A page in title order. `search` matches the title or an ingredient's name. */
export async function listRecipes({ db }: Context, filter: RecipeFilter) {
  const lowercaseTitle = sql`lower(${recipes.title})`;
  const searchedText = sql`lower(${recipes.title} || jsonb_path_query_array(${recipes.ingredients}, '$[*].name')::text)`;
  const rows = await db
    .select()
    .from(recipes)
    .where(
      and(
        eq(recipes.isArchived, filter.isArchived),
        filter.slot && arrayContains(recipes.slots, [filter.slot]),
        filter.search ? sql`strpos(${searchedText}, lower(${filter.search})) > 0` : undefined,
        filter.cursor ? sql`${lowercaseTitle} > lower(${filter.cursor})` : undefined,
      ),
    )
    .orderBy(asc(lowercaseTitle))
    .limit(filter.limit + 1);
  const items = rows.slice(0, filter.limit).map(presentRecipe);
  return { items, nextCursor: rows.length > filter.limit ? (items.at(-1)?.title ?? null) : null };
}

async function listMissingStarterRecipes({ db }: Pick<Context, 'db'>) {
  const rows = await db.select({ title: recipes.title, starterTitle: recipes.starterTitle }).from(recipes);
  const takenTitles = new Set(
    rows.flatMap((row) => [row.title.toLowerCase(), row.starterTitle?.toLowerCase()]),
  );
  return (await readStarterRecipes()).filter(({ title }) => !takenTitles.has(title.toLowerCase()));
}

/** The number of recipes that `loadStarterRecipes` would add. */
export async function countMissingStarterRecipes(context: Context): Promise<{ missingCount: number }> {
  return { missingCount: (await listMissingStarterRecipes(context)).length };
}

/** Adds the starter recipes that are missing. Edited, renamed and archived ones stay as they are. */
export async function loadStarterRecipes({ db }: Pick<Context, 'db'>): Promise<{ addedCount: number }> {
  const missingRecipes = await listMissingStarterRecipes({ db });
  if (missingRecipes.length === 0) return { addedCount: 0 };
  const addedRows = await db
    .insert(recipes)
    .values(missingRecipes.map((recipe) => ({ ...recipe, starterTitle: recipe.title })))
    .onConflictDoNothing()
    .returning({ id: recipes.id });
  if (addedRows.length > 0) await enqueueAllRecipePictures({ db });
  return { addedCount: addedRows.length };
}

export function toMealOption({ recipe, ...portion }: Portion<Recipe>) {
  return {
    ...portion,
    recipeId: recipe.id,
    title: recipe.title,
    pictureId: recipe.pictureId,
    prepMinutes: recipe.prepMinutes,
    ingredientNames: recipe.ingredients.map(({ name }) => name),
  };
}
