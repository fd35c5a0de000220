import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, getTableColumns, inArray, isNull, notExists, or, type Placeholder, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Notification } from '../../adapters/notifier.js';
import type { Context } from '../../context.js';
import { defineJsonQuery } from '../../db/jsonRows.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { notifications } from '../../db/schema/notifications.js';
import { calculateEmailWindow, type EmailTiming } from '../../domain/notifications/notificationRules.js';
import { accountChangedEvent } from '../../schemas/accounts/accounts.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { type Instant, selectCoveringCoachId } from '../coverage.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listDeviceTokens } from './deviceTokens.js';
import { isChannelEnabled } from './notificationSettings.js';

/** Building an insert holds the event loop for a time proportional to its rows. */
const INSERT_BATCH_SIZE = 100;
/** Spaces the sends of a broadcast, so that requests and other socket events do not queue behind them. */
const BROADCAST_INTERVAL_MS = 1;
/** The default threshold of `isBroadcast`. A caller that notifies in batches sets `isBroadcast` itself. */
const MIN_BROADCAST_SIZE = 20;

/**
 * `title` and `body` can appear on a lock screen or in an email: no health value, no message text.
 * When they name a user, set `namedUserId`.
 */
export type NotificationContent = Pick<Notification, 'category' | 'title' | 'body' | 'target'> &
  Partial<Pick<Notification, 'namedUserId' | 'createdAt' | 'isBroadcast'>> & {
    /** Also emails it while it is unread. Its category needs an email switch in `CATEGORY_RULES`. */
    email?: boolean | EmailTiming;
    /** A user gets one notification per key, so a job that is retried repeats none. */
    idempotencyKey?: string;
  };

const hasTargetField = (field: string) => sql`${notifications.target} ? ${field}`;

/**
 * Excludes a coach's notifications that open the data of a member whom that coach may not access.
 * Deriving this on read covers reassignment, the end of an absence, a lead's demotion, and a notification that races any of them.
 */
export const isVisibleToRecipient = (now: Instant) =>
  notExists(
    new QueryBuilder({ casing: 'snake_case' })
      .select({ id: users.id })
      .from(users)
      .innerJoin(memberProfiles, eq(memberProfiles.userId, notifications.namedUserId))
      .where(
        and(
          eq(users.id, notifications.userId),
          eq(users.role, 'coach'),
          sql`${users.id} is distinct from ${memberProfiles.coachId}`,
          sql`${users.id} is distinct from ${selectCoveringCoachId(now)}`,
          or(hasTargetField('memberId'), hasTargetField('submissionId')),
        ),
      ),
  );

export const deliverNotificationsJob = defineJob({
  name: 'deliverNotifications',
  async run(
    { db, clock, notifier },
    { notificationIds, isBroadcast = false }: { notificationIds: string[]; isBroadcast?: boolean },
  ) {
    const rows = await db
      .select({
        ...getTableColumns(notifications),
        isPhoneEnabled: isChannelEnabled('phone').mapWith(Boolean),
      })
      .from(notifications)
      .where(and(inArray(notifications.id, notificationIds), isVisibleToRecipient(clock.now())));
    const deviceTokens = await listDeviceTokens(
      { db },
      rows.map(({ userId }) => userId),
    );
    for (const { isPhoneEnabled, ...notification } of rows) {
      await notifier.send(
        { ...notification, isBroadcast },
        deviceTokens.filter(({ userId }) => isPhoneEnabled && userId === notification.userId),
      );
      if (isBroadcast) await sleep(BROADCAST_INTERVAL_MS);
    }
  },
});

/** Stores a notification per user and queues its delivery. Call it in the transaction of the write. */
export async function notifyUsers(
  context: Context,
  userIds: string[],
  {
    email,
    idempotencyKey,
    isBroadcast = userIds.length >= MIN_BROADCAST_SIZE,
    ...content
  }: NotificationContent,
): Promise<void> {
  const { createdAt = context.clock.now() } = content;
  const emailWindow = email
    ? calculateEmailWindow(content.category, createdAt, email === true ? {} : email)
    : {};
  const deriveId = (userId: string) => idempotencyKey && createNameBasedUuid(idempotencyKey, userId);
  for (let offset = 0; offset < userIds.length; offset += INSERT_BATCH_SIZE) {
    const batchUserIds = userIds.slice(offset, offset + INSERT_BATCH_SIZE);
    const rows = await context.db
      .insert(notifications)
      .values(
        batchUserIds.map((userId) => ({
          ...content,
          ...emailWindow,
          id: deriveId(userId),
          userId,
          createdAt,
        })),
      )
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    if (rows.length === 0) continue;
    await enqueueJob(context, deliverNotificationsJob, {
      notificationIds: rows.map(({ id }) => id),
      isBroadcast,
    });
  }
}

/** Deletes every user's notifications that name `namedUserId` and open `target`. */
export async function deleteNotificationsAbout(
  { db }: Context,
  namedUserId: string,
  target: NotificationTarget,
): Promise<void> {
  await db
    .delete(notifications)
    .where(and(eq(notifications.namedUserId, namedUserId), eq(notifications.target, target)));
}

export const emitAccountChangeJob = defineJob({
  name: 'emitAccountChange',
  async run({ socketHub }, { userId }: { userId: string }) {
    socketHub.emit([userId], accountChangedEvent, { userId });
  },
});

/** Makes the user's connected clients refetch the account after the transaction commits, or at `runAt`. */
export function announceAccountChange(context: Context, userId: string, runAt?: Date): Promise<void> {
  return enqueueJob(context, emitAccountChangeJob, { userId }, { runAt });
}

/** The number of unread notifications of `userId`, at the placeholder `now`. */
export function selectUnreadCount(userId: Placeholder) {
  const isUnread = and(
    eq(notifications.userId, userId),
    isNull(notifications.readAt),
    isVisibleToRecipient(sql.placeholder('now')),
  );
  return sql<number>`(select count(*)::int from ${notifications} where ${isUnread})`;
}

const queryUnreadCount = defineJsonQuery(
  'unreadNotificationCount',
  selectUnreadCount(sql.placeholder('userId')),
);

export function countUnreadNotifications({ db, clock }: Context, userId: string): Promise<number> {
  return queryUnreadCount(db, { userId, now: clock.now() });
}
