import { subDays } from 'date-fns/subDays';
import type { Subscription } from './subscription.js';

const DECLINE_VISIBLE_DAYS = 14;

type PlanFields = Pick<Subscription, 'paymentState' | 'accessEndsAt' | 'suspension' | 'isAutoRenewing'>;

/** True while the subscription gives access, or can give it again without a new purchase. */
function isLive({ paymentState, accessEndsAt, suspension }: PlanFields, now: Date): boolean {
  return paymentState === 'paid' && (suspension !== null || (accessEndsAt !== null && accessEndsAt > now));
}

/** True if the store will attempt another charge. */
export function isStillBilled(subscription: PlanFields, now: Date): boolean {
  return subscription.isAutoRenewing && isLive(subscription, now);
}

/** The live subscription that ends last, else the one that ended last. */
export function selectPlan<Row extends PlanFields>(rows: Row[], now: Date): Row | undefined {
  const paidRows = rows
    .filter(({ paymentState }) => paymentState === 'paid')
    .sort((first, second) => Number(second.accessEndsAt) - Number(first.accessEndsAt));
  return paidRows.find((row) => isLive(row, now)) ?? paidRows[0];
}

/** True if the store declined a recent pending purchase, and no other purchase has started since. */
export function isLatestPurchaseDeclined(
  rows: (Pick<Subscription, 'paymentState'> & { periodStartsAt: Date | null })[],
  now: Date,
): boolean {
  const listStartTimes = (isDeclined: boolean) =>
    rows
      .filter(({ paymentState }) => (paymentState === 'declined') === isDeclined)
      .map(({ periodStartsAt }) => Number(periodStartsAt));
  const cutoffTime = Math.max(Number(subDays(now, DECLINE_VISIBLE_DAYS)), ...listStartTimes(false));
  return listStartTimes(true).some((startTime) => startTime > cutoffTime);
}
