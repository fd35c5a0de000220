import { z } from 'zod';
import { JOINTS, MOVEMENT_PATTERNS } from '../../domain/training/exercises.js';
import { EXERCISE_CONFLICTS, REPLACEMENT_REASONS } from '../../domain/training/personalization.js';
import { EQUIPMENT } from '../../domain/training/training.js';
import {
  createTextSchema,
  idSchema,
  logFields,
  timestampSchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';
import {
  cueSchema,
  demonstrationSchema,
  equipmentSchema,
  exerciseMeasureSchema,
  exerciseNameSchema,
  loadTypeSchema,
  workoutStyleSchema,
} from './content.js';

export const MAX_CUE_COUNT = 5;
export const MAX_LINKED_EXERCISE_COUNT = 6;
export const MAX_OWNED_WEIGHT_COUNT = 40;

const jointSchema = z.enum(JOINTS).meta({ id: 'Joint' });
const patternSchema = z.enum(MOVEMENT_PATTERNS).meta({ id: 'MovementPattern' });
const conflictsSchema = z
  .array(
    z.enum(EXERCISE_CONFLICTS).meta({
      id: 'ExerciseConflict',
      description: 'A joint is a sore area. An equipment value is equipment that the member lacks.',
    }),
  )
  .max(EXERCISE_CONFLICTS.length);
const equipmentListSchema = z.array(equipmentSchema).max(EQUIPMENT.length);
const jointListSchema = z.array(jointSchema).max(JOINTS.length);

const tagFields = {
  style: workoutStyleSchema,
  equipment: equipmentListSchema,
  joints: jointListSchema,
  suitsPregnancy: z.boolean(),
  loadType: loadTypeSchema,
  measure: exerciseMeasureSchema,
  isPerSide: z.boolean(),
  isArchived: z.boolean(),
};

const catalogExerciseSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  demonstration: demonstrationSchema,
  clipId: z.uuid().nullable(),
  pattern: patternSchema.nullable().meta({ description: 'Null until staff tag a migrated exercise.' }),
  ...tagFields,
  cues: z.array(z.string()),
  easierIds: z.array(z.uuid()),
  harderIds: z.array(z.uuid()),
});

export const versionedExerciseSchema = catalogExerciseSchema
  .extend({ version: versionSchema })
  .meta({ id: 'VersionedExercise' });

export const catalogExerciseInputSchema = z
  .object({
    name: exerciseNameSchema,
    clipId: idSchema.nullable(),
    pattern: patternSchema,
    ...tagFields,
    cues: z.array(createTextSchema(1, 200)).max(MAX_CUE_COUNT),
    easierIds: z.array(idSchema).max(MAX_LINKED_EXERCISE_COUNT),
    harderIds: z.array(idSchema).max(MAX_LINKED_EXERCISE_COUNT),
    version: versionInputSchema,
  })
  .meta({ id: 'CatalogExerciseInput' });

const ownedWeightsSchema = z.array(z.number().min(0.2).max(100)).max(MAX_OWNED_WEIGHT_COUNT);

const trainingProfileFields = {
  equipment: equipmentListSchema,
  dumbbellsKg: ownedWeightsSchema,
  kettlebellsKg: ownedWeightsSchema,
  soreAreas: jointListSchema,
};

export const trainingProfileInputSchema = z
  .object({ ...trainingProfileFields, version: versionInputSchema })
  .meta({ id: 'TrainingProfileInput' });
export const trainingProfileSchema = z
  .object({ ...trainingProfileFields, version: versionSchema })
  .meta({ id: 'TrainingProfile' });

const adjustmentFields = {
  loadKg: z.number().min(0.2).max(500).nullable(),
  cue: cueSchema,
  acceptedConflicts: conflictsSchema,
};

export const exerciseAdjustmentInputSchema = z
  .object({ ...adjustmentFields, substituteId: idSchema.nullable(), version: versionInputSchema })
  .meta({ id: 'ExerciseAdjustmentInput' });

const exerciseAdjustmentSchema = z
  .object({
    ...adjustmentFields,
    exerciseId: z.uuid(),
    substituteId: z.uuid().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'ExerciseAdjustment' });

export const painReportInputSchema = z
  .object({
    ...logFields,
    exerciseId: idSchema,
    area: jointSchema.nullable(),
    note: createTextSchema(0, 300),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'PainReportInput' });

export const painReportSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    exerciseId: z.uuid(),
    area: jointSchema.nullable(),
    note: z.string(),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'PainReport' });

const personalizedExerciseSchema = catalogExerciseSchema
  .extend({
    conflicts: conflictsSchema,
    alternativeIds: z.array(z.uuid()).meta({ description: 'Exercises without a conflict, closest first.' }),
    isScheduled: z.boolean().meta({ description: "Whether a workout from the member's today on lists it." }),
    performed: z
      .object({
        exerciseId: z.uuid().nullable().meta({ description: 'Null when nothing suits the pregnancy.' }),
        reason: z.enum(REPLACEMENT_REASONS).nullable().meta({ description: 'Null unless it is replaced.' }),
        loadKg: z.number().nullable(),
        cue: z.string(),
        openConflicts: conflictsSchema.meta({ description: 'The conflicts that no coach has accepted.' }),
      })
      .meta({ description: 'What the member does where a workout lists this exercise.' }),
  })
  .meta({ id: 'PersonalizedExercise' });

export const memberCatalogSchema = z
  .object({
    profile: trainingProfileSchema.nullable(),
    mentionedAreas: jointListSchema.meta({ description: "The joints that the intake's `injuries` names." }),
    isPregnant: z.boolean(),
    exercises: z.array(personalizedExerciseSchema),
    adjustments: z.array(exerciseAdjustmentSchema),
    painReports: z.array(painReportSchema).meta({ description: 'Unresolved, oldest first.' }),
  })
  .meta({ id: 'MemberCatalog' });
