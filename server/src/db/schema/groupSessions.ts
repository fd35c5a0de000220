import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { SESSION_KINDS } from '../../domain/enums.js';
import type { SessionFieldName } from '../../domain/groupSessions/sessionSeries.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex } from './accounts.js';
import { createMediaIdColumn } from './media.js';
import { onboardingCohorts } from './members.js';

export const sessionKindEnum = pgEnum('session_kind', SESSION_KINDS);

const createGroupSessionColumns = () => ({
  title: text().notNull(),
  description: text().notNull().default(''),
  durationMin: integer().notNull(),
  joinUrl: text().notNull(),
  /** Null for an onboarding group session, whose host is its cohort's coach. */
  hostId: createAuthorIdColumn(),
});

/** The template from which the group sessions of a weekly series are created in advance. */
export const sessionSeries = pgTable('session_series', {
  id: createIdColumn(),
  ...createGroupSessionColumns(),
  /** `HH:mm` in `timezone`. */
  localTime: text().notNull(),
  timezone: text().notNull(),
  /** The date of the first group session that has not been created yet; null once the series has ended. */
  nextDate: date(),
});

export const groupSessions = pgTable(
  'group_sessions',
  {
    id: createIdColumn(),
    kind: sessionKindEnum().notNull(),
    ...createGroupSessionColumns(),
    startsAt: createTimestampColumn().notNull(),
    cohortId: uuid()
      .unique()
      .references(() => onboardingCohorts.id, { onDelete: 'cascade' }),
    seriesId: uuid().references(() => sessionSeries.id, { onDelete: 'set null' }),
    /** The occurrence date in the series. Rescheduling only this group session does not change it. */
    seriesDate: date(),
    /** The fields that were edited with scope `single`. A series edit does not overwrite them. */
    overriddenFields: text().array().$type<SessionFieldName[]>().notNull().default([]),
    recordingId: createMediaIdColumn(),
    cancelledAt: createTimestampColumn(),
    remindedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.startsAt, table.id),
    index('group_sessions_weekly_index')
      .on(table.startsAt, table.id)
      .where(sql`${table.kind} = 'weekly'`),
    index().on(table.seriesId, table.seriesDate),
    createAuthorIndex(table.hostId),
    index()
      .on(table.recordingId)
      .where(sql`${table.recordingId} is not null`),
    check('cohort_matches_kind', sql`(${table.kind} = 'onboarding') = (${table.cohortId} is not null)`),
  ],
);
