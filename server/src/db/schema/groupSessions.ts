import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { SESSION_KINDS } from '../../domain/enums.js';
import { idColumn, timestampColumn } from '../columns.js';
import { onboardingCohorts } from './members.js';

export const sessionKindEnum = pgEnum('session_kind', SESSION_KINDS);

export const groupSessions = pgTable(
  'group_sessions',
  {
    id: idColumn(),
    kind: sessionKindEnum().notNull(),
    title: text().notNull(),
    startsAt: timestampColumn().notNull(),
    durationMin: integer().notNull(),
    joinUrl: text().notNull(),
    cohortId: uuid()
      .unique()
      .references(() => onboardingCohorts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index().on(table.startsAt, table.id),
    check('cohort_matches_kind', sql`(${table.kind} = 'onboarding') = (${table.cohortId} is not null)`),
  ],
);
