import { z } from 'zod';
import { CONTENT_TYPES } from '../../domain/enums.js';
import { EQUIPMENT, EXERCISE_MEASURES, LOAD_TYPES, WORKOUT_STYLES } from '../../domain/training/training.js';
import {
  createTextSchema,
  idSchema,
  MAX_SEARCH_LENGTH,
  pageQuerySchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';
import { mediaSchema } from '../media/media.js';

export const contentTypeSchema = z.enum(CONTENT_TYPES).meta({ id: 'ContentType' });
export const workoutStyleSchema = z.enum(WORKOUT_STYLES).meta({ id: 'WorkoutStyle' });
export const equipmentSchema = z.enum(EQUIPMENT).meta({ id: 'Equipment' });
export const exerciseMeasureSchema = z.enum(EXERCISE_MEASURES).meta({ id: 'ExerciseMeasure' });
export const loadTypeSchema = z.enum(LOAD_TYPES).meta({ id: 'LoadType' });
export const demonstrationSchema = z
  .string()
  .nullable()
  .meta({ description: 'The key of the drawn figure.' });
export const cueSchema = createTextSchema(0, 200);

export const MAX_EXERCISE_COUNT = 30;
export const exerciseNameSchema = createTextSchema(1, 60);
const durationMinSchema = z.int().min(1).max(180);

const repsSchema = z.int().min(1).max(600);

const prescriptionFields = {
  sets: z.int().min(1).max(10),
  reps: repsSchema.meta({ description: 'Seconds when `measure` is `seconds`. The bottom of the range.' }),
  maxReps: repsSchema.nullable().meta({ description: 'The top of the range; null for a fixed amount.' }),
  isWeighted: z.boolean(),
  isPerSide: z.boolean().meta({ description: 'Each set is done on both sides, with `reps` for each.' }),
  isSupersetWithNext: z.boolean().meta({ description: 'Sets alternate with those of the next exercise.' }),
  restSeconds: z.int().min(0).max(600),
  cue: cueSchema,
};

const exerciseSchema = z
  .object({
    exerciseId: z.uuid(),
    name: z.string(),
    demonstration: demonstrationSchema,
    measure: exerciseMeasureSchema,
    loadType: loadTypeSchema,
    ...prescriptionFields,
  })
  .meta({ id: 'Exercise', description: "One entry of a workout, before a member's replacements." });

const exerciseInputSchema = z
  .object({ exerciseId: idSchema, ...prescriptionFields })
  .refine(({ reps, maxReps }) => maxReps === null || maxReps > reps, {
    path: ['maxReps'],
    message: 'must exceed reps',
  })
  .meta({ id: 'ExerciseInput' });

const breathPatternFields = {
  inhaleSeconds: z.int().min(1).max(20),
  holdInSeconds: z.int().min(0).max(20),
  exhaleSeconds: z.int().min(1).max(20),
  holdOutSeconds: z.int().min(0).max(20),
};

export const contentItemSchema = z
  .object({
    id: z.uuid(),
    type: contentTypeSchema,
    workoutStyle: workoutStyleSchema.nullable(),
    title: z.string(),
    description: z.string(),
    durationMin: z.int(),
    equipment: z.array(equipmentSchema),
    exercises: z.array(exerciseSchema),
    breathPattern: z.object(breathPatternFields).meta({ id: 'BreathPattern' }).nullable(),
    videoId: z.uuid().nullable(),
    coverId: z.uuid().nullable(),
    isArchived: z.boolean(),
  })
  .meta({ id: 'ContentItem' });

export const versionedContentItemSchema = contentItemSchema
  .extend({ version: versionSchema })
  .meta({ id: 'VersionedContentItem' });

export const libraryItemSchema = contentItemSchema
  .extend({ cover: mediaSchema.nullable() })
  .meta({ id: 'LibraryItem' });

export const libraryShelfSchema = z
  .object({
    key: z.enum(['strength', 'pilates', 'breathwork', 'short', 'meditation']),
    items: z.array(libraryItemSchema),
  })
  .meta({ id: 'LibraryShelf' });

export const contentItemInputSchema = z
  .object({
    type: contentTypeSchema,
    workoutStyle: workoutStyleSchema.nullable(),
    title: createTextSchema(1, 80),
    description: createTextSchema(0, 600),
    durationMin: durationMinSchema,
    equipment: z.array(equipmentSchema).max(EQUIPMENT.length),
    exercises: z.array(exerciseInputSchema).max(MAX_EXERCISE_COUNT),
    breathPattern: z.object(breathPatternFields).meta({ id: 'BreathPatternInput' }).nullable(),
    videoId: idSchema.nullable(),
    coverId: idSchema.nullable(),
    version: versionInputSchema,
  })
  .refine((item) => (item.type === 'workout') === (item.workoutStyle !== null), {
    path: ['workoutStyle'],
    message: 'must be set for type workout, and null otherwise',
  })
  .refine((item) => item.type === 'workout' || item.exercises.length === 0, {
    path: ['exercises'],
    message: 'must be empty unless type is workout',
  })
  .refine((item) => item.type === 'breathwork' || item.breathPattern === null, {
    path: ['breathPattern'],
    message: 'must be null unless type is breathwork',
  })
  .meta({ id: 'ContentItemInput' });

export const contentQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(0, MAX_SEARCH_LENGTH)
    .optional()
    .meta({ description: 'Words of the title, type, equipment or exercise names.' }),
  type: contentTypeSchema.optional(),
  workoutStyle: workoutStyleSchema.optional(),
  minDurationMin: z.coerce.number().pipe(durationMinSchema).optional(),
  maxDurationMin: z.coerce.number().pipe(durationMinSchema).optional(),
  availableEquipment: z
    .string()
    .max(200)
    .transform((text) => (text === 'none' ? [] : text.split(',')))
    .pipe(z.array(z.enum(EQUIPMENT)))
    .optional()
    .meta({ description: 'Comma-separated equipment, or `none`. Matches items that use any of it.' }),
  status: z.enum(['published', 'archived']).default('published'),
});
