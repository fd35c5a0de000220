import { z } from 'zod';
import { exclusionTagsSchema, recipeSchema } from './recipes.js';

const recipeConflictsSchema = z
  .object({
    exclusions: exclusionTagsSchema,
    dislikedFoods: z.array(z.string()),
    isUnsafeInPregnancy: z.boolean(),
  })
  .meta({ id: 'RecipeConflicts' });

export const sharedRecipeSchema = recipeSchema
  .pick({
    id: true,
    title: true,
    pictureId: true,
    prepMinutes: true,
    yieldServings: true,
    ingredients: true,
    steps: true,
    proteinG: true,
    carbsG: true,
    fatG: true,
  })
  .extend({
    conflicts: recipeConflictsSchema
      .nullable()
      .meta({ description: 'Null when the recipe suits the member.' }),
  })
  .meta({ id: 'SharedRecipe', description: 'Macros and quantities describe one serving.' });
