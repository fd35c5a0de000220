import { z } from 'zod';
import { macroFields, pictureIdSchema } from './nutrition.js';

const nutrientFields = {
  ...macroFields,
  fiberG: z.number().nullable().meta({ description: 'Null when unknown.' }),
};

const foodPortionSchema = z
  .object({ unit: z.string(), grams: z.number() })
  .meta({ id: 'FoodPortion', description: 'One household unit, such as "cup" or "medium slice".' });

const foodServingSchema = z
  .object({
    quantity: z.number(),
    unit: z.string().meta({ description: '"g", "serving" for a recipe, or a unit of `portions`.' }),
    label: z.string().meta({ description: 'The quantity and unit as text: "2 eggs", "150 g".' }),
    grams: z.number().nullable(),
    kcal: z.int(),
    ...nutrientFields,
  })
  .meta({ id: 'FoodServing', description: 'Grams and nutrients describe the whole quantity.' });

const foodResultSchema = z
  .object({
    id: z
      .string()
      .meta({ description: 'The recipe id, USDA code or normalized barcode. Unique per source.' }),
    source: z.enum(['recipe', 'everyday', 'ingredient', 'product']).meta({ id: 'FoodSource' }),
    name: z.string(),
    brand: z.string().nullable(),
    hasAlcohol: z.boolean().meta({ description: "The alcohol's calories are included in carbsG." }),
    per100g: z.object(nutrientFields).nullable().meta({ description: 'Null for a recipe.' }),
    portions: z.array(foodPortionSchema),
    pictureId: pictureIdSchema,
    serving: foodServingSchema,
  })
  .meta({
    id: 'FoodResult',
    description: "`serving` is the amount that the query asked for, or else the food's natural portion.",
  });

export type FoodResult = z.infer<typeof foodResultSchema>;

export const foodSearchSchema = z
  .object({
    amount: z.object({ quantity: z.number(), unit: z.string().nullable() }).nullable(),
    correctedQuery: z
      .string()
      .nullable()
      .meta({ description: 'The food words after spelling correction. Null when none was corrected.' }),
    results: z
      .array(foodResultSchema)
      .meta({ description: 'In display order: recipes that the query names, foods, then other recipes.' }),
  })
  .meta({ id: 'FoodSearch' });

export const productLookupSchema = z
  .object({ product: foodResultSchema.nullable() })
  .meta({ id: 'ProductLookup' });
