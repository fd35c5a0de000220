import { z } from 'zod';
import { EXCLUSION_TAGS, MEAL_SLOTS } from '../../domain/enums.js';
import {
  AISLES,
  INGREDIENT_UNITS,
  MAX_KEEPS_DAYS,
  MAX_SERVING_MACRO_GRAMS,
} from '../../domain/nutrition/recipeIngredients.js';
import { createTextSchema, idSchema, versionInputSchema, versionSchema } from '../common.js';
import { macroFields, mealSlotSchema, pictureIdSchema } from './nutrition.js';

export const aisleSchema = z.enum(AISLES).meta({ id: 'Aisle' });
export const ingredientUnitSchema = z.enum(INGREDIENT_UNITS).meta({ id: 'IngredientUnit' });
export const ingredientNameSchema = createTextSchema(1, 200);
export const recipeTitleSchema = createTextSchema(1, 80);

export const exclusionTagsSchema = z.array(z.enum(EXCLUSION_TAGS)).max(EXCLUSION_TAGS.length);

export const MAX_INGREDIENT_COUNT = 40;
export const MAX_RECIPE_STEP_COUNT = 20;
export const MAX_YIELD_SERVINGS = 24;
const MIN_QUANTITY = 0.01;
const gramsPerUnitSchema = z
  .number()
  .min(0)
  .max(MAX_SERVING_MACRO_GRAMS / MIN_QUANTITY);

export const recipeInputSchema = z
  .object({
    version: versionInputSchema,
    title: recipeTitleSchema,
    slots: z.array(mealSlotSchema).min(1).max(MEAL_SLOTS.length),
    prepMinutes: z.int().min(1).max(600).nullable(),
    yieldServings: z.int().min(1).max(MAX_YIELD_SERVINGS).optional().meta({
      description:
        'The servings that the recipe makes as written. Quantities stay per serving. If omitted: unchanged, or 1.',
    }),
    keepsDays: z.int().min(0).max(MAX_KEEPS_DAYS).optional().meta({
      description: 'The days that leftovers keep; 0 is eaten fresh. If omitted: unchanged, or 0.',
    }),
    ingredients: z
      .array(
        z.object({
          name: ingredientNameSchema,
          quantity: z.number().min(MIN_QUANTITY).max(5000),
          unit: ingredientUnitSchema,
          aisle: aisleSchema,
          macrosPerUnit: z
            .object({ proteinG: gramsPerUnitSchema, carbsG: gramsPerUnitSchema, fatG: gramsPerUnitSchema })
            .nullable()
            .meta({ description: 'Null counts as no macros.' }),
          exclusionTags: exclusionTagsSchema.meta({
            description: 'An empty list states that the ingredient contains none of the tags.',
          }),
        }),
      )
      .min(1)
      .max(MAX_INGREDIENT_COUNT),
    steps: z.array(createTextSchema(1, 600)).max(MAX_RECIPE_STEP_COUNT),
    exclusionTags: exclusionTagsSchema.meta({ description: "Tags in addition to the ingredients' own." }),
    isUnsafeInPregnancy: z.boolean().default(false),
    photoId: idSchema
      .nullish()
      .meta({ description: 'An uploaded recipe_photo. Null removes it. If omitted: unchanged.' }),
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
    yieldServings: z.int(),
    keepsDays: z.int(),
    photoId: z.uuid().nullable(),
    pictureId: pictureIdSchema,
    ingredients: z.array(
      z
        .object({
          ...ingredientFields,
          quantity: z.number(),
          macrosPerUnit: z.object(macroFields).nullable(),
          exclusionTags: exclusionTagsSchema
            .optional()
            .meta({ description: 'Missing until an author has tagged the ingredient.' }),
        })
        .meta({ id: 'RecipeIngredient' }),
    ),
    steps: z.array(z.string()),
    exclusionTags: exclusionTagsSchema,
    ...macroFields,
    isUnsafeInPregnancy: z.boolean(),
    pregnancyRisks: z
      .array(z.string())
      .meta({ description: 'The ingredients and words for which the recipe is left out in pregnancy.' }),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Recipe', description: 'Macros and quantities describe one serving.' });

export const catalogIngredientSchema = z
  .object({ ...ingredientFields, macrosPerUnit: z.object(macroFields), exclusionTags: exclusionTagsSchema })
  .meta({ id: 'CatalogIngredient' });

export const ingredientListInputSchema = z
  .object({ text: createTextSchema(1, 4000) })
  .meta({ id: 'IngredientListInput' });

export const ingredientListSchema = z
  .object({
    yieldServings: z.int().nullable().meta({ description: 'From a line such as "Serves 4".' }),
    rows: z.array(
      z
        .object({
          text: z.string().meta({ description: 'The line without its bullet.' }),
          name: z.string().meta({ description: 'The line without its amount and notes.' }),
          food: z
            .object({
              ...ingredientFields,
              ndbNumber: z.string().optional().meta({
                description:
                  'Missing for an entry of the ingredient table, whose USDA food can be a substitute with other allergens.',
              }),
              macrosPerUnit: z.object(macroFields),
              exclusionTags: exclusionTagsSchema
                .optional()
                .meta({ description: 'Missing for a food outside the ingredient table.' }),
            })
            .nullable(),
          quantity: z
            .number()
            .nullable()
            .meta({ description: "In the food's unit. Null when the food or the weight is unknown." }),
        })
        .meta({ id: 'IngredientListRow' }),
    ),
  })
  .meta({ id: 'IngredientList' });

export const dislikeMatchSchema = z
  .object({
    entry: z.string(),
    foods: z
      .array(
        z.object({
          name: z.string(),
          isRecognized: z.boolean(),
          ingredientNames: z.array(z.string()),
          recipeCount: z.int(),
        }),
      )
      .meta({ description: 'Each food that the entry names, with what it rules out in the active recipes.' }),
  })
  .meta({ id: 'DislikeMatch' });
