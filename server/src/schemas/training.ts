import { z } from 'zod';
import { CONTENT_TYPES } from '../domain/enums.js';
import { idSchema, logFields, timestampInputSchema, timestampSchema } from './common.js';

const contentItemSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(CONTENT_TYPES).meta({ id: 'ContentType' }),
    title: z.string(),
    durationMin: z.int(),
    equipment: z.array(z.string()),
    exercises: z.array(z.object({ name: z.string(), sets: z.int(), reps: z.int() })),
  })
  .meta({ id: 'ContentItem' });

export const programDaySchema = z
  .object({ date: z.string(), isPaused: z.boolean(), items: z.array(contentItemSchema) })
  .meta({ id: 'ProgramDay', description: 'A day with no items is a rest day.' });

export const workoutLogInputSchema = z
  .object({
    ...logFields,
    contentId: idSchema,
    completedAt: timestampInputSchema,
    rpe: z.int().min(1).max(10).nullable(),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'WorkoutLogInput' });

export const workoutLogSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    contentId: z.uuid(),
    completedAt: timestampSchema,
    rpe: z.int().nullable(),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'WorkoutLog' });
