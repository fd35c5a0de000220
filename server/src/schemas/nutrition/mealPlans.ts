import { z } from 'zod';
import { NUTRIENTS } from '../../domain/nutrition/mealPlanTolerance.js';
import { versionSchema } from '../common.js';
import { macroTargetSchema } from './macroTargets.js';
import { cookingFields, macroFields, mealSlotSchema, scheduledPortionSchema } from './nutrition.js';
import { recipeSchema } from './recipes.js';
import { cookingPreferencesSchema } from './cooking.js';

export const plannedRecipeSchema = recipeSchema
  .pick({ title: true, pictureId: true, prepMinutes: true, ingredients: true, steps: true })
  .extend({
    yieldServings: z.int().optional().meta({ description: 'The servings that `steps` are written for.' }),
    id: z.string().meta({ description: "The recipeRevisionId of the member's meal." }),
  })
  .meta({ id: 'PlannedRecipe', description: 'A revision of a recipe. Quantities describe one serving.' });

const draftedMealSchema = scheduledPortionSchema
  .extend({
    version: versionSchema,
    isEaten: z.boolean(),
    isArchived: z.boolean().meta({ description: 'The draft adds a recipe that has since been archived.' }),
  })
  .meta({ id: 'DraftedMeal' });

const mealPlanMealSchema = draftedMealSchema.extend(cookingFields).meta({ id: 'MealPlanMeal' });

const groceryImpactSchema = z
  .object({ replacedMealCount: z.int(), addedItemCount: z.int(), removedItemCount: z.int() })
  .meta({ id: 'GroceryImpact', description: "What publishing would change on the member's grocery list." });

const mealPlanDraftSchema = z
  .object({
    version: versionSchema,
    from: z.string(),
    to: z.string(),
    groceryImpact: groceryImpactSchema
      .nullable()
      .meta({ description: 'Null when no listed meal is replaced.' }),
    changes: z.array(
      z
        .object({
          date: z.string(),
          slot: mealSlotSchema,
          meal: draftedMealSchema.nullable().meta({ description: "Null removes the slot's meal." }),
          replacedSwapTitle: z.string().nullable().meta({
            description: 'A meal that was swapped in after drafting, which publishing would replace.',
          }),
        })
        .meta({ id: 'DraftChange' }),
    ),
  })
  .meta({ id: 'MealPlanDraft', description: "All of the member's unpublished changes, in any week." });

const mealPlanDaySchema = z
  .object({
    date: z.string(),
    target: macroTargetSchema.nullable(),
    meals: z.array(mealPlanMealSchema),
    totals: z.object({ kcal: z.int(), ...macroFields }),
    misses: z.array(
      z.object({ nutrient: z.enum(NUTRIENTS), difference: z.int() }).meta({ id: 'TargetMiss' }),
    ),
    hasDraft: z.boolean(),
  })
  .meta({ id: 'MealPlanDay' });

export const mealPlanWeekSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    today: z.string().meta({ description: "The member's local date. Earlier days are read-only." }),
    days: z.array(mealPlanDaySchema),
    cookingPreferences: cookingPreferencesSchema,
    groceryItemCount: z.int().meta({ description: 'The items that the seven days need.' }),
    draft: mealPlanDraftSchema.nullable(),
  })
  .meta({
    id: 'MealPlanWeek',
    description: 'The staff view of seven days: the published plan with the draft applied.',
  });

export const confirmedReplacementCountSchema = z
  .int()
  .min(0)
  .optional()
  .meta({ description: "The draft's groceryImpact.replacedMealCount that the caller has confirmed." });
