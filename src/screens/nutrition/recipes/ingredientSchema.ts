import { z } from 'zod';

import type { RecipeIngredient } from '../../../api/generated';
import { zAisle, zIngredientUnit, zRecipeInput } from '../../../api/generated/zod.gen';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, scaleMacros, type Macros } from '../../../utils/macros';
import { createNumberSchema, formatNumber, getNumberRange } from '../../../utils/numbers';
import { createMacroSchemas } from '../shared/MacroFields';

/** An ingredient of the recipe, or a search result that has no quantity yet. */
export type IngredientChoice = Omit<RecipeIngredient, 'quantity'> & { quantity?: number; ndbNumber?: string };

export const PER_UNIT_FRACTION_DIGITS = 6;

export const SERVING_QUANTITY_RANGE = getNumberRange(zRecipeInput.shape.ingredients.element.shape.quantity);

export function createQuantitySchema(yieldServings: number) {
  return createNumberSchema({ ...SERVING_QUANTITY_RANGE, max: SERVING_QUANTITY_RANGE.max * yieldServings });
}

/** With `hasOwnMacros`, the three macro fields describe the whole quantity and replace `macrosPerUnit`. */
export function createIngredientSchema(macrosPerUnit: Macros | null, yieldServings: number) {
  return z
    .object({
      name: z.string().trim().min(1, 'Name the ingredient.'),
      quantity: createQuantitySchema(yieldServings),
      unit: zIngredientUnit,
      aisle: zAisle,
      hasOwnMacros: z.boolean(),
      ...createMacroSchemas(LIMITS.MAX_SERVING_MACRO_GRAMS * yieldServings),
    })
    .transform(({ hasOwnMacros, proteinG, carbsG, fatG, ...fields }, context): RecipeIngredient => {
      if (!hasOwnMacros) return { ...fields, macrosPerUnit };
      const macros = { proteinG, carbsG, fatG };
      const totalGrams = proteinG + carbsG + fatG;
      if (fields.unit === 'g' && totalGrams > fields.quantity) {
        const message = `${formatNumber(totalGrams, 1)} g of macros can't fit in ${formatNumber(fields.quantity, 1)} g.`;
        context.addIssue({ code: 'custom', path: ['hasOwnMacros'], message });
      }
      const ownMacrosPerUnit = scaleMacros(macros, 1 / fields.quantity, PER_UNIT_FRACTION_DIGITS);
      return { ...fields, macrosPerUnit: calculateKcal(macros) > 0 ? ownMacrosPerUnit : null };
    });
}
