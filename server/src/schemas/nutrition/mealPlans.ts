import { z } from 'zod';
import { NUTRIENTS } from '../../domain/nutrition/mealPlanTolerance.js';
import { versionSchema } from '../common.js';
import { macroTargetSchema } from './macroTargets.js';
import { macroFields, mealSlotSchema, plannedMealSchema } from './nutrition.js';
import { recipeSchema } from './recipes.js';

export const plannedRecipeSchema = recipeSchema
  .pick({ title: true, pictureId: true, prepMinutes: true, ingredients: true, steps: true })
  .extend({ id: z.string().meta({ description: "The recipeRevisionId of the member's meal." }) })
  .meta({ id: 'PlannedRecipe', description: 'A revision of a recipe. Quantities describe one serving.' });

const mealPlanMealSchema = plannedMealSchema
  .extend({
    version: versionSchema,
    isEaten: z.boolean(),
    isArchived: z.boolean().meta({ description: 'The draft adds a recipe that has since been archived.' }),
  })
  .meta({ id: 'MealPlanMeal' });

const mealPlanDraftSchema = z
  .object({
    version: versionSchema,
    from: z.string(),
    to: z.string(),
    changes: z.array(
      z
        .object({
          date: z.string(),
          slot: mealSlotSchema,
          meal: mealPlanMealSchema.nullable().meta({ description: "Null removes the slot's meal." }),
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
    draft: mealPlanDraftSchema.nullable(),
  })
  .meta({
    id: 'MealPlanWeek',
    description: 'The staff view of seven days: the published plan with the draft applied.',
  });
