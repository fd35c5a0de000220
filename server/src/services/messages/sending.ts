import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { eq, sql } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { messages, threads } from '../../db/schema/messages.js';
import { isResponder, type PlanUpdate } from '../../domain/messages/messages.js';
import { Problem } from '../../problems/index.js';
import { messageCreatedEvent, type NewMessage } from '../../schemas/messages/messages.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { attachMedia } from '../media/files.js';
import { getMember, type Member, type User } from '../members.js';
import { recordAnswer } from './answers.js';
import { assertCanAttach } from './attachments.js';
import {
  findMessage,
  getUnreadCounts,
  listAudienceIds,
  type Message,
  presentMessages,
  unreadCountColumns,
} from './threads.js';
import { scheduleUnreadNotification } from './unreadNotifications.js';

const SEND_RATE_LIMIT: RateLimit = { name: 'sendMessage', maxAttempts: 120, windowSeconds: 60 };

interface MessageWithCounts {
  message: Message;
  counts: Awaited<ReturnType<typeof getUnreadCounts>>;
}

/** Creates or locks the thread until the transaction ends. `sentAt` is for its next message. */
async function lockThread({ db, clock }: TransactionContext, memberId: string) {
  const now = clock.now();
  const { lastMessageAt, waitingSince } = getFirstRow(
    await db
      .insert(threads)
      .values({ memberId, lastMessageAt: subMilliseconds(now, 1) })
      .onConflictDoUpdate({ target: threads.memberId, set: { memberId } })
      .returning(),
  );
  return { sentAt: max([now, addMilliseconds(lastMessageAt, 1)]), waitingSince };
}

export async function emitMessage(context: Context, member: Member, event: MessageWithCounts): Promise<void> {
  context.socketHub.emit(await listAudienceIds(context, member), messageCreatedEvent, event);
}

/** A member's message sets `waitingSince` if it is null. */
function getThreadChanges(isFromMember: boolean, sentAt: Date) {
  return isFromMember
    ? {
        staffUnreadCount: sql`${threads.staffUnreadCount} + 1`,
        waitingSince: sql`coalesce(${threads.waitingSince}, ${sentAt.toISOString()})`,
      }
    : { memberUnreadCount: sql`${threads.memberUnreadCount} + 1` };
}

/** Stores the message without emitting it. Only a responder's message that is no broadcast answers the thread. */
export async function storeMessage(
  transaction: TransactionContext,
  sender: User,
  member: Member,
  { seenUntil, ...fields }: NewMessage & { isBroadcast?: boolean },
): Promise<MessageWithCounts> {
  const { id, imageId, isBroadcast } = fields;
  const { sentAt, waitingSince } = await lockThread(transaction, member.id);
  const isFromMember = sender.id === member.id;
  const isAnswer = waitingSince !== null && !isFromMember && !isBroadcast && isResponder(sender.id, member);
  const askedAt = isAnswer && waitingSince <= (seenUntil ?? sentAt) ? waitingSince : null;
  const image = imageId
    ? await attachMedia(transaction, imageId, { kind: 'message_image', memberId: member.id })
    : null;
  const [row] = await transaction.db
    .insert(messages)
    .values({ ...fields, sentAt, askedAt, isFromMember, memberId: member.id, senderId: sender.id })
    .onConflictDoNothing()
    .returning();
  if (!row) {
    const stored = await findMessage(transaction, id);
    if (stored?.memberId === member.id && stored.sender?.id === sender.id) {
      return { message: stored, counts: await getUnreadCounts(transaction, member.id) };
    }
    throw new Problem('message_id_conflict', `message id ${id} belongs to another sender or thread`);
  }
  if (isAnswer) await recordAnswer(transaction, member, seenUntil ?? sentAt);
  const counts = getFirstRow(
    await transaction.db
      .update(threads)
      .set({ lastMessageAt: sentAt, ...getThreadChanges(isFromMember, sentAt) })
      .where(eq(threads.memberId, member.id))
      .returning(unreadCountColumns),
  );
  await scheduleUnreadNotification(transaction, { messageId: id, memberId: member.id, isFromMember });
  return { message: getFirstRow(await presentMessages(transaction, [{ ...row, sender, image }])), counts };
}

/** Idempotent on `newMessage.id`. A repeat is emitted again, since the first attempt may have failed before that. */
export async function sendMessage(
  context: Context,
  sender: User,
  member: Member,
  newMessage: NewMessage,
): Promise<Message> {
  if (member.status === 'pending_payment') {
    throw new Problem('member_not_subscribed', `member ${member.id} has status pending_payment`);
  }
  await context.rateLimiter.consume(SEND_RATE_LIMIT, sender.id);
  await assertCanAttach(context, sender, newMessage);
  const { message, counts } = await runInTransaction(context, (transaction) =>
    storeMessage(transaction, sender, member, newMessage),
  );
  await emitMessage(context, member, { message, counts });
  return message;
}

export const emitPlanUpdateJob = defineJob({
  name: 'emitPlanUpdate',
  async run(context, { messageId }: { messageId: string }) {
    const message = await findMessage(context, messageId);
    if (!message) return;
    const counts = await getUnreadCounts(context, message.memberId);
    await emitMessage(context, await getMember(context, message.memberId), { message, counts });
  },
});

/**
 * Adds a plan update card to the member's thread. Call it in the transaction of the change. The card is not a
 * reply and is never unread: the change sends its own notification.
 */
export async function postPlanUpdate(
  transaction: TransactionContext,
  staffId: string,
  memberId: string,
  planUpdate: PlanUpdate,
): Promise<void> {
  const id = crypto.randomUUID();
  const { sentAt } = await lockThread(transaction, memberId);
  await transaction.db.insert(messages).values({
    id,
    memberId,
    planUpdate,
    sentAt,
    readAt: sentAt,
    senderId: staffId,
    isFromMember: false,
    body: '',
  });
  await transaction.db.update(threads).set({ lastMessageAt: sentAt }).where(eq(threads.memberId, memberId));
  await enqueueJob(transaction, emitPlanUpdateJob, { messageId: id });
}
