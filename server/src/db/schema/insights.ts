import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';

/** The latest result of each report. Any row can be deleted; a migration that changes a report's shape must. */
export const storedReports = pgTable('stored_reports', {
  key: text().primaryKey(),
  figures: jsonb().notNull(),
  calculatedAt: createTimestampColumn().notNull(),
});
