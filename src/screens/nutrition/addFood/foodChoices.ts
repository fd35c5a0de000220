import type { FoodItem, FoodLog, FoodPortion, FoodResult, OwnFood } from '../../../api/generated';
import type { LoggableFood } from '../../../hooks/nutrition/useFoodLogs';
import { scaleItem, sumNutrients } from '../../../utils/foodItems';
import { calculateMaxFactor, MAX_FOOD_NAME_LENGTH, MAX_FOOD_QUANTITY } from '../foodLog/foodLimits';

/** A row of the food picker: a food from any source, in one amount. */
export interface FoodChoice {
  /** Identifies the food, whatever its amount. */
  key: string;
  item: LoggableFood;
  portions: FoodPortion[];
  ownFood?: OwnFood;
  hasAlcohol?: boolean;
  /** The attribution that the food's source requires. */
  credit?: string;
}

const REFERENCE_GRAMS = 100;

/** One serving of a recipe, or 100 g when it has only a cooked weight. */
export function getRecipePortion(
  recipe: Pick<OwnFood, 'name' | 'items' | 'cookedGrams' | 'servingCount'>,
): FoodItem {
  const { name, items, cookedGrams: grams, servingCount } = recipe;
  const whole = { name, grams, ...sumNutrients(items) };
  return servingCount
    ? scaleItem({ ...whole, quantity: servingCount, unit: 'serving' }, 1 / servingCount)
    : scaleItem({ ...whole, quantity: grams, unit: 'g' }, REFERENCE_GRAMS / (grams ?? REFERENCE_GRAMS));
}

function getDefaultItem(food: OwnFood): FoodItem {
  const { kind, name, items, portions } = food;
  const [item] = items;
  if (kind === 'recipe') return getRecipePortion(food);
  if (kind === 'meal' || !item)
    return { name, grams: null, quantity: 1, unit: 'meal', ...sumNutrients(items) };
  // A label per 100 g keeps its serving in `portions`.
  const [serving] = portions;
  return kind === 'food' && serving && item.grams
    ? { ...scaleItem(item, serving.grams / item.grams), quantity: 1, unit: serving.unit }
    : item;
}

export function createOwnFoodChoice(food: OwnFood): FoodChoice {
  return { key: food.id, item: getDefaultItem(food), portions: food.portions, ownFood: food };
}

export function createHistoryChoice(log: FoodLog): FoodChoice {
  return { key: `history:${log.name.toLowerCase()}`, item: log, portions: [] };
}

export function createResultChoice(result: FoodResult): FoodChoice {
  const { id, source, name, brand, serving, portions, hasAlcohol, pictureId } = result;
  const isBrandNamed = !brand || name.toLowerCase().includes(brand.toLowerCase());
  const item = {
    ...serving,
    name: (isBrandNamed ? name : `${name} (${brand})`).slice(0, MAX_FOOD_NAME_LENGTH),
    kcalWithoutMacros: 0,
    ...(source === 'recipe' && { recipeId: id, pictureId }),
  };
  const credit = source === 'product' ? 'From Open Food Facts, under the Open Database License' : undefined;
  return { key: `${source}:${id}`, item, portions, hasAlcohol, credit };
}

/** The foods that `choices` log. A saved meal becomes its own foods, so that each can be edited later. */
export function listChosenFoods(choices: FoodChoice[]): LoggableFood[] {
  return choices.flatMap(({ item, ownFood }) =>
    ownFood?.kind === 'meal' ? ownFood.items.map((part) => scaleItem(part, item.quantity ?? 1)) : [item],
  );
}

export function isWithinLimits(choice: FoodChoice): boolean {
  return listChosenFoods([choice]).every(
    (food) => calculateMaxFactor(food) >= 1 && (food.quantity ?? 0) <= MAX_FOOD_QUANTITY,
  );
}

/** `choices` with `choice` in place of the one that has its key, or else at the end. */
export function upsertChoice(choices: FoodChoice[], choice: FoodChoice): FoodChoice[] {
  return choices.some(({ key }) => key === choice.key)
    ? choices.map((other) => (other.key === choice.key ? choice : other))
    : [...choices, choice];
}
