import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { DELIVERY_WINDOW_HOURS } from '../../domain/notifications/notificationRules.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { isVisibleToRecipient } from './notifications.js';
import { isChannelEnabled } from './notificationSettings.js';

const MAX_PHONE_NOTIFICATION_COUNT = 50;

export async function listNotifications(
  { db, clock }: Context,
  userId: string,
  { cursor, limit }: PageRequest,
) {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        isVisibleToRecipient(clock.now()),
        isBeforeCursor(notifications.createdAt, notifications.id, cursor),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt }) => createdAt);
}

/** The recent unread notifications that a phone may raise, newest first. */
export function listPhoneNotifications({ db, clock }: Context, userId: string) {
  return db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        gt(notifications.createdAt, subHours(clock.now(), DELIVERY_WINDOW_HOURS)),
        isChannelEnabled('phone'),
        isVisibleToRecipient(clock.now()),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(MAX_PHONE_NOTIFICATION_COUNT);
}

/** Marks the user's notifications that match the filter as read. An empty filter matches all. */
export async function markNotificationsRead(
  { db, clock }: Context,
  userId: string,
  { notificationId, target }: { notificationId?: string; target?: NotificationTarget },
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        notificationId ? eq(notifications.id, notificationId) : undefined,
        target ? eq(notifications.target, target) : undefined,
      ),
    );
}
