import type { SubscriptionEvent, SubscriptionEventType, SubscriptionPlan } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { formatDateWithYear } from '../../utils/dates';
import { PRODUCTS } from './products';

interface PlanDescription {
  status: string;
  tone: Tone;
  dateLabel: string;
  date: string;
}

export function describePlan(plan: SubscriptionPlan): PlanDescription {
  const date = formatDateWithYear(plan.accessEndsAt);
  if (plan.state === 'expired') {
    return { status: plan.isRefunded ? 'Refunded' : 'Ended', tone: 'muted', dateLabel: 'Ended on', date };
  }
  if (plan.state === 'grace')
    return { status: 'Payment due', tone: 'amber', dateLabel: 'Access until', date };
  if (!plan.isAutoRenewing) return { status: "Won't renew", tone: 'amber', dateLabel: 'Access until', date };
  return {
    status: 'Active',
    tone: 'primary',
    dateLabel: 'Renews on',
    date: formatDateWithYear(plan.expiresAt),
  };
}

interface EventStyle {
  title: string;
  icon: IconName;
  iconTone: Tone;
  /** Introduces the event's `endsAt`. Without it the date is not shown. */
  endLabel?: string;
}

const EVENT_STYLES: Record<SubscriptionEventType, EventStyle> = {
  purchase_pending: { title: 'Waiting for approval', icon: 'time', iconTone: 'amber' },
  purchase_declined: { title: 'Purchase declined', icon: 'close', iconTone: 'muted' },
  purchased: { title: 'Subscribed', icon: 'checkmark', iconTone: 'primary' },
  renewed: { title: 'Renewed', icon: 'refresh', iconTone: 'primary' },
  plan_changed: { title: 'Plan changed', icon: 'swap-horizontal', iconTone: 'blue' },
  plan_change_scheduled: {
    title: 'Plan change booked',
    icon: 'calendar',
    iconTone: 'blue',
    endLabel: 'from',
  },
  auto_renew_off: { title: 'Auto-renew turned off', icon: 'pause', iconTone: 'amber' },
  auto_renew_on: { title: 'Auto-renew turned on', icon: 'play', iconTone: 'primary' },
  renewal_failed: { title: "Payment didn't go through", icon: 'card', iconTone: 'amber' },
  refunded: { title: 'Refunded', icon: 'arrow-undo', iconTone: 'muted' },
  complimentary_granted: {
    title: 'Complimentary access',
    icon: 'gift',
    iconTone: 'violet',
    endLabel: 'until',
  },
  complimentary_ended: { title: 'Complimentary access ended', icon: 'gift', iconTone: 'muted' },
  access_ended: { title: 'Access ended', icon: 'lock-closed', iconTone: 'muted' },
};

export function describeSubscriptionEvent({ type, productId, endsAt, actor, createdAt }: SubscriptionEvent) {
  const { endLabel, ...style } = EVENT_STYLES[type];
  const details = [
    productId && PRODUCTS[productId].name,
    actor && `By ${actor.displayName}`,
    endLabel && endsAt && `${endLabel} ${formatDateWithYear(endsAt)}`,
  ].filter(Boolean);
  return {
    ...style,
    subtitle: [formatDateWithYear(createdAt), details.join(', ')].filter(Boolean).join(' · '),
  };
}
