import {
  boolean,
  date,
  doublePrecision,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { HABIT_KEYS, HABIT_SOURCES } from '../../domain/enums.js';
import type { WaterTally } from '../../domain/habits/waterTally.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

export const habitKeyEnum = pgEnum('habit_key', HABIT_KEYS);
export const habitSourceEnum = pgEnum('habit_source', HABIT_SOURCES);

export const habitEntries = pgTable(
  'habit_entries',
  {
    memberId: createOwnerIdColumn(),
    date: date().notNull(),
    habitKey: habitKeyEnum().notNull(),
    source: habitSourceEnum().notNull(),
    /** Null once cleared. The row is a tombstone, so that an older write cannot restore the value. */
    value: doublePrecision(),
    /** The components of a manual water `value`. Null means a total entered at `updatedAt`. */
    tally: jsonb().$type<WaterTally>(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date, table.habitKey, table.source] })],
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
    habitKey: habitKeyEnum().notNull(),
    dailyGoal: doublePrecision().notNull(),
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
    habitKey: habitKeyEnum().notNull(),
    /** `HH:mm` in the device's time zone. */
    time: text().notNull(),
    isEnabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.habitKey] })],
);
