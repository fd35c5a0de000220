import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { ownFoodInputSchema, ownFoodSchema } from '../../schemas/nutrition/ownFoods.js';
import { ACCESS } from '../../services/access.js';
import { listOwnFoods, saveOwnFood } from '../../services/nutrition/ownFoods.js';
import { defineRoute } from '../defineRoute.js';

export const ownFoodRoutes = [
  defineRoute({
    operationId: 'listOwnFoods',
    summary: "List the member's saved foods, favorites, meals and recipes",
    method: 'get',
    path: '/members/{memberId}/own-foods',
    access: ACCESS.subscriber,
    response: z.array(ownFoodSchema),
    handle: ({ context, member }) => listOwnFoods(context, member.id),
  }),
  defineRoute({
    operationId: 'saveOwnFood',
    summary: 'Create, edit or delete a saved food, favorite, meal or recipe; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/own-foods/{ownFoodId}',
    access: ACCESS.queuedLog,
    params: z.object({ ownFoodId: idSchema }),
    body: ownFoodInputSchema,
    response: ownFoodSchema,
    handle: ({ context, member, params, body }) =>
      saveOwnFood(context, member, { ...body, id: params.ownFoodId }),
  }),
];
