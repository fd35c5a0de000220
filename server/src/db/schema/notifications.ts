import { isNull, sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_CATEGORIES } from '../../domain/enums.js';
import { NOTIFICATION_CHANNELS } from '../../domain/notifications/notificationRules.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { createIdColumn, createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn, users } from './accounts.js';

export const notificationCategoryEnum = pgEnum('notification_category', NOTIFICATION_CATEGORIES);
export const notificationChannelEnum = pgEnum('notification_channel', NOTIFICATION_CHANNELS);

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
    /** With `emailExpiresAt`, the period in which it may be emailed. Null if it is never emailed. */
    emailDueAt: createTimestampColumn(),
    emailExpiresAt: createTimestampColumn(),
    /** When a job last started to email it. With a null `emailedAt`, that job is running or was interrupted. */
    emailClaimedAt: createTimestampColumn(),
    emailedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.namedUserId),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
    index('notifications_pending_email_index')
      .on(table.emailExpiresAt)
      .where(sql`${table.emailExpiresAt} is not null and ${table.emailedAt} is null`),
  ],
);

/** A switch that the user has turned off. Without a row, a switch is on. */
export const notificationMutes = pgTable(
  'notification_mutes',
  {
    userId: createOwnerIdColumn(),
    category: notificationCategoryEnum().notNull(),
    channel: notificationChannelEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.category, table.channel] })],
);

/** The time of each user's last email of the `activity` list, which outlives a deleted notification. */
export const activityEmailClaims = pgTable('activity_email_claims', {
  userId: createOwnerIdColumn().primaryKey(),
  claimedAt: createTimestampColumn().notNull(),
});
