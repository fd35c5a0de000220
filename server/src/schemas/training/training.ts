import { z } from 'zod';
import { MAX_ITEMS_PER_DAY, MAX_SET_COUNT, PAUSE_REASONS } from '../../domain/training/training.js';
import {
  idSchema,
  localDateSchema,
  logFields,
  timestampInputSchema,
  timestampSchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';
import {
  contentItemSchema,
  exerciseMeasureSchema,
  exerciseNameSchema,
  loadTypeSchema,
  MAX_EXERCISE_COUNT,
} from './content.js';

export const pauseReasonSchema = z.enum(PAUSE_REASONS).meta({ id: 'PauseReason' });

const programWeekSchema = z
  .object({ title: z.string(), weekNumber: z.int(), weekCount: z.int() })
  .meta({ id: 'ProgramWeek', description: 'The position of a day in the template that filled it.' });

export const programDaySchema = z
  .object({
    date: z.string(),
    isPaused: z.boolean(),
    pauseReason: pauseReasonSchema.nullable(),
    programWeek: programWeekSchema.nullable(),
    items: z.array(contentItemSchema),
  })
  .meta({ id: 'ProgramDay', description: 'A day with no items is a rest day.' });

export const scheduleDaySchema = z
  .object({
    date: z.string(),
    version: versionSchema,
    isPlanned: z.boolean().meta({ description: 'A planned day with no items is a rest day.' }),
    isPaused: z.boolean(),
    pauseReason: pauseReasonSchema.nullable(),
    programWeek: programWeekSchema.nullable(),
    isWithoutAccess: z
      .boolean()
      .meta({ description: 'A past day of a lapse. It counts as paused and cannot be resumed.' }),
    items: z.array(
      contentItemSchema
        .extend({ movedFromDate: z.string().nullable(), isCompleted: z.boolean() })
        .meta({ id: 'ScheduledItem' }),
    ),
  })
  .meta({ id: 'ScheduleDay' });

export const dayContentIdsSchema = z
  .array(idSchema)
  .max(MAX_ITEMS_PER_DAY)
  .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id');

export const programDaysInputSchema = z
  .object({
    days: z
      .array(
        z.object({ date: localDateSchema, contentIds: dayContentIdsSchema, version: versionInputSchema }),
      )
      .min(1)
      .max(92)
      .refine((days) => new Set(days.map(({ date }) => date)).size === days.length, 'must not repeat a date'),
  })
  .meta({ id: 'ProgramDaysInput' });

const loggedSetFields = { loadKg: z.number().min(0).max(500).nullable(), reps: z.int().min(1).max(999) };
export const loggedSetSchema = z.object(loggedSetFields).meta({ id: 'LoggedSet' });

export const workoutLogInputSchema = z
  .object({
    ...logFields,
    contentId: idSchema,
    completedAt: timestampInputSchema,
    rpe: z.int().min(1).max(10).nullable(),
    durationSeconds: z.int().min(0).max(86_400).nullable().default(null),
    exercises: z
      .array(
        z.object({
          exerciseId: idSchema
            .optional()
            .meta({ description: 'Derived from `name` and `measure` when omitted.' }),
          name: exerciseNameSchema,
          loadType: loadTypeSchema.optional(),
          measure: exerciseMeasureSchema,
          sets: z.array(z.object(loggedSetFields)).min(1).max(MAX_SET_COUNT),
        }),
      )
      // An entry that is swapped between its sets is logged as two exercises.
      .max(2 * MAX_EXERCISE_COUNT)
      .default([]),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'WorkoutLogInput' });

export const loggedExerciseSchema = z
  .object({
    exerciseId: z
      .uuid()
      .optional()
      .meta({ description: 'Absent only from a log that release 0.1.0 queued.' }),
    name: z.string(),
    measure: exerciseMeasureSchema,
    loadType: loadTypeSchema.optional(),
    sets: z.array(loggedSetSchema),
  })
  .meta({ id: 'LoggedExercise' });

export const workoutLogSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    contentId: z.uuid(),
    completedAt: timestampSchema,
    rpe: z.int().nullable(),
    durationSeconds: z.int().nullable(),
    exercises: z.array(loggedExerciseSchema),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'WorkoutLog' });
