import { z } from 'zod';
import { timestampSchema } from '../common.js';
import { aisleSchema, ingredientUnitSchema } from './recipes.js';

const generatedGroceryItemSchema = z
  .object({
    name: z.string(),
    quantity: z.number().meta({ description: 'Unrounded, in metric units.' }),
    unit: ingredientUnitSchema,
    aisle: aisleSchema,
    isStaple: z.boolean().meta({ description: 'A pantry item that the member probably has.' }),
    isChecked: z.boolean(),
    missingQuantity: z.number().meta({ description: 'The part of quantity that the check does not cover.' }),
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
    isOutdated: z.boolean().meta({ description: 'The meals in the range need more than the list has.' }),
    flaggedMealCount: z
      .int()
      .meta({ description: 'Upcoming meals in the range that are left off because they are flagged.' }),
    generatedItems: z.array(generatedGroceryItemSchema),
    manualItems: z.array(manualGroceryItemSchema),
  })
  .meta({ id: 'GroceryList' });
