import { normalizeIngredientName, type RecipeIngredient } from './recipeIngredients.js';

export type GroceryAmount = Omit<RecipeIngredient, 'macrosPerUnit'>;

export interface GrocerySource {
  servings: number;
  ingredients: readonly GroceryAmount[];
}

/** Identifies a grocery item across regenerations of the list. */
export function createGroceryKey({ name, unit }: Pick<GroceryAmount, 'name' | 'unit'>): string {
  return `${normalizeIngredientName(name)}|${unit}`;
}

/** Multiplies each meal's ingredients by its servings and sums them by name and unit. */
export function sumGroceries(meals: readonly GrocerySource[]): GroceryAmount[] {
  const amountsByKey = new Map<string, GroceryAmount>();
  for (const { servings, ingredients } of meals) {
    for (const { name, quantity, unit, aisle } of ingredients) {
      const key = createGroceryKey({ name, unit });
      const amount = amountsByKey.get(key) ?? { name: name.trim(), quantity: 0, unit, aisle };
      amount.quantity += quantity * servings;
      amountsByKey.set(key, amount);
    }
  }
  // Rounding removes floating-point error, which would turn 3.0000000001 eggs into 4 on the list.
  return [...amountsByKey.values()].map((amount) => ({
    ...amount,
    quantity: Math.round(amount.quantity * 10_000) / 10_000,
  }));
}

export function areGroceriesEqual(left: readonly GroceryAmount[], right: readonly GroceryAmount[]): boolean {
  const leftQuantities = new Map(left.map((amount) => [createGroceryKey(amount), amount.quantity]));
  return (
    left.length === right.length &&
    right.every((amount) => leftQuantities.get(createGroceryKey(amount)) === amount.quantity)
  );
}
