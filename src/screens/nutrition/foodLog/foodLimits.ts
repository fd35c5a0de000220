import type { FoodItem } from '../../../api/generated';
import { zFoodItemInput } from '../../../api/generated/zod.gen';

const { shape } = zFoodItemInput;

export const MAX_FOOD_NAME_LENGTH = shape.name.maxLength ?? undefined;
export const MAX_FOOD_GRAMS = shape.grams.unwrap().maxValue ?? Infinity;
export const MAX_MACRO_GRAMS = shape.proteinG.maxValue ?? Infinity;
export const MAX_FOOD_KCAL = shape.kcalWithoutMacros.unwrap().unwrap().maxValue ?? Infinity;
export const MAX_FOOD_QUANTITY = shape.quantity.unwrap().unwrap().unwrap().maxValue ?? Infinity;

/** The largest factor by which `item` can be scaled and still be stored. */
export function calculateMaxFactor(item: FoodItem): number {
  return Math.min(
    MAX_FOOD_GRAMS / (item.grams ?? 0),
    MAX_MACRO_GRAMS / Math.max(item.proteinG, item.carbsG, item.fatG, item.fiberG ?? 0),
    MAX_FOOD_KCAL / item.kcalWithoutMacros,
  );
}
