import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { customHabitInputSchema, customHabitSchema } from '../../schemas/habits/customHabits.js';
import { ACCESS } from '../../services/access.js';
import { saveCustomHabit } from '../../services/habits/customHabits.js';
import { defineRoute } from '../defineRoute.js';

export const customHabitRoutes = [
  defineRoute({
    operationId: 'saveCustomHabit',
    summary: "Create, edit, stop or restart a custom habit from the member's today; `kind` cannot change",
    method: 'put',
    path: '/members/{memberId}/custom-habits/{habitId}',
    access: ACCESS.targetEditor,
    params: z.object({ habitId: idSchema }),
    body: customHabitInputSchema,
    response: customHabitSchema,
    handle: ({ context, actor, member, params, body }) =>
      saveCustomHabit(context, actor, member.id, { ...body, id: params.habitId }),
  }),
];
