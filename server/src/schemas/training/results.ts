import { z } from 'zod';
import { HABIT_TYPES } from '../../domain/habits/habits.js';
import { GOAL_PAUSE_REASONS, PROJECTION_GAPS } from '../../domain/training/weightGoal.js';
import { exerciseSummarySchema } from './progress.js';
import { loggedSetSchema } from './training.js';

const weightGoalSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('paused'), reason: z.enum(GOAL_PAUSE_REASONS) }),
    z.object({ status: z.literal('reached'), goalKg: z.number() }),
    z.object({
      status: z.literal('active'),
      goalKg: z.number(),
      progress: z.number().meta({ description: 'From 0 to 1.' }),
      projectedDate: z.string().optional(),
      projectionGap: z
        .enum(PROJECTION_GAPS)
        .optional()
        .meta({ description: 'The reason that `projectedDate` is absent.' }),
    }),
  ])
  .meta({ id: 'WeightGoal' });

const strengthChangeSchema = z.object({
  changePercent: z.int(),
  topGain: exerciseSummarySchema
    .pick({ exerciseId: true, name: true, measure: true })
    .extend({ firstSet: loggedSetSchema, lastSet: loggedSetSchema })
    .nullable(),
});

export const resultsSchema = z
  .object({
    startDate: z.string(),
    endDate: z.string().meta({ description: "The member's local date, or the date of a lapse." }),
    weightChangeKg: z.number().nullable(),
    strength: strengthChangeSchema.nullable(),
    goal: weightGoalSchema.nullable(),
  })
  .meta({ id: 'Results' });

export const weightGoalInputSchema = z
  .object({ goalKg: z.number().positive().max(HABIT_TYPES.weight_kg.maxValue) })
  .meta({ id: 'WeightGoalInput' });
