import { and, eq, gt, lte, min, sql } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { messages, threads } from '../../db/schema/messages.js';
import { announceMemberChange } from '../dataChanges.js';
import type { Member } from '../members.js';
import { recordRead } from './receipts.js';

/** Marks the messages of `member` up to `seenUntil` read and answered. `waitingSince` moves to the next message. */
export async function recordAnswer(
  transaction: TransactionContext,
  member: Member,
  seenUntil: Date,
): Promise<void> {
  const { db } = transaction;
  // This also locks the thread, so the query below sees every message.
  await recordRead(transaction, member, { isReadByMember: false, lastSentAt: seenUntil });
  const nextSentAt = db
    .select({ sentAt: min(messages.sentAt) })
    .from(messages)
    .where(
      and(eq(messages.memberId, member.id), eq(messages.isFromMember, true), gt(messages.sentAt, seenUntil)),
    );
  await db
    .update(threads)
    .set({ waitingSince: sql`${nextSentAt}` })
    .where(and(eq(threads.memberId, member.id), lte(threads.waitingSince, seenUntil)));
}

export function markThreadAnswered(context: Context, member: Member, seenUntil: Date): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await recordAnswer(transaction, member, seenUntil);
    await announceMemberChange(transaction, 'messages', member);
  });
}
