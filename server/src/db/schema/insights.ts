import { index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

/**
 * The results of the reports. The row with the highest `id` of a `key` is the current one. Any row can be
 * deleted; a migration that changes a report's shape must.
 */
export const storedReports = pgTable('stored_reports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  key: text().notNull(),
  figures: jsonb().notNull(),
  calculatedAt: createTimestampColumn().notNull(),
});

/** The members behind each figure of a report. The primary key has the order of a group's list. */
export const storedReportMembers = pgTable(
  'stored_report_members',
  {
    reportId: integer()
      .notNull()
      .references(() => storedReports.id, { onDelete: 'cascade' }),
    groupKey: text().notNull(),
    memberCreatedAt: createTimestampColumn().notNull(),
    memberId: createOwnerIdColumn(),
    /** The `date` of `insightMemberSchema`. */
    date: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'stored_report_members_pk',
      columns: [table.reportId, table.groupKey, table.memberCreatedAt, table.memberId],
    }),
    index().on(table.memberId),
  ],
);
