import { addSeconds } from 'date-fns/addSeconds';
import { isValid } from 'date-fns/isValid';
import { min } from 'date-fns/min';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { notifications } from '../../db/schema/notifications.js';
import { isResponder } from '../../domain/messages/messages.js';
import type { NotificationTarget } from '../../schemas/notifications/notificationTargets.js';
import { canAccessMember } from '../access.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listResponderIds } from '../leads.js';
import { getMember, type Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { findLastStaffSender, findMessage, findThreadRow, type Message } from './threads.js';

/**
 * Long enough for an open thread to mark the message read, and for consecutive messages to share one
 * notification.
 */
const NOTIFICATION_DELAY_SECONDS = 5;

interface Recipients {
  userIds: string[];
  target: NotificationTarget;
}

/** The users on one side of the thread, and the target that opens it for them. */
async function getRecipients(context: Context, member: Member, isMemberSide: boolean): Promise<Recipients> {
  return isMemberSide
    ? { userIds: [member.id], target: { kind: 'messages' } }
    : {
        userIds: await listResponderIds(context, member),
        target: { kind: 'member_thread', memberId: member.id },
      };
}

function isUnreadMessageNotification({ userIds, target }: Recipients) {
  return and(
    inArray(notifications.userId, userIds),
    isNull(notifications.readAt),
    eq(notifications.category, 'message'),
    eq(notifications.target, target),
  );
}

/** The lead or admin whom a member's `message` answers, unless that user has read it. */
async function findLeadToNotify(context: Context, member: Member, message: Message) {
  const sender = await findLastStaffSender(context, message);
  if (!sender || isResponder(sender.id, member) || !canAccessMember(sender, member)) return undefined;
  const readUntil = (await findThreadRow(context, member.id))?.lastSenderReadUntil;
  return readUntil && readUntil >= message.sentAt ? undefined : sender;
}

/** The recipients of `message` who have not read it. */
async function getUnreadRecipients(context: Context, message: Message) {
  const member = await getMember(context, message.memberId);
  const { userIds, target } = await getRecipients(context, member, !message.isFromMember);
  const unreadUserIds = message.readAt ? [] : userIds;
  const lead = message.isFromMember && (await findLeadToNotify(context, member, message));
  return { userIds: lead ? [...unreadUserIds, lead.id] : unreadUserIds, target };
}

/** Replaces the thread's unread notification, so that the list holds one per thread. */
export const notifyUnreadMessageJob = defineJob({
  name: 'notifyUnreadMessage',
  run: (context, { messageId }: { messageId: string }) =>
    runInTransaction(context, async (transaction) => {
      const message = await findMessage(transaction, messageId);
      if (!message?.sender) return;
      const recipients = await getUnreadRecipients(transaction, message);
      if (recipients.userIds.length === 0) return;
      const replacedRows = await transaction.db
        .delete(notifications)
        .where(isUnreadMessageNotification(recipients))
        .returning();
      // A further message does not postpone the email that an earlier one is due.
      const pendingRows = replacedRows.filter(({ emailedAt }) => !emailedAt);
      const dueAt = min(pendingRows.flatMap(({ emailDueAt }) => emailDueAt ?? []));
      await notifyUsers(transaction, recipients.userIds, {
        category: 'message',
        title: `New message from ${message.sender.displayName}`,
        namedUserId: message.sender.id,
        body: 'Tap to read it.',
        target: recipients.target,
        email: isValid(dueAt) ? { dueAt } : true,
      });
    }),
});

export function scheduleUnreadNotification(
  transaction: TransactionContext,
  { messageId, memberId, isFromMember }: { messageId: string; memberId: string; isFromMember: boolean },
): Promise<void> {
  return enqueueJob(
    transaction,
    notifyUnreadMessageJob,
    { messageId },
    {
      runAt: addSeconds(transaction.clock.now(), NOTIFICATION_DELAY_SECONDS),
      jobKey: `unread-message:${memberId}:${isFromMember ? 'staff' : 'member'}`,
    },
  );
}

export async function clearUnreadNotifications(
  context: Context,
  member: Member,
  isMemberSide: boolean,
): Promise<void> {
  await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(isUnreadMessageNotification(await getRecipients(context, member, isMemberSide)));
}

export async function clearStaffNotification(
  context: Context,
  staffId: string,
  memberId: string,
): Promise<void> {
  const clearedRows = await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(isUnreadMessageNotification({ userIds: [staffId], target: { kind: 'member_thread', memberId } }))
    .returning({ id: notifications.id });
  if (clearedRows.length > 0) announceChange(context, 'notifications', [staffId]);
}
