import { z } from 'zod';
import { resultsSchema, weightGoalInputSchema } from '../../schemas/training/results.js';
import { ACCESS } from '../../services/access.js';
import { deleteWeightGoal, getResults, saveWeightGoal } from '../../services/training/results.js';
import { defineRoute } from '../defineRoute.js';

export const resultRoutes = [
  defineRoute({
    operationId: 'getResults',
    summary:
      'Get the change in weight and strength since the intake, and the goal weight; null without an intake',
    method: 'get',
    path: '/members/{memberId}/results',
    access: ACCESS.history,
    response: z.object({ results: resultsSchema.nullable() }),
    handle: ({ context, member }) => getResults(context, member),
  }),
  defineRoute({
    operationId: 'saveWeightGoal',
    summary: 'Set the goal weight, unless a safety rule forbids it',
    method: 'put',
    path: '/members/{memberId}/weight-goal',
    access: ACCESS.subscriber,
    body: weightGoalInputSchema,
    handle: ({ context, member, body }) => saveWeightGoal(context, member.id, body.goalKg),
  }),
  defineRoute({
    operationId: 'deleteWeightGoal',
    summary: 'Remove the goal weight',
    method: 'delete',
    path: '/members/{memberId}/weight-goal',
    access: ACCESS.subscriber,
    handle: ({ context, member }) => deleteWeightGoal(context, member),
  }),
];
