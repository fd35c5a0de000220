import { boolean, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { DraftInputVersions } from '../../domain/coaching/weeklyPlans.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

/** The member's latest automatically drafted week. Its meals are in `mealPlanDrafts`. */
export const automaticDrafts = pgTable('automatic_drafts', {
  memberId: createOwnerIdColumn().primaryKey(),
  startDate: date().notNull(),
  inputVersions: jsonb().$type<DraftInputVersions>().notNull(),
  /** Set once staff have edited, discarded or published any of the member's draft. */
  isEdited: boolean().notNull(),
  draftedAt: createTimestampColumn().notNull(),
});

/** The `version` of the member's latest published weekly plan, which identifies a repeated request. */
export const weeklyPlanPublications = pgTable('weekly_plan_publications', {
  memberId: createOwnerIdColumn().primaryKey(),
  version: text().notNull(),
});
