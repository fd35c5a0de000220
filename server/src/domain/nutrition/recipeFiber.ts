import { normalizeIngredientName, type RecipeIngredient } from './recipeIngredients.js';

/** Fiber is part of the carbs, so an ingredient with fewer carbs than this in a serving counts as having none. */
const NEGLIGIBLE_CARBS_G = 3;

/** Grams of fiber per unit, keyed by `createFiberKey`. */
export type FiberTable = ReadonlyMap<string, number>;

export function createFiberKey({ name, unit }: Pick<RecipeIngredient, 'name' | 'unit'>): string {
  return `${unit} ${normalizeIngredientName(name)}`;
}

/** Grams of fiber in `servings` of a recipe; null when an ingredient that could add some is not in `fiberTable`. */
export function calculateRecipeFiber(
  ingredients: readonly RecipeIngredient[],
  servings: number,
  fiberTable: FiberTable,
): number | null {
  let fiberG = 0;
  for (const ingredient of ingredients) {
    const fiberPerUnit = fiberTable.get(createFiberKey(ingredient));
    const carbsG = (ingredient.macrosPerUnit?.carbsG ?? 0) * ingredient.quantity;
    if (fiberPerUnit === undefined && carbsG >= NEGLIGIBLE_CARBS_G) return null;
    // An author's own values can state fewer carbs than the table's fiber.
    fiberG += Math.min((fiberPerUnit ?? 0) * ingredient.quantity, carbsG);
  }
  return Math.round(fiberG * servings * 10) / 10;
}
