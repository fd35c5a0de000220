import { z } from 'zod';

import type { OwnFood } from '../../../api/generated';
import { zOwnFoodInput } from '../../../api/generated/zod.gen';
import { splitQuantity } from '../addFood/foodQuery';
import { formatServing } from '../foodLog/foodLabels';
import { MAX_FOOD_QUANTITY } from '../foodLog/foodLimits';
import {
  checkMacroWeight,
  createMacrosRequiredSchema,
  createWeightSchema,
  formatNutrientTexts,
  formatWeightInput,
  NUTRIENT_SCHEMAS,
} from '../foodLog/foodSchema';

const REFERENCE_GRAMS = 100;

export const BASIS_OPTIONS = [
  { value: 'serving', label: 'Per serving' },
  { value: 'per100g', label: 'Per 100 g' },
] as const;

/** `2 biscuits`, `1 bar` or `bar`. Blank is one serving. */
function parseServing(text: string): { quantity: number; unit: string } {
  const servingText = text.trim().toLowerCase();
  const { quantity, remainder } = splitQuantity(servingText) ?? { quantity: 1, remainder: servingText };
  const unit =
    quantity > 1 ? remainder.replace(/(ch|sh|ss|x)es$/, '$1').replace(/([^s])s$/, '$1') : remainder;
  return { quantity, unit: unit || 'serving' };
}

const fieldsSchema = z.object({
  name: z.string().trim().min(1, 'Enter the name of the food.'),
  basis: z.enum(['serving', 'per100g']),
  serving: z
    .string()
    .transform(parseServing)
    .refine(
      ({ quantity, unit }) => quantity > 0 && quantity <= MAX_FOOD_QUANTITY && /[^\d\s.,/]/.test(unit),
      'Name it, like "1 bar".',
    ),
  // Labels state grams in every country.
  servingGrams: createWeightSchema('metric'),
  ...NUTRIENT_SCHEMAS,
  barcode: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, '') || null)
    .refine(
      (barcode) => zOwnFoodInput.shape.barcode.safeParse(barcode).success,
      'Enter the 8 to 14 digits under the bars.',
    ),
});

type LabelTexts = z.input<typeof fieldsSchema>;

/** Outputs the fields of an own food. A label per 100 g keeps its serving in `portions`. */
export const labelSchema = createMacrosRequiredSchema<LabelTexts>()
  .pipe(fieldsSchema)
  .superRefine((label, context) => {
    if (label.basis === 'serving') checkMacroWeight(context, 'servingGrams', label, label.servingGrams);
    else checkMacroWeight(context, 'macros', label, REFERENCE_GRAMS);
  })
  .transform(({ name, basis, serving, servingGrams, barcode, ...nutrients }) => {
    const grams = serving.unit === 'g' ? serving.quantity : servingGrams;
    const isPerServing = basis === 'serving';
    const amount = isPerServing
      ? { ...serving, grams }
      : { quantity: REFERENCE_GRAMS, unit: 'g', grams: REFERENCE_GRAMS };
    const portion = serving.unit === 'g' ? { unit: 'serving', quantity: 1 } : serving;
    return {
      name,
      barcode,
      items: [{ name, ...amount, ...nutrients, kcalWithoutMacros: 0 }],
      portions: !isPerServing && grams ? [{ unit: portion.unit, grams: grams / portion.quantity }] : [],
    };
  });

export function createLabelTexts(food: OwnFood | undefined, barcode = ''): LabelTexts {
  const item = food?.items[0];
  const portion = food?.portions[0];
  const isPer100g = item?.unit === 'g' && item.quantity === REFERENCE_GRAMS;
  const serving = isPer100g ? portion && { ...portion, quantity: 1 } : item;
  return {
    name: food?.name ?? '',
    basis: isPer100g ? 'per100g' : 'serving',
    serving: serving?.quantity && serving.unit ? formatServing(serving.quantity, serving.unit) : '',
    servingGrams: formatWeightInput(serving?.grams, 'metric'),
    ...formatNutrientTexts(item),
    barcode: food?.barcode ?? barcode,
  };
}
