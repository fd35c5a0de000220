import { isNull, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { WeekFigures } from '../../domain/coaching/checkIns.js';
import type { TargetValues } from '../../domain/nutrition/macroTargets.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn } from './accounts.js';

export const checkIns = pgTable(
  'check_ins',
  {
    id: createIdColumn(),
    memberId: createOwnerIdColumn(),
    date: date().notNull(),
    submittedAt: createTimestampColumn().notNull(),
    energy: integer().notNull(),
    hunger: integer().notNull(),
    stress: integer().notNull(),
    win: text().notNull(),
    question: text().notNull(),
    figures: jsonb().$type<WeekFigures>().notNull(),
    /** This column and those below are null until staff reply. */
    repliedAt: createTimestampColumn(),
    repliedBy: createAuthorIdColumn(),
    /** The client's id for the reply. */
    replyId: uuid(),
    reply: text(),
    targetChange: jsonb().$type<{ previous: TargetValues | null; next: TargetValues }>(),
    mealPlanRange: jsonb().$type<{ from: string; to: string }>(),
  },
  (table) => [
    unique().on(table.memberId, table.date),
    index().on(table.memberId, table.submittedAt, table.id),
    createAuthorIndex(table.repliedBy),
    index('check_ins_waiting_index').on(table.memberId, table.submittedAt).where(isNull(table.repliedAt)),
    check(
      'rating_range',
      sql`least(${table.energy}, ${table.hunger}, ${table.stress}) >= 1 and greatest(${table.energy}, ${table.hunger}, ${table.stress}) <= 5`,
    ),
    check('reply_has_time', sql`(${table.reply} is null) = (${table.repliedAt} is null)`),
  ],
);

/** Dates that the member confirmed in a check-in as fully logged. */
export const confirmedFoodDays = pgTable(
  'confirmed_food_days',
  { memberId: createOwnerIdColumn(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.date] })],
);

/** The latest due date for which the member was sent a reminder. */
export const checkInReminders = pgTable('check_in_reminders', {
  memberId: createOwnerIdColumn().primaryKey(),
  dueDate: date().notNull(),
});

/** Exists while the member's intake reports pregnancy or breastfeeding. */
export const pregnancyReports = pgTable('pregnancy_reports', {
  memberId: createOwnerIdColumn().primaryKey(),
  reportedAt: createTimestampColumn().notNull(),
  /** Null until staff have reviewed the member's plan. */
  reviewedAt: createTimestampColumn(),
});

/** Visible to staff only, in exports too. */
export const staffNotes = pgTable(
  'staff_notes',
  {
    id: createIdColumn(),
    memberId: createOwnerIdColumn(),
    authorId: createAuthorIdColumn(),
    body: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.memberId, table.createdAt, table.id), createAuthorIndex(table.authorId)],
);
