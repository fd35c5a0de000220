import { z } from 'zod';

import type { OwnFood } from '../../../api/generated';
import { zOwnFoodInput } from '../../../api/generated/zod.gen';
import { LIMITS } from '../../../utils/limits';
import { sumMacros } from '../../../utils/macros';
import { createOptionalNumberSchema, formatNumberInput, getNumberRange } from '../../../utils/numbers';
import type { UnitSystem } from '../../../utils/units';
import { listChosenFoods, type FoodChoice } from '../addFood/foodChoices';
import { checkMacroWeight, createWeightSchema, formatWeightInput } from '../foodLog/foodSchema';

export type DishKind = 'meal' | 'recipe';

export function createYieldSchema(units: UnitSystem) {
  return z.object({
    cookedGrams: createWeightSchema(units, getNumberRange(zOwnFoodInput.shape.cookedGrams.unwrap())),
    servingCount: createOptionalNumberSchema(getNumberRange(zOwnFoodInput.shape.servingCount.unwrap())),
  });
}

/** The form of a saved meal or recipe. Only a recipe has a cooked weight or servings. */
export function createDishSchema(kind: DishKind, units: UnitSystem) {
  return createYieldSchema(units)
    .extend({
      name: z.string().trim().min(1, `Give your ${kind} a name.`),
      choices: z
        .custom<FoodChoice[]>()
        .refine((choices) => choices.length > 0, 'Add at least one food.')
        .refine(
          (choices) => listChosenFoods(choices).length <= LIMITS.MAX_OWN_FOOD_ITEMS,
          `A ${kind} can hold up to ${LIMITS.MAX_OWN_FOOD_ITEMS} foods.`,
        ),
    })
    .superRefine(({ choices, cookedGrams, servingCount }, context) => {
      checkMacroWeight(context, 'cookedGrams', sumMacros(listChosenFoods(choices)), cookedGrams);
      if (kind === 'recipe' && cookedGrams === null && servingCount === null) {
        context.addIssue({ code: 'custom', path: ['servingCount'], message: 'Enter servings or a weight.' });
      }
    })
    .transform(({ choices, ...fields }) => ({ ...fields, kind, items: listChosenFoods(choices) }));
}

export function createDishValues(dish: OwnFood | undefined, units: UnitSystem) {
  return {
    name: dish?.name ?? '',
    choices: (dish?.items ?? []).map((item, index): FoodChoice => ({
      key: `item:${index}`,
      item,
      portions: [],
    })),
    cookedGrams: formatWeightInput(dish?.cookedGrams, units),
    servingCount: formatNumberInput(dish?.servingCount),
  };
}
