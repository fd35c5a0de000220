import type { Context } from '../../context.js';
import { parseDislike } from '../../domain/nutrition/dislikes.js';
import { isRecipeDisliked, listDislikedIngredientNames } from '../../domain/nutrition/exclusions.js';
import { listActiveRecipes } from './recipeLibrary.js';

/** What each of `entries` rules out among the active recipes, by the rules that planning uses. */
export async function matchDislikes(context: Context, entries: string[]) {
  const library = await listActiveRecipes(context);
  return entries.map((entry) => ({
    entry,
    foods: parseDislike(entry).map((food) => {
      const recipes = library.filter((recipe) => isRecipeDisliked(recipe, food));
      const ingredientNames = new Set(recipes.flatMap((recipe) => listDislikedIngredientNames(recipe, food)));
      return { ...food, ingredientNames: [...ingredientNames].sort(), recipeCount: recipes.length };
    }),
  }));
}
