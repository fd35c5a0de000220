import { eq } from 'drizzle-orm';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { announcedStates } from '../../db/schema/billing.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { reassignRenewedMember, seatWaitlistJob } from '../groupSessions/seating.js';
import { enqueueJob } from '../jobQueue.js';
import { lockAssignments, lockMember } from '../locks.js';
import { getMember, type Member } from '../members.js';
import {
  announceAccountChange,
  type NotificationContent,
  notifyUsers,
} from '../notifications/notifications.js';
import { recordOpenGap } from './accessGaps.js';
import { recordSubscriptionEvents } from './history.js';

const GRACE_NOTIFICATION: NotificationContent = {
  category: 'billing',
  title: "We haven't received your payment",
  body: 'You still have full access. Update your payment method to keep it.',
  target: { kind: 'subscription' },
};

const ACCESS_ENDED_NOTIFICATION: NotificationContent = {
  category: 'billing',
  title: 'Your membership has ended',
  body: 'Your history is saved, and you can come back any time.',
  target: { kind: 'subscription' },
};

/** Sends one notification per subscription state transition. Returns whether the state changed. */
async function announceState(
  transaction: TransactionContext,
  { id: userId, entitlement }: Member,
): Promise<boolean> {
  if (!entitlement) return false;
  const { state, accessEndsAt } = entitlement;
  const [announced] = await transaction.db
    .select()
    .from(announcedStates)
    .where(eq(announcedStates.userId, userId));
  if (announced?.state === state) return false;

  await transaction.db
    .insert(announcedStates)
    .values({ userId, state })
    .onConflictDoUpdate({ target: announcedStates.userId, set: { state } });
  if (state === 'grace') await notifyUsers(transaction, [userId], GRACE_NOTIFICATION);
  if (state === 'expired') {
    await recordSubscriptionEvents(transaction, [{ userId, type: 'access_ended', endsAt: accessEndsAt }]);
    await notifyUsers(transaction, [userId], ACCESS_ENDED_NOTIFICATION);
    // Otherwise a new intake could take the freed cohort seat ahead of the waitlist.
    await enqueueJob(transaction, seatWaitlistJob, undefined);
  }
  return true;
}

/**
 * Runs `write` under the member lock, then applies the new entitlement to the cohort seat, notifications and
 * connected clients. `write` returns whether it changed anything.
 */
export function changeEntitlement(
  context: Context,
  memberId: string,
  write: (transaction: TransactionContext) => Promise<boolean>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    // A change of access frees or takes a cohort seat.
    await lockAssignments(transaction);
    const before = await lockMember(transaction, memberId);
    if (!(await write(transaction))) return;
    const after = await getMember(transaction, memberId);

    await recordOpenGap(transaction, before);
    if (before.entitlement?.state === 'expired' && hasAccess(after.entitlement)) {
      await reassignRenewedMember(transaction, after, before.entitlement.accessEndsAt);
    }
    await announceState(transaction, after);
    await announceAccountChange(transaction, memberId);
  });
}

/** Announces a state transition that is caused by elapsed time, without a write. */
export function announceEntitlement(context: Context, memberId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isNewState = await announceState(transaction, await lockMember(transaction, memberId));
    if (isNewState) await announceAccountChange(transaction, memberId);
  });
}
