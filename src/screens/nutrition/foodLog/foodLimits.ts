import { zFoodLogInput } from '../../../api/generated/zod.gen';

export const MAX_FOOD_GRAMS = zFoodLogInput.shape.grams.unwrap().maxValue ?? Infinity;
export const MAX_MACRO_GRAMS = zFoodLogInput.shape.proteinG.maxValue ?? Infinity;
