import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse';
import { z } from 'zod';
import { EXCLUSION_TAGS, MEAL_SLOTS } from '../domain/enums.js';
import { countAlcoholAsCarbs } from '../domain/nutrition/alcohol.js';
import { expandExclusionTags } from '../domain/nutrition/exclusionTags.js';
import { createFiberKey } from '../domain/nutrition/recipeFiber.js';
import {
  AISLES,
  calculateRecipeMacros,
  INGREDIENT_UNITS,
  MAX_KEEPS_DAYS,
  normalizeIngredientName,
} from '../domain/nutrition/recipeIngredients.js';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);
/** Each chunk of a CSV file is parsed in one turn of the event loop. */
const CHUNK_BYTES = 8 * 1024;
const RECIPE_FILES = [
  'recipes/breakfast.json',
  'recipes/mains.json',
  'recipes/snacks.json',
  'recipes/batchDishes.json',
  'recipes/soyFreeVegan.json',
];

const usdaRowSchema = z.object({
  ndb_number: z.string(),
  description: z.string(),
  food_group: z.string(),
  kcal: z.coerce.number(),
  protein_g: z.coerce.number(),
  carbs_g: z.coerce.number(),
  fat_g: z.coerce.number(),
  fiber_g: z.string().transform((text) => (text === '' ? null : Number(text))),
  portion_description: z.string(),
  portion_grams: z.coerce.number(),
});

const ingredientRowSchema = z.object({
  name: z.string(),
  ndb_number: z.string(),
  aisle: z.enum(AISLES),
  unit: z.enum(INGREDIENT_UNITS),
  grams_per_unit: z.coerce.number().positive(),
  exclusion_tags: z
    .string()
    .transform((tags) => tags.split(' ').filter(Boolean))
    .pipe(z.array(z.enum(EXCLUSION_TAGS))),
});

const starterRecipeSchema = z.object({
  title: z.string(),
  slots: z.array(z.enum(MEAL_SLOTS)),
  prepMinutes: z.int(),
  yieldServings: z.int().positive().default(1),
  keepsDays: z.int().min(0).max(MAX_KEEPS_DAYS),
  /** Quantities for one serving, whatever `yieldServings` is. */
  ingredients: z.record(z.string(), z.number().positive()),
  steps: z.array(z.string()),
});

function readDataFile(fileName: string): Promise<string> {
  return readFile(new URL(fileName, DATA_DIRECTORY), 'utf8');
}

export async function* streamCsvRows<Schema extends z.ZodType>(fileName: string, rowSchema: Schema) {
  const file = createReadStream(new URL(fileName, DATA_DIRECTORY), { highWaterMark: CHUNK_BYTES });
  for await (const row of file.compose(parse({ columns: true }))) yield rowSchema.parse(row);
}

async function collectRows<Row>(stream: AsyncIterable<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const row of stream) rows.push(row);
  return rows;
}

/** Streams the USDA reference foods, with nutrients per 100 g. */
export async function* streamUsdaFoods() {
  for await (const row of streamCsvRows('usda-foods.csv', usdaRowSchema)) {
    yield {
      ndbNumber: row.ndb_number,
      description: row.description,
      foodGroup: row.food_group,
      portionDescription: row.portion_grams > 0 ? row.portion_description : null,
      portionGrams: row.portion_grams > 0 ? row.portion_grams : null,
      fiberG: row.fiber_g,
      ...countAlcoholAsCarbs({
        description: row.description,
        listedKcal: row.kcal,
        proteinG: row.protein_g,
        carbsG: row.carbs_g,
        fatG: row.fat_g,
      }),
    };
  }
}

export function readUsdaFoods() {
  return collectRows(streamUsdaFoods());
}

async function readIngredientTables() {
  const foods = await readUsdaFoods();
  const foodsByNumber = new Map(foods.map((food) => [food.ndbNumber, food]));
  const rows = await collectRows(streamCsvRows('ingredients.csv', ingredientRowSchema));
  const fiberTable = new Map<string, number>();
  for (const { description: name, fiberG } of foods) {
    if (fiberG !== null) fiberTable.set(createFiberKey({ name, unit: 'g' }), fiberG / 100);
  }
  const ingredientTable = new Map(
    rows.map((row) => {
      const food = foodsByNumber.get(row.ndb_number);
      if (!food)
        throw new Error(`ndb_number ${row.ndb_number} of ingredient "${row.name}" is not a USDA food`);
      const factor = row.grams_per_unit / 100;
      if (food.fiberG !== null) fiberTable.set(createFiberKey(row), food.fiberG * factor);
      const ingredient = {
        name: row.name,
        ndbNumber: row.ndb_number,
        aisle: row.aisle,
        unit: row.unit,
        gramsPerUnit: row.grams_per_unit,
        portionDescription: food.portionDescription,
        portionGrams: food.portionGrams,
        exclusionTags: expandExclusionTags(row.exclusion_tags),
        macrosPerUnit: {
          proteinG: food.proteinG * factor,
          carbsG: food.carbsG * factor,
          fatG: food.fatG * factor,
        },
      };
      return [normalizeIngredientName(row.name), ingredient];
    }),
  );
  return { ingredientTable, fiberTable };
}

let ingredientTables: ReturnType<typeof readIngredientTables> | undefined;

/** Returns the ingredient table, keyed by normalized name. The files are read once per process. */
export async function getIngredientTable() {
  return (await (ingredientTables ??= readIngredientTables())).ingredientTable;
}

/** Returns the fiber of the ingredient table's entries and of the USDA foods. */
export async function getFiberTable() {
  return (await (ingredientTables ??= readIngredientTables())).fiberTable;
}

/** Reads the starter recipes, with macros and exclusion tags computed from the ingredient table. */
export async function readStarterRecipes() {
  const table = await getIngredientTable();
  const files = await Promise.all(RECIPE_FILES.map(readDataFile));
  const recipes = files.flatMap((file) => z.array(starterRecipeSchema).parse(JSON.parse(file)));

  return recipes.map((recipe) => {
    const entries = Object.entries(recipe.ingredients).map(([name, quantity]) => {
      const entry = table.get(normalizeIngredientName(name));
      if (!entry)
        throw new Error(`ingredient "${name}" of recipe "${recipe.title}" is not in ingredients.csv`);
      return { ...entry, quantity };
    });
    return {
      ...recipe,
      ...calculateRecipeMacros(entries),
      exclusionTags: expandExclusionTags(entries.flatMap((entry) => entry.exclusionTags)),
      ingredients: entries.map(({ name, quantity, unit, aisle, macrosPerUnit, exclusionTags }) => ({
        name,
        quantity,
        unit,
        aisle,
        macrosPerUnit,
        exclusionTags,
      })),
    };
  });
}
