import { z } from 'zod';
import {
  ALL_WEEKDAYS,
  CUSTOM_HABIT_KINDS,
  MAX_CUSTOM_HABIT_VALUES,
} from '../../domain/habits/customHabits.js';
import { createTextSchema, versionInputSchema, versionSchema } from '../common.js';

const kindSchema = z.enum(CUSTOM_HABIT_KINDS).meta({ id: 'CustomHabitKind' });

export const customHabitInputSchema = z
  .object({
    title: createTextSchema(1, 40),
    kind: kindSchema,
    unit: createTextSchema(0, 16).meta({ description: 'What a `count` habit counts, such as "servings".' }),
    dailyGoal: z
      .int()
      .min(1)
      .max(MAX_CUSTOM_HABIT_VALUES.count)
      .meta({ description: 'A `yes_no` habit stores 1.' }),
    weekdays: z
      .array(z.int().min(0).max(6))
      .min(1)
      .max(ALL_WEEKDAYS.length)
      .meta({ description: '0 is Sunday.' }),
    isStopped: z.boolean(),
    version: versionInputSchema,
  })
  .meta({ id: 'CustomHabitInput' });

const scheduleFields = { dailyGoal: z.number(), weekdays: z.array(z.int()), isStopped: z.boolean() };

export const customHabitSchema = z
  .object({
    id: z.string().meta({ description: 'The `habitKey` of its entries and its reminder.' }),
    title: z.string(),
    kind: kindSchema,
    unit: z.string(),
    ...scheduleFields,
    isAssigned: z.boolean().meta({ description: 'True when staff created it.' }),
    schedules: z
      .array(z.object({ effectiveFrom: z.string(), ...scheduleFields }))
      .meta({ description: 'Oldest first. Each applies until the next; the last is the current one.' }),
    version: versionSchema,
  })
  .meta({ id: 'CustomHabit' });
