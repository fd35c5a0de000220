import { format } from 'date-fns/format';

import type { CoachReplies, FunnelStep } from '../../api/generated';
import { formatElapsedMinutes, parseDate } from '../../utils/dates';
import { formatMicros } from '../billing/products';

const MICROS_PER_UNIT = 1_000_000;

/** A coach below this share of replies within a day is highlighted. */
const REPLY_TARGET_PERCENT = 90;

export const STEP_TEXTS: Record<FunnelStep, { label: string; membersTitle: string }> = {
  signed_up: { label: 'Signed up', membersTitle: 'Not subscribed' },
  subscribed: { label: 'Subscribed', membersTitle: 'No intake yet' },
  intake: { label: 'Finished the intake', membersTitle: 'No welcome session' },
  seated: { label: 'Booked a welcome session', membersTitle: 'No plan yet' },
  first_plan: { label: 'Got a first plan', membersTitle: 'With a plan' },
};

/** `month` is `YYYY-MM`. The default result is `January 2027`. */
export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return format(parseDate(`${month}-01`), pattern);
}

/** Rounds to whole currency units. */
export function formatRevenue(micros: number, currencyCode: string): string {
  return formatMicros(Math.round(micros / MICROS_PER_UNIT) * MICROS_PER_UNIT, currencyCode);
}

export function describeReplyTime({ medianMinutes }: CoachReplies): string {
  return medianMinutes === null ? 'no replies yet' : `typically ${formatElapsedMinutes(medianMinutes)}`;
}

export function getReplyTone({ onTimePercent }: CoachReplies) {
  return onTimePercent < REPLY_TARGET_PERCENT ? 'amber' : 'primary';
}

export function getCoachName({ coach }: CoachReplies): string {
  return coach?.displayName ?? 'No coach';
}
