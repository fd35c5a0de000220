import { convertUnit } from 'parse-ingredient';
import type { RecipeIngredient } from '../recipeIngredients.js';
import { type Amount, parseAmount } from './parseIngredientList.js';

interface MeasuredFood {
  name: string;
  unit: RecipeIngredient['unit'];
  gramsPerUnit: number;
  /** The USDA household measure, such as "1 cup, chopped". */
  portionDescription: string | null;
  portionGrams: number | null;
}

const MILLILITERS_PER_CUP = 236.588;

/** Typical weights, for common foods whose USDA measure is of another kind. */
const GRAMS_PER_CUP: Record<string, number> = {
  arugula: 20,
  basil: 24,
  'Butter, salted': 227,
  'Butter, without salt': 227,
  'canned chickpeas': 164,
  'canned kidney beans': 177,
  cashews: 137,
  'chia seeds': 170,
  'cottage cheese': 226,
  dill: 9,
  mint: 25,
  'mozzarella cheese': 112,
  'nonfat Greek yogurt': 245,
  'popcorn kernels': 200,
};
const GRAMS_PER_PIECE: Record<string, number> = {
  'cherry tomatoes': 17,
  'chicken breast': 174,
  'cod fillet': 170,
  mushrooms: 18,
  olives: 4,
  potatoes: 173,
  'salmon fillet': 170,
  strawberries: 12,
  'sweet potatoes': 130,
};

/** The weight of one `unit` of `food`, or null when it is unknown. */
function findGramsPerUnit(food: MeasuredFood, unit: Amount['unit']): number | null {
  if (unit === 'g') return 1;
  if (unit === 'other') return null;
  // "3 garlic cloves" and "2 bread slices" count the food's own unit.
  if (unit === food.unit || (unit === 'piece' && ['clove', 'slice'].includes(food.unit)))
    return food.gramsPerUnit;

  const millilitersPerUnit = convertUnit(1, food.unit, 'milliliter');
  if (unit === 'ml' && millilitersPerUnit) return food.gramsPerUnit / millilitersPerUnit;
  const typicalGrams =
    unit === 'ml'
      ? (GRAMS_PER_CUP[food.name] ?? 0) / MILLILITERS_PER_CUP
      : unit === 'piece' && GRAMS_PER_PIECE[food.name];
  if (typicalGrams) return typicalGrams;

  // A serving or a container is not one piece of the food.
  const measure = (food.portionDescription ?? '').replace(/[,(].*/, '');
  if (!food.portionGrams || /serving|container|package|packet|pat\b|lea(f|ves)/.test(measure)) return null;
  const portion = parseAmount(`${measure} of food`).amount;
  return portion?.unit === unit ? food.portionGrams / portion.value : null;
}

/** `amount` in the unit of `food`: whole grams and milliliters from 10, else two decimals. Null when unknown. */
export function convertAmount(amount: Amount, food: MeasuredFood): number | null {
  const gramsPerUnit = findGramsPerUnit(food, amount.unit);
  if (!gramsPerUnit) return null;
  // For a food in grams, `food.gramsPerUnit` only scales the nutrients of a USDA substitute.
  const quantity = (amount.value * gramsPerUnit) / (food.unit === 'g' ? 1 : food.gramsPerUnit);
  return Number(quantity.toFixed(quantity >= 10 ? 0 : 2)) || null;
}
