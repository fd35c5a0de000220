import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lte, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isPermanentRejection } from '../../adapters/mailer.js';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { activityEmailClaims, notifications } from '../../db/schema/notifications.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { composeEmail } from '../../domain/notifications/emailContent.js';
import {
  ACTIVITY_EMAIL_INTERVAL_HOURS,
  isNight,
  listCategories,
  MAILING_LISTS,
  type MailingList,
  type NotificationCategory,
} from '../../domain/notifications/notificationRules.js';
import { defineJob, enqueueJobs } from '../jobQueue.js';
import { type Account, findAccount } from '../members.js';
import { isVisibleToRecipient } from './notifications.js';
import { isChannelEnabled } from './notificationSettings.js';
import { createUnsubscribeUrl, type ListMembership } from './unsubscribe.js';

/** Longer than any SMTP exchange, so an older claim without `emailedAt` belongs to an interrupted job. */
const CLAIM_TIMEOUT_MINUTES = 10;

const isPending = (now: Date) =>
  and(isNull(notifications.emailedAt), isNull(notifications.readAt), gt(notifications.emailExpiresAt, now));

/** A later emailed notification of the same subject supersedes an earlier one, such as a second move. */
function isLatestOfSubject({ db }: Context) {
  const later = alias(notifications, 'later');
  return notExists(
    db
      .select({ id: later.id })
      .from(later)
      .where(
        and(
          eq(later.userId, notifications.userId),
          gt(later.createdAt, notifications.createdAt),
          eq(later.target, notifications.target),
          isNotNull(later.emailDueAt),
        ),
      ),
  );
}

function isDue(context: Context, list: MailingList) {
  const now = context.clock.now();
  return and(
    isPending(now),
    lte(notifications.emailDueAt, now),
    or(
      isNull(notifications.emailClaimedAt),
      lte(notifications.emailClaimedAt, subMinutes(now, CLAIM_TIMEOUT_MINUTES)),
    ),
    inArray(notifications.category, listCategories(list)),
    isChannelEnabled('email'),
    isVisibleToRecipient(now),
    isLatestOfSubject(context),
  );
}

const isClaimExpired = (now: Date) =>
  lte(activityEmailClaims.claimedAt, subHours(now, ACTIVITY_EMAIL_INTERVAL_HOURS));

function canReceiveEmail({ emailStatus, timezone, member }: Account, list: MailingList, now: Date): boolean {
  const isListOpen = list === 'billing' || !member || hasAccess(member.entitlement);
  return emailStatus === 'confirmed' && isListOpen && !isNight(now, timezone);
}

/**
 * The upsert decides between concurrent jobs: it returns a row to only one of them per interval. A job also
 * takes over the claim of an interrupted one, which is identified by one of `interruptedClaimTimes`.
 */
async function claimActivityEmail(
  { db }: TransactionContext,
  userId: string,
  interruptedClaimTimes: Date[],
  claimedAt: Date,
): Promise<boolean> {
  const rows = await db
    .insert(activityEmailClaims)
    .values({ userId, claimedAt })
    .onConflictDoUpdate({
      target: activityEmailClaims.userId,
      set: { claimedAt },
      setWhere: or(isClaimExpired(claimedAt), inArray(activityEmailClaims.claimedAt, interruptedClaimTimes)),
    })
    .returning({ userId: activityEmailClaims.userId });
  return rows.length > 0;
}

/** Sets `emailClaimedAt` before the email is sent, so that no concurrent job sends it too. */
async function claimDueNotifications(transaction: TransactionContext, { userId, list }: ListMembership) {
  const { db, clock } = transaction;
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isDue(transaction, list)))
    .orderBy(desc(notifications.createdAt))
    .for('no key update', { skipLocked: true });
  if (rows.length === 0) return [];
  const claimedAt = clock.now();
  const interruptedClaimTimes = rows.flatMap(({ emailClaimedAt }) => emailClaimedAt ?? []);
  if (
    list === 'activity' &&
    !(await claimActivityEmail(transaction, userId, interruptedClaimTimes, claimedAt))
  )
    return [];
  const ids = rows.map(({ id }) => id);
  await db.update(notifications).set({ emailClaimedAt: claimedAt }).where(inArray(notifications.id, ids));
  return rows;
}

async function releaseClaim({ db }: Context, { userId, list }: ListMembership, ids: string[]): Promise<void> {
  await db.update(notifications).set({ emailClaimedAt: null }).where(inArray(notifications.id, ids));
  if (list === 'activity') await db.delete(activityEmailClaims).where(eq(activityEmailClaims.userId, userId));
}

/** Sends one email for all due notifications of a list. A later sweep retries a temporary failure or a crash. */
export const sendNotificationEmailJob = defineJob({
  name: 'sendNotificationEmail',
  isLowPriority: true,
  async run(context, membership: ListMembership) {
    const { config, clock, db, mailer, logger } = context;
    const account = await findAccount(context, membership.userId);
    if (!account || !canReceiveEmail(account, membership.list, clock.now())) return;
    const rows = await runInTransaction(context, (transaction) =>
      claimDueNotifications(transaction, membership),
    );
    if (rows.length === 0) return;

    const ids = rows.map(({ id }) => id);
    const unsubscribeUrl = createUnsubscribeUrl(context, membership);
    try {
      await mailer.send({
        to: account.email,
        ...composeEmail(rows, { openUrl: `${config.PUBLIC_URL}/open`, unsubscribeUrl }),
        // Constant across retries, so that a mailbox can drop the duplicate after a lost SMTP reply.
        messageId: `<${getFirstRow(rows).id}@${new URL(config.PUBLIC_URL).hostname}>`,
        unsubscribeUrl,
      });
    } catch (error) {
      logger.warn({ err: error, userId: account.id }, 'notification email failed');
      if (!isPermanentRejection(error)) return releaseClaim(context, membership, ids);
    }
    await db.update(notifications).set({ emailedAt: clock.now() }).where(inArray(notifications.id, ids));
  },
});

/** Queues `sendNotificationEmailJob` for each user with a due notification. That job checks every rule again. */
export const sweepNotificationEmailsJob = defineJob({
  name: 'sweepNotificationEmails',
  schedule: '*/5 * * * *',
  async run(context) {
    const now = context.clock.now();
    for (const list of MAILING_LISTS) {
      const isBelowDailyLimit = or(
        isNull(activityEmailClaims.claimedAt),
        isClaimExpired(now),
        eq(activityEmailClaims.claimedAt, notifications.emailClaimedAt),
      );
      const recipients = await context.db
        .selectDistinct({ userId: users.id, timezone: users.timezone })
        .from(notifications)
        .innerJoin(users, eq(users.id, notifications.userId))
        .leftJoin(activityEmailClaims, eq(activityEmailClaims.userId, users.id))
        .where(
          and(
            isDue(context, list),
            eq(users.emailStatus, 'confirmed'),
            list === 'activity' ? isBelowDailyLimit : undefined,
          ),
        );
      const timezones = [...new Set(recipients.map(({ timezone }) => timezone))];
      const nightTimezones = new Set(timezones.filter((timezone) => isNight(now, timezone)));
      await enqueueJobs(
        context,
        sendNotificationEmailJob,
        recipients
          .filter(({ timezone }) => !nightTimezones.has(timezone))
          .map(({ userId }) => ({
            payload: { userId, list },
            jobKey: `notification-email:${userId}:${list}`,
          })),
      );
    }
  },
});

/** Withdraws the unsent emails of `category`, for a write that makes them untrue. */
export async function cancelPendingEmails(
  { db, clock }: Context,
  userId: string,
  category: NotificationCategory,
): Promise<void> {
  const now = clock.now();
  await db
    .update(notifications)
    .set({ emailExpiresAt: now })
    .where(and(eq(notifications.userId, userId), eq(notifications.category, category), isPending(now)));
}
