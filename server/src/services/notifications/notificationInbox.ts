import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { isVisibleToRecipient } from './notifications.js';

export async function listNotifications({ db }: Context, userId: string, { cursor, limit }: PageRequest) {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        isVisibleToRecipient,
        isBeforeCursor(notifications.createdAt, notifications.id, cursor),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt }) => createdAt);
}

/** Marks `notificationId` as read, or all of the user's notifications when it is omitted. */
export async function markNotificationsRead(
  { db, clock }: Context,
  userId: string,
  notificationId?: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        notificationId ? eq(notifications.id, notificationId) : undefined,
      ),
    );
}
