import { not } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFoodIndex } from '../../db/foodCatalog.js';
import { recipes } from '../../db/schema/nutrition.js';
import { parseFoodQuery } from '../../domain/nutrition/foodSearch/amounts.js';
import { findFoods } from '../../domain/nutrition/foodSearch/foodIndex.js';
import { toFoodResult, toRecipeResult } from '../../domain/nutrition/foodSearch/foodResults.js';

export async function searchLoggableFoods({ db }: Context, query: string) {
  const { amount, foodText } = parseFoodQuery(query);
  const activeRecipes = await db.select().from(recipes).where(not(recipes.isArchived));
  const matchingRecipes = activeRecipes
    .filter(({ title }) => title.toLowerCase().includes(foodText))
    .slice(0, 3);
  return {
    amount,
    correctedQuery: null,
    results: [
      ...matchingRecipes.map((recipe) => toRecipeResult(recipe, amount)),
      ...findFoods(await getFoodIndex(), foodText).map((food) => toFoodResult(food, amount)),
    ],
  };
}
