import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, unique } from 'drizzle-orm/pg-core';
import { idColumn } from '../columns.js';
import { authorIdColumn, ownerIdColumn } from './accounts.js';

export const macroTargets = pgTable(
  'macro_targets',
  {
    id: idColumn(),
    memberId: ownerIdColumn(),
    kcal: integer().notNull(),
    proteinG: integer().notNull(),
    carbsG: integer().notNull(),
    fatG: integer().notNull(),
    effectiveFrom: date().notNull(),
    setBy: authorIdColumn(),
    isRaisedForPregnancy: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.memberId, table.effectiveFrom),
    check('minimum_kcal', sql`${table.kcal} >= 1200`),
  ],
);
