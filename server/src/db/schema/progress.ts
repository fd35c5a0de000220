import {
  date,
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { MEASUREMENT_SITES } from '../../domain/habits/measurements.js';
import type { StoredExerciseSummary } from '../../domain/training/personalRecords.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

export const measurementSiteEnum = pgEnum('measurement_site', MEASUREMENT_SITES);

export const bodyMeasurements = pgTable(
  'body_measurements',
  {
    memberId: createOwnerIdColumn(),
    site: measurementSiteEnum().notNull(),
    date: date().notNull(),
    /** Centimeters. Null once cleared: the row is a tombstone, so that an older write cannot restore the value. */
    value: doublePrecision(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.site, table.date] })],
);

export const weightGoals = pgTable('weight_goals', {
  memberId: createOwnerIdColumn().primaryKey(),
  goalKg: doublePrecision().notNull(),
  /** The weight at 0% progress. `goalKg` below it makes a loss goal. */
  baselineKg: doublePrecision().notNull(),
});

/** A cache: the exercise summaries after the log (`completedAt`, `workoutLogId`). Any row may be deleted. */
export const exerciseCheckpoints = pgTable(
  'exercise_checkpoints',
  {
    memberId: createOwnerIdColumn(),
    completedAt: createTimestampColumn().notNull(),
    workoutLogId: uuid().notNull(),
    /** The latest `date` among the logs that the row covers. */
    lastDate: date().notNull(),
    inputsHash: text().notNull(),
    summaries: jsonb().$type<StoredExerciseSummary[]>().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'exercise_checkpoints_pk',
      columns: [table.memberId, table.completedAt, table.workoutLogId],
    }),
  ],
);

/** A cache: the streak and the trained days through `lastDate`. Any row may be deleted. */
export const streakCheckpoints = pgTable(
  'streak_checkpoints',
  {
    memberId: createOwnerIdColumn(),
    lastDate: date().notNull(),
    inputsHash: text().notNull(),
    streak: jsonb().$type<{ current: number; best: number }>().notNull(),
    workoutDayCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.lastDate] })],
);
