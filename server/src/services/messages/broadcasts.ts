import { and, eq, inArray } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { broadcasts } from '../../db/schema/messages.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { fillFirstName } from '../../domain/messages/firstName.js';
import { Problem } from '../../problems/index.js';
import type { BroadcastInput } from '../../schemas/messages/broadcasts.js';
import { canAccessMember, isVisibleToStaff } from '../access.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount, listMembers, type User } from '../members.js';
import { calculateVersion } from '../versions.js';
import { emitMessage, storeMessage } from './sending.js';

const BROADCAST_RATE_LIMIT: RateLimit = { name: 'sendBroadcast', maxAttempts: 20, windowSeconds: 3600 };

interface Delivery {
  broadcastId: string;
  senderId: string;
  template: string;
}

/** The message id derives from `broadcastId` and `memberId`, so a repeat stores nothing. */
async function deliverToMember(
  transaction: TransactionContext,
  { broadcastId, senderId, template }: Delivery,
  memberId: string,
): Promise<void> {
  const sender = await findAccount(transaction, senderId);
  const member = (await findAccount(transaction, memberId))?.member;
  if (!sender || !member || !canAccessMember(sender, member) || !hasAccess(member.entitlement)) return;
  const stored = await storeMessage(transaction, sender, member, {
    id: createNameBasedUuid(broadcastId, memberId),
    memberId,
    body: fillFirstName(template, member.displayName),
    isBroadcast: true,
  });
  await emitMessage(transaction, member, stored);
}

export const deliverBroadcastJob = defineJob({
  name: 'deliverBroadcast',
  async run(context, { memberIds, ...delivery }: Delivery & { memberIds: string[] }) {
    // One transaction per member, since no transaction may lock two threads.
    for (const memberId of memberIds) {
      await runInTransaction(context, (transaction) => deliverToMember(transaction, delivery, memberId));
    }
  },
});

/** Queues `body` for the subscribed members among `memberIds` whom `sender` may access. Idempotent on `id`. */
export async function sendBroadcast(context: Context, sender: User, id: string, input: BroadcastInput) {
  await context.rateLimiter.consume(BROADCAST_RATE_LIMIT, sender.id);
  const inputHash = calculateVersion({ body: input.body, memberIds: input.memberIds.toSorted() });
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const members = await listMembers(
      transaction,
      and(inArray(users.id, input.memberIds), isVisibleToStaff(transaction, sender)),
    );
    const memberIds = members.filter(({ entitlement }) => hasAccess(entitlement)).map((member) => member.id);
    const [inserted] = await db
      .insert(broadcasts)
      .values({ id, inputHash, senderId: sender.id, recipientCount: memberIds.length })
      .onConflictDoNothing()
      .returning();
    if (inserted) {
      const payload = { broadcastId: id, senderId: sender.id, template: input.body, memberIds };
      await enqueueJob(transaction, deliverBroadcastJob, payload);
      return inserted;
    }
    const [stored] = await db.select().from(broadcasts).where(eq(broadcasts.id, id));
    if (stored?.senderId === sender.id && stored.inputHash === inputHash) return stored;
    throw new Problem('broadcast_already_sent', `broadcast ${id} was sent with another body or memberIds`);
  });
}
