import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { reassignRenewedMember } from '../groupSessions/seating.js';
import { lockAssignments, lockMember } from '../locks.js';
import { getMember } from '../members.js';
import { announceAccountChange } from '../notifications/notifications.js';
import { recordOpenGap } from './accessGaps.js';
import { sendDueNotices } from './announcements.js';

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
    await sendDueNotices(transaction, after);
    await announceAccountChange(transaction, memberId);
  });
}

/** Announces a state transition or the end of a trial, which elapsed time causes without a write. */
export function announceEntitlement(context: Context, memberId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isNewState = await sendDueNotices(transaction, await lockMember(transaction, memberId));
    if (isNewState) await announceAccountChange(transaction, memberId);
  });
}
