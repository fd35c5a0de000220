import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { TransactionContext } from '../../context.js';
import { subscriptionPeriods } from '../../db/schema/billing.js';
import { type StoreSnapshot, toSubscriptionPeriod } from '../../domain/billing/subscription.js';

/**
 * Upserts the period of `snapshot` and marks the refunded earlier periods. It takes a stale snapshot too,
 * which can be the only record of its period.
 */
export async function recordPeriod(
  { db }: TransactionContext,
  userId: string,
  snapshot: StoreSnapshot,
): Promise<void> {
  if (snapshot.paymentState !== 'paid') return;
  const { purchaseId, periodId, revision } = subscriptionPeriods;
  const isNotNewer = or(isNull(revision), lte(revision, snapshot.revision));
  const period = toSubscriptionPeriod(snapshot);
  await db
    .insert(subscriptionPeriods)
    .values({ ...period, userId })
    .onConflictDoUpdate({ target: [purchaseId, periodId], set: period, setWhere: isNotNewer });

  for (const refund of snapshot.refunds.filter((refund) => refund.periodId !== snapshot.periodId)) {
    await db
      .update(subscriptionPeriods)
      .set({ refundedAt: refund.refundedAt, revision: snapshot.revision })
      .where(and(eq(purchaseId, snapshot.purchaseId), eq(periodId, refund.periodId), isNotNewer));
  }
}
