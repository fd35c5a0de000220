import type { MemberStatus } from '../enums.js';
import type { Entitlement } from './subscription.js';

interface OnboardingDates {
  welcomeSessionAt: Date | null;
  planConfirmedAt: Date | null;
}

/** The later of the onboarding group session and the plan confirmation; null until both have occurred. */
export function deriveActivatedAt(
  { welcomeSessionAt, planConfirmedAt }: OnboardingDates,
  now: Date,
): Date | null {
  if (!welcomeSessionAt || !planConfirmedAt || welcomeSessionAt > now) return null;
  return welcomeSessionAt > planConfirmedAt ? welcomeSessionAt : planConfirmedAt;
}

export function deriveMemberStatus(entitlement: Entitlement | null, activatedAt: Date | null): MemberStatus {
  if (!entitlement) return 'pending_payment';
  if (entitlement.state === 'expired') return 'lapsed';
  return activatedAt ? 'active' : 'onboarding';
}
