import type { ProductId, SubscriptionPlan } from '../../api/generated';
import type { Tone } from '../../theme';
import { formatDateWithYear, formatShortDate } from '../../utils/dates';
import { formatMicros, formatPeriodPrice, PRODUCTS } from './products';
import { getStoreTitle } from './stores';

interface PlanStatus {
  status: string;
  tone: Tone;
  dateLabel: string;
  date: string;
}

function describeStatus(plan: SubscriptionPlan): PlanStatus {
  const { state, suspension, resumesAt, accessEndsAt: date } = plan;
  if (suspension === 'paused') {
    return {
      status: 'Paused',
      tone: 'blue',
      dateLabel: resumesAt ? 'Resumes on' : 'Paused on',
      date: resumesAt ?? date,
    };
  }
  if (suspension === 'on_hold') return { status: 'On hold', tone: 'amber', dateLabel: 'On hold since', date };
  if (state === 'expired') {
    return { status: plan.isRefunded ? 'Refunded' : 'Ended', tone: 'muted', dateLabel: 'Ended on', date };
  }
  if (state === 'grace') return { status: 'Payment due', tone: 'amber', dateLabel: 'Access until', date };
  if (!plan.isAutoRenewing) return { status: "Won't renew", tone: 'amber', dateLabel: 'Access until', date };
  return plan.pricePhase === 'trial'
    ? { status: 'Free trial', tone: 'primary', dateLabel: 'Trial ends on', date: plan.expiresAt }
    : { status: 'Active', tone: 'primary', dateLabel: 'Renews on', date: plan.expiresAt };
}

function describeCurrentPrice({
  state,
  pricePhase,
  priceMicros,
  currencyCode,
  billingPeriod,
}: SubscriptionPlan) {
  if (state === 'expired' || priceMicros === null || !currencyCode || !billingPeriod) return null;
  return pricePhase === 'trial'
    ? 'Free'
    : formatPeriodPrice(formatMicros(priceMicros, currencyCode), billingPeriod);
}

/** The status and detail rows of a plan card. A detail that the store has not reported has no row. */
export function describePlan(plan: SubscriptionPlan) {
  const { status, tone, dateLabel, date } = describeStatus(plan);
  const { upcomingProductId, renewalPriceMicros, currencyCode, store } = plan;
  const isBilledAgain = plan.isAutoRenewing && (plan.state !== 'expired' || plan.suspension !== null);
  const details = [
    [plan.pricePhase === 'introductory' ? 'Intro price' : 'Price now', describeCurrentPrice(plan)],
    [dateLabel, formatDateWithYear(date)],
    ['Then changes to', isBilledAgain && upcomingProductId && PRODUCTS[upcomingProductId].name],
    [
      'Next payment',
      isBilledAgain &&
        renewalPriceMicros !== null &&
        currencyCode &&
        formatMicros(renewalPriceMicros, currencyCode),
    ],
    ['Bought in', store && `${getStoreTitle(store)}${plan.isSandbox ? ' (test purchase)' : ''}`],
  ] as const;
  return { status, tone, details: details.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

export function describeNewPlan(plan: SubscriptionPlan | null): string {
  return plan?.pricePhase === 'trial' ? 'Your free trial has started' : "You're subscribed";
}

/** The effect of buying `productId` while `previous` was running, or null if `next` shows none. */
export function describePlanChange(
  productId: ProductId,
  previous: SubscriptionPlan | null,
  next: SubscriptionPlan | null,
): string | null {
  if (!previous) return describeNewPlan(next);
  if (!next?.isAutoRenewing || (next.upcomingProductId ?? next.productId) !== productId) return null;
  const { name } = PRODUCTS[productId];
  if (next.productId !== productId)
    return `Your plan changes to ${name} on ${formatShortDate(next.expiresAt)}`;
  return previous.productId === productId ? `Your ${name} plan will renew` : 'Your plan is updated';
}
