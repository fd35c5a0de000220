import { boolean, date, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { SYMPTOMS } from '../../domain/cycle/symptoms.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

export const symptomEnum = pgEnum('symptom', SYMPTOMS);

/** Exists while the member's log is turned on. Erasing leaves no row. */
export const cycleLogs = pgTable('cycle_logs', {
  memberId: createOwnerIdColumn().primaryKey(),
  /** New each time the log is turned on, so that a write queued for an erased log matches nothing. */
  id: uuid().notNull().defaultRandom(),
  isShared: boolean().notNull().default(false),
});

/** A row without a period or symptoms is a tombstone, so that an older write cannot restore the day. */
export const cycleDays = pgTable(
  'cycle_days',
  {
    memberId: uuid()
      .notNull()
      .references(() => cycleLogs.memberId, { onDelete: 'cascade' }),
    date: date().notNull(),
    isPeriod: boolean().notNull(),
    symptoms: symptomEnum().array().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date] })],
);
