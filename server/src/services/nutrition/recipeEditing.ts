import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { isUniqueViolation } from '../../db/errors.js';
import { getIngredientTable } from '../../db/nutritionData.js';
import { getFirstRow } from '../../db/queries.js';
import { foods } from '../../db/schema/foods.js';
import { recipes } from '../../db/schema/nutrition.js';
import { type ExclusionTag, MEAL_SLOTS } from '../../domain/enums.js';
import { expandExclusionTags, suggestExclusionTags } from '../../domain/nutrition/exclusionTags.js';
import { calculateKcal, type Macros } from '../../domain/nutrition/macros.js';
import {
  calculateRecipeMacros,
  MAX_SERVING_MACRO_GRAMS,
  normalizeIngredientName,
} from '../../domain/nutrition/recipeIngredients.js';
import { Problem } from '../../problems/index.js';
import type { recipeInputSchema } from '../../schemas/nutrition/recipes.js';
import { enqueueJob } from '../jobQueue.js';
import { deleteMedia } from '../media/deletion.js';
import { attachMedia } from '../media/files.js';
import { assertNoEditConflict } from '../versions.js';
import { refreshRecipeMealsJob } from './mealRefresh.js';
import { getRecipe, pickEditableFields, type Recipe } from './recipeLibrary.js';
import { renderRecipePicturesJob } from './recipePictures.js';

type RecipeInput = z.output<typeof recipeInputSchema>;

function assertPlausibleMacros(macros: Macros): void {
  const largestGrams = Math.max(macros.proteinG, macros.carbsG, macros.fatG);
  if (calculateKcal(macros) < 1 || largestGrams > MAX_SERVING_MACRO_GRAMS) {
    throw new Problem(
      'invalid_request',
      `a serving needs at least 1 kcal and at most ${MAX_SERVING_MACRO_GRAMS} g of each macro`,
    );
  }
}

export async function listCatalogIngredients() {
  return [...(await getIngredientTable()).values()];
}

/** The tags that the editor preselects for `name`. `ndbNumber` adds the tags of that USDA food. */
export async function suggestIngredientTags(
  { db }: Context,
  { name, ndbNumber }: { name: string; ndbNumber?: string },
): Promise<ExclusionTag[]> {
  const catalogIngredient = (await getIngredientTable()).get(normalizeIngredientName(name));
  const [food] = ndbNumber ? await db.select().from(foods).where(eq(foods.ndbNumber, ndbNumber)) : [];
  return expandExclusionTags([
    ...(catalogIngredient?.exclusionTags ?? suggestExclusionTags(name, food?.foodGroup)),
    ...(food ? suggestExclusionTags(food.description, food.foodGroup) : []),
  ]);
}

/** An undefined `photoId` keeps the stored photo. A file belongs to one recipe, since replacing it deletes it. */
async function replacePhoto(
  context: Context,
  storedPhotoId: string | null,
  photoId: string | null | undefined,
) {
  if (photoId === undefined || photoId === storedPhotoId) return;
  if (photoId) {
    await attachMedia(context, photoId, { kind: 'recipe_photo' });
    if ((await context.db.$count(recipes, eq(recipes.photoId, photoId))) > 0)
      throw new Problem('media_not_ready', `photoId ${photoId} belongs to another recipe`);
  }
  if (storedPhotoId) await deleteMedia(context, storedPhotoId);
}

/** Creates or replaces a recipe. An ingredient from the ingredient table keeps at least the table's tags. */
export async function saveRecipe(context: Context, recipeId: string, input: RecipeInput): Promise<Recipe> {
  const macros = calculateRecipeMacros(input.ingredients);
  assertPlausibleMacros(macros);
  const ingredientTable = await getIngredientTable();
  const ingredients = input.ingredients.map((ingredient) => {
    const catalogTags = ingredientTable.get(normalizeIngredientName(ingredient.name))?.exclusionTags ?? [];
    return {
      ...ingredient,
      exclusionTags: expandExclusionTags([...ingredient.exclusionTags, ...catalogTags]),
    };
  });
  const { version, ...fields } = input;
  const values = {
    ...fields,
    ...macros,
    ingredients,
    slots: MEAL_SLOTS.filter((slot) => input.slots.includes(slot)),
    exclusionTags: expandExclusionTags([input, ...ingredients].flatMap(({ exclusionTags }) => exclusionTags)),
  };

  try {
    return await runInTransaction(context, async (transaction) => {
      const [stored] = await transaction.db
        .select()
        .from(recipes)
        .where(eq(recipes.id, recipeId))
        .for('no key update');
      const storedFields = stored && pickEditableFields(stored);
      assertNoEditConflict<object>({
        version,
        stored: storedFields,
        submitted: { ...storedFields, ...values },
      });
      await replacePhoto(transaction, stored?.photoId ?? null, input.photoId);
      const rows = await transaction.db
        .insert(recipes)
        .values({ ...values, id: recipeId })
        .onConflictDoUpdate({ target: recipes.id, set: values })
        .returning();
      if (stored) await enqueueJob(transaction, refreshRecipeMealsJob, { recipeId });
      await enqueueJob(transaction, renderRecipePicturesJob, { recipeId });
      return getFirstRow(rows);
    });
  } catch (error) {
    if (isUniqueViolation(error))
      throw new Problem('recipe_title_taken', `title "${input.title}" belongs to another recipe`);
    throw error;
  }
}

/** An archived recipe remains in published plans, and is excluded from drafts and swaps. */
export async function setRecipeArchived(
  context: Context,
  recipeId: string,
  isArchived: boolean,
): Promise<Recipe> {
  await context.db.update(recipes).set({ isArchived }).where(eq(recipes.id, recipeId));
  return getRecipe(context, recipeId);
}
