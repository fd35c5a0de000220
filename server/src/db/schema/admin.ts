import { boolean, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import type { StaffRole } from '../../domain/enums.js';
import { idColumn, timestampColumn } from '../columns.js';
import { authorIdColumn, ownerIdColumn, roleEnum } from './accounts.js';

export const auditEventTypeEnum = pgEnum('audit_event_type', [
  'staff_joined',
  'role_changed',
  'coach_changed',
  'cohort_changed',
  'email_confirmed',
]);

export const staffInvitations = pgTable('staff_invitations', {
  id: idColumn(),
  email: text().notNull().unique(),
  role: roleEnum().$type<StaffRole>().notNull(),
  /** Null until the job that emails the code has run. */
  codeHash: text(),
  /** The latest attempt to email the code failed. */
  isUndelivered: boolean().notNull().default(false),
  /** An invitation is void once its sender's account is deleted. */
  invitedBy: ownerIdColumn(),
  expiresAt: timestampColumn().notNull(),
});

/** Role and assignment changes. `actorId` is null for a change that the server made by itself. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: idColumn(),
    type: auditEventTypeEnum().notNull(),
    subjectId: ownerIdColumn(),
    actorId: authorIdColumn(),
    previousRole: roleEnum(),
    role: roleEnum(),
    previousCoachId: authorIdColumn(),
    coachId: authorIdColumn(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.subjectId)],
);
