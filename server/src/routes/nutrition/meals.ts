import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { plannedRecipeSchema } from '../../schemas/nutrition/mealPlans.js';
import {
  mealKeySchema,
  plannedMealSchema,
  portionInputSchema,
  swapOptionsSchema,
} from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { listSwapOptions, swapMeal } from '../../services/nutrition/mealSwaps.js';
import { getPlannedRecipe, listUpcomingRecipes } from '../../services/nutrition/plannedRecipes.js';
import { defineRoute } from '../defineRoute.js';

const INCLUDES_LEFTOVERS_META = { description: "Covers the later meals of the meal's batch too." };

export const mealRoutes = [
  defineRoute({
    operationId: 'listUpcomingRecipes',
    summary: "List the recipes of the member's meals from today on",
    method: 'get',
    path: '/members/{memberId}/recipes',
    access: ACCESS.subscriber,
    response: z.array(plannedRecipeSchema),
    handle: ({ context, member }) => listUpcomingRecipes(context, member),
  }),
  defineRoute({
    operationId: 'getPlannedRecipe',
    summary: 'Get the recipe of a published or eaten meal',
    method: 'get',
    path: '/members/{memberId}/recipes/{recipeId}',
    access: ACCESS.history,
    params: z.object({ recipeId: idSchema }),
    query: z.object({
      revisionId: z
        .string()
        .min(1)
        .max(64)
        .optional()
        .meta({ description: 'Defaults to the current recipe.' }),
    }),
    response: plannedRecipeSchema,
    handle: ({ context, member, params, query }) =>
      getPlannedRecipe(context, member, params.recipeId, query.revisionId),
  }),
  defineRoute({
    operationId: 'listSwapOptions',
    summary: 'List the valid swaps for a planned meal, closest macros first',
    method: 'get',
    path: '/members/{memberId}/meals/{date}/{slot}/swap-options',
    access: ACCESS.subscriber,
    params: mealKeySchema,
    query: z.object({ includesLeftovers: z.stringbool().optional().meta(INCLUDES_LEFTOVERS_META) }),
    response: swapOptionsSchema,
    handle: ({ context, member, params, query }) => listSwapOptions(context, member, { ...params, ...query }),
  }),
  defineRoute({
    operationId: 'swapMeal',
    summary: "Swap a planned meal for one within 10% of the slot's planned calories",
    method: 'put',
    path: '/members/{memberId}/meals/{date}/{slot}',
    access: ACCESS.subscriber,
    params: mealKeySchema,
    body: portionInputSchema.extend({
      includesLeftovers: z.boolean().optional().meta(INCLUDES_LEFTOVERS_META),
    }),
    response: plannedMealSchema,
    handle: ({ context, member, params, body: { includesLeftovers, ...portion } }) =>
      swapMeal(context, member, { ...params, includesLeftovers }, portion),
  }),
];
