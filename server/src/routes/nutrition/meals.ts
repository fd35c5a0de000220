import { z } from 'zod';
import { createDateRangeSchema } from '../../schemas/common.js';
import {
  mealKeySchema,
  plannedMealSchema,
  portionInputSchema,
  swapOptionsSchema,
} from '../../schemas/nutrition.js';
import { recipeSchema } from '../../schemas/recipes.js';
import { ACCESS } from '../../services/access.js';
import { listPlannedRecipes } from '../../services/mealPlans.js';
import { listSwapOptions, swapMeal } from '../../services/nutrition/mealSwaps.js';
import { defineRoute } from '../defineRoute.js';

export const mealRoutes = [
  defineRoute({
    operationId: 'listPlannedRecipes',
    summary: 'List the recipes of her published and eaten meals in a range',
    method: 'get',
    path: '/members/{memberId}/recipes',
    access: ACCESS.history,
    query: createDateRangeSchema(14),
    response: z.array(recipeSchema),
    handle: ({ context, member, query }) => listPlannedRecipes(context, member, query),
  }),
  defineRoute({
    operationId: 'listSwapOptions',
    summary: 'List the valid swaps for a planned meal, closest macros first',
    method: 'get',
    path: '/members/{memberId}/meals/{date}/{slot}/swap-options',
    access: ACCESS.subscriber,
    params: mealKeySchema,
    response: swapOptionsSchema,
    handle: ({ context, member, params }) => listSwapOptions(context, member, params),
  }),
  defineRoute({
    operationId: 'swapMeal',
    summary: "Swap a planned meal for one within 10% of the slot's planned calories",
    method: 'put',
    path: '/members/{memberId}/meals/{date}/{slot}',
    access: ACCESS.subscriber,
    params: mealKeySchema,
    body: portionInputSchema,
    response: plannedMealSchema,
    handle: ({ context, member, params, body }) => swapMeal(context, member, params, body),
  }),
];
