import { extractStems } from '../../words.js';
import type { RecipeIngredient } from '../recipeIngredients.js';
import { type Appearance, APPEARANCES, FALLBACK_APPEARANCES } from './appearances.js';

/** A visible ingredient. `stems` are those of its name. */
export type Food = Appearance & { grams: number; stems: string[] };
export type FoodWithRole<Role extends Food['role']> = Food & { role: Role };
export type PieceFood = Extract<Food, { shape: string }>;

/** Rough weights, which only decide how much of the picture a food takes. */
const GRAMS_PER_UNIT = { g: 1, ml: 1, piece: 100, slice: 30, clove: 3, tsp: 5, tbsp: 15, cup: 160 };
const MIN_FALLBACK_GRAMS = 20;

const RULES = Object.entries(APPEARANCES).map(([key, appearance]) => ({
  alternatives: key.split(',').map(extractStems),
  appearance,
}));

function findRule(text: string) {
  const stems = extractStems(text);
  return RULES.find(({ alternatives }) =>
    alternatives.some((words) => words.every((word) => stems.includes(word))),
  );
}

/** Drops the packing and preparation, as in "Fish, tuna, canned in oil" or "peas with salt". */
function extractHeadName(name: string): string {
  return name
    .split(',', 2)
    .join()
    .replace(/\(.*|\s(in|with|without)\s.*/i, '');
}

function chooseFallback({ aisle, macrosPerUnit }: RecipeIngredient, grams: number): Appearance | null {
  if (!macrosPerUnit || aisle === 'spices' || grams < MIN_FALLBACK_GRAMS) return null;
  if (aisle === 'produce') return FALLBACK_APPEARANCES.vegetable;
  if (aisle === 'grains') return FALLBACK_APPEARANCES.grain;
  if (aisle === 'bakery') return FALLBACK_APPEARANCES.bread;
  return macrosPerUnit.proteinG > macrosPerUnit.carbsG
    ? FALLBACK_APPEARANCES.protein
    : FALLBACK_APPEARANCES.other;
}

/** The visible ingredients, in the recipe's order. */
export function listFoods(ingredients: readonly RecipeIngredient[]): Food[] {
  return ingredients.flatMap((ingredient) => {
    const { name, quantity, unit } = ingredient;
    const grams = quantity * GRAMS_PER_UNIT[unit];
    const rule = findRule(extractHeadName(name));
    const appearance = rule ? rule.appearance : chooseFallback(ingredient, grams);
    return appearance ? { ...appearance, grams, stems: extractStems(name) } : [];
  });
}

export function filterFoods<Role extends Food['role']>(
  foods: Food[],
  ...roles: Role[]
): FoodWithRole<Role>[] {
  return foods.filter((food): food is FoodWithRole<Role> => roles.some((role) => role === food.role));
}

/** Proteins first. */
export function listPieceFoods(foods: Food[]): PieceFood[] {
  return [...filterFoods(foods, 'protein'), ...filterFoods(foods, 'piece', 'fruit')];
}
