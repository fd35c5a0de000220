import type { Macros } from './macros.js';
import { sumMacros } from './portions.js';

/** In the order of a walk through a store. */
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

export interface RecipeIngredient {
  name: string;
  /** For one serving. */
  quantity: number;
  unit: IngredientUnit;
  aisle: Aisle;
  /** Null for an ingredient that the author typed without choosing a food. */
  macrosPerUnit: Macros | null;
}

/** The form of `name` under which two spellings count as one ingredient. */
export function normalizeIngredientName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function calculateRecipeMacros(
  ingredients: readonly { quantity: number; macrosPerUnit: Macros }[],
): Macros {
  return sumMacros(
    ingredients.map(({ quantity, macrosPerUnit }) => ({
      proteinG: macrosPerUnit.proteinG * quantity,
      carbsG: macrosPerUnit.carbsG * quantity,
      fatG: macrosPerUnit.fatG * quantity,
    })),
  );
}
