import { z } from 'zod';
import { MEAL_STATUSES } from '../../domain/nutrition/batches.js';
import { MEAL_VARIETIES, RECIPE_RATINGS } from '../../domain/nutrition/cookingPreferences.js';

export const mealStatusSchema = z.enum(MEAL_STATUSES).meta({ id: 'MealStatus' });
export const recipeRatingSchema = z.enum(RECIPE_RATINGS).meta({ id: 'RecipeRating' });

const cookingPreferenceFields = {
  householdSize: z
    .int()
    .min(1)
    .max(10)
    .meta({ description: 'The people who eat dinner, including the member.' }),
  weeknightMinutes: z
    .int()
    .min(10)
    .max(120)
    .meta({ description: 'The longest cooking session from Monday to Friday.' }),
  shoppingWeekday: z
    .int()
    .min(0)
    .max(6)
    .nullable()
    .meta({ description: '0 is Sunday. Null is no fixed day.' }),
  variety: z.enum(MEAL_VARIETIES),
};

export const cookingPreferencesInputSchema = z.object(cookingPreferenceFields).partial();
export const cookingPreferencesSchema = z.object(cookingPreferenceFields).meta({ id: 'CookingPreferences' });

export const ratedRecipeSchema = z
  .object({ recipeId: z.uuid(), title: z.string(), rating: recipeRatingSchema })
  .meta({ id: 'RatedRecipe' });
