import type { DateRange, LocalDate } from '../dates.js';
import { extractStems } from '../words.js';
import type { RecipeIngredient } from './recipeIngredients.js';

export const MAX_GROCERY_DAYS = 7;

export type GroceryAmount = Pick<RecipeIngredient, 'name' | 'quantity' | 'unit' | 'aisle'>;

export interface GrocerySource {
  date: LocalDate;
  servings: number;
  ingredients: readonly GroceryAmount[];
}

/** The purchase that a check records: `quantity` was bought for the meals in `range`. */
export interface Purchase {
  quantity: number;
  range: DateRange;
}

/** Identifies a grocery item across regenerations of the list, ignoring case, accents and plurals. */
export function createGroceryKey({ name, unit }: Pick<GroceryAmount, 'name' | 'unit'>): string {
  return `${extractStems(name.replace(/(lea|loa|hal)ves\b/gi, '$1f')).join(' ')}|${unit}`;
}

/** Removes floating-point error, which would turn 3.0000000001 eggs into 4 on the list. */
const roundQuantity = (quantity: number) => Math.round(quantity * 10_000) / 10_000;

/** A portion uses whole eggs, so the list covers each meal's rounded count. */
function scaleQuantity({ name, quantity, unit }: GroceryAmount, servings: number): number {
  const scaledQuantity = roundQuantity(quantity * servings);
  const isEgg = unit === 'piece' && /\b(eggs?|yolks?)\b/i.test(name);
  return isEgg ? Math.max(scaledQuantity, 1, Math.ceil(scaledQuantity - 0.5)) : scaledQuantity;
}

/** Multiplies each meal's ingredients by its servings and sums them by name and unit. */
export function sumGroceries(meals: readonly GrocerySource[]): GroceryAmount[] {
  const amountsByKey = new Map<string, GroceryAmount>();
  for (const { servings, ingredients } of meals) {
    for (const ingredient of ingredients) {
      const { name, unit, aisle } = ingredient;
      const key = createGroceryKey({ name, unit });
      const amount = amountsByKey.get(key) ?? { name: '', quantity: 0, unit, aisle };
      // The longer spelling is assumed to be the plural.
      if (name.trim().length > amount.name.length) amount.name = name.trim();
      amount.quantity += scaleQuantity(ingredient, servings);
      amountsByKey.set(key, amount);
    }
  }
  return [...amountsByKey.values()].map((amount) => ({
    ...amount,
    quantity: roundQuantity(amount.quantity),
  }));
}

/** The items of `listedAmounts` that `neededAmounts` still has, each with the smaller of the two quantities. */
export function limitGroceries(
  listedAmounts: readonly GroceryAmount[],
  neededAmounts: readonly GroceryAmount[],
): GroceryAmount[] {
  const neededQuantities = new Map(
    neededAmounts.map((amount) => [createGroceryKey(amount), amount.quantity]),
  );
  return listedAmounts.flatMap((amount) => {
    const neededQuantity = neededQuantities.get(createGroceryKey(amount));
    return neededQuantity === undefined
      ? []
      : [{ ...amount, quantity: Math.min(amount.quantity, neededQuantity) }];
  });
}

export function areGroceriesEqual(left: readonly GroceryAmount[], right: readonly GroceryAmount[]): boolean {
  const leftQuantities = new Map(left.map((amount) => [createGroceryKey(amount), amount.quantity]));
  return (
    left.length === right.length &&
    right.every((amount) => leftQuantities.get(createGroceryKey(amount)) === amount.quantity)
  );
}

/**
 * The quantity of `purchase` that remains after the `meals` before `listRange`; 0 when the ranges do not
 * overlap.
 */
function calculateRemainingQuantity(
  amount: GroceryAmount,
  listRange: DateRange,
  purchase: Purchase,
  meals: readonly GrocerySource[],
): number {
  if (purchase.range.to < listRange.from || purchase.range.from > listRange.to) return 0;
  const earlierMeals = meals.filter(({ date }) => date >= purchase.range.from && date < listRange.from);
  const usedAmount = sumGroceries(earlierMeals).find(
    (other) => createGroceryKey(other) === createGroceryKey(amount),
  );
  const boughtQuantity = amount.unit === 'piece' ? Math.ceil(purchase.quantity) : purchase.quantity;
  return boughtQuantity - (usedAmount?.quantity ?? 0);
}

/** `purchase` checks `amount` while some of it remains. `missingQuantity` is what the list needs beyond that. */
export function applyPurchase(
  amount: GroceryAmount,
  listRange: DateRange,
  purchase: Purchase | undefined,
  meals: readonly GrocerySource[],
): { isChecked: boolean; missingQuantity: number } {
  const remainingQuantity = purchase ? calculateRemainingQuantity(amount, listRange, purchase, meals) : 0;
  if (remainingQuantity <= 0) return { isChecked: false, missingQuantity: 0 };
  return {
    isChecked: true,
    missingQuantity: Math.max(0, roundQuantity(amount.quantity - remainingQuantity)),
  };
}
