import { calculateKcal, type Macros } from '../macros.js';
import type { Amount } from './amounts.js';
import { formatServing, type PortionedFood, resolveServing } from './servings.js';

export interface Nutrients extends Macros {
  fiberG: number | null;
}

/** A food whose nutrients are known by weight. */
export interface WeighedFood extends PortionedFood {
  id: string;
  source: 'everyday' | 'ingredient' | 'product';
  name: string;
  brand: string | null;
  hasAlcohol: boolean;
  per100g: Nutrients;
}

const roundGrams = (grams: number) => Math.round(grams * 100) / 100;

function scaleNutrients({ proteinG, carbsG, fatG, fiberG }: Nutrients, factor: number): Nutrients {
  return {
    proteinG: roundGrams(proteinG * factor),
    carbsG: roundGrams(carbsG * factor),
    fatG: roundGrams(fatG * factor),
    fiberG: fiberG === null ? null : roundGrams(fiberG * factor),
  };
}

function describeServing(quantity: number, unit: string, grams: number | null, nutrients: Nutrients) {
  const kcal = Math.round(calculateKcal(nutrients));
  return { quantity, unit, label: formatServing(quantity, unit), grams, kcal, ...nutrients };
}

/** `food` with the serving that `amount` asks for. A unit that only the query named joins its portions. */
export function toFoodResult(food: WeighedFood, amount: Amount | null) {
  const { id, source, name, brand, hasAlcohol, per100g } = food;
  const { quantity, portion } = resolveServing(food, amount);
  const grams = roundGrams(quantity * portion.grams);
  const isListed = portion.unit === 'g' || food.portions.includes(portion);
  return {
    id,
    source,
    name,
    brand,
    hasAlcohol,
    per100g,
    portions: isListed
      ? food.portions
      : [portion, ...food.portions.filter(({ unit }) => unit !== portion.unit)],
    serving: describeServing(quantity, portion.unit, grams, scaleNutrients(per100g, grams / 100)),
  };
}

/** A recipe has no weight, so only a count of servings applies to it. */
export function toRecipeResult(
  recipe: Nutrients & { id: string; title: string; pictureId?: string | null },
  amount: Amount | null,
) {
  const quantity = amount && [null, 'serving', 'bowl'].includes(amount.unit) ? amount.quantity : 1;
  return {
    id: recipe.id,
    source: 'recipe' as const,
    name: recipe.title,
    pictureId: recipe.pictureId,
    brand: null,
    hasAlcohol: false,
    per100g: null,
    portions: [],
    serving: describeServing(quantity, 'serving', null, scaleNutrients(recipe, quantity)),
  };
}
