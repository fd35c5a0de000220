import { z } from 'zod';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { ALLOWED_SERVINGS, SERVING_STEP } from '../../domain/nutrition/portions.js';
import { createTextSchema, idSchema, localDateSchema, logFields, timestampSchema } from '../common.js';
import { mealStatusSchema, recipeRatingSchema } from './cooking.js';

export const mealSlotSchema = z.enum(MEAL_SLOTS).meta({ id: 'MealSlot' });
export const mealKeySchema = z.object({ date: localDateSchema, slot: mealSlotSchema });

export const pictureIdSchema = z
  .string()
  .nullish()
  .meta({ description: "The recipe's picture, for getRecipePicture. Null until it is rendered." });

const macroGramsSchema = z.number().min(0).max(1000);
export const macroFields = { proteinG: z.number(), carbsG: z.number(), fatG: z.number() };
const macroInputFields = {
  proteinG: macroGramsSchema,
  carbsG: macroGramsSchema,
  fatG: macroGramsSchema,
};

export const portionInputSchema = z.object({
  recipeId: idSchema,
  servings: z.number().min(ALLOWED_SERVINGS.min).max(ALLOWED_SERVINGS.max).multipleOf(SERVING_STEP),
});

const foodFields = { name: createTextSchema(1, 200), ...macroInputFields, isDeleted: z.boolean() };

export const foodUnitSchema = createTextSchema(1, 150);

export const foodItemInputSchema = z
  .object({
    name: foodFields.name,
    grams: z.number().positive().max(5000).nullable(),
    quantity: z.number().positive().max(5000).nullable().default(null),
    unit: foodUnitSchema.nullable().default(null),
    ...macroInputFields,
    kcalWithoutMacros: z.number().min(0).max(10_000).default(0),
    fiberG: macroGramsSchema.nullable().default(null),
  })
  .meta({ id: 'FoodItemInput' });

export const foodItemSchema = z
  .object({
    name: z.string(),
    grams: z.number().nullable(),
    quantity: z.number().nullable(),
    unit: z.string().nullable().meta({ description: 'The unit of `quantity`, such as "slice" or "g".' }),
    ...macroFields,
    kcalWithoutMacros: z
      .number()
      .meta({ description: 'Calories whose macros are unknown. They add to the 4/4/9 sum.' }),
    fiberG: z.number().nullable().meta({ description: 'Null when unknown.' }),
  })
  .meta({ id: 'FoodItem', description: 'Grams and nutrients describe the whole amount.' });

export const foodLogInputSchema = z
  .object({
    ...logFields,
    ...foodItemInputSchema.shape,
    slot: mealSlotSchema.nullable().default(null),
    recipeId: idSchema.nullable().default(null).meta({ description: 'The program recipe that was logged.' }),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'FoodLogInput' });

export const eatenMealInputSchema = portionInputSchema
  .extend({ ...foodFields, fiberG: foodItemInputSchema.shape.fiberG, updatedAt: logFields.updatedAt })
  .meta({ id: 'EatenMealInput', description: 'A snapshot of the meal. `isDeleted` unmarks it.' });

export const foodLogSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    ...foodItemSchema.shape,
    slot: mealSlotSchema
      .nullable()
      .meta({ description: 'Null when `plannedSlot` is set or none was chosen.' }),
    plannedSlot: mealSlotSchema.nullable(),
    recipeId: z.uuid().nullable(),
    pictureId: pictureIdSchema,
    servings: z.number().nullable(),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'FoodLog' });

export const foodSchema = z
  .object({
    ndbNumber: z.string(),
    description: z.string(),
    ...macroFields,
    hasAlcohol: z.boolean().meta({ description: "The alcohol's calories are included in carbsG." }),
    portionDescription: z.string().nullable(),
    portionGrams: z.number().nullable(),
  })
  .meta({ id: 'Food', description: 'A USDA food. Macros describe 100 g.' });

const portionFields = {
  recipeId: z.uuid(),
  pictureId: pictureIdSchema,
  title: z.string(),
  servings: z.number(),
  ...macroFields,
};

export const scheduledPortionSchema = z.object({
  date: z.string(),
  slot: mealSlotSchema,
  ...portionFields,
  recipeRevisionId: z.string().optional().meta({ description: 'Pass it to getPlannedRecipe.' }),
  isFlagged: z.boolean().meta({ description: "The recipe conflicts with the member's current intake." }),
});

const batchMealSchema = z
  .object({
    date: z.string(),
    slot: mealSlotSchema,
    servings: z.number().meta({ description: "The member's portion. Each other diner counts as 1." }),
    dinerCount: z.int(),
    status: mealStatusSchema,
  })
  .meta({ id: 'BatchMeal' });

export const cookingFields = {
  status: mealStatusSchema,
  prepMinutes: z.int().nullable(),
  keepsDays: z.int(),
  batchCandidates: z.array(batchMealSchema).meta({
    description:
      'The meals that may share a batch with this one, including itself. The earliest planned one is cooked, and the planned ones within keepsDays of it are its leftovers.',
  }),
};

export const plannedMealSchema = scheduledPortionSchema
  .extend({
    ...cookingFields,
    fiberG: z.number().nullish().meta({ description: 'Null when unknown.' }),
    rating: recipeRatingSchema.nullable(),
    reducedServings: z.number().nullable().meta({ description: 'A smaller portion that the member chose.' }),
    minServings: z.number().meta({ description: 'The smallest portion that may be offered.' }),
  })
  .meta({ id: 'PlannedMeal', description: "Macros describe the member's planned portion." });

export const mealOptionSchema = z
  .object({
    ...portionFields,
    prepMinutes: z.int().nullable(),
    ingredientNames: z.array(z.string()),
    rating: recipeRatingSchema.nullable(),
  })
  .meta({ id: 'MealOption', description: 'Macros describe the whole portion.' });

export const swapOptionsSchema = z
  .object({ minKcal: z.int(), maxKcal: z.int(), options: z.array(mealOptionSchema) })
  .meta({ id: 'SwapOptions' });
