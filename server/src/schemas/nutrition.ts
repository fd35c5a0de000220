import { z } from 'zod';
import { MEAL_SLOTS } from '../domain/enums.js';
import { createTextSchema, logFields, timestampSchema } from './common.js';

const mealSlotSchema = z.enum(MEAL_SLOTS).meta({ id: 'MealSlot' });
const macroGramsSchema = z.number().min(0).max(1000);
const macroFields = { proteinG: z.number(), carbsG: z.number(), fatG: z.number() };

export const foodLogInputSchema = z
  .object({
    ...logFields,
    name: createTextSchema(1, 200),
    grams: z.number().positive().max(5000).nullable(),
    proteinG: macroGramsSchema,
    carbsG: macroGramsSchema,
    fatG: macroGramsSchema,
    isDeleted: z.boolean(),
  })
  .meta({ id: 'FoodLogInput' });

export const foodLogSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    name: z.string(),
    grams: z.number().nullable(),
    ...macroFields,
    plannedSlot: mealSlotSchema.nullable(),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'FoodLog' });

export const plannedMealSchema = z
  .object({
    date: z.string(),
    slot: mealSlotSchema,
    recipeId: z.uuid(),
    title: z.string(),
    servings: z.number(),
    ...macroFields,
  })
  .meta({ id: 'PlannedMeal', description: 'Macros describe the whole portion.' });
