import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

/** A coach's away dates. `saveAbsence` keeps the rows of one `coachId` from overlapping. */
export const absences = pgTable(
  'absences',
  {
    id: uuid().primaryKey(),
    coachId: createOwnerIdColumn(),
    coveringCoachId: createOwnerIdColumn(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    /** The bounds of the dates in the coach's time zone at the time of the save. `endsAt` is exclusive. */
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.coachId, table.endsAt),
    index().on(table.coveringCoachId, table.endsAt),
    check('absence_has_other_cover', sql`${table.coachId} <> ${table.coveringCoachId}`),
  ],
);
