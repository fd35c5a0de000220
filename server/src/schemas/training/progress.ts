import { z } from 'zod';
import { WORKOUT_DAY_STATUSES } from '../../domain/training/streak.js';
import { timestampSchema } from '../common.js';
import { cycleSummarySchema } from '../cycle/cycle.js';
import { contentTypeSchema, demonstrationSchema, workoutStyleSchema } from './content.js';
import { loggedExerciseSchema, loggedSetSchema, workoutLogSchema } from './training.js';

export const progressSummarySchema = z
  .object({
    streak: z.object({ current: z.int(), best: z.int() }),
    workoutDayCount: z.int().meta({ description: 'Days with a workout log, scheduled or not.' }),
    adherencePercent: z.number().nullable(),
    recentRecordCount: z.int().meta({ description: 'Personal records set in the last 30 days.' }),
  })
  .meta({ id: 'ProgressSummary' });

export const workoutDaySchema = z
  .object({
    date: z.string(),
    status: z.enum(WORKOUT_DAY_STATUSES).meta({ id: 'WorkoutDayStatus' }),
    isTrained: z.boolean().meta({ description: 'Whether the day has a workout log, scheduled or not.' }),
  })
  .meta({ id: 'WorkoutDay' });

export const weightTrendSchema = z
  .object({
    points: z
      .array(z.object({ date: z.string(), weightKg: z.number().nullable(), trendKg: z.number() }))
      .meta({ description: 'Daily for the last 91 days, and sparser before.' }),
    outliers: z
      .array(z.object({ date: z.string(), weightKg: z.number() }))
      .meta({ description: 'The latest weigh-ins that the trend leaves out, oldest first.' }),
    weeklyRateKg: z.number().nullable(),
    cycle: cycleSummarySchema
      .nullable()
      .meta({ description: 'Null when the log is off and, for staff, when it is not shared.' }),
  })
  .meta({ id: 'WeightTrend' });

const exerciseIdentityFields = loggedExerciseSchema.pick({
  exerciseId: true,
  name: true,
  measure: true,
  loadType: true,
}).shape;

export const exerciseSummarySchema = z
  .object({
    ...exerciseIdentityFields,
    demonstration: demonstrationSchema.optional(),
    lastEntries: z
      .array(z.array(loggedSetSchema))
      .meta({ description: 'The sets in the latest log, for each entry that names the exercise.' }),
    lastCompletedAt: timestampSchema,
    lastRpe: z.int().nullable(),
    multiSetLog: z
      .object({
        entries: z.array(z.array(loggedSetSchema)),
        completedAt: z.string(),
        rpe: z.int().nullable(),
      })
      .optional()
      .meta({ description: 'The latest log with several sets, when the latest log has a single set.' }),
    bestSet: loggedSetSchema,
    bestDate: z.string(),
    bestLogId: z.uuid(),
    runnerUp: z
      .object({ workoutLogId: z.uuid(), date: z.string(), set: loggedSetSchema })
      .nullable()
      .meta({ description: 'The best set outside `bestLogId`, for an offline edit of that log.' }),
  })
  .meta({ id: 'ExerciseSummary' });

export const exerciseHistoryEntrySchema = z
  .object({ id: z.uuid(), date: z.string(), rpe: z.int().nullable(), sets: z.array(loggedSetSchema) })
  .meta({ id: 'ExerciseHistoryEntry', description: 'The sets of one exercise in the workout log `id`.' });

export const workoutHistoryEntrySchema = workoutLogSchema
  .extend({
    title: z.string(),
    type: contentTypeSchema,
    workoutStyle: workoutStyleSchema.nullable(),
    records: z.array(
      z.object({ ...exerciseIdentityFields, set: loggedSetSchema }).meta({ id: 'PersonalRecord' }),
    ),
  })
  .meta({ id: 'WorkoutHistoryEntry' });
