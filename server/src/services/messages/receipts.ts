import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { messages, threads } from '../../db/schema/messages.js';
import { isResponder } from '../../domain/messages/messages.js';
import { Problem } from '../../problems/index.js';
import { messagesReadEvent } from '../../schemas/messages/messages.js';
import type { Member, User } from '../members.js';
import {
  findLastStaffSender,
  findMessage,
  getUnreadCounts,
  listAudienceIds,
  type Message,
  unreadCountColumns,
} from './threads.js';
import { clearStaffNotification, clearUnreadNotifications } from './unreadNotifications.js';

interface ReadPosition {
  isReadByMember: boolean;
  lastSentAt: Date;
}

/** Returns the thread's new counts, or null if no message was unread. */
async function storeRead(
  transaction: TransactionContext,
  member: Member,
  position: ReadPosition,
  readAt: Date,
) {
  const { db } = transaction;
  const isMemberThread = eq(threads.memberId, member.id);
  await db.select({ memberId: threads.memberId }).from(threads).where(isMemberThread).for('no key update');
  const readRows = await db
    .update(messages)
    .set({ readAt })
    .where(
      and(
        eq(messages.memberId, member.id),
        isNull(messages.readAt),
        eq(messages.isFromMember, !position.isReadByMember),
        lte(messages.sentAt, position.lastSentAt),
      ),
    )
    .returning({ id: messages.id });
  if (readRows.length === 0) return null;

  const countName = position.isReadByMember ? 'memberUnreadCount' : 'staffUnreadCount';
  const counts = getFirstRow(
    await db
      .update(threads)
      .set({ [countName]: sql`${threads[countName]} - ${readRows.length}` })
      .where(isMemberThread)
      .returning(unreadCountColumns),
  );
  if (counts[countName] === 0) await clearUnreadNotifications(transaction, member, position.isReadByMember);
  return counts;
}

/** Marks the other side's messages read up to `position.lastSentAt`, and emits the receipt. */
export async function recordRead(context: Context, member: Member, position: ReadPosition): Promise<void> {
  const readAt = context.clock.now();
  const counts = await runInTransaction(context, (transaction) =>
    storeRead(transaction, member, position, readAt),
  );
  if (!counts) return;
  const receipt = { ...position, memberId: member.id, readAt, counts };
  context.socketHub.emit(await listAudienceIds(context, member), messagesReadEvent, receipt);
}

/** Prevents or clears the notification of `reader` alone. The messages stay unread for the coach. */
async function recordLeadRead(context: Context, reader: User, message: Message): Promise<void> {
  if ((await findLastStaffSender(context, message))?.id === reader.id) {
    await context.db
      .update(threads)
      .set({
        lastSenderReadUntil: sql`greatest(${threads.lastSenderReadUntil}, ${message.sentAt.toISOString()})`,
      })
      .where(eq(threads.memberId, message.memberId));
  }
  await clearStaffNotification(context, reader.id, message.memberId);
}

export async function markMessagesRead(context: Context, reader: User, member: Member, messageId: string) {
  const message = await findMessage(context, messageId);
  if (message?.memberId !== member.id) throw new Problem('not_found', `message ${messageId} does not exist`);
  const isReadByMember = reader.id === member.id;
  if (isReadByMember || isResponder(reader.id, member)) {
    await recordRead(context, member, { isReadByMember, lastSentAt: message.sentAt });
  } else {
    await recordLeadRead(context, reader, message);
  }
  return getUnreadCounts(context, member.id);
}
