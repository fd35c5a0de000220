import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context.js';
import { announcedStates, subscriptions } from '../../db/schema/billing.js';
import { selectPlan } from '../../domain/billing/plans.js';
import { isTrialNoticeDue } from '../../domain/billing/trialNotice.js';
import { seatWaitlistJob } from '../groupSessions/seating.js';
import { enqueueJob } from '../jobQueue.js';
import type { Member } from '../members.js';
import { cancelPendingEmails } from '../notifications/notificationEmails.js';
import { type NotificationContent, notifyUsers } from '../notifications/notifications.js';
import { recordSubscriptionEvents } from './history.js';
import {
  ACCESS_ENDED_NOTICE,
  createTrialNotice,
  GRACE_NOTICE,
  RESUMED_NOTICE,
  SUSPENSION_NOTICES,
} from './notices.js';
import { listSubscriptions, type SubscriptionRow } from './overview.js';

type AnnouncedState = Omit<typeof announcedStates.$inferSelect, 'userId'>;

function selectNotice(
  previous: AnnouncedState | undefined,
  { state, suspension }: AnnouncedState,
  plan: SubscriptionRow | undefined,
): NotificationContent | null {
  if (state === 'grace') return GRACE_NOTICE;
  if (state === 'expired') return suspension ? SUSPENSION_NOTICES[suspension] : ACCESS_ENDED_NOTICE;
  // A complimentary grant restores access too, while the plan stays suspended.
  return previous?.suspension && !plan?.suspension ? RESUMED_NOTICE : null;
}

/** Sends one notification per transition of the state or the suspension. Returns whether either changed. */
async function announceState(
  transaction: TransactionContext,
  { id: userId, entitlement }: Member,
  plan: SubscriptionRow | undefined,
): Promise<boolean> {
  if (!entitlement) return false;
  const { state, accessEndsAt } = entitlement;
  const next = { state, suspension: state === 'expired' ? (plan?.suspension ?? null) : null };
  const [previous] = await transaction.db
    .select()
    .from(announcedStates)
    .where(eq(announcedStates.userId, userId));
  if (previous?.state === state && previous.suspension === next.suspension) return false;

  await transaction.db
    .insert(announcedStates)
    .values({ userId, ...next })
    .onConflictDoUpdate({ target: announcedStates.userId, set: next });
  // An email that waits for the morning describes the previous state.
  await cancelPendingEmails(transaction, userId, 'billing');
  const notice = selectNotice(previous, next, plan);
  if (notice) await notifyUsers(transaction, [userId], notice);
  if (state === 'expired' && previous?.state !== 'expired') {
    await recordSubscriptionEvents(transaction, [{ userId, type: 'access_ended', endsAt: accessEndsAt }]);
    // Otherwise a new intake could take the freed cohort seat ahead of the waitlist.
    await enqueueJob(transaction, seatWaitlistJob, undefined);
  }
  return true;
}

/** Sends one notice per trial period. */
async function announceTrialEnd(transaction: TransactionContext, member: Member, row: SubscriptionRow) {
  if (row.trialNoticePeriodId === row.periodId || !isTrialNoticeDue(row, transaction.clock.now())) return;
  await transaction.db
    .update(subscriptions)
    .set({ trialNoticePeriodId: row.periodId })
    .where(eq(subscriptions.purchaseId, row.purchaseId));
  await notifyUsers(transaction, [member.id], createTrialNotice(row, member.timezone));
}

/** Sends the notifications that are due. Call it under the member lock. Returns whether the state changed. */
export async function sendDueNotices(transaction: TransactionContext, member: Member): Promise<boolean> {
  const rows = await listSubscriptions(transaction, member.id);
  const isNewState = await announceState(transaction, member, selectPlan(rows, transaction.clock.now()));
  for (const row of rows) await announceTrialEnd(transaction, member, row);
  return isNewState;
}
