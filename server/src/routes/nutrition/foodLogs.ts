import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import {
  eatenMealInputSchema,
  foodLogInputSchema,
  foodLogSchema,
  mealKeySchema,
} from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { listRecentFoods, saveEatenMeal, saveFoodLog } from '../../services/nutrition/foodLogs.js';
import { defineRoute } from '../defineRoute.js';

export const foodLogRoutes = [
  defineRoute({
    operationId: 'saveFoodLog',
    summary: 'Create, edit or delete a food log; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/food-logs/{foodLogId}',
    access: ACCESS.queuedLog,
    params: z.object({ foodLogId: idSchema }),
    body: foodLogInputSchema,
    response: foodLogSchema,
    handle: ({ context, member, params, body }) =>
      saveFoodLog(context, member, { ...body, id: params.foodLogId }),
  }),
  defineRoute({
    operationId: 'saveEatenMeal',
    summary: 'Mark or unmark a planned meal as eaten; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/eaten-meals/{date}/{slot}',
    access: ACCESS.queuedLog,
    params: mealKeySchema,
    body: eatenMealInputSchema,
    response: foodLogSchema,
    handle: ({ context, member, params, body }) => saveEatenMeal(context, member, { ...body, ...params }),
  }),
  defineRoute({
    operationId: 'listRecentFoods',
    summary: 'List the most recently logged foods',
    method: 'get',
    path: '/members/{memberId}/recent-foods',
    access: ACCESS.subscriber,
    response: z.array(foodLogSchema),
    handle: ({ context, member }) => listRecentFoods(context, member),
  }),
];
