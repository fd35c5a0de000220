import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { IngredientListRow, Recipe, RecipeIngredient, RecipeInput } from '../../../api/generated';
import { zRecipeInput } from '../../../api/generated/zod.gen';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { formatRecipeAmount } from '../../../utils/ingredientAmounts';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, formatMacros, scaleMacros, sumMacros, type Macros } from '../../../utils/macros';
import {
  createOptionalNumberSchema,
  formatCount,
  formatNumberInput,
  getNumberRange,
  roundNumber,
} from '../../../utils/numbers';
import { formatServings, SLOT_STYLES } from '../shared/mealLabels';
import { SERVING_QUANTITY_RANGE } from './ingredientSchema';
import { listAdditionalTags, listTagLabels } from './recipeTags';

/** `quantity` is for the whole recipe. A pasted ingredient keeps its line and USDA number until it is edited. */
export type FormIngredient = RecipeIngredient & { pastedText?: string; ndbNumber?: string };

/** A serving keeps two more digits than the whole, so that 100 g over 3 servings reads 100 g again. */
const WHOLE_FRACTION_DIGITS = 4;
const SERVING_FRACTION_DIGITS = 6;

/** `recipe` with quantities for its whole yield. */
export function scaleToYield(recipe: Recipe): Recipe {
  const ingredients = recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: roundNumber(ingredient.quantity * recipe.yieldServings, WHOLE_FRACTION_DIGITS),
  }));
  return { ...recipe, ingredients };
}

function scaleToServing(ingredients: FormIngredient[], yieldServings: number): RecipeIngredient[] {
  return ingredients.map(({ pastedText, ndbNumber, quantity, ...fields }) => ({
    ...fields,
    quantity: Math.max(
      SERVING_QUANTITY_RANGE.min,
      roundNumber(quantity / yieldServings, SERVING_FRACTION_DIGITS),
    ),
  }));
}

/** The macros of one serving. An ingredient without nutrition data counts as none. */
export function computeMacros(ingredients: FormIngredient[], yieldServings: number): Macros {
  return sumMacros(
    ingredients.flatMap(({ quantity, macrosPerUnit }) =>
      macrosPerUnit ? scaleMacros(macrosPerUnit, quantity / yieldServings) : [],
    ),
  );
}

function findIngredientsProblem(ingredients: FormIngredient[], yieldServings: number): string | null {
  if (ingredients.length === 0) return 'Add at least one ingredient.';
  if (ingredients.length > LIMITS.MAX_INGREDIENT_COUNT)
    return `A recipe can have up to ${LIMITS.MAX_INGREDIENT_COUNT} ingredients.`;
  const unanswered = ingredients.find(({ exclusionTags }) => !exclusionTags);
  if (unanswered) return `Tap “${unanswered.name}” and say what it contains.`;
  const macros = computeMacros(ingredients, yieldServings);
  if (calculateKcal(macros) < 1)
    return 'A serving needs some protein, carbs or fat. Tap an ingredient to add its macros.';
  const isOversized =
    Math.max(macros.proteinG, macros.carbsG, macros.fatG) > LIMITS.MAX_SERVING_MACRO_GRAMS ||
    ingredients.some(({ quantity }) => quantity / yieldServings > SERVING_QUANTITY_RANGE.max);
  return isOversized ? 'That is a lot for each serving. Check how many servings it makes.' : null;
}

export const recipeFormSchema = z
  .object({
    title: z.string().trim().min(1, 'Give the recipe a title.'),
    slots: z.array(zRecipeInput.shape.slots.element).min(1, 'Choose at least one meal.'),
    prepMinutes: createOptionalNumberSchema({
      ...getNumberRange(zRecipeInput.shape.prepMinutes.unwrap()),
      isInteger: true,
      unit: 'minutes',
    }),
    yieldServings: z.number(),
    keepsDays: z.number(),
    photoId: z.string().nullable(),
    ingredients: z.array(z.custom<FormIngredient>()),
    unreadLines: z.array(z.custom<IngredientListRow>()).max(0, 'Finish or remove each marked line.'),
    steps: z.array(z.object({ text: z.string().trim() })),
    exclusionTags: zRecipeInput.shape.exclusionTags,
    isUnsafeInPregnancy: z.boolean(),
  })
  .superRefine(
    ({ ingredients, yieldServings }, context) => {
      const message = findIngredientsProblem(ingredients, yieldServings);
      if (message) context.addIssue({ code: 'custom', path: ['ingredients'], message });
    },
    // Also runs when another field is invalid, so that all problems show at once.
    { when: () => true },
  )
  .transform(({ steps, ingredients, unreadLines, ...fields }): RecipeInput => ({
    ...fields,
    ingredients: scaleToServing(ingredients, fields.yieldServings) as RecipeInput['ingredients'],
    steps: steps.map(({ text }) => text).filter(Boolean),
  }));

type RecipeFormValues = z.input<typeof recipeFormSchema>;

export function createRecipeFormValues(recipe?: Recipe): RecipeFormValues {
  return {
    title: recipe?.title ?? '',
    slots: recipe?.slots ?? [],
    prepMinutes: formatNumberInput(recipe?.prepMinutes),
    yieldServings: recipe?.yieldServings ?? 1,
    keepsDays: recipe?.keepsDays ?? 0,
    photoId: recipe?.photoId ?? null,
    ingredients: recipe ? scaleToYield(recipe).ingredients : [],
    unreadLines: [],
    steps: (recipe?.steps ?? ['']).map((text) => ({ text })),
    exclusionTags: recipe ? listAdditionalTags(recipe.exclusionTags, recipe.ingredients) : [],
    isUnsafeInPregnancy: recipe?.isUnsafeInPregnancy ?? false,
  };
}

export function formatKeepsDays(keepsDays: number): string {
  return keepsDays === 0 ? 'Eat fresh' : formatCount(keepsDays, 'day');
}

export function describeRecipeFields(recipe: Recipe): FieldTexts {
  return {
    Contains: listTagLabels(recipe.exclusionTags).join(', '),
    'Left out in pregnancy': recipe.isUnsafeInPregnancy ? 'Yes' : 'No',
    Title: recipe.title,
    'Good for': recipe.slots.map((slot) => SLOT_STYLES[slot].label).join(', '),
    'Time to make': recipe.prepMinutes ? `${recipe.prepMinutes} min` : '',
    Macros: formatMacros(recipe),
    Makes: formatServings(recipe.yieldServings),
    'Leftovers keep': formatKeepsDays(recipe.keepsDays),
    Picture: recipe.photoId ? 'Photo' : 'Illustration',
    Ingredients: scaleToYield(recipe)
      .ingredients.map((ingredient) => `${formatRecipeAmount(ingredient, 'metric')} ${ingredient.name}`)
      .join(', '),
    Steps: recipe.steps.join(' '),
  };
}

export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeInput>;
