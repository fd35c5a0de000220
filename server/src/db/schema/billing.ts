import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { ownerIdColumn } from './accounts.js';

export const subscriptions = pgTable('subscriptions', {
  userId: ownerIdColumn().primaryKey(),
  productId: text().notNull(),
  expiresAt: timestampColumn().notNull(),
  isAutoRenewing: boolean().notNull(),
  graceEndsAt: timestampColumn(),
  revokedAt: timestampColumn(),
});
