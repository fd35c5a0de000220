import { boolean, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import type { StaffRole } from '../../domain/enums.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn, roleEnum } from './accounts.js';

export const auditEventTypeEnum = pgEnum('audit_event_type', [
  'staff_joined',
  'role_changed',
  'coach_changed',
  'cohort_changed',
  'email_confirmed',
]);

export const staffInvitations = pgTable('staff_invitations', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  role: roleEnum().$type<StaffRole>().notNull(),
  /** Null until the job that emails the code has run. */
  codeHash: text(),
  /** The latest attempt to email the code failed. */
  isUndelivered: boolean().notNull().default(false),
  /** An invitation is void once its sender's account is deleted. */
  invitedBy: createOwnerIdColumn(),
  expiresAt: createTimestampColumn().notNull(),
});

/** Role and assignment changes. `actorId` is null for an automatic change. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: createIdColumn(),
    type: auditEventTypeEnum().notNull(),
    subjectId: createOwnerIdColumn(),
    actorId: createAuthorIdColumn(),
    previousRole: roleEnum(),
    role: roleEnum(),
    previousCoachId: createAuthorIdColumn(),
    coachId: createAuthorIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.subjectId),
    createAuthorIndex(table.actorId),
    createAuthorIndex(table.previousCoachId),
    createAuthorIndex(table.coachId),
  ],
);
