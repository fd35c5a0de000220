import { min } from 'date-fns/min';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context, TransactionContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { subscriptions } from '../../db/schema/billing.js';
import { reduceSubscription, type StoreSnapshot } from '../../domain/billing/subscription.js';
import { listSubscriptionEvents } from '../../domain/billing/subscriptionEvents.js';
import { calculateTrialNoticeAt } from '../../domain/billing/trialNotice.js';
import { Problem } from '../../problems/index.js';
import { idSchema } from '../../schemas/common.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { findAccount } from '../members.js';
import { cancelPendingEmails } from '../notifications/notificationEmails.js';
import { notifyUsers } from '../notifications/notifications.js';
import { announceEntitlement, changeEntitlement } from './entitlements.js';
import { recordSubscriptionEvents } from './history.js';
import { PURCHASE_DECLINED_NOTICE } from './notices.js';
import type { SubscriptionRow } from './overview.js';
import { recordPeriod } from './periods.js';

/** Allows for a database clock that runs ahead of the server's. */
const DEADLINE_DELAY_MS = 1000;

export const createOwnershipProblem = ({ purchaseId }: StoreSnapshot) =>
  new Problem('purchase_owned_by_another_account', `purchase ${purchaseId} belongs to another account`);

export async function findSubscription({ db }: Context, purchaseId: string) {
  const [subscription] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.purchaseId, purchaseId));
  return subscription;
}

/** The id of the member who made the purchase in the app, unless that account is deleted. */
async function findBuyerId({ db }: Context, snapshot: StoreSnapshot): Promise<string | undefined> {
  const accountId = idSchema.safeParse(snapshot.accountId).data;
  if (!accountId) return undefined;
  const [buyer] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, accountId), eq(users.role, 'member')));
  return buyer?.id;
}

async function findPreviousSubscription(context: Context, { previousPurchaseId }: StoreSnapshot) {
  return previousPurchaseId ? findSubscription(context, previousPurchaseId) : undefined;
}

/** The owner of a purchase that is not stored yet: its buyer, else the owner of the purchase that it replaces. */
export async function findNewOwnerId(context: Context, snapshot: StoreSnapshot): Promise<string | undefined> {
  return (
    (await findBuyerId(context, snapshot)) ?? (await findPreviousSubscription(context, snapshot))?.userId
  );
}

/**
 * Ends the subscription of `userId` that `snapshot` replaces, so that it neither gives access nor counts as
 * billed. Returns its former state if it still gave access.
 */
async function endPreviousSubscription(
  transaction: TransactionContext,
  userId: string,
  snapshot: StoreSnapshot,
): Promise<SubscriptionRow | undefined> {
  const previous = await findPreviousSubscription(transaction, snapshot);
  if (previous?.userId !== userId || !previous.accessEndsAt) return undefined;
  const now = transaction.clock.now();
  const endsAt = min([previous.accessEndsAt, now]);
  await transaction.db
    .update(subscriptions)
    .set({ activeUntil: endsAt, accessEndsAt: endsAt, isAutoRenewing: false, suspension: null })
    .where(eq(subscriptions.purchaseId, previous.purchaseId));
  return previous.accessEndsAt > now ? previous : undefined;
}

export const acknowledgePurchaseJob = defineJob({
  name: 'acknowledgePurchase',
  run: ({ billingGateway }, { purchaseToken }: { purchaseToken: string }) =>
    billingGateway.acknowledgePurchase(purchaseToken),
});

/** The single write path for purchase, restore, store notification and reconciliation. */
export function applySnapshot(context: Context, userId: string, snapshot: StoreSnapshot): Promise<void> {
  return changeEntitlement(context, userId, async (transaction) => {
    const stored = await findSubscription(transaction, snapshot.purchaseId);
    if (stored && stored.userId !== userId) throw createOwnershipProblem(snapshot);
    await recordPeriod(transaction, userId, snapshot);
    const subscription = reduceSubscription(stored, snapshot);
    if (!subscription) return false;

    // `setWhere` decides between two accounts that claim a new purchase at the same time.
    const writtenRows = await transaction.db
      .insert(subscriptions)
      .values({ ...subscription, userId })
      .onConflictDoUpdate({
        target: subscriptions.purchaseId,
        set: subscription,
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning({ purchaseId: subscriptions.purchaseId });
    if (writtenRows.length === 0) throw createOwnershipProblem(snapshot);

    const isFirstPayment = snapshot.paymentState === 'paid' && stored?.paymentState !== 'paid';
    const replaced = isFirstPayment
      ? await endPreviousSubscription(transaction, userId, snapshot)
      : undefined;
    const eventTypes = listSubscriptionEvents(replaced ?? stored, subscription);
    const { productId, upcomingProductId, expiresAt, activeUntil, accessEndsAt, resumesAt, purchaseToken } =
      subscription;
    await recordSubscriptionEvents(
      transaction,
      eventTypes.map((type) => ({
        userId,
        type,
        productId: type === 'plan_change_scheduled' ? upcomingProductId : productId,
        endsAt: expiresAt,
      })),
    );
    // Either makes an unsent trial notice or payment reminder untrue.
    if (eventTypes.includes('auto_renew_off') || eventTypes.includes('trial_converted'))
      await cancelPendingEmails(transaction, userId, 'billing');
    if (eventTypes.includes('purchase_declined'))
      await notifyUsers(transaction, [userId], PURCHASE_DECLINED_NOTICE);
    const trialNoticeAt = calculateTrialNoticeAt(subscription);
    await scheduleAccessChecks(transaction, userId, [trialNoticeAt, activeUntil, accessEndsAt, resumesAt]);
    if (snapshot.paymentState === 'paid' && !snapshot.isAcknowledged) {
      const jobKey = `acknowledge:${snapshot.purchaseId}`;
      await enqueueJob(transaction, acknowledgePurchaseJob, { purchaseToken }, { jobKey });
    }
    return true;
  });
}

/**
 * Applies the store's current snapshot of each matching subscription, latest period first.
 * A failure is logged and changes nothing.
 */
export async function refreshSubscriptions(context: Context, condition: SQL | undefined): Promise<void> {
  const rows = await context.db
    .select({
      userId: subscriptions.userId,
      purchaseId: subscriptions.purchaseId,
      purchaseToken: subscriptions.purchaseToken,
    })
    .from(subscriptions)
    .where(condition)
    .orderBy(desc(subscriptions.expiresAt));
  for (const { userId, purchaseId, purchaseToken } of rows) {
    try {
      const snapshot = await context.billingGateway.fetchSnapshot(purchaseToken);
      if (snapshot) await applySnapshot(context, userId, snapshot);
    } catch (error) {
      context.logger.warn({ err: error, purchaseId }, 'subscription refresh failed');
    }
  }
}

/** Fetches the snapshots first, so that a renewal whose notification was lost is not announced as a failure. */
export const checkAccessJob = defineJob({
  name: 'checkAccess',
  async run(context, { userId }: { userId: string }) {
    if (!(await findAccount(context, userId))?.member) return;
    await refreshSubscriptions(context, eq(subscriptions.userId, userId));
    await announceEntitlement(context, userId);
  },
});

/** Queues a check for each future instant at which the subscription state can change without a write. */
export async function scheduleAccessChecks(
  context: Context,
  userId: string,
  deadlines: (Date | null)[],
): Promise<void> {
  for (const deadline of deadlines) {
    if (!deadline || deadline <= context.clock.now()) continue;
    const runAt = new Date(deadline.getTime() + DEADLINE_DELAY_MS);
    const jobKey = `checkAccess:${userId}:${deadline.toISOString()}`;
    await enqueueJob(context, checkAccessJob, { userId }, { runAt, jobKey });
  }
}
