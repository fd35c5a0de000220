import { createReadStream } from 'node:fs';
import { parse } from 'csv-parse';
import { z } from 'zod';
import { formatFoodName, parsePortion } from '../domain/nutrition/foodSearch/fnddsText.js';
import { addFood, createFoodIndex, type FoodIndex } from '../domain/nutrition/foodSearch/foodIndex.js';
import type { PortionedFood } from '../domain/nutrition/foodSearch/servings.js';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);
/** Each chunk is parsed in one turn of the event loop. */
const CHUNK_BYTES = 16 * 1024;
const ALCOHOL_KCAL_PER_GRAM = 7;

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

async function* streamRows<Schema extends z.ZodType>(fileName: string, rowSchema: Schema) {
  const file = createReadStream(new URL(fileName, DATA_DIRECTORY), { highWaterMark: CHUNK_BYTES });
  for await (const row of file.compose(parse({ columns: true }))) yield rowSchema.parse(row);
}

async function readPortionsByFoodCode(): Promise<Map<string, PortionedFood>> {
  const foodsByCode = new Map<string, PortionedFood>();
  for await (const row of streamRows('fndds-portions.csv', portionRowSchema)) {
    const food = foodsByCode.get(row.food_code) ?? { portions: [], typicalGrams: null };
    foodsByCode.set(row.food_code, food);
    if (row.description === 'Quantity not specified') food.typicalGrams = row.grams;
    const portion = parsePortion(row.description, row.grams);
    if (portion && !food.portions.some(({ unit }) => unit === portion.unit)) food.portions.push(portion);
  }
  return foodsByCode;
}

async function buildFoodIndex(): Promise<FoodIndex> {
  const index = createFoodIndex();
  const portionsByFoodCode = await readPortionsByFoodCode();
  for await (const row of streamRows('fndds-foods.csv', foodRowSchema)) {
    addFood(index, {
      id: row.food_code,
      source: 'everyday',
      name: formatFoodName(row.description),
      brand: null,
      description: row.description,
      otherNames: row.other_names.split('; '),
      category: row.category,
      hasAlcohol: row.alcohol_g > 0,
      per100g: {
        proteinG: row.protein_g,
        carbsG: row.carbs_g + (row.alcohol_g * ALCOHOL_KCAL_PER_GRAM) / 4,
        fatG: row.fat_g,
        fiberG: row.fiber_g,
      },
      ...(portionsByFoodCode.get(row.food_code) ?? { portions: [], typicalGrams: null }),
    });
  }
  return index;
}

let foodIndex: Promise<FoodIndex> | undefined;

/** Returns the search index of the USDA files, which is built once per process. */
export function getFoodIndex(): Promise<FoodIndex> {
  foodIndex ??= buildFoodIndex();
  return foodIndex;
}
