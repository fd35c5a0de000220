import { z } from 'zod';
import { timestampSchema } from './common.js';
import { aisleSchema, ingredientUnitSchema } from './recipes.js';

const generatedGroceryItemSchema = z
  .object({
    name: z.string(),
    quantity: z.number().meta({ description: 'Unrounded, in metric units.' }),
    unit: ingredientUnitSchema,
    aisle: aisleSchema,
    isChecked: z.boolean(),
  })
  .meta({ id: 'GeneratedGroceryItem' });

const manualGroceryItemSchema = z
  .object({ id: z.uuid(), name: z.string(), isChecked: z.boolean(), updatedAt: timestampSchema })
  .meta({ id: 'ManualGroceryItem' });

export const groceryListSchema = z
  .object({
    range: z
      .object({ from: z.string(), to: z.string() })
      .nullable()
      .meta({ description: 'Null until generated.' }),
    isOutdated: z.boolean().meta({ description: 'The meals in the range have changed since generation.' }),
    generatedItems: z.array(generatedGroceryItemSchema),
    manualItems: z.array(manualGroceryItemSchema),
  })
  .meta({ id: 'GroceryList' });
