import { addSeconds } from 'date-fns';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { notifications } from '../../db/schema/notifications.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listResponderIds } from '../leads.js';
import { getMember, type Member } from '../members.js';
import { notifyUsers } from '../notifications.js';
import { findMessage } from './threads.js';

/** Long enough for an open thread to mark the message read, and for a burst to end. */
const NOTIFICATION_DELAY_SECONDS = 5;

/** The users on one side of her thread, and the deep link that opens it for them. */
async function getRecipients(context: Context, member: Member, isMemberSide: boolean) {
  return isMemberSide
    ? { userIds: [member.id], path: '/messages' }
    : { userIds: await listResponderIds(context, member), path: `/members/${member.id}/messages` };
}

function isUnreadMessageNotification({ userIds, path }: { userIds: string[]; path: string }) {
  return and(
    inArray(notifications.userId, userIds),
    isNull(notifications.readAt),
    eq(notifications.category, 'message'),
    eq(notifications.path, path),
  );
}

/** Replaces the thread's unread notification, so that the list holds one per thread. */
export const notifyUnreadMessageJob = defineJob({
  name: 'notifyUnreadMessage',
  run: (context, { messageId }: { messageId: string }) =>
    runInTransaction(context, async (transaction) => {
      const message = await findMessage(transaction, messageId);
      if (!message?.sender || message.readAt) return;
      const member = await getMember(transaction, message.memberId);
      const recipients = await getRecipients(transaction, member, !message.isFromMember);
      await transaction.db.delete(notifications).where(isUnreadMessageNotification(recipients));
      await notifyUsers(transaction, recipients.userIds, {
        category: 'message',
        title: `New message from ${message.sender.displayName}`,
        namedUserId: message.sender.id,
        body: 'Tap to read it.',
        path: recipients.path,
      });
    }),
});

export function scheduleUnreadNotification(
  transaction: Context,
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
