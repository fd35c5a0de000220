import type { MealSlot } from '../enums.js';
import type { TaggedRecipe } from './exclusions.js';
import { calculateKcal, type Macros } from './macros.js';

/** The recipe fields that the planning rules use. Macros describe one serving. */
export interface PlannableRecipe extends Macros, TaggedRecipe {
  id: string;
  title: string;
  slots: readonly MealSlot[];
}

export interface Portion<Recipe = PlannableRecipe> extends Macros {
  recipe: Recipe;
  servings: number;
  kcal: number;
}

export const SERVING_STEP = 0.25;
/** The servings that a generated draft or a swap may use. */
const SUGGESTED_SERVINGS = { min: 0.5, max: 3 };
/** The servings that a coach or a refit may set. */
export const ALLOWED_SERVINGS = { min: SERVING_STEP, max: 4 };

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Multiplies `macros` by `factor`, to a tenth of a gram. */
export function scaleMacros(macros: Macros, factor: number): Macros {
  return {
    proteinG: roundToTenth(macros.proteinG * factor),
    carbsG: roundToTenth(macros.carbsG * factor),
    fatG: roundToTenth(macros.fatG * factor),
  };
}

export function sumMacros(items: readonly Macros[]): Macros {
  const total = { proteinG: 0, carbsG: 0, fatG: 0 };
  for (const item of items) {
    total.proteinG += item.proteinG;
    total.carbsG += item.carbsG;
    total.fatG += item.fatG;
  }
  return scaleMacros(total, 1);
}

export function createPortion<Recipe extends Macros>(recipe: Recipe, servings: number): Portion<Recipe> {
  const macros = scaleMacros(recipe, servings);
  return { recipe, servings, ...macros, kcal: Math.round(calculateKcal(macros)) };
}

/** Lists the portions of `recipe` in quarter servings from `min` to `max`. */
export function listPortions<Recipe extends Macros>(
  recipe: Recipe,
  { min, max } = SUGGESTED_SERVINGS,
): Portion<Recipe>[] {
  const portions: Portion<Recipe>[] = [];
  for (let servings = min; servings <= max; servings += SERVING_STEP) {
    portions.push(createPortion(recipe, servings));
  }
  return portions;
}

/** Returns the portion in the non-empty `portions` whose calories are closest to `kcal`. */
export function findClosestPortion<Recipe>(portions: Portion<Recipe>[], kcal: number): Portion<Recipe> {
  return portions.reduce((closest, portion) =>
    Math.abs(portion.kcal - kcal) < Math.abs(closest.kcal - kcal) ? portion : closest,
  );
}
