import { z } from 'zod';
import { HABIT_KEYS, HABIT_SOURCES, type HabitKey } from '../../domain/enums.js';
import { MAX_CUSTOM_HABIT_VALUES } from '../../domain/habits/customHabits.js';
import { HABIT_TYPES, SYNCED_HABIT_KEYS } from '../../domain/habits/habits.js';
import { localDateSchema, logFields, timestampSchema } from '../common.js';
import { customHabitSchema } from './customHabits.js';

export const MAX_SYNC_DAYS = 90;

const builtInHabitKeySchema = z.enum(HABIT_KEYS).meta({ id: 'HabitKey' });

/** `abort` makes a union report the issues of its built-in variant when the key is not an id. */
const customHabitKeySchema = z.uuid({ abort: true }).toLowerCase();

const habitKeySchema = z
  .union([builtInHabitKeySchema, customHabitKeySchema])
  .meta({ description: "A built-in habit's key, or a custom habit's id." });

function createEntryInputSchema<Key extends HabitKey>(habitKey: Key) {
  const { minValue, maxValue } = HABIT_TYPES[habitKey];
  return z.object({
    ...logFields,
    habitKey: z.literal(habitKey),
    value: z.number().min(minValue).max(maxValue).nullable(),
  });
}

/** One variant per habit, so that each range reaches the app's forms through the OpenAPI file. */
const builtInEntryInputSchema = z
  .discriminatedUnion('habitKey', [
    createEntryInputSchema('water_ml'),
    createEntryInputSchema('sleep_min'),
    createEntryInputSchema('steps'),
    createEntryInputSchema('weight_kg'),
    createEntryInputSchema('mood_1_5'),
  ])
  .meta({ id: 'BuiltInHabitEntryInput' });

const customEntryInputSchema = z
  .object({
    ...logFields,
    habitKey: customHabitKeySchema,
    value: z.int().min(0).max(MAX_CUSTOM_HABIT_VALUES.count).nullable(),
  })
  .meta({ id: 'CustomHabitEntryInput', description: 'A `yes_no` habit takes 1 for done.' });

export const habitEntryInputSchema = z
  .union([builtInEntryInputSchema, customEntryInputSchema])
  .meta({ id: 'HabitEntryInput', description: 'A null value clears the manual value.' });

export const waterAdditionInputSchema = z
  .object({
    ...logFields,
    volumeMl: z.number().positive().max(HABIT_TYPES.water_ml.maxValue),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'WaterAdditionInput' });

export const countAdditionInputSchema = z
  .object({ ...logFields, habitKey: customHabitKeySchema, isDeleted: z.boolean() })
  .meta({ id: 'CountAdditionInput' });

export const weighInRemovalSchema = z
  .object({
    ...logFields,
    value: z.number().min(HABIT_TYPES.weight_kg.minValue).max(HABIT_TYPES.weight_kg.maxValue),
  })
  .meta({ id: 'WeighInRemoval' });

const habitTallySchema = z
  .object({
    enteredMl: z.number().nullable(),
    syncedMl: z.number(),
    additions: z.array(z.object({ id: z.string(), volumeMl: z.number(), addedAt: z.string() })),
  })
  .meta({
    id: 'HabitTally',
    description:
      'The parts of a manual water value: `additions` on top of `enteredMl`, or else of `syncedMl`. For a counted habit, the `Ml` fields hold counts.',
  });

export const habitEntrySchema = z
  .object({
    date: z.string(),
    habitKey: z.string(),
    source: z.enum(HABIT_SOURCES).meta({ id: 'HabitSource' }),
    value: z.number().nullable(),
    tally: habitTallySchema.nullish(),
  })
  .meta({ id: 'HabitEntry' });

export const weightEntriesSchema = z
  .object({
    entries: z.array(habitEntrySchema),
    cursor: z.string().nullable().meta({ description: 'The page holds the dates before this one.' }),
    nextCursor: z
      .string()
      .nullable()
      .meta({ description: 'The earliest date of the page; null on the last page.' }),
    startingWeight: z
      .object({ date: z.string(), value: z.number() })
      .nullable()
      .meta({ description: 'From the intake, in kg.' }),
  })
  .meta({ id: 'WeightEntries' });

export const savedHabitEntrySchema = z
  .object({ ...habitEntrySchema.shape, updatedAt: timestampSchema })
  .meta({ id: 'SavedHabitEntry' });

export const habitGoalsSchema = z
  .object({ water_ml: z.number(), sleep_min: z.number(), steps: z.number() })
  .meta({ id: 'HabitGoals' });

const reminderFields = {
  habitKey: habitKeySchema,
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  isEnabled: z.boolean(),
  isNameShown: z
    .boolean()
    .optional()
    .meta({ description: "Puts a custom habit's title in the notification. Initially false." }),
};

export const healthSyncSchema = z
  .object({ isEnabled: z.boolean(), lastSyncedAt: timestampSchema.nullable() })
  .meta({ id: 'HealthSync' });

export const habitSettingsSchema = z
  .object({
    goals: habitGoalsSchema,
    earlierGoals: z.array(z.object({ lastDate: z.string(), goals: habitGoalsSchema })).meta({
      description:
        'Oldest first. A date has the first goals whose `lastDate` is not before it, else `goals`.',
    }),
    customHabits: z.array(customHabitSchema),
    healthSync: healthSyncSchema,
    reminders: z.array(z.object(reminderFields).meta({ id: 'Reminder' })),
  })
  .meta({ id: 'HabitSettings' });

export const habitSettingsChangesSchema = z
  .object({
    goals: z
      .object({
        water_ml: z.number().min(250).max(8000),
        sleep_min: z.number().min(180).max(840),
        steps: z.number().min(500).max(50_000),
      })
      .partial()
      .meta({ id: 'HabitGoalChanges' }),
    isHealthSyncEnabled: z.boolean(),
    reminder: z.object(reminderFields),
  })
  .partial()
  .meta({ id: 'HabitSettingsChanges' });

const healthReadingSchema = z
  .object({
    date: localDateSchema,
    habitKey: z.enum(SYNCED_HABIT_KEYS),
    source: z.enum(['health', 'wearable']),
    value: z.number().meta({ description: "A value outside the habit's range is skipped." }),
  })
  .meta({ id: 'HealthReading' });

export const healthReadingsSchema = z.object({
  readings: z.array(healthReadingSchema).max(MAX_SYNC_DAYS * SYNCED_HABIT_KEYS.length),
});
