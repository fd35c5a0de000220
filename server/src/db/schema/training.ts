import {
  boolean,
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
import { idColumn, timestampColumn } from '../columns.js';
import { ownerIdColumn } from './accounts.js';

export const contentTypeEnum = pgEnum('content_type', CONTENT_TYPES);

export const contentItems = pgTable('content_items', {
  id: idColumn(),
  type: contentTypeEnum().notNull(),
  title: text().notNull(),
  durationMin: integer().notNull(),
  equipment: text().array().notNull(),
  exercises: jsonb().$type<{ name: string; sets: number; reps: number }[]>().notNull(),
});

const contentIdColumn = () =>
  uuid()
    .notNull()
    .references(() => contentItems.id);

/** A day with no items is a rest day. */
export const programDays = pgTable(
  'program_days',
  { memberId: ownerIdColumn(), date: date().notNull(), isPaused: boolean().notNull().default(false) },
  (table) => [primaryKey({ columns: [table.memberId, table.date] })],
);

export const programDayItems = pgTable(
  'program_day_items',
  {
    memberId: uuid().notNull(),
    date: date().notNull(),
    contentId: contentIdColumn(),
    position: integer().notNull(),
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

export const workoutLogs = pgTable(
  'workout_logs',
  {
    memberId: ownerIdColumn(),
    id: uuid().notNull(),
    date: date().notNull(),
    contentId: contentIdColumn(),
    completedAt: timestampColumn().notNull(),
    rpe: integer(),
    isDeleted: boolean().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.id] }), index().on(table.memberId, table.date)],
);
