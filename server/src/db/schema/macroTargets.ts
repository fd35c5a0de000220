import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, unique } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn } from './accounts.js';

export const macroTargets = pgTable(
  'macro_targets',
  {
    id: createIdColumn(),
    memberId: createOwnerIdColumn(),
    kcal: integer().notNull(),
    proteinG: integer().notNull(),
    carbsG: integer().notNull(),
    fatG: integer().notNull(),
    effectiveFrom: date().notNull(),
    setBy: createAuthorIdColumn(),
    isRaisedForPregnancy: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.memberId, table.effectiveFrom),
    createAuthorIndex(table.setBy),
    check('minimum_kcal', sql`${table.kcal} >= 1200`),
  ],
);
