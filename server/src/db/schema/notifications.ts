import { isNull } from 'drizzle-orm';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { NOTIFICATION_CATEGORIES } from '../../domain/enums.js';
import { idColumn, timestampColumn } from '../columns.js';
import { ownerIdColumn } from './accounts.js';

export const notificationCategoryEnum = pgEnum('notification_category', NOTIFICATION_CATEGORIES);

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: ownerIdColumn(),
    category: notificationCategoryEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app's deep link to the notification's subject, such as `/messages`. */
    path: text().notNull(),
    createdAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);
