import type { SubscriptionEvent, SubscriptionEventType } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { formatDateWithYear } from '../../utils/dates';
import { PRODUCTS } from './products';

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
  trial_started: { title: 'Free trial started', icon: 'sparkles', iconTone: 'primary', endLabel: 'until' },
  trial_converted: { title: 'First payment', icon: 'checkmark', iconTone: 'primary' },
  paused: { title: 'Paused', icon: 'pause', iconTone: 'blue' },
  on_hold: { title: 'Put on hold', icon: 'card', iconTone: 'amber' },
  resumed: { title: 'Resumed', icon: 'play', iconTone: 'primary' },
};

export function describeSubscriptionEvent(event: SubscriptionEvent) {
  const { type, productId, actor, createdAt } = event;
  const endDate = event.lastDate ?? event.endsAt;
  const { endLabel, ...style } = EVENT_STYLES[type];
  const details = [
    productId && PRODUCTS[productId].name,
    actor && `By ${actor.displayName}`,
    endLabel && endDate && `${endLabel} ${formatDateWithYear(endDate)}`,
  ].filter(Boolean);
  return {
    ...style,
    subtitle: [formatDateWithYear(createdAt), details.join(', ')].filter(Boolean).join(' · '),
  };
}
