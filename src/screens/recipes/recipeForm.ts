import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Recipe, RecipeIngredient, RecipeInput } from '../../api/generated';
import { zRecipeInput } from '../../api/generated/zod.gen';
import type { FieldTexts } from '../../utils/fieldChanges';
import { formatRecipeAmount } from '../../utils/ingredientAmounts';
import { calculateKcal, formatMacros, scaleMacros, sumMacros, type Macros } from '../../utils/macros';
import { createOptionalNumberSchema, formatNumberInput } from '../../utils/numbers';
import { createMacroSchemas, formatMacroTexts, parseMacroTexts } from '../foodLog/MacroFields';
import { EXCLUSION_OPTIONS } from '../intake/intakeOptions';
import { SLOT_STYLES } from '../meals/mealLabels';

const MAX_SERVING_MACRO_GRAMS = 250;
export const MAX_INGREDIENT_COUNT = 40;
export const MAX_STEP_COUNT = 20;

export const CONTAINS_OPTIONS = EXCLUSION_OPTIONS.map((option) =>
  option.value === 'animal_products' ? { ...option, label: 'Animal products' } : option,
);

const MACRO_SCHEMAS = createMacroSchemas(MAX_SERVING_MACRO_GRAMS);

const fieldsSchema = z.object({
  title: z.string().trim().min(1, 'Give the recipe a title.'),
  slots: z.array(zRecipeInput.shape.slots.element).min(1, 'Choose at least one meal.'),
  prepMinutes: createOptionalNumberSchema({ min: 1, max: 600, isInteger: true, unit: 'minutes' }),
  ingredients: z.array(z.custom<RecipeIngredient>()).min(1, 'Add at least one ingredient.'),
  steps: z.array(z.object({ text: z.string().trim() })),
  exclusionTags: zRecipeInput.shape.exclusionTags,
  hasTypedMacros: z.boolean(),
  ...MACRO_SCHEMAS,
});

export type RecipeFormValues = z.input<typeof fieldsSchema>;

/** The macros of one serving, or null when an ingredient has none. */
export function computeMacros(ingredients: RecipeIngredient[]): Macros | null {
  const amounts = ingredients.flatMap(({ quantity, macrosPerUnit }) =>
    macrosPerUnit ? [scaleMacros(macrosPerUnit, quantity)] : [],
  );
  return amounts.length === ingredients.length ? sumMacros(amounts) : null;
}

/** The macros that the form would save as it stands. */
export function getCurrentMacros(
  values: Pick<RecipeFormValues, 'ingredients' | 'hasTypedMacros' | keyof Macros>,
): Macros {
  return (
    (!values.hasTypedMacros && computeMacros(values.ingredients)) || parseMacroTexts(values, MACRO_SCHEMAS)
  );
}

function findMacroProblem(macros: Macros): string | null {
  if (calculateKcal(macros) < 1) return 'A serving needs some protein, carbs or fat.';
  if (Math.max(macros.proteinG, macros.carbsG, macros.fatG) > MAX_SERVING_MACRO_GRAMS) {
    return 'That is more than one serving. Enter the amounts for one person.';
  }
  return null;
}

export const recipeFormSchema = fieldsSchema.transform(
  ({ hasTypedMacros, proteinG, carbsG, fatG, steps, ...fields }, context): RecipeInput => {
    const typedMacros = { proteinG, carbsG, fatG };
    const computedMacros = hasTypedMacros ? null : computeMacros(fields.ingredients);
    const message = findMacroProblem(computedMacros ?? typedMacros);
    if (message) context.addIssue({ code: 'custom', path: ['hasTypedMacros'], message });
    return {
      ...fields,
      steps: steps.map(({ text }) => text).filter(Boolean),
      typedMacros: computedMacros ? null : typedMacros,
    };
  },
);

export function createRecipeFormValues(recipe?: Recipe): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    slots: recipe?.slots ?? [],
    prepMinutes: formatNumberInput(recipe?.prepMinutes),
    ingredients: recipe?.ingredients ?? [],
    steps: (recipe?.steps ?? ['']).map((text) => ({ text })),
    exclusionTags: recipe?.exclusionTags ?? [],
    hasTypedMacros: recipe?.hasTypedMacros ?? false,
    ...formatMacroTexts(recipe),
  };
}

export function describeRecipeFields(recipe: Recipe): FieldTexts {
  return {
    Contains: CONTAINS_OPTIONS.filter(({ value }) => recipe.exclusionTags.includes(value))
      .map(({ label }) => label)
      .join(', '),
    Title: recipe.title,
    'Good for': recipe.slots.map((slot) => SLOT_STYLES[slot].label).join(', '),
    'Time to make': recipe.prepMinutes ? `${recipe.prepMinutes} min` : '',
    Macros: formatMacros(recipe),
    Ingredients: recipe.ingredients
      .map((ingredient) => `${formatRecipeAmount(ingredient, 'metric')} ${ingredient.name}`)
      .join(', '),
    Steps: recipe.steps.join(' '),
  };
}

export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeInput>;
