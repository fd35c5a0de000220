import { z } from 'zod';

import { doMacrosFitWeight } from '../../../utils/macros';
import { createOptionalNumberSchema, formatNumber } from '../../../utils/numbers';
import { convertFromMetric, convertToMetric, getUnitLabel, type UnitSystem } from '../../../utils/units';
import { createMacroSchemas } from '../shared/MacroFields';
import { MAX_FOOD_GRAMS, MAX_MACRO_GRAMS } from './foodLimits';

export const MACRO_SCHEMAS = createMacroSchemas(MAX_MACRO_GRAMS);

export function createAmountSchema(units: UnitSystem) {
  const max = Math.floor(convertFromMetric('foodMass', MAX_FOOD_GRAMS, units));
  return createOptionalNumberSchema({ min: 0.1, max, unit: getUnitLabel('foodMass', units) });
}

/** The manual food form. */
export function createFoodSchema(units: UnitSystem) {
  const fieldsSchema = z.object({
    name: z.string().trim().min(1, 'Enter what you ate.'),
    amount: createAmountSchema(units),
    ...MACRO_SCHEMAS,
  });
  return z
    .custom<z.input<typeof fieldsSchema>>()
    .refine(({ proteinG, carbsG, fatG }) => `${proteinG}${carbsG}${fatG}`.trim() !== '', {
      path: ['macros'],
      message: 'Enter the protein, carbs or fat. If it has none, type 0.',
    })
    .pipe(fieldsSchema)
    .superRefine(({ amount, proteinG, carbsG, fatG }, context) => {
      if (amount === null) return;
      if (doMacrosFitWeight({ proteinG, carbsG, fatG }, convertToMetric('foodMass', amount, units))) return;
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: `The macros add up to ${formatNumber(proteinG + carbsG + fatG)} g, more than the food weighs.`,
      });
    });
}
