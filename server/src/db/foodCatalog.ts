import { z } from 'zod';
import { createInterner, type Intern } from '../domain/intern.js';
import { addAlcoholToCarbs } from '../domain/nutrition/alcohol.js';
import { calculateObscurity, removeCategorySegment } from '../domain/nutrition/foodRanking.js';
import { calculateEverydayObscurity } from '../domain/nutrition/foodSearch/findFoods.js';
import { formatFoodName, nameItemPortions, parsePortion } from '../domain/nutrition/foodSearch/fnddsText.js';
import {
  addFood,
  addSynonym,
  type CatalogFood,
  createFoodIndex,
  type FoodIndex,
} from '../domain/nutrition/foodSearch/foodIndex.js';
import type { PortionedFood } from '../domain/nutrition/foodSearch/servings.js';
import { extractStems } from '../domain/words.js';
import { streamCsvRows, streamUsdaFoods } from './nutritionData.js';

/** Rows that survey coders combine into dishes. Each repeats a food that is listed by itself. */
const CODER_FOOD = /as ingredient|for use (with|on)/;
/** Keeps a reference food behind the everyday foods, unless it matches the query much better. */
const FALLBACK_COST = 5;
/** The same for a food that FNDDS lacks, such as salt or flour. */
const UNLISTED_FOOD_COST = 1.5;

const foodRowSchema = z.object({
  food_code: z.string(),
  description: z.string(),
  other_names: z.string(),
  category: z.string(),
  protein_g: z.coerce.number(),
  carbs_g: z.coerce.number(),
  fat_g: z.coerce.number(),
  fiber_g: z.coerce.number(),
  alcohol_g: z.coerce.number(),
});

const portionRowSchema = z.object({
  food_code: z.string(),
  description: z.string(),
  grams: z.coerce.number(),
});

const synonymRowSchema = z.object({ names: z.string(), usda_words: z.string() });

async function readPortionsByFoodCode(): Promise<Map<string, PortionedFood>> {
  const foodsByCode = new Map<string, PortionedFood>();
  for await (const row of streamCsvRows('fndds-portions.csv', portionRowSchema)) {
    const food = foodsByCode.get(row.food_code) ?? { portions: [], typicalGrams: null };
    foodsByCode.set(row.food_code, food);
    if (row.description === 'Quantity not specified') food.typicalGrams = row.grams;
    const portion = parsePortion(row.description, row.grams);
    if (portion && !food.portions.some(({ unit }) => unit === portion.unit)) food.portions.push(portion);
  }
  return foodsByCode;
}

async function addEverydayFoods(index: FoodIndex, intern: Intern): Promise<void> {
  const portionsByFoodCode = await readPortionsByFoodCode();
  for await (const row of streamCsvRows('fndds-foods.csv', foodRowSchema)) {
    const { food_code: id, description, category } = row;
    if (CODER_FOOD.test(description)) continue;
    const otherNames = row.other_names.split('; ');
    const listedMacros = { proteinG: row.protein_g, carbsG: row.carbs_g, fatG: row.fat_g };
    const { hasAlcohol, ...macros } = addAlcoholToCarbs(listedMacros, row.alcohol_g);
    const food: CatalogFood = {
      id,
      source: 'everyday',
      name: formatFoodName(description, category),
      brand: null,
      description,
      otherNames,
      category,
      obscurity: calculateEverydayObscurity({ description, category, otherNames }),
      hasAlcohol,
      per100g: { ...macros, fiberG: row.fiber_g },
      ...nameItemPortions(portionsByFoodCode.get(id) ?? { portions: [], typicalGrams: null }, description),
    };
    addFood(index, food, intern);
  }
}

async function addReferenceFoods(index: FoodIndex, intern: Intern): Promise<void> {
  for await (const food of streamUsdaFoods()) {
    const { proteinG, carbsG, fatG, fiberG, portionDescription, portionGrams } = food;
    const portion =
      portionDescription && portionGrams ? parsePortion(portionDescription, portionGrams) : undefined;
    const description = removeCategorySegment(food.description);
    const [noun = '', ...otherStems] = extractStems(description.split(',', 1).join());
    const isUnlisted = otherStems.length === 0 && !index.vocabulary.get(noun)?.isFoodName;
    const catalogFood: CatalogFood = {
      id: food.ndbNumber,
      source: 'ingredient',
      name: formatFoodName(description, ''),
      brand: null,
      description,
      otherNames: description === food.description ? [] : food.description.split(',', 1),
      category: '',
      obscurity:
        (isUnlisted ? UNLISTED_FOOD_COST : FALLBACK_COST) +
        Math.max(calculateObscurity({ ...food, isStaple: false }), 0) / 4,
      hasAlcohol: food.hasAlcohol,
      per100g: { proteinG, carbsG, fatG, fiberG },
      portions: portion ? [portion] : [],
      typicalGrams: portion ? portionGrams : null,
    };
    addFood(index, catalogFood, intern);
  }
}

async function buildFoodIndex(): Promise<FoodIndex> {
  const index = createFoodIndex();
  const intern = createInterner();
  await addEverydayFoods(index, intern);
  await addReferenceFoods(index, intern);
  for await (const row of streamCsvRows('food-synonyms.csv', synonymRowSchema)) {
    for (const name of row.names.split('; ')) addSynonym(index, name, row.usda_words.split('; '));
  }
  return index;
}

let foodIndex: Promise<FoodIndex> | undefined;

/** Returns the search index of the USDA files, which is built once per process. */
export function getFoodIndex(): Promise<FoodIndex> {
  foodIndex ??= buildFoodIndex();
  return foodIndex;
}
