import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CONTENT_TYPES } from '../../domain/enums.js';
import type { ContentRevision } from '../../domain/training/contentRevisions.js';
import {
  type BreathPattern,
  EQUIPMENT,
  type ExercisePrescription,
  type LoggedExercise,
  PAUSE_REASONS,
  type ProgramWeek,
  WORKOUT_STYLES,
} from '../../domain/training/training.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';
import { createMediaIdColumn } from './media.js';

export const contentTypeEnum = pgEnum('content_type', CONTENT_TYPES);
export const workoutStyleEnum = pgEnum('workout_style', WORKOUT_STYLES);
export const equipmentEnum = pgEnum('equipment', EQUIPMENT);
export const pauseReasonEnum = pgEnum('pause_reason', PAUSE_REASONS);

export const contentItems = pgTable(
  'content_items',
  {
    id: createIdColumn(),
    type: contentTypeEnum().notNull(),
    workoutStyle: workoutStyleEnum(),
    title: text().notNull(),
    description: text().notNull().default(''),
    durationMin: integer().notNull(),
    equipment: equipmentEnum().array().notNull(),
    exercises: jsonb().$type<ExercisePrescription[]>().notNull(),
    breathPattern: jsonb().$type<BreathPattern>(),
    videoId: createMediaIdColumn().unique(),
    coverId: createMediaIdColumn().unique(),
    /** Oldest first. Past days and logs keep the type, title and length that the item had. */
    revisions: jsonb().$type<ContentRevision[]>().notNull().default([]),
    /** An archived item is excluded from the Library but remains in the days and templates that reference it. */
    isArchived: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.isArchived, table.createdAt, table.id)],
);

const createContentIdColumn = () =>
  uuid()
    .notNull()
    .references(() => contentItems.id);

/** A planned day with no items is a rest day. */
export const programDays = pgTable(
  'program_days',
  {
    memberId: createOwnerIdColumn(),
    date: date().notNull(),
    /** False for a row that exists only to hold a pause. */
    isPlanned: boolean().notNull().default(true),
    isPaused: boolean().notNull().default(false),
    pauseReason: pauseReasonEnum(),
    /** The template that filled the day. Not a foreign key, because the day outlives the template. */
    templateId: uuid(),
    programWeek: jsonb().$type<ProgramWeek>(),
    /** True when staff set the day's items manually, until a template replaces them. */
    isStaffEdited: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.date] }),
    index('program_days_paused_index')
      .on(table.memberId, table.date)
      .where(sql`${table.isPaused}`),
    index('program_days_template_index')
      .on(table.memberId, table.date)
      .where(sql`${table.templateId} is not null`),
  ],
);

export const programDayItems = pgTable(
  'program_day_items',
  {
    memberId: uuid().notNull(),
    date: date().notNull(),
    contentId: createContentIdColumn(),
    position: integer().notNull(),
    /** The date that staff planned, when the member has moved the item. */
    movedFromDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.date, table.contentId] }),
    foreignKey({
      name: 'program_day_items_day_fk',
      columns: [table.memberId, table.date],
      foreignColumns: [programDays.memberId, programDays.date],
    }).onDelete('cascade'),
  ],
);

export const programTemplates = pgTable('program_templates', {
  id: createIdColumn(),
  title: text().notNull(),
  description: text().notNull(),
  weekCount: integer().notNull(),
  /** The template that is proposed when this one ends. It can be this one. */
  successorId: uuid().references((): AnyPgColumn => programTemplates.id, { onDelete: 'set null' }),
  createdAt: createTimestampColumn().notNull(),
});

export const programTemplateItems = pgTable(
  'program_template_items',
  {
    templateId: uuid()
      .notNull()
      .references(() => programTemplates.id, { onDelete: 'cascade' }),
    /** Days after the start date. A day without items is a rest day. */
    dayIndex: integer().notNull(),
    contentId: createContentIdColumn(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'program_template_items_pk',
      columns: [table.templateId, table.dayIndex, table.contentId],
    }),
  ],
);

export const workoutLogs = pgTable(
  'workout_logs',
  {
    memberId: createOwnerIdColumn(),
    id: uuid().notNull(),
    date: date().notNull(),
    contentId: createContentIdColumn(),
    completedAt: createTimestampColumn().notNull(),
    rpe: integer(),
    /** Null when no time was tracked, or 0 when that log repeats its item on `date`. */
    durationSeconds: integer(),
    exercises: jsonb().$type<LoggedExercise[]>().notNull().default([]),
    isDeleted: boolean().notNull(),
    /** A tick whose `isDeleted` was set by `mergeTicks`, not by the member. It can count again. */
    isMerged: boolean().notNull().default(false),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    // Covers the Roster's reads: completed items, and the newest log.
    index('workout_logs_day_index').on(
      table.memberId,
      table.date,
      table.updatedAt,
      table.contentId,
      table.isDeleted,
    ),
    index().on(table.memberId, table.completedAt, table.id),
    check('rpe_range', sql`${table.rpe} between 1 and 10`),
  ],
);
