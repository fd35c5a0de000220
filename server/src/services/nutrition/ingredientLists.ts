import type { Context } from '../../context.js';
import { convertAmount } from '../../domain/nutrition/ingredientLists/convertAmount.js';
import {
  listUsdaStems,
  findTableIngredient,
} from '../../domain/nutrition/ingredientLists/matchIngredient.js';
import { parseIngredientList } from '../../domain/nutrition/ingredientLists/parseIngredientList.js';
import { extractStems } from '../../domain/words.js';
import { Problem } from '../../problems/index.js';
import { MAX_INGREDIENT_COUNT, MAX_YIELD_SERVINGS } from '../../schemas/nutrition/recipes.js';
import { searchFoods } from './foodSearch.js';
import { listCatalogIngredients } from './recipeEditing.js';

/** The best USDA food that has every word of `name`. It has no `exclusionTags`, so the author must answer for it. */
async function findUsdaIngredient(context: Context, name: string) {
  const stems = listUsdaStems(name);
  const food = (await searchFoods(context, stems.join(' '))).find(({ description }) =>
    stems.every((stem) => extractStems(description).includes(stem)),
  );
  if (!food) return undefined;
  const macrosPerUnit = { proteinG: food.proteinG / 100, carbsG: food.carbsG / 100, fatG: food.fatG / 100 };
  return {
    ...food,
    name: food.description,
    unit: 'g',
    aisle: 'other',
    gramsPerUnit: 1,
    macrosPerUnit,
  } as const;
}

/** One row per ingredient line of `text`, with as much as could be read. */
export async function readIngredientList(context: Context, text: string) {
  const { lines, yieldServings } = parseIngredientList(text);
  if (lines.length > MAX_INGREDIENT_COUNT) {
    throw new Problem(
      'too_many_ingredients',
      `${lines.length} lines exceed MAX_INGREDIENT_COUNT ${MAX_INGREDIENT_COUNT}`,
    );
  }
  const catalog = (await listCatalogIngredients()).map((entry) => ({ ...entry, ndbNumber: undefined }));
  const rows = [];
  for (const { text: lineText, name, amount } of lines) {
    const food = findTableIngredient(name, catalog) ?? (await findUsdaIngredient(context, name)) ?? null;
    rows.push({ text: lineText, name, food, quantity: food && amount && convertAmount(amount, food) });
  }
  return { rows, yieldServings: yieldServings && yieldServings <= MAX_YIELD_SERVINGS ? yieldServings : null };
}
