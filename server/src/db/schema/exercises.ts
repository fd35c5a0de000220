import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { JOINTS, MOVEMENT_PATTERNS } from '../../domain/training/exercises.js';
import { EXERCISE_CONFLICTS } from '../../domain/training/personalization.js';
import { EXERCISE_MEASURES, LOAD_TYPES } from '../../domain/training/training.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';
import { createMediaIdColumn } from './media.js';
import { equipmentEnum, workoutStyleEnum } from './training.js';

export const movementPatternEnum = pgEnum('movement_pattern', MOVEMENT_PATTERNS);
export const jointEnum = pgEnum('joint', JOINTS);
export const loadTypeEnum = pgEnum('load_type', LOAD_TYPES);
export const exerciseMeasureEnum = pgEnum('exercise_measure', EXERCISE_MEASURES);

/** The catalog. Rows are never deleted, because workouts and logs reference them from JSON. */
export const exercises = pgTable('exercises', {
  id: createIdColumn(),
  /** The `key` in data/exercises.json, which names the drawn demonstration. Null unless built in. */
  demonstration: text().unique(),
  name: text().notNull(),
  style: workoutStyleEnum().notNull(),
  pattern: movementPatternEnum(),
  equipment: equipmentEnum().array().notNull(),
  joints: jointEnum().array().notNull(),
  suitsPregnancy: boolean().notNull(),
  loadType: loadTypeEnum().notNull(),
  measure: exerciseMeasureEnum().notNull(),
  isPerSide: boolean().notNull(),
  cues: text().array().notNull(),
  easierIds: uuid().array().notNull(),
  harderIds: uuid().array().notNull(),
  clipId: createMediaIdColumn().unique(),
  /** An archived exercise is excluded from pickers and alternatives but remains in workouts and logs. */
  isArchived: boolean().notNull().default(false),
});

const createExerciseIdColumn = () => uuid().references(() => exercises.id);

export const trainingProfiles = pgTable('training_profiles', {
  memberId: createOwnerIdColumn().primaryKey(),
  equipment: equipmentEnum().array().notNull(),
  /** Ascending. The weight of one dumbbell. */
  dumbbellsKg: doublePrecision().array().notNull(),
  kettlebellsKg: doublePrecision().array().notNull(),
  soreAreas: jointEnum().array().notNull(),
});

export const exerciseAdjustments = pgTable(
  'exercise_adjustments',
  {
    memberId: createOwnerIdColumn(),
    exerciseId: createExerciseIdColumn().notNull(),
    substituteId: createExerciseIdColumn(),
    loadKg: doublePrecision(),
    cue: text().notNull(),
    acceptedConflicts: text({ enum: EXERCISE_CONFLICTS }).array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.exerciseId] })],
);

export const painReports = pgTable(
  'pain_reports',
  {
    memberId: createOwnerIdColumn(),
    id: uuid().notNull(),
    date: date().notNull(),
    exerciseId: createExerciseIdColumn().notNull(),
    area: jointEnum(),
    note: text().notNull(),
    isDeleted: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
    resolvedAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    index('pain_reports_open_index')
      .on(table.memberId, table.updatedAt)
      .where(sql`${table.resolvedAt} is null and not ${table.isDeleted}`),
  ],
);
