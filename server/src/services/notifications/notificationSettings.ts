import { and, eq, notExists } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { notificationMutes, notifications } from '../../db/schema/notifications.js';
import {
  listSwitches,
  type NotificationChannel,
  type NotificationMute,
} from '../../domain/notifications/notificationRules.js';
import type { User } from '../members.js';

/** A condition on `notifications`: the recipient has not muted its category on `channel`. */
export function isChannelEnabled(channel: NotificationChannel) {
  return notExists(
    new QueryBuilder({ casing: 'snake_case' })
      .select({ userId: notificationMutes.userId })
      .from(notificationMutes)
      .where(
        and(
          eq(notificationMutes.userId, notifications.userId),
          eq(notificationMutes.category, notifications.category),
          eq(notificationMutes.channel, channel),
        ),
      ),
  );
}

export async function getNotificationSettings({ db }: Context, { id, role }: User) {
  const mutes = await db.select().from(notificationMutes).where(eq(notificationMutes.userId, id));
  return { categories: listSwitches(role, mutes) };
}

export async function addMutes({ db }: Context, userId: string, mutes: NotificationMute[]): Promise<void> {
  await db
    .insert(notificationMutes)
    .values(mutes.map((mute) => ({ ...mute, userId })))
    .onConflictDoNothing();
}

export async function saveNotificationSetting(
  context: Context,
  userId: string,
  { category, channel, isEnabled }: NotificationMute & { isEnabled: boolean },
): Promise<void> {
  if (!isEnabled) return addMutes(context, userId, [{ category, channel }]);
  await context.db
    .delete(notificationMutes)
    .where(
      and(
        eq(notificationMutes.userId, userId),
        eq(notificationMutes.category, category),
        eq(notificationMutes.channel, channel),
      ),
    );
}
