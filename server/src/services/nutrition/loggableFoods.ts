import { inArray, not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFoodIndex } from '../../db/foodCatalog.js';
import { getFiberTable } from '../../db/nutritionData.js';
import { definePreparedQuery } from '../../db/queries.js';
import { recipes } from '../../db/schema/nutrition.js';
import { findFoods } from '../../domain/nutrition/foodSearch/findFoods.js';
import { toFoodResult, toRecipeResult } from '../../domain/nutrition/foodSearch/foodResults.js';
import { matchRecipes } from '../../domain/nutrition/foodSearch/recipeMatches.js';
import { calculateRecipeFiber } from '../../domain/nutrition/recipeFiber.js';
import { extractStems } from '../../domain/words.js';
import { searchProducts } from './products.js';

const recipeTitlesQuery = definePreparedQuery('activeRecipeTitles', (db) =>
  db
    .select({
      id: recipes.id,
      title: recipes.title,
      pictureId: recipes.pictureId,
      proteinG: recipes.proteinG,
      carbsG: recipes.carbsG,
      fatG: recipes.fatG,
    })
    .from(recipes)
    .where(not(recipes.isArchived)),
);

/** The fiber of one serving, by recipe id. Ingredients are too large to read with every title. */
async function findRecipeFiber({ db }: Context, recipeIds: string[]): Promise<Map<string, number | null>> {
  if (recipeIds.length === 0) return new Map();
  const rows = await db
    .select({ id: recipes.id, ingredients: recipes.ingredients })
    .from(recipes)
    .where(inArray(recipes.id, recipeIds));
  const fiberTable = await getFiberTable();
  return new Map(rows.map(({ id, ingredients }) => [id, calculateRecipeFiber(ingredients, 1, fiberTable)]));
}

/**
 * Orders the results: recipes that the query names, USDA foods, products, other recipes. Products come before
 * the USDA foods when even the best of those lacks a word of the query, such as a brand.
 */
export async function searchLoggableFoods(context: Context, query: string) {
  const { amount, foodText, correctedText, readings, matches } = findFoods(await getFoodIndex(), query);
  const [activeRecipes, typedProducts] = await Promise.all([
    recipeTitlesQuery(context.db).execute(),
    searchProducts(context, foodText),
  ]);
  const isCorrected = correctedText !== foodText;
  const products =
    isCorrected && typedProducts.length === 0 ? await searchProducts(context, correctedText) : typedProducts;
  const phrases = [extractStems(foodText), ...readings.map(({ terms }) => terms.map(({ stem }) => stem))];
  const { leading, trailing } = matchRecipes(activeRecipes, phrases);
  const fiberByRecipeId = await findRecipeFiber(
    context,
    [...leading, ...trailing].map(({ id }) => id),
  );
  const presentRecipe = (recipe: (typeof activeRecipes)[number]) =>
    toRecipeResult({ ...recipe, fiberG: fiberByRecipeId.get(recipe.id) ?? null }, amount);

  const usdaFoods = matches.map(({ food }) => food);
  const foods = matches[0]?.isComplete ? [...usdaFoods, ...products] : [...products, ...usdaFoods];
  return {
    amount,
    correctedQuery: isCorrected ? correctedText : null,
    results: [
      ...leading.map(presentRecipe),
      ...foods.map((food) => toFoodResult(food, amount)),
      ...trailing.map(presentRecipe),
    ],
  };
}
