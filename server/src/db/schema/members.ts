import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { type ActivityLevel, EXCLUSION_TAGS, EXPERIENCE_LEVELS, GOALS } from '../../domain/enums.js';
import { LIFE_STAGES } from '../../domain/lifeStage.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn, users } from './accounts.js';

export const goalEnum = pgEnum('goal', GOALS);
export const experienceLevelEnum = pgEnum('experience_level', EXPERIENCE_LEVELS);
export const lifeStageEnum = pgEnum('life_stage', LIFE_STAGES);
export const exclusionTagEnum = pgEnum('exclusion_tag', EXCLUSION_TAGS);

/** A cohort's start time is stored on its group session. */
export const onboardingCohorts = pgTable(
  'onboarding_cohorts',
  { id: createIdColumn(), coachId: createAuthorIdColumn(), capacity: integer().notNull() },
  (table) => [
    createAuthorIndex(table.coachId),
    check('capacity_range', sql`${table.capacity} between 1 and 8`),
  ],
);

export const memberProfiles = pgTable(
  'member_profiles',
  {
    userId: createOwnerIdColumn().primaryKey(),
    coachId: uuid().references(() => users.id, { onDelete: 'restrict' }),
    /** An admin chose `coachId`, so it does not follow the host of the member's cohort. */
    isCoachChosen: boolean().notNull().default(false),
    cohortId: uuid().references(() => onboardingCohorts.id, { onDelete: 'restrict' }),
    planConfirmedAt: createTimestampColumn(),
    /** The member's own screens show no body weight. Staff still see it. */
    isWeightHidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.coachId), index().on(table.cohortId)],
);

export const intakes = pgTable('intakes', {
  memberId: createOwnerIdColumn().primaryKey(),
  ageYears: integer().notNull(),
  heightCm: doublePrecision().notNull(),
  startWeightKg: doublePrecision().notNull(),
  goal: goalEnum().notNull(),
  activityLevel: doublePrecision().$type<ActivityLevel>().notNull(),
  experienceLevel: experienceLevelEnum().notNull(),
  injuries: text().notNull(),
  exclusions: exclusionTagEnum().array().notNull(),
  dislikedIngredients: text().array().notNull(),
  lifeStage: lifeStageEnum(),
  submittedAt: createTimestampColumn().notNull(),
});
