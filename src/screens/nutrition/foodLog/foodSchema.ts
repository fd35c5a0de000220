import { z } from 'zod';

import type { FoodItem } from '../../../api/generated';
import { doMacrosFitWeight, type Macros } from '../../../utils/macros';
import { createOptionalNumberSchema, formatNumber, formatNumberInput } from '../../../utils/numbers';
import { convertFromMetric, convertToMetric, getUnitLabel, type UnitSystem } from '../../../utils/units';
import { createMacroSchemas, formatMacroTexts, type MacroTexts } from '../shared/MacroFields';
import { MAX_FOOD_GRAMS, MAX_MACRO_GRAMS } from './foodLimits';

export const MACRO_SCHEMAS = createMacroSchemas(MAX_MACRO_GRAMS);

/** The form schemas of `NutrientFields`. Blank fiber is unknown. */
export const NUTRIENT_SCHEMAS = {
  ...MACRO_SCHEMAS,
  fiberG: createOptionalNumberSchema({ min: 0, max: MAX_MACRO_GRAMS }),
};

export function formatNutrientTexts(item?: FoodItem) {
  return { ...formatMacroTexts(item), fiberG: formatNumberInput(item?.fiberG) };
}

/** Reads text in `units` and outputs grams, or null when blank. */
export function createWeightSchema(units: UnitSystem, { min, max } = { min: 0.1, max: MAX_FOOD_GRAMS }) {
  return createOptionalNumberSchema({
    min,
    max: Math.floor(convertFromMetric('foodMass', max, units)),
    unit: getUnitLabel('foodMass', units),
  }).transform((weight) => weight && convertToMetric('foodMass', weight, units));
}

export function formatWeightInput(grams: number | null | undefined, units: UnitSystem): string {
  return formatNumberInput(grams && convertFromMetric('foodMass', grams, units));
}

/** Refuses a form whose three macro fields are all blank. Pipe it into the schema of the fields. */
export function createMacrosRequiredSchema<Texts extends MacroTexts>() {
  return z
    .custom<Texts>()
    .refine(({ proteinG, carbsG, fatG }) => `${proteinG}${carbsG}${fatG}`.trim() !== '', {
      path: ['macros'],
      message: 'Enter the protein, carbs or fat. If it has none, type 0.',
    });
}

/** Adds an issue to `fieldName` when `macros` weigh more than `grams`. */
export function checkMacroWeight(
  context: z.RefinementCtx,
  fieldName: string,
  macros: Macros,
  grams: number | null,
) {
  if (grams === null || doMacrosFitWeight(macros, grams)) return;
  const macroGrams = formatNumber(macros.proteinG + macros.carbsG + macros.fatG);
  context.addIssue({
    code: 'custom',
    path: [fieldName],
    message: `The macros add up to ${macroGrams} g, more than the food weighs.`,
  });
}

/** The manual food form. */
export function createFoodSchema(units: UnitSystem) {
  const fieldsSchema = z.object({
    name: z.string().trim().min(1, 'Enter what you ate.'),
    grams: createWeightSchema(units),
    ...NUTRIENT_SCHEMAS,
  });
  return createMacrosRequiredSchema<z.input<typeof fieldsSchema>>()
    .pipe(fieldsSchema)
    .superRefine((food, context) => checkMacroWeight(context, 'grams', food, food.grams));
}
