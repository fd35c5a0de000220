import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { HABIT_SOURCES } from '../../domain/enums.js';
import { ALL_WEEKDAYS, CUSTOM_HABIT_KINDS } from '../../domain/habits/customHabits.js';
import type { HabitTally } from '../../domain/habits/tally.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

export const customHabitKindEnum = pgEnum('custom_habit_kind', CUSTOM_HABIT_KINDS);
export const habitSourceEnum = pgEnum('habit_source', HABIT_SOURCES);

/** One of `HABIT_KEYS`, or the id of a row of `customHabits`. */
const createHabitKeyColumn = () => text().notNull();

/** Its goal and weekdays are in `habitGoals`. A row is deleted only with its member, so a late entry always finds it. */
export const customHabits = pgTable(
  'custom_habits',
  {
    /** A UUID, stored as text like the `habitKey` columns that refer to it. */
    id: text().primaryKey(),
    memberId: createOwnerIdColumn(),
    title: text().notNull(),
    kind: customHabitKindEnum().notNull(),
    unit: text().notNull(),
    isAssigned: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.memberId)],
);

export const habitEntries = pgTable(
  'habit_entries',
  {
    memberId: createOwnerIdColumn(),
    date: date().notNull(),
    habitKey: createHabitKeyColumn(),
    source: habitSourceEnum().notNull(),
    /** Null once cleared. The row is a tombstone, so that an older write cannot restore the value. */
    value: doublePrecision(),
    /** The components of a manual water or counted `value`. Null means a total entered at `updatedAt`. */
    tally: jsonb().$type<HabitTally>(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.date, table.habitKey, table.source] }),
    // Covers a read of one habit's values, in the order that `pickShownValues` requires.
    index('habit_entries_values_index').on(
      table.memberId,
      table.habitKey,
      table.date,
      table.updatedAt,
      table.source,
      table.value,
    ),
    index('habit_entries_manual_index')
      .on(table.memberId, table.date, table.updatedAt, table.habitKey)
      .where(sql`${table.source} = 'manual' and ${table.value} is not null`),
  ],
);

/** Synced weigh-ins that the member removed. A sync skips them. */
export const removedWeighIns = pgTable(
  'removed_weigh_ins',
  { memberId: createOwnerIdColumn(), date: date().notNull(), value: doublePrecision().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.date, table.value] })],
);

/** One row per change, so that each date keeps the goal that it had. */
export const habitGoals = pgTable(
  'habit_goals',
  {
    memberId: createOwnerIdColumn(),
    habitKey: createHabitKeyColumn(),
    dailyGoal: doublePrecision().notNull(),
    /** 0 is Sunday. */
    weekdays: smallint().array().notNull().default(ALL_WEEKDAYS),
    isStopped: boolean().notNull().default(false),
    effectiveFrom: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.habitKey, table.effectiveFrom] })],
);

export const healthConnections = pgTable('health_connections', {
  memberId: createOwnerIdColumn().primaryKey(),
  isEnabled: boolean().notNull(),
  lastSyncedAt: createTimestampColumn(),
});

export const reminders = pgTable(
  'reminders',
  {
    memberId: createOwnerIdColumn(),
    habitKey: createHabitKeyColumn(),
    /** `HH:mm` in the device's time zone. */
    time: text().notNull(),
    isEnabled: boolean().notNull(),
    /** Whether the notification of a custom habit contains its title. */
    isNameShown: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.habitKey] })],
);
