import type { ExclusionTag } from '../enums.js';
import type { Macros } from './macros.js';
import { sumMacros } from './portions.js';

/** In display order, which follows a typical store layout. */
export const AISLES = [
  'produce',
  'meat_fish',
  'dairy_eggs',
  'bakery',
  'grains',
  'canned',
  'pantry',
  'spices',
  'frozen',
  'other',
] as const;
type Aisle = (typeof AISLES)[number];

export const INGREDIENT_UNITS = ['g', 'ml', 'piece', 'slice', 'clove', 'tsp', 'tbsp', 'cup'] as const;
type IngredientUnit = (typeof INGREDIENT_UNITS)[number];

/** Keeps the largest portion, 4 servings, within the macro limits of a food log. */
export const MAX_SERVING_MACRO_GRAMS = 250;

/** The longest time for which cooked food is safe in a refrigerator. */
export const MAX_KEEPS_DAYS = 4;

export interface RecipeIngredient {
  name: string;
  /** For one serving. */
  quantity: number;
  unit: IngredientUnit;
  aisle: Aisle;
  /** Null for an ingredient that adds no macros, such as salt. */
  macrosPerUnit: Macros | null;
  /** Missing on an ingredient that was saved before tags were required. */
  exclusionTags?: ExclusionTag[];
}

/** The form of `name` under which two spellings count as one ingredient. */
export function normalizeIngredientName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function calculateRecipeMacros(
  ingredients: readonly Pick<RecipeIngredient, 'quantity' | 'macrosPerUnit'>[],
): Macros {
  return sumMacros(
    ingredients.flatMap(({ quantity, macrosPerUnit }) =>
      macrosPerUnit
        ? {
            proteinG: macrosPerUnit.proteinG * quantity,
            carbsG: macrosPerUnit.carbsG * quantity,
            fatG: macrosPerUnit.fatG * quantity,
          }
        : [],
    ),
  );
}
