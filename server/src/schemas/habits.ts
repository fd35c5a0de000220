import { z } from 'zod';
import { HABIT_KEYS, HABIT_SOURCES } from '../domain/enums.js';
import { HABIT_TYPES } from '../domain/habits.js';
import { logFields, timestampSchema } from './common.js';

const habitKeySchema = z.enum(HABIT_KEYS).meta({ id: 'HabitKey' });

export const habitEntryInputSchema = z
  .object({
    ...logFields,
    habitKey: habitKeySchema,
    value: z.number().nullable().meta({ description: 'Null clears the manual value.' }),
  })
  .refine(
    ({ habitKey, value }) =>
      value === null || (value >= HABIT_TYPES[habitKey].minValue && value <= HABIT_TYPES[habitKey].maxValue),
    { path: ['value'], message: 'is outside the range of habitKey' },
  )
  .meta({ id: 'HabitEntryInput' });

export const habitEntrySchema = z
  .object({
    date: z.string(),
    habitKey: habitKeySchema,
    source: z.enum(HABIT_SOURCES).meta({ id: 'HabitSource' }),
    value: z.number().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'HabitEntry' });

export const habitGoalsSchema = z
  .object({ water_ml: z.number(), sleep_min: z.number(), steps: z.number() })
  .meta({ id: 'HabitGoals' });
