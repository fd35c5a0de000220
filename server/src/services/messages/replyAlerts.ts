import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { between, eq } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../context.js';
import { threads } from '../../db/schema/messages.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { listDueAlerts, REPLY_ALERT_HOURS } from '../../domain/messages/replyAlerts.js';
import { defineJob } from '../jobQueue.js';
import { listLeadAndAdminIds, listResponderIds } from '../leads.js';
import { findAccount } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';

/** An older wait raises no alert, which bounds the job after an upgrade or an outage. */
const MAX_WAIT_DAYS = 7;

async function sendDueAlerts(transaction: TransactionContext, memberId: string): Promise<void> {
  const { db, clock } = transaction;
  const isMemberThread = eq(threads.memberId, memberId);
  const [thread] = await db.select().from(threads).where(isMemberThread).for('no key update');
  const dueAlerts = thread ? listDueAlerts(thread, clock.now()) : [];
  if (dueAlerts.length === 0) return;
  await db.update(threads).set({ alertedAt: clock.now() }).where(isMemberThread);
  const member = (await findAccount(transaction, memberId))?.member;
  if (!member) return;

  // The daily reply is part of the subscription, so a lapsed member's wait is not escalated.
  const isEscalated = dueAlerts.includes('escalation') && hasAccess(member.entitlement);
  const leadIds = isEscalated ? await listLeadAndAdminIds(transaction) : [];
  const responderIds = dueAlerts.includes('reminder') ? await listResponderIds(transaction, member) : [];
  const content = {
    category: 'message',
    namedUserId: memberId,
    target: { kind: 'member_thread', memberId },
    email: true,
  } as const;
  await notifyUsers(
    transaction,
    responderIds.filter((id) => !leadIds.includes(id)),
    {
      ...content,
      title: `${member.displayName} is waiting for a reply`,
      body: `She wrote over ${REPLY_ALERT_HOURS.reminder} hours ago.`,
    },
  );
  await notifyUsers(transaction, leadIds, {
    ...content,
    title: `${member.displayName} has waited over a day`,
    body: member.coachId ? "Her coach hasn't replied yet." : 'She has no coach, and nobody has replied yet.',
  });
}

/** Sends each alert of `REPLY_ALERT_HOURS` once per wait. */
export const alertOfWaitingThreadsJob = defineJob({
  name: 'alertOfWaitingThreads',
  schedule: '*/5 * * * *',
  async run(context) {
    const now = context.clock.now();
    const waitingThreads = await context.db
      .select({
        memberId: threads.memberId,
        waitingSince: threads.waitingSince,
        alertedAt: threads.alertedAt,
      })
      .from(threads)
      .where(
        between(threads.waitingSince, subDays(now, MAX_WAIT_DAYS), subHours(now, REPLY_ALERT_HOURS.reminder)),
      );
    for (const { memberId } of waitingThreads.filter((thread) => listDueAlerts(thread, now).length > 0)) {
      await runInTransaction(context, (transaction) => sendDueAlerts(transaction, memberId));
    }
  },
});
