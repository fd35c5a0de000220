import { subHours } from 'date-fns/subHours';
import type { PricePhase } from './subscription.js';

export const TRIAL_NOTICE_DAYS = 2;

interface TrialFields {
  pricePhase: PricePhase | null;
  isAutoRenewing: boolean;
  expiresAt: Date;
  activeUntil: Date | null;
}

/** When the notice of the first charge is due. Null unless the period is a trial that will convert. */
export function calculateTrialNoticeAt({ pricePhase, isAutoRenewing, expiresAt }: TrialFields): Date | null {
  return pricePhase === 'trial' && isAutoRenewing ? subHours(expiresAt, TRIAL_NOTICE_DAYS * 24) : null;
}

export function isTrialNoticeDue(subscription: TrialFields, now: Date): boolean {
  const noticeAt = calculateTrialNoticeAt(subscription);
  const { activeUntil } = subscription;
  return noticeAt !== null && activeUntil !== null && noticeAt <= now && now < activeUntil;
}
