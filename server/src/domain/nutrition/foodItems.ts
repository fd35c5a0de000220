import { calculateKcal, doMacrosFitWeight, type Macros } from './macros.js';

/** Tomorrow and the week after it. */
export const MAX_FOOD_LOG_DAYS_AHEAD = 8;
export const MAX_OWN_FOOD_ITEMS = 30;

/** `favorite` is a starred copy of a food from the search or from the member's history. */
export const OWN_FOOD_KINDS = ['food', 'favorite', 'meal', 'recipe'] as const;

export interface Nutrients extends Macros {
  /** Calories whose macros are unknown, as from a restaurant menu. They add to the 4/4/9 sum. */
  kcalWithoutMacros: number;
  /** Null when unknown. */
  fiberG: number | null;
}

/** An amount of one food. `grams` and the nutrients describe the whole amount. */
export interface FoodItem extends Nutrients {
  name: string;
  grams: number | null;
  /** The amount as it was chosen, such as 2 and `slice`. Both are null for typed macros. */
  quantity: number | null;
  unit: string | null;
}

export function calculateTotalKcal(nutrients: Nutrients): number {
  return calculateKcal(nutrients) + nutrients.kcalWithoutMacros;
}

export function doesItemFitWeight(item: FoodItem): boolean {
  return item.grams === null || doMacrosFitWeight(item, item.grams);
}
