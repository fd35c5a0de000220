import { z } from 'zod';
import { createDateRangeSchema, createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  exerciseHistoryEntrySchema,
  exerciseSummarySchema,
  progressSummarySchema,
  weightTrendSchema,
  workoutDaySchema,
  workoutHistoryEntrySchema,
} from '../../schemas/training/progress.js';
import { ACCESS } from '../../services/access.js';
import { listExerciseHistory, listExerciseSummaries } from '../../services/training/exerciseHistory.js';
import { getProgressSummary, listWorkoutHistory } from '../../services/training/progress.js';
import { getWeightChart } from '../../services/training/weightChart.js';
import { listWorkoutDays } from '../../services/training/workoutDays.js';
import { defineRoute } from '../defineRoute.js';

export const progressRoutes = [
  defineRoute({
    operationId: 'getProgressSummary',
    summary: 'Get the streak, adherence and count of recent personal records',
    method: 'get',
    path: '/members/{memberId}/progress',
    access: ACCESS.history,
    response: progressSummarySchema,
    handle: ({ context, member }) => getProgressSummary(context, member),
  }),
  defineRoute({
    operationId: 'getWeightTrend',
    summary: 'Get the weight trend from the first weigh-in to the last',
    method: 'get',
    path: '/members/{memberId}/weight-trend',
    access: ACCESS.history,
    response: weightTrendSchema,
    handle: ({ context, actor, member }) => getWeightChart(context, member, actor.id),
  }),
  defineRoute({
    operationId: 'listWorkoutDays',
    summary: 'List the workout status of each day, for the streak calendar',
    method: 'get',
    path: '/members/{memberId}/workout-days',
    access: ACCESS.history,
    query: createDateRangeSchema(31),
    response: z.array(workoutDaySchema),
    handle: ({ context, member, query }) => listWorkoutDays(context, member, query),
  }),
  defineRoute({
    operationId: 'listWorkoutHistory',
    summary: 'List completed items with their personal records, newest first',
    method: 'get',
    path: '/members/{memberId}/workout-logs',
    access: ACCESS.history,
    query: pageQuerySchema,
    response: createPageSchema(workoutHistoryEntrySchema),
    handle: ({ context, member, query }) => listWorkoutHistory(context, member, query),
  }),
  defineRoute({
    operationId: 'listExerciseSummaries',
    summary: 'List the last sets and the best set of each logged exercise',
    method: 'get',
    path: '/members/{memberId}/exercise-summaries',
    access: ACCESS.history,
    response: z.array(exerciseSummarySchema),
    handle: ({ context, member }) => listExerciseSummaries(context, member.id),
  }),
  defineRoute({
    operationId: 'listExerciseHistory',
    summary: 'List the logged sets of one exercise, newest first',
    method: 'get',
    path: '/members/{memberId}/exercises/{exerciseId}/history',
    access: ACCESS.history,
    params: z.object({ exerciseId: idSchema }),
    query: pageQuerySchema,
    response: createPageSchema(exerciseHistoryEntrySchema),
    handle: ({ context, member, params, query }) =>
      listExerciseHistory(context, { memberId: member.id, exerciseId: params.exerciseId }, query),
  }),
];
