import { isNull } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_CATEGORIES } from '../../domain/enums.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn, users } from './accounts.js';

export const notificationCategoryEnum = pgEnum('notification_category', NOTIFICATION_CATEGORIES);

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createOwnerIdColumn(),
    category: notificationCategoryEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    /** The user named in `title` or `body`. Deleting that user deletes the notification. */
    namedUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
    readAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.namedUserId),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);
