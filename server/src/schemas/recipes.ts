import { z } from 'zod';
import { EXCLUSION_TAGS, MEAL_SLOTS } from '../domain/enums.js';
import { AISLES, INGREDIENT_UNITS } from '../domain/recipeIngredients.js';
import { createTextSchema, versionInputSchema, versionSchema } from './common.js';
import { macroFields, macroInputFields, mealSlotSchema } from './nutrition.js';

export const aisleSchema = z.enum(AISLES).meta({ id: 'Aisle' });
export const ingredientUnitSchema = z.enum(INGREDIENT_UNITS).meta({ id: 'IngredientUnit' });
export const ingredientNameSchema = createTextSchema(1, 200);
export const recipeTitleSchema = createTextSchema(1, 80);

const exclusionTagsSchema = z.array(z.enum(EXCLUSION_TAGS)).max(EXCLUSION_TAGS.length);

export const recipeInputSchema = z
  .object({
    version: versionInputSchema,
    title: recipeTitleSchema,
    slots: z.array(mealSlotSchema).min(1).max(MEAL_SLOTS.length),
    prepMinutes: z.int().min(1).max(600).nullable(),
    ingredients: z
      .array(
        z.object({
          name: ingredientNameSchema,
          quantity: z.number().min(0.01).max(5000),
          unit: ingredientUnitSchema,
          aisle: aisleSchema,
          macrosPerUnit: z.object(macroInputFields).nullable(),
        }),
      )
      .min(1)
      .max(40),
    steps: z.array(createTextSchema(1, 600)).max(20),
    exclusionTags: exclusionTagsSchema,
    typedMacros: z
      .object(macroInputFields)
      .nullable()
      .meta({ description: "Null computes the macros from each ingredient's macrosPerUnit." }),
  })
  .meta({ id: 'RecipeInput' });

const ingredientFields = { name: z.string(), unit: ingredientUnitSchema, aisle: aisleSchema };

export const recipeSchema = z
  .object({
    id: z.uuid(),
    version: versionSchema,
    title: z.string(),
    slots: z.array(mealSlotSchema),
    prepMinutes: z.int().nullable(),
    ingredients: z.array(
      z
        .object({
          ...ingredientFields,
          quantity: z.number(),
          macrosPerUnit: z.object(macroFields).nullable(),
        })
        .meta({ id: 'RecipeIngredient' }),
    ),
    steps: z.array(z.string()),
    exclusionTags: exclusionTagsSchema,
    ...macroFields,
    hasTypedMacros: z.boolean(),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Recipe', description: 'Macros and quantities describe one serving.' });

export const catalogIngredientSchema = z
  .object({ ...ingredientFields, macrosPerUnit: z.object(macroFields), exclusionTags: exclusionTagsSchema })
  .meta({ id: 'CatalogIngredient' });
