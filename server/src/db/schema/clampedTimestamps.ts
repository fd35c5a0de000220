import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

/** Each `updatedAt` that was in the future when its log first arrived, and the server time that replaced it. */
export const clampedTimestamps = pgTable(
  'clamped_timestamps',
  {
    memberId: createOwnerIdColumn(),
    sentUpdatedAt: createTimestampColumn().notNull(),
    clampedUpdatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.sentUpdatedAt] })],
);
