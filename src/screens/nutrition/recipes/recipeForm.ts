import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Recipe, RecipeIngredient, RecipeInput } from '../../../api/generated';
import { zRecipeInput } from '../../../api/generated/zod.gen';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { formatRecipeAmount } from '../../../utils/ingredientAmounts';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, formatMacros, scaleMacros, sumMacros, type Macros } from '../../../utils/macros';
import { createOptionalNumberSchema, formatNumberInput, getNumberRange } from '../../../utils/numbers';
import { SLOT_STYLES } from '../shared/mealLabels';
import { listAdditionalTags, listTagLabels } from './recipeTags';

/** The macros of one serving. An ingredient without nutrition data counts as none. */
export function computeMacros(ingredients: RecipeIngredient[]): Macros {
  return sumMacros(
    ingredients.flatMap(({ quantity, macrosPerUnit }) =>
      macrosPerUnit ? scaleMacros(macrosPerUnit, quantity) : [],
    ),
  );
}

function findIngredientsProblem(ingredients: RecipeIngredient[]): string | null {
  if (ingredients.length === 0) return 'Add at least one ingredient.';
  const unanswered = ingredients.find(({ exclusionTags }) => !exclusionTags);
  if (unanswered) return `Tap “${unanswered.name}” and say what it contains.`;
  const macros = computeMacros(ingredients);
  if (calculateKcal(macros) < 1)
    return 'A serving needs some protein, carbs or fat. Tap an ingredient to add its macros.';
  if (Math.max(macros.proteinG, macros.carbsG, macros.fatG) > LIMITS.MAX_SERVING_MACRO_GRAMS) {
    return 'That is more than one serving. Enter the amounts for one person.';
  }
  return null;
}

const ingredientsSchema = z.array(z.custom<RecipeIngredient>()).transform((ingredients, context) => {
  const message = findIngredientsProblem(ingredients);
  if (message) context.addIssue({ code: 'custom', message });
  return ingredients as RecipeInput['ingredients'];
});

export const recipeFormSchema = z
  .object({
    title: z.string().trim().min(1, 'Give the recipe a title.'),
    slots: z.array(zRecipeInput.shape.slots.element).min(1, 'Choose at least one meal.'),
    prepMinutes: createOptionalNumberSchema({
      ...getNumberRange(zRecipeInput.shape.prepMinutes.unwrap()),
      isInteger: true,
      unit: 'minutes',
    }),
    ingredients: ingredientsSchema,
    steps: z.array(z.object({ text: z.string().trim() })),
    exclusionTags: zRecipeInput.shape.exclusionTags,
    isUnsafeInPregnancy: z.boolean(),
  })
  .transform(({ steps, ...fields }): RecipeInput => ({
    ...fields,
    steps: steps.map(({ text }) => text).filter(Boolean),
  }));

type RecipeFormValues = z.input<typeof recipeFormSchema>;

export function createRecipeFormValues(recipe?: Recipe): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    slots: recipe?.slots ?? [],
    prepMinutes: formatNumberInput(recipe?.prepMinutes),
    ingredients: recipe?.ingredients ?? [],
    steps: (recipe?.steps ?? ['']).map((text) => ({ text })),
    exclusionTags: recipe ? listAdditionalTags(recipe.exclusionTags, recipe.ingredients) : [],
    isUnsafeInPregnancy: recipe?.isUnsafeInPregnancy ?? false,
  };
}

export function describeRecipeFields(recipe: Recipe): FieldTexts {
  return {
    Contains: listTagLabels(recipe.exclusionTags).join(', '),
    'Left out in pregnancy': recipe.isUnsafeInPregnancy ? 'Yes' : 'No',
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
