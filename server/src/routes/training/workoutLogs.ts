import { z } from 'zod';
import { identifyExercise } from '../../domain/training/exercises.js';
import { idSchema } from '../../schemas/common.js';
import { workoutLogInputSchema, workoutLogSchema } from '../../schemas/training/training.js';
import { ACCESS } from '../../services/access.js';
import { saveWorkoutLog } from '../../services/training/workoutLogs.js';
import { defineRoute } from '../defineRoute.js';

export const workoutLogRoutes = [
  defineRoute({
    operationId: 'saveWorkoutLog',
    summary:
      'Create, edit or delete a workout log; the newer updatedAt wins, a log without details merges into another of its item and date, and a full day answers limit_reached',
    method: 'put',
    path: '/members/{memberId}/workout-logs/{workoutLogId}',
    access: ACCESS.queuedLog,
    params: z.object({ workoutLogId: idSchema }),
    body: workoutLogInputSchema,
    response: workoutLogSchema,
    handle: ({ context, member, params, body }) =>
      saveWorkoutLog(context, member, {
        ...body,
        exercises: body.exercises.map(identifyExercise),
        id: params.workoutLogId,
      }),
  }),
];
