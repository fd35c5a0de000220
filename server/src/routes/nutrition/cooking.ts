import { z } from 'zod';
import { idSchema, logFields, timestampSchema } from '../../schemas/common.js';
import {
  cookingPreferencesInputSchema,
  cookingPreferencesSchema,
  mealStatusSchema,
  ratedRecipeSchema,
  recipeRatingSchema,
} from '../../schemas/nutrition/cooking.js';
import { mealKeySchema, portionInputSchema } from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import {
  getCookingPreferences,
  updateCookingPreferences,
} from '../../services/nutrition/cookingPreferences.js';
import { saveMealAdjustment } from '../../services/nutrition/mealAdjustments.js';
import { listRatedRecipes, saveRecipeRating } from '../../services/nutrition/recipeRatings.js';
import { defineRoute } from '../defineRoute.js';

const adjustmentSchema = z.object({
  status: mealStatusSchema,
  recipeId: idSchema.meta({ description: 'The recipe that reducedServings applies to.' }),
  reducedServings: portionInputSchema.shape.servings.nullable(),
});
const ratingSchema = z.object({ rating: recipeRatingSchema.nullable() });

export const cookingRoutes = [
  defineRoute({
    operationId: 'getCookingPreferences',
    summary: "Get the member's cooking preferences, or the defaults",
    method: 'get',
    path: '/members/{memberId}/cooking-preferences',
    access: ACCESS.subscriberOrStaff,
    response: cookingPreferencesSchema,
    handle: ({ context, member }) => getCookingPreferences(context, member.id),
  }),
  defineRoute({
    operationId: 'updateCookingPreferences',
    summary: 'Change the given cooking preferences; householdSize applies to the dinners not yet cooked',
    method: 'patch',
    path: '/members/{memberId}/cooking-preferences',
    access: ACCESS.subscriber,
    body: cookingPreferencesInputSchema,
    response: cookingPreferencesSchema,
    handle: ({ context, member, body }) => updateCookingPreferences(context, member, body),
  }),
  defineRoute({
    operationId: 'saveMealAdjustment',
    summary: 'Mark a planned meal as eating out, skipped or smaller; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/meals/{date}/{slot}/adjustment',
    access: ACCESS.queuedLog,
    params: mealKeySchema,
    body: adjustmentSchema.extend({ updatedAt: logFields.updatedAt }),
    response: adjustmentSchema.extend({ updatedAt: timestampSchema }),
    handle: ({ context, member, params, body }) => saveMealAdjustment(context, member, params, body),
  }),
  defineRoute({
    operationId: 'listRatedRecipes',
    summary: 'List the recipes that the member has rated, by title',
    method: 'get',
    path: '/members/{memberId}/recipe-ratings',
    access: ACCESS.subscriberOrStaff,
    response: z.array(ratedRecipeSchema),
    handle: ({ context, member }) => listRatedRecipes(context, member.id),
  }),
  defineRoute({
    operationId: 'saveRecipeRating',
    summary: 'Rate a recipe for later drafts, or withdraw the rating; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/recipe-ratings/{recipeId}',
    access: ACCESS.queuedLog,
    params: z.object({ recipeId: idSchema }),
    body: ratingSchema.extend({ updatedAt: logFields.updatedAt }),
    response: ratingSchema.extend({ updatedAt: timestampSchema }),
    handle: ({ context, member, params, body }) => saveRecipeRating(context, member, { ...params, ...body }),
  }),
];
