import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { foodLogInputSchema, foodLogSchema } from '../../schemas/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { saveFoodLog } from '../../services/foodLogs.js';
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
];
